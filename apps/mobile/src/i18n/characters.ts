import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: after trimming, and an emoji as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}
