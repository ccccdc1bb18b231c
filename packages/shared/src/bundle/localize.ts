export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Reads a bilingual field: Arabic uses `${name}Ar` where present, and `name` otherwise. */
export function getLocalized<Source extends object, Name extends keyof Source & string>(
  record: Source,
  name: Name,
  language: Language,
): Source[Name] {
  const arabicValue = (record as Record<string, Source[Name] | undefined>)[`${name}Ar`];
  const isEmpty = arabicValue === '' || (Array.isArray(arabicValue) && arabicValue.length === 0);
  return language === 'ar' && arabicValue !== undefined && !isEmpty ? arabicValue : record[name];
}
