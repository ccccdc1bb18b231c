import type { GalleryItem } from '@raseef/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../../components/content/RemoteImage';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../i18n/format';
import { radii } from '../../../theme/tokens';

export function PhotoRow({
  photos,
  onOpen,
}: {
  photos: GalleryItem[];
  onOpen: (photoId: string) => void;
}): ReactElement {
  const { localize } = useFormatters();
  return (
    <Row>
      {photos.map((photo) => (
        <Touchable
          key={photo.id}
          testID="photo"
          aria-label={localize(photo, 'caption')}
          onPress={() => onOpen(photo.id)}
          style={layoutStyles.fill}
        >
          <RemoteImage isThumbnail url={photo.url} style={styles.photo} />
        </Touchable>
      ))}
      {photos.length === 1 && <View style={layoutStyles.fill} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.lg },
});
