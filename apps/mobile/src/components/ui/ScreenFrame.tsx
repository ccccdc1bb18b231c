import { useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Canvas } from './Canvas';
import { Column, layoutStyles } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenFocusContext } from './use-announcement';
import { useTabBarClearance } from './use-tab-bar-clearance';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The canvas and header of a screen whose content does its own scrolling. */
export function ScreenFrame({ footer, children, ...headerProps }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <ScreenFocusContext value={navigation}>
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms use padding. */}
      <KeyboardAvoidingView role="main" behavior="padding" style={layoutStyles.fill}>
        <Canvas>
          <ScreenHeader {...headerProps} />
          <OfflineBanner />
          <View style={layoutStyles.fill}>{children}</View>
          {footer && (
            <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
              {footer}
            </Column>
          )}
        </Canvas>
      </KeyboardAvoidingView>
    </ScreenFocusContext>
  );
}

/** The padding of a screen's scrolling content. */
export function useContentPadding(isTab = false): ViewStyle {
  const tabBarClearance = useTabBarClearance();
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: (isTab ? tabBarClearance : insets.bottom) + spacing.gutter,
  };
}

const useStyles = createThemedStyles((colours) => ({
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
