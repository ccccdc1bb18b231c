import type { Language } from '../../bundle';
import {
  formatCairoClockTime,
  formatCairoIsoDate,
  hasTimeOfDay,
  parseStartInstant,
} from '../../time';

/** Editors' messages carry both languages, so the desk can switch without another request. */
export type LocalizedText = Record<Language, string>;

const MAX_EXCERPT_LENGTH = 80;

export function createText(translate: (language: Language) => string): LocalizedText {
  return { en: translate('en'), ar: translate('ar') };
}

/** Stops Latin text, dates and numbers from reordering the Arabic sentence around them. */
export function isolateText(text: string, language: Language): string {
  return language === 'ar' ? `\u2068${text}\u2069` : text;
}

export function truncateText(text: string): string {
  const characters = [...text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function quoteText(text: string, language: Language): string {
  const excerpt = isolateText(truncateText(text), language);
  return language === 'ar' ? `«${excerpt}»` : `"${excerpt}"`;
}

export function joinList(items: string[], language: Language): string {
  return items.join(language === 'ar' ? '، ' : ', ');
}

/** `2027-03-01` or `2027-03-01 14:30`, in Cairo time. */
export function formatCairoDateTime(isoText: string): string {
  const instant = parseStartInstant(isoText);
  const date = formatCairoIsoDate(instant);
  return hasTimeOfDay(isoText) ? `${date} ${formatCairoClockTime(instant)}` : date;
}

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-EG-u-nu-latn' };

/** `1 March 2027, 14:30`, in Cairo time. The month is a word, so it cannot be taken for the day. */
export function formatReadableDate(isoText: string, language: Language): string {
  const [day, ...time] = formatCairoDateTime(isoText).split(' ');
  const options = { dateStyle: 'long', timeZone: 'UTC' } as const;
  const date = new Date(`${day}T00:00Z`).toLocaleDateString(DATE_LOCALES[language], options);
  return joinList([date, ...time], language);
}

export function hasArabicLetters(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}
