const MAX_STEM_LENGTH = 60;
const EXTENSION = /\.[a-z][a-z\d]{1,4}$/i;

/**
 * A file name that is safe on both platforms and keeps Arabic letters. The extension comes from the
 * URL where it has one, because the system viewer is chosen by it.
 */
export function createSafeFileName(displayName: string, url: string): string {
  const urlPath = url.replace(/[?#].*$/, '');
  const extension = (EXTENSION.exec(urlPath) ?? EXTENSION.exec(displayName))?.[0] ?? '';
  const words = displayName.replace(EXTENSION, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['file'];
  return [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('') + extension.toLowerCase();
}
