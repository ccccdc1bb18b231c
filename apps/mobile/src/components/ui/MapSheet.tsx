import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { createThemedStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface MapSheetProps {
  /** The three heights, lowest first. */
  snapPoints: (number | string)[];
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  /** Scrolling content must be a BottomSheetScrollView. */
  children: ReactNode;
}

/** The sheet over a map. It needs a GestureHandlerRootView above it. */
export function MapSheet({
  snapPoints,
  snapIndex,
  onSnapIndexChange,
  children,
}: MapSheetProps): ReactElement {
  const t = useCommonText();
  const styles = useStyles();
  const isExpanded = snapIndex === snapPoints.length - 1;
  return (
    // `accessible` would merge the whole sheet into one element for screen readers.
    <BottomSheet
      index={snapIndex}
      snapPoints={snapPoints}
      onChange={onSnapIndexChange}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={SheetBackground}
    >
      {/* A button as well as a handle, so the sheet can be resized without dragging. */}
      <Touchable
        aria-label={t(isExpanded ? 'collapseSheet' : 'expandSheet')}
        onPress={() => onSnapIndexChange(isExpanded ? 0 : snapIndex + 1)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Touchable>
      {children}
    </BottomSheet>
  );
}

function SheetBackground({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles((colours) => ({
  background: {
    backgroundColor: colours.canvas,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    borderWidth: 1,
    borderColor: colours.border,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', justifyContent: 'center' },
  grip: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colours.borderStrong },
}));
