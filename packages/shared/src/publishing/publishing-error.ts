import type { Finding } from './contracts';
import { MEGABYTE, SIZE_LIMITS, type SizeLimitName } from './limits';
import type { LocalizedText } from './wording/localized-text';

export const PUBLISHING_ERROR_TEXTS = {
  invalidContent: {
    en: 'Nothing was published. Correct these problems and try again.',
    ar: 'لم يُنشر شيء. صحّح هذه المشكلات ثم أعد المحاولة.',
  },
  conflict: {
    en: 'Nothing was published, because the same content has changed since you began.',
    ar: 'لم يُنشر شيء، لأن المحتوى نفسه تغيّر بعد أن بدأت التعديل.',
  },
  unreadableFile: { en: 'This file cannot be used.', ar: 'تعذّر استخدام هذا الملف.' },
  tooLarge: { en: 'This is over the size limit.', ar: 'الحجم أكبر من الحد المسموح به.' },
  unknownVersion: { en: 'There is no release with that version.', ar: 'لا يوجد إصدار بهذا الرقم.' },
  noContent: {
    en: 'Nothing has been published yet. Publish the starter content from the command line first.',
    ar: 'لم يُنشر أي محتوى بعد. يلزم نشر المحتوى الأساسي من سطر الأوامر أولًا.',
  },
  invalidKey: {
    en: 'That key is not recognised. Check it and try again.',
    ar: 'هذا المفتاح غير صحيح. راجعه ثم أعد المحاولة.',
  },
  tooManyAttempts: {
    en: 'Too many wrong keys. Wait a minute and try again.',
    ar: 'محاولات خاطئة كثيرة. انتظر دقيقة ثم أعد المحاولة.',
  },
  publishingDisabled: {
    en: 'Publishing is off, because this server has no publisher keys. Ask its administrator for one.',
    ar: 'النشر متوقف لعدم وجود مفاتيح نشر على هذا الخادم. اطلب مفتاحًا من مسؤول النظام.',
  },
  databaseUnavailable: {
    en: 'The database cannot be reached. Riders still get the last release. Try again shortly.',
    ar: 'تعذّر الوصول إلى قاعدة البيانات. ما زال آخر إصدار يصل إلى الركاب. أعد المحاولة بعد قليل.',
  },
} satisfies Record<string, LocalizedText>;

export type PublishingErrorCode = keyof typeof PUBLISHING_ERROR_TEXTS;

/** A refusal that the editor can act on. */
export class PublishingError extends Error {
  constructor(
    readonly code: PublishingErrorCode,
    readonly details: Finding[] = [],
  ) {
    super(PUBLISHING_ERROR_TEXTS[code].en);
  }
}

const LIMIT_SUBJECTS: Record<SizeLimitName, LocalizedText> = {
  bundle: { en: 'The content, without its media,', ar: 'للمحتوى دون الصور والملفات' },
  workbook: { en: 'A workbook or CSV file', ar: 'لملف الجداول' },
  unpackedWorkbook: { en: 'Once unpacked, a workbook', ar: 'لملف الجداول بعد فك ضغطه' },
  image: { en: 'A picture', ar: 'للصورة' },
  file: { en: 'A file', ar: 'للملف' },
};

export function createSizeError(limitName: SizeLimitName): PublishingError {
  const megabytes = SIZE_LIMITS[limitName] / MEGABYTE;
  const subject = LIMIT_SUBJECTS[limitName];
  const text = {
    en: `${subject.en} may be at most ${megabytes} MB.`,
    ar: `الحد الأقصى ${subject.ar} هو ${megabytes} ميجابايت.`,
  };
  return new PublishingError('tooLarge', [{ text }]);
}

export function assertWithinLimit(limitName: SizeLimitName, sizeBytes: number): void {
  if (sizeBytes > SIZE_LIMITS[limitName]) throw createSizeError(limitName);
}

export function createUnreadableFileError(text: LocalizedText): PublishingError {
  return new PublishingError('unreadableFile', [{ text }]);
}
