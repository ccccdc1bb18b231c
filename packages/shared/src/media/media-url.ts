const PUBLISHED_IMAGE_URL = /(\/media\/[\da-f]{32})\.webp$/;

/** The small rendition of a published image, for lists. Any other URL is returned unchanged. */
export function getThumbnailUrl(url: string): string {
  return url.replace(PUBLISHED_IMAGE_URL, '$1.small.webp');
}
