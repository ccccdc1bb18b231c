import { createTranslationHook } from './messages';

export const useUnitText = createTranslationHook('units', {
  minutes: {
    en: { one: '1 min', other: '{{count}} min' },
    ar: { one: 'دقيقة واحدة', two: 'دقيقتان', few: '{{count}} دقائق', many: '{{count}} دقيقة' },
  },
  stops: {
    en: { one: '1 stop', other: '{{count}} stops' },
    ar: { one: 'محطة واحدة', two: 'محطتان', few: '{{count}} محطات', many: '{{count}} محطة' },
  },
  zones: {
    en: { one: '1 zone', other: '{{count}} zones' },
    ar: { one: 'منطقة واحدة', two: 'منطقتان', few: '{{count}} مناطق', many: '{{count}} منطقة' },
  },
  justNow: { en: 'just now', ar: 'منذ لحظات' },
  minutesAgo: {
    en: { one: '1 minute ago', other: '{{count}} minutes ago' },
    ar: {
      one: 'منذ دقيقة',
      two: 'منذ دقيقتين',
      few: 'منذ {{count}} دقائق',
      many: 'منذ {{count}} دقيقة',
    },
  },
  hoursAgo: {
    en: { one: '1 hour ago', other: '{{count}} hours ago' },
    ar: {
      one: 'منذ ساعة',
      two: 'منذ ساعتين',
      few: 'منذ {{count}} ساعات',
      many: 'منذ {{count}} ساعة',
    },
  },
  daysAgo: {
    en: { one: '1 day ago', other: '{{count}} days ago' },
    ar: {
      one: 'منذ يوم',
      two: 'منذ يومين',
      few: 'منذ {{count}} أيام',
      many: 'منذ {{count}} يومًا',
      other: 'منذ {{count}} يوم',
    },
  },
  dateTime: { en: '{{date}}, {{time}}', ar: '{{date}}، الساعة {{time}}' },
  metres: { en: '{{value}} m', ar: '{{value}} م' },
  kilometres: { en: '{{value}} km', ar: '{{value}} كم' },
  kilobytes: { en: '{{value}} KB', ar: '{{value}} كيلوبايت' },
  megabytes: { en: '{{value}} MB', ar: '{{value}} ميجابايت' },
  listSeparator: { en: ', ', ar: '، ' },
  alternativeSeparator: { en: ' or ', ar: ' أو ' },
});
