import { Image } from 'expo-image';

export interface GraphicsService {
  /** Resolves once modules that import Skia may be loaded. */
  load(): Promise<void>;
  /** Stores images for offline use. Resolves to false if any could not be fetched. */
  prefetchImages(urls: string[]): Promise<boolean>;
}

export const deviceGraphics: GraphicsService = {
  // Skia is linked into the native binary.
  load: () => Promise.resolve(),
  prefetchImages: (urls) => Image.prefetch(urls, 'disk'),
};
