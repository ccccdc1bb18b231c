import type { LocalizedText } from '@raseef/shared/publishing';

export const MAX_IMAGE_MEGAPIXELS = 110;

export const MEDIA_TEXTS = {
  notAnImage: {
    en: 'This is not a JPEG, PNG, WebP, GIF, AVIF or TIFF picture. Save it as JPEG and try again.',
    ar: 'هذه ليست صورة بصيغة JPEG أو PNG أو WebP أو GIF أو AVIF أو TIFF. احفظها بصيغة JPEG ثم أعد المحاولة.',
  },
  notADocument: {
    en: 'This is not a PDF, DOCX, XLSX, PPTX, ZIP or video file. Save it as PDF and try again.',
    ar: 'هذا ليس ملف PDF أو DOCX أو XLSX أو PPTX أو ZIP أو فيديو. احفظه بصيغة PDF ثم أعد المحاولة.',
  },
  undecodableImage: {
    en: `The picture is damaged, or has more than ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    ar: `الصورة تالفة، أو تزيد دقتها على ${MAX_IMAGE_MEGAPIXELS} ميجابكسل.`,
  },
  missingFile: { en: 'This file does not exist.', ar: 'هذا الملف غير موجود.' },
} satisfies Record<string, LocalizedText>;
