import { createTranslationHook } from '../../i18n/messages';

export const useTripText = createTranslationHook('trip', {
  plan: { en: 'Plan', ar: 'اعرض الرحلة' },
  chooseBoth: {
    en: 'Choose a start and a destination first.',
    ar: 'اختر محطتي الركوب والوصول أولًا.',
  },
  result: { en: 'Trip result', ar: 'تفاصيل الرحلة' },
  leaveNow: { en: 'Leave now', ar: 'التحرك الآن' },
  leaveAt: { en: '{{day}} {{time}}', ar: '{{day}} {{time}}' },
  departureTitle: { en: 'When do you leave?', ar: 'متى ستتحرك؟' },
  day: { en: 'Day', ar: 'اليوم' },
  hour: { en: 'Hour, Cairo time', ar: 'الساعة بتوقيت القاهرة' },
  minute: { en: 'Minute', ar: 'الدقيقة' },
  today: { en: 'Today', ar: 'اليوم' },
  tomorrow: { en: 'Tomorrow', ar: 'غدًا' },
  confirmDeparture: { en: 'Leave at {{time}}', ar: 'التحرك الساعة {{time}}' },
  arrival: { en: 'Arrive about {{time}}', ar: 'الوصول حوالي الساعة {{time}}' },
  direct: { en: 'No changes', ar: 'بدون تبديل' },
  changes: {
    en: { one: '1 change', other: '{{count}} changes' },
    ar: { one: 'تبديل واحد', two: 'تبديلان', few: '{{count}} تبديلات', many: '{{count}} تبديلًا' },
  },
  changeHere: { en: 'Change trains · {{duration}}', ar: 'تبديل القطار · {{duration}}' },
  getOff: { en: 'Get off here', ar: 'انزل هنا' },
  passesClosed: { en: 'Closed: the train does not stop', ar: 'مغلقة: لا يقف بها القطار' },
  boardDirection: {
    en: 'At {{station}}, take {{line}} towards {{termini}}.',
    ar: 'من محطة {{station}} اركب {{line}} في اتجاه {{termini}}.',
  },
  changeDirection: {
    en: 'Change at {{station}} to {{line}} towards {{termini}}.',
    ar: 'في محطة {{station}} بدّل إلى {{line}} في اتجاه {{termini}}.',
  },
  passDirection: {
    en: 'The train passes {{stations}} without stopping.',
    ar: 'يمر القطار على {{stations}} بدون توقف.',
  },
  rideDirection: {
    en: {
      one: 'Get off at the next stop, {{station}}.',
      other: 'Ride {{count}} stops and get off at {{station}}.',
    },
    ar: {
      one: 'انزل في المحطة التالية، {{station}}.',
      two: 'انزل بعد محطتين في {{station}}.',
      few: 'انزل بعد {{count}} محطات في {{station}}.',
      many: 'انزل بعد {{count}} محطة في {{station}}.',
    },
  },
  startTrip: { en: 'Start trip', ar: 'ابدأ الرحلة' },
  showOnMap: { en: 'Show on map', ar: 'على الخريطة' },
  openInMap: { en: 'Open in map', ar: 'تطبيق الخرائط' },
  comparePass: { en: 'Is a pass cheaper?', ar: 'هل الاشتراك أوفر؟' },
  comparePassHint: {
    en: 'Compare subscriptions for this trip',
    ar: 'قارن أسعار الاشتراكات لهذه الرحلة',
  },
  routes: { en: 'Routes', ar: 'المسارات' },
  fastest: { en: 'Fastest', ar: 'الأسرع' },
  fewerChanges: { en: 'Fewer changes', ar: 'تبديلات أقل' },
  fewerStops: { en: 'Fewer stops', ar: 'محطات أقل' },
});
