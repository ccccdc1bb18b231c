import { useFocusEffect } from 'expo-router';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { memo, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { goBack } from '../../navigation/navigation';
import { useServices } from '../../services/services';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has no back button, and its content clears the tab bar. */
  isTab?: boolean;
  /** Shown before the title. */
  logo?: ReactNode;
  /** Icon buttons at the end. */
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  isTab = false,
  logo,
  actions,
}: ScreenHeaderProps): ReactElement {
  const t = useCommonText();
  const { feedback } = useServices();
  const titleRef = useRef<Text>(null);

  useFocusEffect(
    useCallback(() => {
      // A view can take the focus only once it has been laid out.
      const frame = requestAnimationFrame(
        () => titleRef.current && feedback.focusElement(titleRef.current),
      );
      return () => cancelAnimationFrame(frame);
    }, [feedback]),
  );

  return (
    <Row gap="md" style={styles.header}>
      {!isTab && (
        <IconButton icon={ArrowLeftIcon} isDirectional label={t('back')} onPress={goBack} />
      )}
      {logo}
      <AppText
        ref={titleRef}
        variant={isTab ? 'title' : 'section'}
        headingLevel={1}
        maxScale={1.4}
        style={layoutStyles.fill}
      >
        {title}
      </AppText>
      {actions}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
