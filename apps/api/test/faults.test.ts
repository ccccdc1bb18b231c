import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_PUBLISHER_KEY, startApiProcess } from '../../../dev/scripts/api-process.mjs';
import { createApiClient } from './support/api-client';
import { startDatabaseProxy } from './support/database-proxy';
import { createPdf, SADAT_CLOSURE } from './support/records';
import { createTestDatabase, startServer } from './support/test-server';

const POLL_OPTIONS = { timeout: 30_000 };

async function startProcess(databaseUrl) {
  const api = await startApiProcess(databaseUrl, 'source');
  onTestFinished(() => api.stop('SIGKILL'));
  return { ...api, editor: createApiClient(api.url, DEV_PUBLISHER_KEY) };
}

/** Requests the bundle on ten connections until the returned function is called. */
function startRiderLoad(url) {
  const statuses = new Set();
  let isRunning = true;
  const riders = Array.from({ length: 10 }, async () => {
    while (isRunning) {
      const response = await fetch(`${url}/bundle`);
      await response.arrayBuffer();
      statuses.add(response.status);
    }
  });
  return async () => {
    isRunning = false;
    await Promise.all(riders);
    return [...statuses];
  };
}

describe('when PostgreSQL stops under load', () => {
  it('riders still get the bundle, publishing fails clearly, and all recovers', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    const { url, editor } = await startServer({ DATABASE_URL: proxy.url });
    const getReadiness = async () => (await fetch(`${url}/ready`)).json();
    const stopLoad = startRiderLoad(url);

    proxy.stop();
    await expect.poll(getReadiness, POLL_OPTIONS).toMatchObject({ status: 'ok', database: 'down' });
    expect(await editor.putRecord('notices', SADAT_CLOSURE)).toMatchObject({
      status: 503,
      body: { code: 'databaseUnavailable' },
    });

    proxy.start();
    await expect.poll(getReadiness, POLL_OPTIONS).toMatchObject({ database: 'up' });
    await editor.putRecord('notices', SADAT_CLOSURE);
    expect((await editor.getBundle()).notices).toEqual([SADAT_CLOSURE]);
    expect(await stopLoad()).toEqual([200]);
  });

  it('a publish that was about to commit leaves the previous release', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    const { editor, bundle } = await startServer({ DATABASE_URL: proxy.url });
    void proxy.interceptStatement('COMMIT').then(proxy.stop);
    expect((await editor.putRecord('notices', SADAT_CLOSURE)).status).toBe(503);
    proxy.start();
    expect((await editor.request('content')).body).toEqual(bundle);
  });
});

describe('a server process', () => {
  it('serves the release that another process published, with the same ETag', async () => {
    const databaseUrl = await createTestDatabase();
    const [first, second] = await Promise.all([
      startProcess(databaseUrl),
      startProcess(databaseUrl),
    ]);
    const getEtag = async ({ url }) => (await fetch(`${url}/bundle`)).headers.get('ETag');
    await first.editor.publishStarter({ notices: [SADAT_CLOSURE] });
    await expect
      .poll(second.editor.getBundle, POLL_OPTIONS)
      .toMatchObject({ notices: [SADAT_CLOSURE] });
    expect(await getEtag(second)).toBe(await getEtag(first));
  });

  it('that is killed halfway through a publish leaves the previous release, unlocked', async () => {
    const { databaseUrl, editor, bundle } = await startServer();
    const proxy = await startDatabaseProxy(databaseUrl);
    const killed = await startProcess(proxy.url);
    void proxy.interceptStatement('COMMIT').then(() => killed.stop('SIGKILL'));
    await expect(killed.editor.putRecord('notices', SADAT_CLOSURE)).rejects.toThrow();

    expect((await editor.request('content')).body).toEqual(bundle);
    expect((await editor.putRecord('notices', SADAT_CLOSURE)).body.isNewRelease).toBe(true);
  });

  it('finishes the requests in flight on SIGTERM', async () => {
    const api = await startProcess(await createTestDatabase());
    const upload = request(`${api.url}/publishing/media?role=file`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${DEV_PUBLISHER_KEY}`, Expect: '100-continue' },
    });
    await once(upload, 'continue');
    const exitCode = api.stop('SIGTERM');
    await expect
      .poll(() => fetch(`${api.url}/health`).catch(() => 'refused'), POLL_OPTIONS)
      .toBe('refused');

    const [response] = await once(upload.end(createPdf()), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('logs no address, user agent or key, and no rider’s request', async () => {
    const api = await startProcess(await createTestDatabase());
    const headers = { 'User-Agent': 'RiderPhone', Authorization: `Bearer ${DEV_PUBLISHER_KEY}` };
    for (const path of ['/bundle', '/publishing/publisher'])
      await fetch(api.url + path, { headers });
    await api.stop();
    const log = api.logLines.filter((line) => !line.includes('Listening on')).join();
    expect(log).toContain('/publishing/publisher');
    expect(log).not.toMatch(new RegExp(`127\\.0\\.0\\.1|RiderPhone|/bundle|${DEV_PUBLISHER_KEY}`));
  });
});
