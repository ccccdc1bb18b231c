import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';
import { Readable } from 'node:stream';
import { getThumbnailUrl } from '@raseef/shared';
import { MEGABYTE } from '@raseef/shared/publishing';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { formatFindings } from './support/api-client';
import { ARTICLE, createPdf, TENDER } from './support/records';
import { startEmptyServer, startServer } from './support/test-server';

/** A landscape sensor image that its EXIF data turns upright, as a phone saves it. */
function createPhoto() {
  return sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function fetchImageMetadata(url) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

describe('an uploaded picture', () => {
  it('is turned upright, resized for phones and stripped of EXIF data', async () => {
    const { url, editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=image', await createPhoto());
    const { width, height, exif } = await fetchImageMetadata(url + body.url);
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  it('has a small rendition', async () => {
    const { url, editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=image', await createPhoto());
    expect((await fetchImageMetadata(url + getThumbnailUrl(body.url))).height).toBe(480);
  });

  it('is refused when it is cut off', async () => {
    const { editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=image', (await createPhoto()).subarray(0, 9000));
    expect(formatFindings(body.details)).toEqual([expect.stringContaining('damaged')]);
  });

  it('is refused over 20 MB, also without a declared length, and leaves no file', async () => {
    const { editor, cacheDirectory } = await startEmptyServer();
    const chunks = Readable.from(Array(21).fill(Buffer.alloc(MEGABYTE)));
    const { body } = await editor.post('media?role=image', chunks);
    expect(formatFindings(body.details)).toEqual(['A picture may be at most 20 MB.']);
    expect(readdirSync(cacheDirectory)).toEqual([]);
  });
});

describe('an uploaded file', () => {
  it('is named by its content', async () => {
    const { editor } = await startEmptyServer();
    const replies = await Promise.all(
      ['a', 'a', 'b'].map((text) => editor.post('media?role=file', createPdf(text))),
    );
    const [first, same, other] = replies.map(({ body }) => body.url);
    expect(same).toBe(first);
    expect(other).not.toBe(first);
  });

  it('is served with its type, immutable caching and ranges', async () => {
    const { url, editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=file', createPdf());
    const response = await fetch(url + body.url, { headers: { Range: 'bytes=1-3' } });
    expect([response.status, await response.text()]).toEqual([206, 'PDF']);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    });
  });

  it('is refused when it is a scan, which resizing would make illegible', async () => {
    const { editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=file', await createPhoto());
    expect(formatFindings(body.details)).toEqual([expect.stringContaining('Save it as PDF')]);
  });

  it('answers a range beyond its end with 416', async () => {
    const { url, editor } = await startEmptyServer();
    const { body } = await editor.post('media?role=file', createPdf());
    expect((await fetch(url + body.url, { headers: { Range: 'bytes=9999-' } })).status).toBe(416);
  });

  it('is served from the database when the cache is lost', async () => {
    const { url, editor, cacheDirectory } = await startEmptyServer();
    const pdf = createPdf(randomBytes(400_000).toString('hex'));
    const { body } = await editor.post('media?role=file', pdf);
    rmSync(cacheDirectory, { recursive: true });
    expect(pdf.equals(Buffer.from(await (await fetch(url + body.url)).arrayBuffer()))).toBe(true);
  });

  it.each(['<!doctype html><p>Terms</p>', '<svg xmlns="http://www.w3.org/2000/svg"/>', ''])(
    'is refused when its content is "%s"',
    async (content) => {
      const { editor } = await startEmptyServer();
      expect((await editor.post('media?role=file', content)).status).toBe(415);
      expect((await editor.post('media?role=image', content)).status).toBe(415);
    },
  );
});

describe('a release', () => {
  it('has the true size of each tender file', async () => {
    const { editor } = await startServer();
    const { body } = await editor.post('media?role=file', createPdf());
    await editor.putRecord('tenders', {
      ...TENDER,
      files: [{ id: 'terms', name: 'Terms', url: body.url, sizeBytes: 1 }],
    });
    expect((await editor.getBundle()).tenders[0].files[0].sizeBytes).toBe(createPdf().length);
  });

  it.each([
    ['its pictures', { imageUrls: [`/media/${'0'.repeat(32)}.webp`] }],
    ['its Markdown', { body: '![Train](media/train.jpg)' }],
  ])('is refused when an article names a missing file in %s', async (_, fields) => {
    const { editor } = await startServer();
    const { body } = await editor.putRecord('articles', { ...ARTICLE, ...fields });
    expect(formatFindings(body.details)).toEqual([expect.stringContaining('does not exist')]);
  });

  it('is refused when a document stands in for a picture', async () => {
    const { editor } = await startServer();
    const { body } = await editor.post('media?role=file', createPdf());
    expect((await editor.putRecord('articles', { ...ARTICLE, imageUrls: [body.url] })).status).toBe(
      422,
    );
  });
});
