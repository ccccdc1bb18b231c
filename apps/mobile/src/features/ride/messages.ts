import { createTranslationHook } from '../../i18n/messages';

export const useRideText = createTranslationHook('ride', {
  title: { en: 'Ride guide', ar: 'دليل الرحلة' },
  inProgress: { en: 'Trip in progress', ar: 'رحلتك جارية' },
  resume: { en: 'Open the ride guide', ar: 'افتح دليل الرحلة' },
  nextStation: { en: 'Next station', ar: 'المحطة التالية' },
  changeAt: { en: 'Change here', ar: 'بدّل هنا' },
  arrived: { en: 'You have arrived', ar: 'وصلت بالسلامة' },
  stopsLeft: {
    en: { one: '1 stop left', other: '{{count}} stops left' },
    ar: {
      one: 'بقيت محطة واحدة',
      two: 'بقيت محطتان',
      few: 'بقيت {{count}} محطات',
      many: 'بقيت {{count}} محطة',
    },
  },
  stayOn: { en: 'Stay on until {{station}}.', ar: 'ابقَ في القطار حتى {{station}}.' },
  getOffNext: {
    en: 'Get off at the next stop, {{station}}.',
    ar: 'انزل في المحطة التالية، {{station}}.',
  },
  thenChange: {
    en: 'Then change to {{line}} towards {{termini}}.',
    ar: 'ثم بدّل إلى {{line}} في اتجاه {{termini}}.',
  },
  changeNow: {
    en: 'Take {{line}} towards {{termini}}.',
    ar: 'اركب {{line}} في اتجاه {{termini}}.',
  },
  leaveHere: { en: 'Leave the train at {{station}}.', ar: 'انزل من القطار في {{station}}.' },
  estimate: {
    en: 'This is an estimate from travel times, as there is no GPS underground. It alerts you only while Raseef is open.',
    ar: 'هذا تقدير مبني على أزمنة السير، فتحديد الموقع لا يعمل تحت الأرض. ولن يصلك التنبيه إلا والتطبيق مفتوح.',
  },
  correctTitle: {
    en: 'Ahead or behind? Tap where you are',
    ar: 'التقدير غير دقيق؟ اختر محطتك الحالية',
  },
  iAmHere: { en: 'I am here', ar: 'أنا هنا' },
  iAmAt: { en: 'I am here: {{station}}', ar: 'أنا هنا: {{station}}' },
  showEarlier: { en: 'Show earlier stations', ar: 'عرض المحطات السابقة' },
  endTrip: { en: 'End trip', ar: 'إنهاء الرحلة' },
});
