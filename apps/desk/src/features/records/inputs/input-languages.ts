import type { Language } from '@raseef/shared';
import { getFieldLabel } from '@raseef/shared/publishing';
import type { Locale } from '../../../i18n/i18n';

/** The editor's own language comes first. */
export function listInputLanguages(language: Language): Language[] {
  return language === 'ar' ? ['ar', 'en'] : ['en', 'ar'];
}

export function getInputName(fieldName: string, textLanguage: Language | undefined): string {
  return textLanguage === 'ar' ? `${fieldName}Ar` : fieldName;
}

/** The label, language and direction of one side of a bilingual field. */
export function getLanguageProps(
  fieldName: string,
  textLanguage: Language,
  { t, language }: Locale,
): { label: string; lang: Language; dir: string } {
  const label = getFieldLabel(getInputName(fieldName, textLanguage), language);
  return textLanguage === 'ar'
    ? { label, lang: 'ar', dir: 'rtl' }
    : { label: t('form.inEnglish', { label }), lang: 'en', dir: 'ltr' };
}
