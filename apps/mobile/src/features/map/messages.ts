import { createTranslationHook } from '../../i18n/messages';

export const useMapText = createTranslationHook('map', {
  diagram: {
    en: 'Network map. “Show as a list” gives each line station by station.',
    ar: 'خريطة الشبكة. زر «عرض كقائمة» يعرض محطات كل خط بالترتيب.',
  },
  river: { en: 'Nile', ar: 'النيل' },
  search: { en: 'Find a station', ar: 'ابحث عن محطة' },
  showList: { en: 'Show as a list', ar: 'عرض كقائمة' },
  showMap: { en: 'Show as a map', ar: 'عرض كخريطة' },
  zoomIn: { en: 'Zoom in', ar: 'تكبير' },
  zoomOut: { en: 'Zoom out', ar: 'تصغير' },
  fitNetwork: { en: 'Fit the whole network', ar: 'عرض الشبكة كاملة' },
  fitRoute: { en: 'Fit the whole route', ar: 'عرض المسار كاملًا' },
  clearRoute: { en: 'Clear the route', ar: 'إخفاء المسار' },
  clearStation: { en: 'Clear the selection', ar: 'إلغاء التحديد' },
  openStation: { en: 'See station details', ar: 'عرض تفاصيل المحطة' },
  direct: { en: 'No changes', ar: 'بدون تبديل' },
  changeAt: { en: 'Change at {{stations}}', ar: 'التبديل في {{stations}}' },
  stepFreeOnly: { en: 'Step-free stations only', ar: 'محطات بدون سلالم فقط' },
  noneStepFree: {
    en: 'No station is confirmed step-free',
    ar: 'لا توجد محطة مؤكد أنها بدون سلالم',
  },
  stepFreeCount: {
    en: '{{shown}} of {{total}} stations are confirmed',
    ar: 'المحطات المؤكدة: {{shown}} من {{total}}',
  },
  lines: { en: 'Lines', ar: 'الخطوط' },
  stationCount: {
    en: { one: '1 station', other: '{{count}} stations' },
    ar: { one: 'محطة واحدة', two: 'محطتان', few: '{{count}} محطات', many: '{{count}} محطة' },
  },
  branch: { en: '{{termini}} branch', ar: 'فرع {{termini}}' },
  legend: { en: 'Key to the map', ar: 'مفتاح الخريطة' },
  stop: { en: 'Station', ar: 'محطة' },
  interchange: { en: 'Interchange', ar: 'محطة تبادلية' },
  fork: { en: 'Change between branches', ar: 'التبديل بين فرعي الخط' },
  closedStation: { en: 'Closed station', ar: 'محطة مغلقة' },
  closedSection: { en: 'No trains', ar: 'الحركة متوقفة' },
  loading: { en: 'Drawing the map…', ar: 'جارٍ رسم الخريطة…' },
  loadFailed: { en: 'The map could not be drawn', ar: 'تعذّر رسم الخريطة' },
  loadFailedHint: {
    en: 'Try again, or see the lines and their stations as a list.',
    ar: 'حاول مرة أخرى، أو اعرض الخطوط ومحطاتها في قائمة.',
  },
});
