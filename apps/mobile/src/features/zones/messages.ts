import { createTranslationHook } from '../../i18n/messages';

export const useZoneText = createTranslationHook('zones', {
  title: { en: 'Zone calculator', ar: 'حاسبة المناطق' },
  prompt: {
    en: 'Choose two stations to see which subscription covers the trip.',
    ar: 'اختر محطتين لتعرف الاشتراك الذي يغطي رحلتك.',
  },
  noRoute: { en: 'No line connects these stations', ar: 'لا تربط خطوط المترو بين هاتين المحطتين' },
  saveToHistory: { en: 'Save to history', ar: 'حفظ في السجل' },
  savedToHistory: { en: 'Saved to history', ar: 'محفوظة في السجل' },
  history: { en: 'History', ar: 'السجل' },
  plans: { en: 'Plans that cover this trip', ar: 'اشتراكات تغطي رحلتك' },
  noPlan: { en: 'No plan covers this trip', ar: 'لا يوجد اشتراك يغطي هذه الرحلة' },
  comparison: { en: 'Pass or tickets?', ar: 'اشتراك أم تذاكر؟' },
  ridesPerWeek: {
    en: { one: '1 ride a week', other: '{{count}} rides a week' },
    ar: {
      one: 'رحلة واحدة أسبوعيًا',
      two: 'رحلتان أسبوعيًا',
      few: '{{count}} رحلات أسبوعيًا',
      many: '{{count}} رحلة أسبوعيًا',
    },
  },
  ridesHint: { en: 'There and back is two rides', ar: 'الذهاب والعودة رحلتان' },
  fewerRides: { en: 'Fewer rides', ar: 'رحلات أقل' },
  moreRides: { en: 'More rides', ar: 'رحلات أكثر' },
  monthSaves: {
    en: 'A monthly pass saves you {{amount}}',
    ar: 'الاشتراك الشهري يوفّر لك {{amount}}',
  },
  quarterSaves: {
    en: 'A quarterly pass saves you {{amount}}',
    ar: 'الاشتراك ربع السنوي يوفّر لك {{amount}}',
  },
  monthCosts: {
    en: 'Tickets cost {{amount}} less than a monthly pass',
    ar: 'التذاكر أرخص من الاشتراك الشهري بمبلغ {{amount}}',
  },
  quarterCosts: {
    en: 'Tickets cost {{amount}} less than a quarterly pass',
    ar: 'التذاكر أرخص من الاشتراك ربع السنوي بمبلغ {{amount}}',
  },
  monthEqual: {
    en: 'A monthly pass costs the same as tickets',
    ar: 'الاشتراك الشهري يساوي ثمن التذاكر',
  },
  quarterEqual: {
    en: 'A quarterly pass costs the same as tickets',
    ar: 'الاشتراك ربع السنوي يساوي ثمن التذاكر',
  },
  costs: {
    en: {
      one: '1 ticket costs {{tickets}}; the pass costs {{pass}}.',
      other: '{{count}} tickets cost {{tickets}}; the pass costs {{pass}}.',
    },
    ar: {
      one: 'ثمن تذكرة واحدة {{tickets}}، وثمن الاشتراك {{pass}}.',
      two: 'ثمن تذكرتين {{tickets}}، وثمن الاشتراك {{pass}}.',
      few: 'ثمن {{count}} تذاكر {{tickets}}، وثمن الاشتراك {{pass}}.',
      many: 'ثمن {{count}} تذكرة {{tickets}}، وثمن الاشتراك {{pass}}.',
    },
  },
  breakEven: {
    en: {
      one: 'The pass is cheaper from 1 ride a week.',
      other: 'The pass is cheaper from {{count}} rides a week.',
    },
    ar: {
      one: 'الاشتراك أوفر بدءًا من رحلة واحدة أسبوعيًا.',
      two: 'الاشتراك أوفر بدءًا من رحلتين أسبوعيًا.',
      few: 'الاشتراك أوفر بدءًا من {{count}} رحلات أسبوعيًا.',
      many: 'الاشتراك أوفر بدءًا من {{count}} رحلة أسبوعيًا.',
    },
  },
});
