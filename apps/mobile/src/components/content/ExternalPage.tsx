import { getUrlHost, isHttpsUrl } from '@raseef/shared';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useServices } from '../../services/services';
import type { WebPageProps } from '../../services/WebPage';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Icon } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/Layout';
import { useContentPadding } from '../ui/ScreenFrame';
import { ScrollArea } from '../ui/ScrollArea';

/** An outside site inside the app, under a bar that names its host. */
export function ExternalPage({
  url,
  title,
  isEmbed,
}: Pick<WebPageProps, 'url' | 'title' | 'isEmbed'>): ReactElement {
  const t = useCommonText();
  const styles = useStyles();
  const { colours } = useTheme();
  const { WebPage } = useServices();
  const contentPadding = useContentPadding();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || !isHttpsUrl(url)) {
    return (
      <ScrollArea contentContainerStyle={contentPadding}>
        <Callout
          isAnnounced
          tone="danger"
          title={t('pageFailed')}
          body={hasFailed ? t('pageFailedHint') : undefined}
        >
          {hasFailed && <Button label={t('retry')} onPress={() => setHasFailed(false)} />}
        </Callout>
      </ScrollArea>
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <Row style={styles.addressBar}>
        {loadedUrl === undefined ? (
          <ActivityIndicator accessible accessibilityLabel={t('loading')} color={colours.primary} />
        ) : (
          <Icon icon={LockIcon} size={16} />
        )}
        <AppText variant="captionStrong" maxScale={1.4} style={layoutStyles.shrink}>
          {(!isEmbed && loadedUrl && getUrlHost(loadedUrl)) || getUrlHost(url)}
        </AppText>
      </Row>
      <WebPage
        url={url}
        title={title}
        isEmbed={isEmbed}
        onLoad={setLoadedUrl}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  addressBar: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colours.surfaceMuted,
  },
}));
