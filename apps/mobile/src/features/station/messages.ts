import { createTranslationHook } from '../../i18n/messages';

export const useStationText = createTranslationHook('station', {
  notFound: { en: 'Station not found', ar: 'المحطة غير موجودة' },
  interchange: { en: 'Interchange', ar: 'محطة تبادلية' },
  fromHere: { en: 'From here', ar: 'من هنا' },
  toHere: { en: 'To here', ar: 'إلى هنا' },
  directions: { en: 'Directions', ar: 'الاتجاهات' },
  favourite: { en: 'Favourite', ar: 'المفضلة' },
  favouriteAdded: { en: 'Added to favourites', ar: 'أُضيفت إلى المفضلة' },
  favouriteRemoved: { en: 'Removed from favourites', ar: 'أُزيلت من المفضلة' },
  trains: { en: 'First and last trains', ar: 'أول قطار وآخر قطار' },
  trainTimes: {
    en: 'First\u00A0{{first}} · Last\u00A0{{last}}',
    ar: 'الأول\u00A0{{first}} · الأخير\u00A0{{last}}',
  },

  trainsEstimate: {
    en: 'Estimates for today from terminus departures, in Cairo time.',
    ar: 'مواعيد اليوم تقديرية، محسوبة من قيام القطارات من أول الخط بتوقيت القاهرة.',
  },
  accessibility: { en: 'Accessibility', ar: 'تسهيلات ذوي الهمم' },
  entry: { en: 'Street to platform', ar: 'من الشارع إلى الرصيف' },
  change: { en: 'Between platforms', ar: 'بين الأرصفة' },
  features: { en: 'Facilities', ar: 'الخدمات المتاحة' },
  neighbours: { en: 'Neighbouring stations', ar: 'المحطات المجاورة' },
  landmarks: { en: 'Nearby landmarks', ar: 'معالم قريبة' },
  office: { en: 'Subscription office', ar: 'مكتب الاشتراكات' },
  coordinates: { en: 'Coordinates', ar: 'الإحداثيات' },
  copyCoordinates: { en: 'Copy coordinates', ar: 'نسخ الإحداثيات' },
});
