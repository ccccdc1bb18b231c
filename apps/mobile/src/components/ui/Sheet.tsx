import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppModal, ModalHeader } from './AppModal';
import { layoutStyles } from './Layout';
import { ScrollArea } from './ScrollArea';

interface SheetProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet as tall as its content. Mount it to open it. */
export function Sheet({ title, onClose, onShow, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal label={title} onClose={onClose} onShow={onShow}>
      <View style={styles.scrim}>
        {/* Not focusable: screen readers and keyboards use the close button. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[layoutStyles.grow, { height: insets.top + spacing.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ModalHeader title={title} onClose={onClose} />
          <ScrollArea style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colours.canvas,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
}));
