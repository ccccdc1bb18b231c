import { createTranslationHook } from '../i18n/messages';

export const useShellText = createTranslationHook('shell', {
  loadingContent: {
    en: 'Getting the metro’s latest information…',
    ar: 'جارٍ تحميل أحدث بيانات المترو…',
  },
  needsConnection: {
    en: 'Content needs an internet connection once',
    ar: 'يلزم الاتصال بالإنترنت مرة واحدة لتحميل المحتوى',
  },
  needsConnectionHint: {
    en: 'After that, trips, the map and prices work offline, underground too.',
    ar: 'بعدها تعمل الرحلات والخريطة والأسعار دون إنترنت، حتى تحت الأرض.',
  },
  crashTitle: { en: 'This screen could not be shown', ar: 'تعذّر عرض هذه الشاشة' },
  crashHint: {
    en: 'Your saved trips and drafts are safe.',
    ar: 'رحلاتك المحفوظة ومسوداتك لم تتأثر.',
  },
  pageNotFound: { en: 'Page not found', ar: 'الصفحة غير موجودة' },
  mainNavigation: { en: 'Main navigation', ar: 'التنقل الرئيسي' },
});
