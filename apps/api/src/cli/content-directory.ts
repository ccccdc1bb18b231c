import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { isPlainRecord, type Bundle } from '@raseef/shared';
import {
  listMediaReferences,
  mapMediaReferences,
  PART_NAMES,
  PublishingError,
  type Finding,
  type JsonRecord,
} from '@raseef/shared/publishing';
import { findMediaName } from '../modules/media/media-names';
import type { MediaStore } from '../modules/media/media-store';
import { formatJson, readJsonFile, writeOutputFile } from './json-files';

/** Reads each `NAME.json` as the entry `NAME` of a bundle. `release.json` holds its version. */
export async function readContentDirectory(directory: string): Promise<JsonRecord> {
  const fileNames = (await readdir(directory)).filter((name) => /^[^.].*\.json$/.test(name));
  const entries: [string, unknown][] = [];
  const problems: Finding[] = [];
  for (const fileName of fileNames) {
    try {
      entries.push([path.parse(fileName).name, await readJsonFile(path.join(directory, fileName))]);
    } catch (error) {
      if (!(error instanceof PublishingError)) throw error;
      problems.push(...error.details);
    }
  }
  if (problems.length > 0) throw new PublishingError('invalidContent', problems);
  const { release, ...content } = Object.fromEntries(entries);
  return isPlainRecord(release) ? { ...content, bundleVersion: release.bundleVersion } : content;
}

export async function writeContentDirectory(
  directory: string,
  bundle: Bundle,
  mediaStore: MediaStore,
): Promise<void> {
  const mediaNames = listMediaReferences(bundle).flatMap(({ url }) => findMediaName(url) ?? []);
  for (const name of new Set(mediaNames)) {
    await writeOutputFile(path.join(directory, 'media', name), mediaStore.readChunks(name));
  }
  const content = mapMediaReferences(bundle, ({ url }) =>
    findMediaName(url) ? { url: url.slice(1) } : undefined,
  );
  content.release = { bundleVersion: bundle.bundleVersion };
  for (const name of [...PART_NAMES, 'release']) {
    const filePath = path.join(directory, `${name}.json`);
    if (content[name] === undefined) await rm(filePath, { force: true });
    else await writeOutputFile(filePath, formatJson(content[name]));
  }
}
