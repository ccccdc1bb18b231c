import { normalizeDigits } from '../../format';
import type { LocalizedText } from '../wording/localized-text';

/** A failure has a `reason` only when the field's usual instruction would not name the cause. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; reason?: LocalizedText };

/** Removes the direction marks and zero-width spaces that Arabic software adds around values. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '');
}

/** For text that stands for a number, a date or a time. */
export function normalizeTypedValue(text: string): string {
  return normalizeDigits(removeInvisibleMarks(text).normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for names that differ only in case, spacing, punctuation or Arabic letter forms. */
export function normalizeName(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ـ/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}
