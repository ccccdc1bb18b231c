import path from 'node:path';
import { getThumbnailUrl } from '@raseef/shared';

/** No type that a browser would run, such as HTML or SVG, may be added here. */
export const DOCUMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'pptx', 'zip', 'mp4', 'webm'];
export const IMAGE_EXTENSION = 'webp';

const MEDIA_URL = new RegExp(
  `^/media/([\\da-f]{32}(?:\\.small)?\\.(?:${[IMAGE_EXTENSION, ...DOCUMENT_EXTENSIONS].join('|')}))$`,
);

export function getMediaUrl(name: string): string {
  return `/media/${name}`;
}

/** The stored name in `url`, or undefined if `url` is not of the published form. */
export function findMediaName(url: string): string | undefined {
  return MEDIA_URL.exec(url)?.[1];
}

export function isImageName(name: string): boolean {
  return name.endsWith(`.${IMAGE_EXTENSION}`);
}

export function getThumbnailName(imageName: string): string {
  return path.posix.basename(getThumbnailUrl(getMediaUrl(imageName)));
}
