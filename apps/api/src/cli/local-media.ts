import { statSync } from 'node:fs';
import path from 'node:path';
import { isRelativeMediaUrl } from '@raseef/shared';
import {
  listMediaReferences,
  mapMediaReferences,
  PublishingError,
  type Finding,
  type JsonRecord,
  type MediaRole,
  type StoredMedia,
} from '@raseef/shared/publishing';
import { createMediaProblem, type CheckedContent } from '../modules/media/check-media';
import { findMediaName } from '../modules/media/media-names';
import { MEDIA_TEXTS } from '../modules/media/media-texts';

export type ImportFile = (filePath: string, role: MediaRole) => Promise<StoredMedia>;

/** Imports each file that `content` names below `directory`, and substitutes its published URL. */
export async function importLocalMedia(
  content: JsonRecord,
  directory: string,
  importFile: ImportFile,
): Promise<CheckedContent> {
  const mediaByReference = new Map<string, StoredMedia>();
  const problems: Finding[] = [];

  for (const reference of listMediaReferences(content)) {
    const { url, role } = reference;
    if (!isRelativeMediaUrl(url) || mediaByReference.has(`${role} ${url}`)) continue;
    const filePath = path.join(directory, url);
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      // A URL of the published form needs no local file. Publishing checks that it is stored.
      if (findMediaName(url)) continue;
      problems.push(createMediaProblem(reference, content, MEDIA_TEXTS.missingFile));
      continue;
    }
    try {
      mediaByReference.set(`${role} ${url}`, await importFile(filePath, role));
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push(
        ...error.details.map(({ text }) => createMediaProblem(reference, content, text)),
      );
    }
  }
  return {
    content: mapMediaReferences(content, ({ url, role }) => {
      const placeholder = isRelativeMediaUrl(url) ? { url, sizeBytes: 0 } : undefined;
      return mediaByReference.get(`${role} ${url}`) ?? placeholder;
    }),
    problems,
  };
}
