import { getItemAt, type GalleryItem } from '@raseef/shared';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../../components/content/RemoteImage';
import { AppModal, ModalHeader } from '../../../components/ui/AppModal';
import { AppText } from '../../../components/ui/AppText';
import { Canvas } from '../../../components/ui/Canvas';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { useContentPadding } from '../../../components/ui/ScreenFrame';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useFormatters } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useMediaText } from '../messages';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photos: GalleryItem[];
  index: number;
  onOpen: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, index, onOpen, onClose }: PhotoViewerProps): ReactElement {
  const t = useMediaText();
  const { localize } = useFormatters();
  const { direction } = useLocale();
  const photo = getItemAt(photos, index);
  const caption = localize(photo, 'caption');
  const position = t('position', { position: index + 1, total: photos.length });
  useAnnouncement(`${position}. ${caption}`);

  function openNeighbour(offset: number): void {
    const neighbour = photos[index + offset];
    if (neighbour) onOpen(neighbour.id);
  }

  return (
    <AppModal label={t('gallery')} onClose={onClose}>
      <Canvas>
        <ModalHeader title={position} onClose={onClose} />
        <ZoomableView
          key={photo.id}
          onSwipe={(horizontalSign) =>
            openNeighbour(direction === 'rtl' ? horizontalSign : -horizontalSign)
          }
        >
          <RemoteImage
            url={photo.url}
            description={caption}
            contentFit="contain"
            style={styles.photo}
          />
        </ZoomableView>
        <Row style={useContentPadding()}>
          <IconButton
            icon={ChevronLeftIcon}
            isDirectional
            label={t('previous')}
            disabled={index === 0}
            onPress={() => openNeighbour(-1)}
          />
          <AppText variant="bodySmall" align="center" maxScale={1.5} style={layoutStyles.fill}>
            {caption}
          </AppText>
          <IconButton
            icon={ChevronRightIcon}
            isDirectional
            label={t('next')}
            disabled={index === photos.length - 1}
            onPress={() => openNeighbour(1)}
          />
        </Row>
      </Canvas>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: 'transparent', pointerEvents: 'none' },
});
