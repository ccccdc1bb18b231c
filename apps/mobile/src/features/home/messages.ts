import { createTranslationHook } from '../../i18n/messages';

export const useHomeText = createTranslationHook('home', {
  hero: { en: 'Where to?', ar: 'إلى أين؟' },
  tagline: { en: 'Your guide to the Cairo Metro', ar: 'دليلك في مترو القاهرة' },
  travelGroup: { en: 'Get around', ar: 'اعرف طريقك' },
  ridingGroup: { en: 'Before you ride', ar: 'قبل أن تركب' },
  newsGroup: { en: 'News and contact', ar: 'الأخبار والتواصل' },
  businessGroup: { en: 'For business', ar: 'للأعمال' },
  staleTitle: { en: 'Content may be out of date', ar: 'قد يكون المحتوى قديمًا' },
  staleHint: {
    en: 'Last checked {{age}}. Connect to the internet to update it.',
    ar: 'آخر تحديث {{age}}. اتصل بالإنترنت لتحديثه.',
  },
  unreadTitle: { en: 'Some saved items could not be read', ar: 'تعذّرت قراءة بعض ما حفظته' },
  unreadHint: { en: 'Nothing has been deleted.', ar: 'لم يُحذف منه شيء.' },
});
