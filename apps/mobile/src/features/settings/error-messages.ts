import { createTranslationHook } from '../../i18n/messages';

export const useErrorText = createTranslationHook('errors', {
  bundleInvalid: { en: 'An update could not be used', ar: 'تعذّر استخدام أحد التحديثات' },
  bundleOutdated: { en: 'The server sent older content', ar: 'أرسل الخادم محتوى أقدم' },
  cacheCorrupt: { en: 'Saved content was damaged', ar: 'المحتوى المحفوظ كان تالفًا' },
  downloadFailed: { en: 'A download failed', ar: 'لم يكتمل تنزيل ملف' },
  recordCorrupt: { en: 'A saved item could not be read', ar: 'تعذّرت قراءة عنصر محفوظ' },
  screenCrashed: { en: 'A screen could not be shown', ar: 'تعذّر عرض إحدى الشاشات' },
  storageFailed: { en: 'The phone’s storage failed', ar: 'تعذّر استخدام ذاكرة الهاتف' },
});
