import type { Language } from '@raseef/shared';
import i18next, { type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface Locale {
  t: TFunction;
  language: Language;
}

const STORAGE_KEY = 'raseef-desk-language';

function applyLanguage(language: string): void {
  document.documentElement.lang = language;
  document.documentElement.dir = i18next.dir(language);
}

export async function initializeI18n(): Promise<void> {
  const preference = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  i18next.on('languageChanged', applyLanguage);
  await i18next.use(initReactI18next).init({
    lng: preference.startsWith('ar') ? 'ar' : 'en',
    resources: { ar: { translation: ar }, en: { translation: en } },
    interpolation: { escapeValue: false },
  });
}

export function setLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language as Language };
}
