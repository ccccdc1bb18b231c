import { isRelativeMediaUrl } from '@raseef/shared';
import {
  appendFoundValue,
  describeLocation,
  listMediaReferences,
  mapMediaReferences,
  type Finding,
  type JsonRecord,
  type LocalizedText,
  type MediaReference,
} from '@raseef/shared/publishing';
import { findMediaName, isImageName } from './media-names';
import type { MediaStore } from './media-store';
import { MEDIA_TEXTS } from './media-texts';

export interface CheckedContent {
  content: JsonRecord;
  problems: Finding[];
}

export function createMediaProblem(
  { url, path }: MediaReference,
  content: JsonRecord,
  text: LocalizedText,
): Finding {
  return { path, location: describeLocation(path, content), text: appendFoundValue(text, url) };
}

/** Reports each backend URL in `content` that is not stored, and fills in the sizes of the rest. */
export async function checkStoredMedia(
  content: JsonRecord,
  store: MediaStore,
): Promise<CheckedContent> {
  const names = listMediaReferences(content).flatMap(({ url }) => findMediaName(url) ?? []);
  const sizesByName = await store.findSizes(names);
  const problems: Finding[] = [];
  const sizedContent = mapMediaReferences(content, (reference) => {
    const { url, role } = reference;
    if (!isRelativeMediaUrl(url)) return undefined;
    const sizeBytes = sizesByName.get(findMediaName(url) ?? '');
    if (sizeBytes === undefined) {
      problems.push(createMediaProblem(reference, content, MEDIA_TEXTS.missingFile));
    } else if (role === 'image' && !isImageName(url)) {
      problems.push(createMediaProblem(reference, content, MEDIA_TEXTS.notAnImage));
    }
    return { url, sizeBytes: sizeBytes ?? 0 };
  });
  return { content: sizedContent, problems };
}
