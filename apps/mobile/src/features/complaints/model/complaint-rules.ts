import { isHttpsUrl, type Bundle, type Channel } from '@raseef/shared';
import { countCharacters } from '../../../i18n/characters';

export const COMPLAINT_LIMITS = { subject: { min: 3, max: 80 }, text: { min: 10, max: 2000 } };
export type ComplaintField = keyof typeof COMPLAINT_LIMITS;

/** The limit that `value` breaks, or undefined when it is valid. */
export function findLengthError(
  field: ComplaintField,
  value: string,
): { key: 'tooShort' | 'tooLong'; limit: number } | undefined {
  const { min, max } = COMPLAINT_LIMITS[field];
  const characterCount = countCharacters(value);
  if (characterCount < min) return { key: 'tooShort', limit: min };
  return characterCount > max ? { key: 'tooLong', limit: max } : undefined;
}

export function findPortal({ channels }: Bundle): Channel | undefined {
  return channels.find(({ kind, url }) => kind === 'complaints' && isHttpsUrl(url));
}
