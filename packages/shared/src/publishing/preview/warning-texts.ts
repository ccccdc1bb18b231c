import { formatMoney } from '../../format';
import type { PartName } from '../contracts';
import { PART_LABELS } from '../wording/field-labels';
import { formatReadableDate, isolateText, type LocalizedText } from '../wording/localized-text';

export const WARNING_TEXTS = {
  missingArabic: {
    en: 'There is no Arabic, so riders who use Arabic will see the English.',
    ar: 'لا يوجد نص عربي، وسيظهر النص الإنجليزي لمن يستخدمون التطبيق بالعربية.',
  },
  removedStation: {
    en: 'This station is removed. Riders’ saved trips and favourites that use it become unavailable.',
    ar: 'ستُحذف هذه المحطة، وتصبح رحلات الركاب المحفوظة ومفضلاتهم المرتبطة بها غير متاحة.',
  },
  unlistedCategory: {
    en: 'This is not in Rider categories, so riders will see a new category, as written.',
    ar: 'هذه الفئة ليست في «فئات الركاب»، وستظهر للركاب فئةً جديدة كما كُتبت.',
  },
  externalMedia: {
    en: 'This is on another website, so the app will not load it. Upload it instead.',
    ar: 'هذا الملف على موقع آخر ولن يحمّله التطبيق. ارفعه هنا بدلًا من ذلك.',
  },
} satisfies Record<string, LocalizedText>;

export function describePriceJump(before: number, after: number): LocalizedText {
  return {
    en: `${formatMoney(after, 'en')} is far from the last price, ${formatMoney(before, 'en')}. Check for a typing mistake.`,
    ar: `${formatMoney(after, 'ar')} بعيد جدًا عن السعر السابق ${formatMoney(before, 'ar')}، فتأكد أنه ليس خطأ في الكتابة.`,
  };
}

export function describeDistantDate(date: string): LocalizedText {
  return {
    en: `${date} is more than ten years from today. Check the year.`,
    ar: `التاريخ ${isolateText(date, 'ar')} يبعد عن اليوم أكثر من عشر سنوات. راجع السنة.`,
  };
}

export function describeDistantStation(kilometres: number): LocalizedText {
  return {
    en: `It is ${kilometres} km from its nearest neighbour on the line. Check its latitude and longitude.`,
    ar: `تبعد ${kilometres} كم عن أقرب محطة مجاورة على الخط. راجع خطَّي العرض والطول.`,
  };
}

export function describeEmptiedPart(part: PartName): LocalizedText {
  return {
    en: `Everything in ${PART_LABELS[part].en} is removed.`,
    ar: `سيُحذف كل ما في «${PART_LABELS[part].ar}».`,
  };
}

export function describePriceGap(
  labels: LocalizedText,
  validFrom: string | undefined,
): LocalizedText {
  if (validFrom === undefined) {
    return {
      en: `From now, these have no price: ${labels.en}. To announce prices ahead, keep today’s rows and add dated ones.`,
      ar: `من الآن لن يكون هناك سعر لما يلي: ${labels.ar}. لإعلان أسعار قادمة، أبقِ الصفوف الحالية وأضف صفوفًا بتاريخ سريانها.`,
    };
  }
  return {
    en: `From ${formatReadableDate(validFrom, 'en')}, these have no price: ${labels.en}. Add all the category’s prices with that date.`,
    ar: `من ${formatReadableDate(validFrom, 'ar')} لن يكون هناك سعر لما يلي: ${labels.ar}. أضف كل أسعار الفئة بالتاريخ نفسه.`,
  };
}
