import type { Article, GalleryItem, Tender } from '@raseef/shared';
import type { JsonRecord } from '@raseef/shared/publishing';
import type { FormCollection } from '../collections';
import { joinBilingual, splitBilingual } from './bilingual';

/** An uploaded picture with its description, or a tender file with its name. */
export interface Attachment {
  id: string;
  url: string;
  sizeBytes?: number;
  text: string;
  textAr: string;
}

/** `crypto.randomUUID` is missing on a page that is served over plain HTTP. */
export function createId(): string {
  return Array.from(crypto.getRandomValues(new Uint32Array(2)), (part) => part.toString(36)).join(
    '',
  );
}

export function createAttachment(
  file: Omit<Attachment, 'text' | 'textAr'>,
  storedText = '',
  storedArabicText = '',
): Attachment {
  const [text, textAr] = splitBilingual(storedText, storedArabicText);
  return { ...file, text, textAr };
}

export function readAttachments(collection: FormCollection, record: JsonRecord): Attachment[] {
  if (collection === 'articles') {
    const { imageUrls = [], imageDescriptions, imageDescriptionsAr } = record as Partial<Article>;
    return imageUrls.map((url, index) =>
      createAttachment(
        { id: `${index}${url}`, url },
        imageDescriptions?.[index],
        imageDescriptionsAr?.[index],
      ),
    );
  }
  if (collection === 'tenders') {
    const { files = [] } = record as Partial<Tender>;
    return files.map(({ name, nameAr, ...file }) => createAttachment(file, name, nameAr));
  }
  const { type, url } = record as Partial<GalleryItem>;
  return type === 'photo' && url ? [createAttachment({ id: url, url })] : [];
}

/** Descriptions are indexed like the pictures and cannot be blank, so the title fills any gap. */
function writePictures(pictures: Attachment[], article: Partial<Article>): JsonRecord {
  const { title, titleAr = title } = article;
  const hasArabic = pictures.some(({ textAr }) => textAr);
  const hasAny = hasArabic || pictures.some(({ text }) => text);
  return {
    imageUrls: pictures.map(({ url }) => url),
    imageDescriptions: hasAny
      ? pictures.map(({ text, textAr }) => text || textAr || title)
      : undefined,
    imageDescriptionsAr: hasArabic
      ? pictures.map(({ text, textAr }) => textAr || text || titleAr)
      : undefined,
  };
}

/** The fields of `record` that hold its attachments. */
export function writeAttachments(
  collection: FormCollection,
  typedAttachments: Attachment[],
  record: JsonRecord,
): JsonRecord {
  const attachments = typedAttachments.map(({ text, textAr, ...file }) => ({
    ...file,
    text: text.trim(),
    textAr: textAr.trim(),
  }));
  if (collection === 'articles') return writePictures(attachments, record);
  if (collection === 'tenders') {
    const files = attachments.map(({ text, textAr, ...file }) => {
      const [name, nameAr] = joinBilingual(text, textAr);
      return { ...file, name, nameAr: nameAr || undefined };
    });
    return { files };
  }
  return record.type === 'photo' ? { url: attachments[0]?.url } : {};
}
