import type { Field, Problem } from '../../bundle';
import { formatAmount } from '../../format';
import { joinList, type LocalizedText } from './localized-text';
import { getValueLabel } from './value-labels';

type DynamicFieldType = 'number' | 'integer' | 'enum' | 'reference';

const FORMAT_EXPECTATIONS: Record<Exclude<Field['type'], DynamicFieldType>, LocalizedText> = {
  id: {
    en: 'Use up to 100 letters, digits and dashes, with no spaces.',
    ar: 'استخدم حروفًا وأرقامًا وشرطات دون مسافات، بحد أقصى 100 حرف.',
  },
  text: { en: 'Enter some text.', ar: 'أدخل نصًا.' },
  markdown: { en: 'Enter some text.', ar: 'أدخل نصًا.' },
  colour: { en: 'Enter a colour such as #1E63B8.', ar: 'أدخل لونًا مثل \u2066#1E63B8\u2069.' },
  dateTime: {
    en: 'Enter a real date, year first, such as 2027-03-25.',
    ar: 'أدخل تاريخًا صحيحًا يبدأ بالسنة، مثل \u20662027-03-25\u2069.',
  },
  clockTime: { en: 'Enter a time from 00:00 to 23:59.', ar: 'أدخل وقتًا من 00:00 إلى 23:59.' },
  link: {
    en: 'Enter a link that starts with https://, tel: or mailto:.',
    ar: 'أدخل رابطًا يبدأ بـ https أو tel أو mailto.',
  },
  mediaUrl: {
    en: 'Name an uploaded file or enter an https link.',
    ar: 'اختر ملفًا مرفوعًا أو أدخل رابطًا يبدأ بـ https.',
  },
  money: {
    en: 'Enter an amount from 0 to 1,000,000,000, with at most 2 decimals.',
    ar: 'أدخل مبلغًا من صفر إلى مليار، برقمين عشريين على الأكثر.',
  },
  boolean: { en: 'Enter true or false.', ar: 'أدخل «نعم» أو «لا».' },
  list: { en: 'This must be a list.', ar: 'يجب أن تكون هذه القيمة قائمة.' },
  record: { en: 'This must be a record with named fields.', ar: 'يجب أن تكون هذه القيمة سجلًا.' },
};

/** What `field` accepts, as an instruction. */
export function describeExpectedValue(field: Field): LocalizedText {
  switch (field.type) {
    case 'number':
    case 'integer': {
      const [min, max] = [field.min, field.max].map(formatAmount);
      const isInteger = field.type === 'integer';
      return {
        en: `Enter a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}.`,
        ar: `أدخل ${isInteger ? 'عددًا صحيحًا' : 'رقمًا'} من \u2066${min}\u2069 إلى ${max}.`,
      };
    }
    case 'enum': {
      const arabicLabels = field.values.map((value) => getValueLabel(value, 'ar'));
      return {
        en: `Use one of: ${field.values.join(', ')}.`,
        ar: `استخدم إحدى هذه القيم: ${joinList(arabicLabels, 'ar')}.`,
      };
    }
    case 'reference':
      return field.collection === 'stations'
        ? { en: 'No station has this ID.', ar: 'لا توجد محطة بهذا المعرّف.' }
        : { en: 'No line has this ID.', ar: 'لا يوجد خط بهذا المعرّف.' };
    default:
      return FORMAT_EXPECTATIONS[field.type];
  }
}

/** Each pattern is matched against `${code} ${path}`, and the first match applies. */
const RULE_TEXTS: [RegExp, LocalizedText][] = [
  [/^missing /, { en: 'This is required.', ar: 'هذه القيمة مطلوبة.' }],
  [
    /^tooFewItems notices/,
    { en: 'Choose at least one station.', ar: 'اختر محطة واحدة على الأقل.' },
  ],
  [/^tooFewItems lines/, { en: 'List at least two stations.', ar: 'أدخل محطتين على الأقل.' }],
  [/^tooFewItems /, { en: 'This list needs more entries.', ar: 'تحتاج القائمة إلى عناصر أكثر.' }],
  [
    /^outOfRange .*\.(endsAt|validUntil)$/,
    { en: 'The end cannot be before the start.', ar: 'لا يمكن أن تسبق النهايةُ البداية.' },
  ],
  [
    /^duplicate .*\.(maxStations|zones)$/,
    {
      en: 'An earlier row already sets this price for the same category and date.',
      ar: 'يوجد صف سابق يحدد هذا السعر للفئة والتاريخ نفسيهما.',
    },
  ],
  [/^duplicate /, { en: 'This appears more than once.', ar: 'هذه القيمة مكررة.' }],
  [
    /^missingSegment /,
    {
      en: 'Segments has no travel time between this station and the one before it.',
      ar: 'لا يوجد في «أزمنة السير» زمن بين هذه المحطة والتي قبلها.',
    },
  ],
  [
    /^inconsistent segments/,
    {
      en: 'These two stations are not neighbours on this line.',
      ar: 'هاتان المحطتان غير متجاورتين على هذا الخط.',
    },
  ],
  [
    /^inconsistent notices/,
    {
      en: 'Choose two different stations that one train of this line serves.',
      ar: 'اختر محطتين مختلفتين يمر بهما قطار واحد على هذا الخط.',
    },
  ],
  [
    /^inconsistent serviceHours/,
    {
      en: 'The two stations must be the ends of this line or of one of its branches.',
      ar: 'يجب أن تكون المحطتان طرفَي هذا الخط أو أحد فروعه.',
    },
  ],
  [
    /^inconsistent (lines|stations)/,
    {
      en: 'The line’s stations, its runs and the station’s own lines must agree.',
      ar: 'يجب أن تتطابق محطات الخط ومساراته مع الخطوط المسجّلة للمحطة.',
    },
  ],
];

/** The text for a problem that is not about the format of a single value. */
export function findRuleText({ code, path }: Problem): LocalizedText | undefined {
  return RULE_TEXTS.find(([pattern]) => pattern.test(`${code} ${path}`))?.[1];
}
