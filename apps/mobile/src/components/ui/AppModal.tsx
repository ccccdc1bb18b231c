import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { DirectionScope } from './DirectionScope';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';

interface AppModalProps {
  /** Names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A full-window modal that keeps the layout direction and stays clear of the keyboard. Mount it to open it. */
export function AppModal({ label, onClose, onShow, children }: AppModalProps): ReactElement {
  const { isMotionReduced } = useTheme();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <DirectionScope style={layoutStyles.fill} onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          {children}
        </KeyboardAvoidingView>
      </DirectionScope>
    </Modal>
  );
}

export function ModalHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const t = useCommonText();
  return (
    <Row style={styles.header}>
      <AppText variant="section" headingLevel={2} maxScale={1.4} style={layoutStyles.fill}>
        {title}
      </AppText>
      <IconButton icon={XIcon} label={t('close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
