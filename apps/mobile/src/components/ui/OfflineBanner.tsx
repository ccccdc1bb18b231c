import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { useIsOffline } from '../../stores/hooks';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';

/** Renders nothing while the server can be reached. */
export function OfflineBanner(): ReactElement | null {
  const t = useCommonText();
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <Row accessible style={styles.banner}>
      <Icon icon={WifiOffIcon} size={16} colour="warning" />
      <AppText variant="captionStrong" colour="warning" maxScale={1.4} style={layoutStyles.shrink}>
        {t('offline')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colours) => ({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: colours.warningTint,
  },
}));
