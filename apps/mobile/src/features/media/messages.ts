import { createTranslationHook } from '../../i18n/messages';

export const useMediaText = createTranslationHook('media', {
  press: { en: 'Press', ar: 'بيانات صحفية' },
  gallery: { en: 'Gallery', ar: 'الصور' },
  videos: { en: 'Videos', ar: 'الفيديو' },
  contact: { en: 'Contact', ar: 'التواصل' },
  position: { en: 'Photo {{position}} of {{total}}', ar: 'الصورة {{position}} من {{total}}' },
  previous: { en: 'Previous photo', ar: 'الصورة السابقة' },
  next: { en: 'Next photo', ar: 'الصورة التالية' },
  video: { en: 'Video', ar: 'فيديو' },
  videoNotFound: { en: 'Video not found', ar: 'الفيديو غير موجود' },
});
