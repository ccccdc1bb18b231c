import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ExternalPage } from '../../../components/content/ExternalPage';
import { useHandoff } from '../../../components/content/use-handoff';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { useRouteParam } from '../../../navigation/navigation';
import { useServices } from '../../../services/services';
import { useBundle } from '../../../stores/hooks';
import { useMediaText } from '../messages';
import { getEmbedUrl } from '../model/embed-url';

export function VideoScreen(): ReactElement {
  const t = useMediaText();
  const tCommon = useCommonText();
  const { localize } = useFormatters();
  const { contentApi } = useServices();
  const { openLink } = useHandoff();
  const videoId = useRouteParam('id');
  const video = useBundle().galleryItems.find(({ id, type }) => id === videoId && type === 'video');
  if (!video) return <NotFoundScreen title={t('videoNotFound')} />;

  const videoUrl = contentApi.downloadUrl(video.url);
  const embedUrl = getEmbedUrl(videoUrl);
  const caption = localize(video, 'caption');
  return (
    <ScreenFrame
      title={t('video')}
      footer={
        <>
          <AppText variant="label" maxScale={1.5}>
            {caption}
          </AppText>
          <Button
            variant="secondary"
            icon={ExternalLinkIcon}
            label={tCommon('openInBrowser')}
            onPress={() => openLink(videoUrl)}
          />
        </>
      }
    >
      <ExternalPage url={embedUrl ?? videoUrl} title={caption} isEmbed={embedUrl !== undefined} />
    </ScreenFrame>
  );
}
