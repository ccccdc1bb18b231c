import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createSampleCollections } from './collections.mjs';
import { renderPictures } from './pictures/render.mjs';
import { renderTenderFile } from './tender-pdf.mjs';

/** Writes a complete content directory: the starter content, the samples and their media files. */
export async function writeSampleContent(outputDirectory: string, now: Date): Promise<void> {
  const writeContentFile = (name: string, data: string | Uint8Array): Promise<void> =>
    writeFile(path.join(outputDirectory, name), data);
  const collections = createSampleCollections(now);
  await mkdir(path.join(outputDirectory, 'media'), { recursive: true });

  for (const { url, bytes } of await renderPictures()) await writeContentFile(url, bytes);
  for (const tender of collections.tenders) {
    for (const file of tender.files) {
      const bytes = await renderTenderFile(tender, file);
      file.sizeBytes = bytes.length;
      await writeContentFile(file.url, bytes);
    }
  }
  for (const [name, records] of Object.entries(collections)) {
    await writeContentFile(`${name}.json`, JSON.stringify(records, null, 2));
  }
}
