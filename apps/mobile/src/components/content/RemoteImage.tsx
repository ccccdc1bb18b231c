import { getThumbnailUrl } from '@raseef/shared';
import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveBackendUrl } from '../../services/content-api';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/hooks';
import { createThemedStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

interface RemoteImageProps {
  url: string;
  /** Absent for an image that only decorates its text. */
  description?: string;
  isThumbnail?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Takes the image's own shape once it has loaded, so that a poster is not cropped. */
  keepsAspectRatio?: boolean;
  style: StyleProp<ViewStyle>;
}

/** An image from the backend, and from no other host. Offline, it falls back to the cached thumbnail. */
export function RemoteImage({
  url,
  description,
  isThumbnail = false,
  contentFit = 'cover',
  keepsAspectRatio = false,
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const { contentApi } = useServices();
  const isOffline = useIsOffline();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const [aspectRatio, setAspectRatio] = useState<number>();
  // A change of connection is a reason to try again.
  useEffect(() => () => setFailedUrls([]), [isOffline]);

  const sourceUrl = (isThumbnail ? [getThumbnailUrl(url)] : [url, getThumbnailUrl(url)])
    .flatMap((candidate) => resolveBackendUrl(contentApi, candidate) ?? [])
    .find((candidate) => !failedUrls.includes(candidate));
  const accessibilityProps =
    description === undefined
      ? ({ 'aria-hidden': true } as const)
      : ({ accessible: true, role: 'img', 'aria-label': description } as const);

  return (
    <View
      {...accessibilityProps}
      style={[styles.frame, style, aspectRatio !== undefined && { aspectRatio }]}
    >
      {sourceUrl === undefined ? (
        <Icon icon={ImageOffIcon} size={28} colour="borderStrong" />
      ) : (
        <Image
          source={sourceUrl}
          recyclingKey={sourceUrl}
          accessibilityLabel=""
          contentFit={contentFit}
          onLoad={
            keepsAspectRatio
              ? ({ source }) => setAspectRatio(source.width / source.height)
              : undefined
          }
          onError={() => setFailedUrls((urls) => [...urls, sourceUrl])}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export const imageStyles = StyleSheet.create({
  figure: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.lg },
});

const useStyles = createThemedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.surfaceMuted,
  },
}));
