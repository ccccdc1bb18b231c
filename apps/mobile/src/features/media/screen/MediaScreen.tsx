import { findContacts, sortNewestFirst, type Channel } from '@raseef/shared';
import CirclePlayIcon from 'lucide-react-native/icons/circle-play';
import ImagesIcon from 'lucide-react-native/icons/images';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { ChannelList } from '../../../components/content/ChannelList';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { ArticleCard, useArticles } from '../../articles';
import { PhotoRow } from '../components/PhotoRow';
import { PhotoViewer } from '../components/PhotoViewer';
import { VideoRow } from '../components/VideoRow';
import { useMediaText } from '../messages';

const TAB_ICONS = {
  press: NewspaperIcon,
  gallery: ImagesIcon,
  videos: CirclePlayIcon,
  contact: PhoneIcon,
};
type MediaTab = keyof typeof TAB_ICONS;
const TABS = Object.keys(TAB_ICONS) as MediaTab[];

export function MediaScreen(): ReactElement {
  const t = useMediaText();
  const title = useSectionText()('media');
  const bundle = useBundle();
  const statements = useArticles('press');
  const [tab, setTab] = useState<MediaTab>('press');
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const galleryItems = sortNewestFirst(bundle.galleryItems);
  const photos = galleryItems.filter(({ type }) => type === 'photo');
  const openPhotoIndex = photos.findIndex(({ id }) => id === openPhotoId);

  function createChannelRows(channels: Channel[]): ReactElement[] {
    return channels.length > 0 ? [<ChannelList key="/channels" channels={channels} />] : [];
  }

  // One list serves every tab, so the tabs keep their position and the screen reader's focus.
  function createRows(): ReactElement[] {
    switch (tab) {
      case 'press':
        return statements.map((article) => <ArticleCard key={article.id} article={article} />);
      case 'gallery':
        // Rows of two, because FlashList's own columns are not mirrored when the language changes.
        return photos.flatMap((photo, index) =>
          index % 2 === 0 ? (
            <PhotoRow
              key={photo.id}
              photos={photos.slice(index, index + 2)}
              onOpen={setOpenPhotoId}
            />
          ) : (
            []
          ),
        );
      case 'videos':
        return [
          ...galleryItems
            .filter(({ type }) => type === 'video')
            .map((video) => <VideoRow key={video.id} video={video} />),
          ...createChannelRows(bundle.channels.filter(({ kind }) => kind === 'video')),
        ];
      case 'contact':
        return createChannelRows(findContacts(bundle, 'press'));
    }
  }

  return (
    <ScreenFrame title={title}>
      <ItemList
        header={
          <SegmentedTabs
            label={title}
            choices={TABS.map((value) => ({ value, label: t(value) }))}
            value={tab}
            onChange={setTab}
          />
        }
        items={createRows()}
        getKey={(row) => `${tab}/${row.key}`}
        renderItem={(row) => row}
        empty={<NothingPublished icon={TAB_ICONS[tab]} />}
      />
      {openPhotoIndex !== -1 && (
        <PhotoViewer
          photos={photos}
          index={openPhotoIndex}
          onOpen={setOpenPhotoId}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
