import { hasArabicLetters } from '@raseef/shared/publishing';

// The bundle keeps text that exists only in Arabic in the main field, and not in its `Ar` sibling.

/** The texts for the English and the Arabic input. */
export function splitBilingual(text: string, arabicText: string): [string, string] {
  return arabicText === '' && hasArabicLetters(text) ? ['', text] : [text, arabicText];
}

/** The texts for the main field and its `Ar` sibling. */
export function joinBilingual(englishText: string, arabicText: string): [string, string] {
  return englishText.trim() === '' ? [arabicText, ''] : [englishText, arabicText];
}
