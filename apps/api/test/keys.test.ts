import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/common/config/app-config';
import { createApiClient } from './support/api-client';
import { startEmptyServer, startServer } from './support/test-server';

async function sendWrongKeys(url, count) {
  const statuses = [];
  for (let attempt = 0; attempt < count; attempt += 1) {
    statuses.push((await createApiClient(url, 'wrong').request('publisher')).status);
  }
  return statuses;
}

describe('publisher keys', () => {
  it('identify the publisher', async () => {
    const { colleague } = await startEmptyServer();
    expect((await colleague.request('publisher')).body).toEqual({ name: 'colleague' });
  });

  it('are required on every publishing route', async () => {
    const { url } = await startEmptyServer();
    const { paths } = await (await fetch(`${url}/openapi.json`)).json();
    const responses = await Promise.all(
      Object.keys(paths)
        .filter((path) => path.startsWith('/publishing'))
        .flatMap((path) => Object.keys(paths[path]).map((method) => fetch(url + path, { method }))),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
  });

  it('turn publishing off when none is configured', async () => {
    const { editor } = await startEmptyServer({ PUBLISHER_KEYS: '' });
    expect(await editor.publishStarter()).toMatchObject({
      status: 403,
      body: { code: 'publishingDisabled' },
    });
  });

  it.each(['media?role=file', 'tables', 'releases'])(
    'are checked before the body of %s is sent',
    async (path) => {
      const { url } = await startEmptyServer();
      const headers = { 'Content-Length': 1000, 'Content-Type': 'application/json' };
      const upload = request(`${url}/publishing/${path}`, { method: 'POST', headers });
      upload.flushHeaders();
      const [response] = await once(upload, 'response');
      upload.destroy();
      expect(response.statusCode).toBe(401);
    },
  );

  it('must be configured as hashes, and a pasted key is not echoed', () => {
    const load = () =>
      loadConfig({ DATABASE_URL: 'postgres://localhost/raseef', PUBLISHER_KEYS: 'editor:secret' });
    expect(load).toThrow(/^(?!.*secret).*PUBLISHER_KEYS/);
  });
});

describe('after ten wrong keys from one address', () => {
  it('further sign-ins are refused, whatever the key', async () => {
    const { url, editor } = await startEmptyServer();
    expect(await sendWrongKeys(url, 11)).toEqual([...Array(10).fill(401), 429]);
    expect((await editor.request('publisher')).status).toBe(429);
  });

  it('an editor who was already at work can still publish', async () => {
    const { url, editor } = await startServer();
    await sendWrongKeys(url, 11);
    expect((await editor.publishStarter()).status).toBe(201);
  });

  it('riders at that address still get the bundle', async () => {
    const { url } = await startServer();
    await sendWrongKeys(url, 11);
    const responses = await Promise.all(
      Array.from({ length: 200 }, () => fetch(`${url}/bundle`, { method: 'HEAD' })),
    );
    expect(responses.every(({ ok }) => ok)).toBe(true);
  });
});
