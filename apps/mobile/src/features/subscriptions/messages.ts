import { createTranslationHook } from '../../i18n/messages';

export const useSubscriptionText = createTranslationHook('subscriptions', {
  prices: { en: 'Prices', ar: 'الأسعار' },
  offices: { en: 'Offices', ar: 'المكاتب' },
  smartCard: { en: 'Smart card', ar: 'الكارت الذكي' },
  wallet: { en: 'Wallet', ar: 'المحفظة' },
  tickets: { en: 'Single tickets', ar: 'التذاكر' },
  tripLength: { en: 'Trip length', ar: 'طول الرحلة' },
  price: { en: 'Price', ar: 'السعر' },
  upToStops: {
    en: { one: 'Up to 1 stop', other: 'Up to {{count}} stops' },
    ar: {
      one: 'محطة واحدة بعد محطتك',
      two: 'حتى محطتين بعد محطتك',
      few: 'حتى {{count}} محطات بعد محطتك',
      many: 'حتى {{count}} محطة بعد محطتك',
    },
  },
  posterStations: {
    en: { one: '1 station on the poster', other: '{{count}} stations on the poster' },
    ar: {
      one: 'في لوحة الأسعار: محطة واحدة',
      two: 'في لوحة الأسعار: محطتان',
      few: 'في لوحة الأسعار: {{count}} محطات',
      many: 'في لوحة الأسعار: {{count}} محطة',
    },
  },
  posterNote: {
    en: 'Raseef counts the stops after you board. Posters in stations also count the station where you board.',
    ar: 'يحسب التطبيق عدد المحطات بعد محطة الركوب، أما لوحات الأسعار في المحطات فتحسب محطة الركوب أيضًا.',
  },
  standardFareNote: {
    en: 'This category pays the standard ticket price.',
    ar: 'تدفع هذه الفئة سعر التذكرة العادي.',
  },
  plans: { en: 'Subscription plans', ar: 'أسعار الاشتراكات' },
  noOwnPlans: {
    en: 'No plans are published for this category. These are the others.',
    ar: 'لا توجد اشتراكات منشورة لهذه الفئة، وهذه اشتراكات الفئات الأخرى.',
  },
  countZones: { en: 'How many zones do I need?', ar: 'كم منطقة أحتاج؟' },
  countZonesHint: { en: 'Open the zone calculator', ar: 'افتح حاسبة المناطق' },
});
