import { createTranslationHook } from '../../i18n/messages';

export const useNoticeText = createTranslationHook('notices', {
  title: { en: 'Service notices', ar: 'تنبيهات الخدمة' },
  current: { en: 'Now', ar: 'السارية الآن' },
  planned: { en: 'Planned', ar: 'القادمة' },
  normal: { en: 'No disruptions reported', ar: 'لا توجد أعطال معلنة' },
  unknown: { en: 'Current service is not known', ar: 'حالة الخدمة الآن غير معروفة' },
  activeCount: {
    en: { one: '1 service notice', other: '{{count}} service notices' },
    ar: {
      one: 'تنبيه واحد عن الخدمة',
      two: 'تنبيهان عن الخدمة',
      few: '{{count}} تنبيهات عن الخدمة',
      many: '{{count}} تنبيهًا عن الخدمة',
    },
  },
  plannedCount: {
    en: { one: '1 planned', other: '{{count}} planned' },
    ar: {
      one: 'تنبيه قادم',
      two: 'تنبيهان قادمان',
      few: '{{count}} تنبيهات قادمة',
      many: '{{count}} تنبيهًا قادمًا',
    },
  },
});
