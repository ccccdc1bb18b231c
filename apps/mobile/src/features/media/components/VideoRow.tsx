import { parseStartInstant, type GalleryItem } from '@raseef/shared';
import { router } from 'expo-router';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormatters } from '../../../i18n/format';

/** Shows no thumbnail, which would have to be requested from the video's host. */
export function VideoRow({ video }: { video: GalleryItem }): ReactElement {
  const { localize, formatDate } = useFormatters();
  return (
    <Card isFlush testID="video">
      <ListRow
        icon={PlayIcon}
        title={localize(video, 'caption')}
        subtitle={formatDate(parseStartInstant(video.date))}
        onPress={() => router.push({ pathname: '/video/[id]', params: { id: video.id } })}
      />
    </Card>
  );
}
