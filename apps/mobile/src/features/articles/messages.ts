import { createTranslationHook } from '../../i18n/messages';

export const useArticleText = createTranslationHook('articles', {
  notFound: { en: 'Article not found', ar: 'الموضوع غير موجود' },
  dos: { en: 'Do', ar: 'افعل' },
  donts: { en: 'Don’t', ar: 'لا تفعل' },
  feature: { en: 'Facility', ar: 'الخدمة' },
  stationsWith: { en: '{{feature}}: stations', ar: 'محطات بها {{feature}}' },
  noStationInformation: {
    en: 'No information yet on which stations have this.',
    ar: 'لا تتوفر بعد معلومات عن المحطات التي تقدم هذه الخدمة.',
  },
});
