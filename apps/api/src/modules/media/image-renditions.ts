import { readFile } from 'node:fs/promises';
import { createUnreadableFileError, MEGABYTE } from '@raseef/shared/publishing';
import type { Metadata, Sharp } from 'sharp';
import { MAX_IMAGE_MEGAPIXELS, MEDIA_TEXTS } from './media-texts';

const FULL_SIZE_PIXELS = 1600;
const SMALL_SIZE_PIXELS = 480;

/** sharp writes no metadata unless asked, so EXIF and its position are dropped. */
function encodeRendition(image: Sharp, maxSidePixels: number): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 80 })
    .toBuffer();
}

/** True for our own renditions, so an exported picture keeps its bytes and its name. */
function isRendition({ format, width, height, exif, xmp, pages, size = 0 }: Metadata): boolean {
  const isSmallEnough = Math.max(width, height) <= FULL_SIZE_PIXELS && size <= 2 * MEGABYTE;
  return format === 'webp' && isSmallEnough && !exif && !xmp && (pages ?? 1) === 1;
}

export async function createRenditions(filePath: string): Promise<{ full: Buffer; small: Buffer }> {
  // Loaded on first use, because a process that only serves riders never needs it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const source = await readFile(filePath);
  try {
    const image = sharp(source, { limitInputPixels: MAX_IMAGE_MEGAPIXELS * 1e6, failOn: 'error' });
    const isReusable = isRendition(await image.metadata());
    const full = isReusable ? source : await encodeRendition(image, FULL_SIZE_PIXELS);
    return { full, small: await encodeRendition(sharp(full), SMALL_SIZE_PIXELS) };
  } catch {
    throw createUnreadableFileError(MEDIA_TEXTS.undecodableImage);
  }
}
