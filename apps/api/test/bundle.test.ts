import { createHash } from 'node:crypto';
import { applyBundlePatch, parseBundle } from '@raseef/shared';
import { describe, expect, it } from 'vitest';
import { queryDatabase } from '../../../dev/scripts/database.mjs';
import { SADAT_CLOSURE } from './support/records';
import { startEmptyServer, startServer } from './support/test-server';

describe('GET /bundle', () => {
  it('serves the bare bundle, compressed, with headers for a CDN', async () => {
    const { url } = await startServer();
    const response = await fetch(`${url}/bundle`);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=0, s-maxage=30',
      vary: 'Origin, Accept-Encoding',
    });
    expect(parseBundle(await response.json()).ok).toBe(true);
  });

  it('serves plain JSON to a client that refuses gzip', async () => {
    const { url, bundle } = await startServer();
    const response = await fetch(`${url}/bundle`, { headers: { 'Accept-Encoding': 'gzip;q=0' } });
    expect(response.headers.has('Content-Encoding')).toBe(false);
    expect(await response.json()).toEqual(bundle);
  });

  it.each(['/bundle', '/bundle/patch/1'])(
    'answers %s with 304 for the newest ETag',
    async (path) => {
      const { url } = await startServer();
      const etag = (await fetch(`${url}/bundle`)).headers.get('ETag');
      expect((await fetch(url + path, { headers: { 'If-None-Match': etag } })).status).toBe(304);
    },
  );

  it('exposes the ETag only to an allowed origin', async () => {
    const { url } = await startServer({ CORS_ORIGINS: 'http://localhost:8081' });
    const fetchFrom = (Origin) => fetch(`${url}/bundle`, { headers: { Origin } });
    const { headers } = await fetchFrom('http://localhost:8081');
    expect(headers.get('Access-Control-Allow-Origin')).toBe('http://localhost:8081');
    expect(headers.get('Access-Control-Expose-Headers')).toContain('ETag');
    const refused = await fetchFrom('http://localhost:9');
    expect(refused.headers.has('Access-Control-Allow-Origin')).toBe(false);
  });

  it('is alive but not ready before the first release', async () => {
    const { url } = await startEmptyServer();
    const responses = await Promise.all(
      ['/health', '/ready', '/bundle'].map((path) => fetch(url + path)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 503, 503]);
  });

  it('is described by the OpenAPI document', async () => {
    const { url } = await startEmptyServer();
    const { paths } = await (await fetch(`${url}/openapi.json`)).json();
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/bundle', '/publishing/releases']));
  });
});

describe('releases', () => {
  it('take the Unix time as the version on an empty database', async () => {
    const startSeconds = Math.floor(Date.now() / 1000);
    expect((await startServer()).bundle.bundleVersion).toBeGreaterThanOrEqual(startSeconds);
  });

  it('all survive, with distinct versions, when published at once', async () => {
    const { editor, bundle } = await startServer();
    const replies = await Promise.all(
      bundle.fines.map((fine) =>
        editor.putRecord('fines', { ...fine, amountEGP: 77 }, bundle.bundleVersion),
      ),
    );
    expect(new Set(replies.map(({ body }) => body.version)).size).toBe(bundle.fines.length);
    expect((await editor.getBundle()).fines.every((fine) => fine.amountEGP === 77)).toBe(true);
  });

  it('cannot be updated', async () => {
    const { databaseUrl } = await startServer();
    const update = queryDatabase(databaseUrl, "UPDATE releases SET bundle_text = '{}'");
    await expect(update).rejects.toThrow('immutable');
  });
});

describe('GET /bundle/patch/:fromVersion', () => {
  it('turns an older release into the exact text of the newest', async () => {
    const { url, editor, bundle } = await startServer();
    const cachedText = await (await fetch(`${url}/bundle`)).text();
    await editor.putRecord('notices', SADAT_CLOSURE);
    await editor.putRecord('fines', { ...bundle.fines[3], amountEGP: 75 });

    const patchText = await (await fetch(`${url}/bundle/patch/${bundle.bundleVersion}`)).text();
    const { text, expectedSha256 } = applyBundlePatch(cachedText, patchText);
    expect(text).toBe(await (await fetch(`${url}/bundle`)).text());
    expect(createHash('sha256').update(text).digest('hex')).toBe(expectedSha256);
  });

  it('is under 1 KB after one fare changed', async () => {
    const { url, editor, bundle } = await startServer();
    await editor.putRecord('ticketTiers', { ...bundle.ticketTiers[0], priceEGP: 11 });
    const response = await fetch(`${url}/bundle/patch/${bundle.bundleVersion}`);
    expect(response.status).toBe(200);
    expect((await response.arrayBuffer()).byteLength).toBeLessThan(1024);
  });

  it('is 404 for an unknown version', async () => {
    const { url } = await startServer();
    expect((await fetch(`${url}/bundle/patch/12`)).status).toBe(404);
  });

  it('is 404 for a phone more than twenty releases behind', async () => {
    const { url, editor, bundle } = await startServer();
    for (let amountEGP = 1; amountEGP <= 21; amountEGP += 1) {
      await editor.putRecord('fines', { ...bundle.fines[0], amountEGP });
    }
    expect((await fetch(`${url}/bundle/patch/${bundle.bundleVersion}`)).status).toBe(404);
  });
});
