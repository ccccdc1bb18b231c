import { createTranslationHook } from '../../i18n/messages';

export const useComplaintText = createTranslationHook('complaints', {
  intro: {
    en: 'Write it here, then paste it into the government complaints portal. Raseef itself sends nothing.',
    ar: 'اكتب رسالتك هنا، ثم الصقها في بوابة الشكاوى الحكومية. التطبيق نفسه لا يرسل شيئًا.',
  },
  type: { en: 'Type', ar: 'النوع' },
  complaint: { en: 'Complaint', ar: 'شكوى' },
  suggestion: { en: 'Suggestion', ar: 'مقترح' },
  inquiry: { en: 'Inquiry', ar: 'استفسار' },
  subject: { en: 'Subject', ar: 'الموضوع' },
  text: { en: 'Text', ar: 'نص الرسالة' },
  textPlaceholder: { en: 'What happened, where and when?', ar: 'ماذا حدث؟ وأين؟ ومتى؟' },
  tooShort: {
    en: { one: 'Write at least 1 character.', other: 'Write at least {{count}} characters.' },
    ar: {
      one: 'اكتب حرفًا واحدًا على الأقل.',
      two: 'اكتب حرفين على الأقل.',
      few: 'اكتب {{count}} أحرف على الأقل.',
      many: 'اكتب {{count}} حرفًا على الأقل.',
    },
  },
  tooLong: {
    en: { one: 'Use at most 1 character.', other: 'Use at most {{count}} characters.' },
    ar: {
      one: 'الحد الأقصى حرف واحد.',
      two: 'الحد الأقصى حرفان.',
      few: 'الحد الأقصى {{count}} أحرف.',
      many: 'الحد الأقصى {{count}} حرفًا.',
      other: 'الحد الأقصى {{count}} حرف.',
    },
  },
  continue: { en: 'Continue to portal', ar: 'المتابعة إلى البوابة' },
  newMessage: { en: 'New message', ar: 'رسالة جديدة' },
  drafts: { en: 'Your drafts', ar: 'مسوداتك' },
  untitled: { en: 'No subject', ar: 'بلا موضوع' },
  draft: { en: 'Draft', ar: 'مسودة' },
  handedOff: { en: 'Handed off to the portal', ar: 'نُسخت لتقديمها في البوابة' },
  draftNotSaved: { en: 'This draft could not be saved', ar: 'تعذّر حفظ المسودة' },
  draftNotSavedHint: {
    en: 'It will be lost if you leave. Free some space on your phone.',
    ar: 'ستفقدها إذا غادرت الشاشة. وفّر بعض المساحة على هاتفك.',
  },
  offline: {
    en: 'The portal needs an internet connection',
    ar: 'تحتاج البوابة إلى اتصال بالإنترنت',
  },
  copyFailed: { en: 'Your text could not be copied', ar: 'تعذّر نسخ رسالتك' },
  noPortal: { en: 'The complaints portal is not available', ar: 'بوابة الشكاوى غير متاحة' },
  draftKept: {
    en: 'Your message is kept as a draft. Try again later.',
    ar: 'رسالتك محفوظة في المسودات. حاول مرة أخرى لاحقًا.',
  },
  hotline: { en: 'Prefer to call?', ar: 'تفضّل الاتصال؟' },
  portal: { en: 'Complaints portal', ar: 'بوابة الشكاوى' },
  notSent: { en: 'Nothing has been sent yet', ar: 'لم تُرسل رسالتك بعد' },
  notSentHint: {
    en: 'Your text is copied. Paste it into the portal’s form and submit it there.',
    ar: 'نسخنا نص رسالتك. الصقه في نموذج البوابة وأرسله من هناك.',
  },
  copyAgain: { en: 'Copy again', ar: 'نسخ النص مجددًا' },
});
