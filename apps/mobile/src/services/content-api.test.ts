import { createBundlePatchOperations, serializeBundleJson } from '@raseef/shared';
import { createSpecOnlyBundleJson } from '@raseef/shared/testing';
import axios from 'axios';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createContentApi, resolveBackendUrl } from './content-api';

const previousJson = createSpecOnlyBundleJson();
const nextJson = { ...previousJson, bundleVersion: 5 };
const nextText = serializeBundleJson(nextJson);
const cached = { bundleVersion: 4, etag: '"4"', text: serializeBundleJson(previousJson) };
const patch = {
  sha256: createHash('sha256').update(nextText).digest('hex'),
  operations: createBundlePatchOperations(previousJson, nextJson),
};

describe('against a server', () => {
  let server;

  async function startServer(handlers) {
    server = createServer((request, response) =>
      (handlers[request.url] ?? (() => response.writeHead(404).end()))(response, request),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return createContentApi(`http://127.0.0.1:${server.address().port}/`);
  }

  afterEach(() => server.close().closeAllConnections());

  it('sends the ETag and accepts a 304', async () => {
    const api = await startServer({
      '/bundle/patch/4': (response, { headers }) =>
        response.writeHead(headers['if-none-match'] === '"4"' ? 304 : 500).end(),
    });
    expect(await api.getBundle(cached)).toEqual({ kind: 'notModified' });
  });

  it('applies a patch', async () => {
    const api = await startServer({
      '/bundle/patch/4': (response) =>
        response.writeHead(200, { ETag: '"5"' }).end(JSON.stringify(patch)),
    });
    expect(await api.getBundle(cached)).toEqual({ kind: 'patched', text: nextText, etag: '"5"' });
  });

  it.each([
    ['is missing', undefined],
    [
      'has the wrong hash',
      (response) => response.end(JSON.stringify({ ...patch, operations: [] })),
    ],
    ['is not JSON', (response) => response.end('<html>')],
  ])('fetches the whole bundle when the patch %s', async (_name, handlePatch) => {
    const api = await startServer({
      '/bundle/patch/4': handlePatch,
      '/bundle': (response) => response.end(nextText),
    });
    expect(await api.getBundle(cached)).toMatchObject({ kind: 'full', text: nextText });
  });

  it.each([
    ['refuses', (response) => response.writeHead(503).end()],
    [
      'disconnects halfway',
      (response) =>
        response.writeHead(200, { 'Content-Length': 9999 }).write('{', () => response.destroy()),
    ],
  ])('rejects when the server %s', async (_name, handleBundle) => {
    const api = await startServer({ '/bundle': handleBundle });
    await expect(api.getBundle()).rejects.toThrow();
  });
});

describe('the timeout', () => {
  function startRequest() {
    jest.useFakeTimers();
    const adapter = jest.fn(() => new Promise(() => {}));
    jest.replaceProperty(axios.defaults, 'adapter', [adapter]);
    void createContentApi('https://api.test').getBundle();
    return adapter.mock.calls[0][0];
  }

  afterEach(() => jest.useRealTimers());

  it('aborts after 15 s without progress', () => {
    const { signal } = startRequest();
    jest.advanceTimersByTime(15_000);
    expect(signal.aborted).toBe(true);
  });

  it('lets a slow transfer continue while it makes progress', () => {
    const { signal, onDownloadProgress } = startRequest();
    jest.advanceTimersByTime(14_000);
    onDownloadProgress();
    jest.advanceTimersByTime(14_000);
    expect(signal.aborted).toBe(false);
  });
});

it.each([
  ['/media/a.webp', 'https://api.test/media/a.webp'],
  ['https://api.test/media/a.webp', 'https://api.test/media/a.webp'],
  ['https://api.test.example.org/a.webp', undefined],
  ['//example.org/a.webp', undefined],
])('resolves the image URL %s to %s', (url, expectedUrl) => {
  expect(resolveBackendUrl(createContentApi('https://api.test'), url)).toBe(expectedUrl);
});
