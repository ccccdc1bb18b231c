import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { useCommonText } from '../../i18n/common-messages';
import { useServices } from '../../services/services';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { useTabBarClearance } from './use-tab-bar-clearance';

type ToastKind = 'success' | 'error';

const VISIBILITY_MS: Record<ToastKind, number> = { success: 2500, error: 6000 };

/** Returns a function that shows a short message and speaks it. A modal covers toasts, so close it first. */
export function useToast(): (message: string, kind?: ToastKind) => void {
  const { feedback } = useServices();
  return useCallback(
    (message, kind = 'success') => {
      ToastMessage.show({ type: kind, text1: message, visibilityTime: VISIBILITY_MS[kind] });
      feedback.announce(message);
    },
    [feedback],
  );
}

/** Returns a function that awaits a write and tells the rider when it has failed. */
export function useSaveReporter(): (
  write: Promise<boolean>,
  successMessage?: string,
) => Promise<boolean> {
  const t = useCommonText();
  const showToast = useToast();
  return async (write, successMessage) => {
    const isSaved = await write;
    if (!isSaved) showToast(t('saveFailed'), 'error');
    else if (successMessage !== undefined) showToast(successMessage);
    return isSaved;
  };
}

function ToastCard({
  icon,
  message,
}: {
  icon: LucideIcon;
  message: string | undefined;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden testID="toast" style={styles.card}>
      <Icon icon={icon} colour="surface" />
      <AppText variant="label" colour="surface" style={layoutStyles.shrink}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={CircleCheckIcon} message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard icon={CircleAlertIcon} message={text1} />,
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.host}>
      <ToastMessage config={TOAST_CONFIG} position="bottom" bottomOffset={useTabBarClearance()} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: {
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colours.text,
  },
}));
