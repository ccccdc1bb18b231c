import type { Finding, JsonRecord } from '@raseef/shared/publishing';

const UNKNOWN_FIELD_TEXT = {
  en: 'This field is not part of the bundle, so it is left out. Check its spelling.',
  ar: 'هذا الحقل ليس من المحتوى، ولن يُنشر. راجع كتابته.',
};

/** Finds the fields of `written` that validation dropped from `validated`. */
export function findUnknownFields(written: unknown, validated: unknown, path = ''): Finding[] {
  if (typeof written !== 'object' || written === null) return [];
  return Object.entries(written).flatMap(([key, value]) => {
    const keyPath = Array.isArray(written) ? `${path}[${key}]` : `${path}${path && '.'}${key}`;
    const validatedValue = (validated as JsonRecord)[key];
    const isDropped = value !== undefined && validatedValue === undefined;
    return isDropped
      ? [{ path: keyPath, text: UNKNOWN_FIELD_TEXT }]
      : findUnknownFields(value, validatedValue, keyPath);
  });
}
