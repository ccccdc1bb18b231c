import { readdirSync, readFileSync } from 'node:fs';
import { getThumbnailUrl, parseBundle } from '@raseef/shared';
import { describe, expect, it } from 'vitest';
import { queryDatabase } from '../../../dev/scripts/database.mjs';
import { createPdf } from './support/records';
import { createTestDatabase, startEmptyServer } from './support/test-server';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

describe.each(readdirSync(FIXTURE_DIRECTORY))('the stored %s', (fileName) => {
  async function openDatabase() {
    const databaseUrl = await createTestDatabase();
    await queryDatabase(databaseUrl, readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8'));
    const server = await startEmptyServer({ DATABASE_URL: databaseUrl });
    return { ...server, bundle: await server.editor.getBundle() };
  }

  it('serves a valid bundle', async () => {
    expect(parseBundle((await openDatabase()).bundle).ok).toBe(true);
  });

  it('serves its files and small renditions', async () => {
    const { url, bundle } = await openDatabase();
    const file = await fetch(url + bundle.tenders[0].files[0].url);
    const thumbnail = await fetch(url + getThumbnailUrl(bundle.galleryItems[0].url));
    expect(await file.text()).toBe(createPdf().toString());
    expect(thumbnail.headers.get('Content-Type')).toBe('image/webp');
  });

  it('restores the oldest release in its history', async () => {
    const { editor } = await openDatabase();
    const { version } = (await editor.request('releases')).body.releases.at(-1);
    expect((await editor.publish({ kind: 'restore', version })).body.isNewRelease).toBe(true);
  });
});
