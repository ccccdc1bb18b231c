import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/scripts/database.mjs';
import { loadConfig } from '../../src/common/config/app-config';
import { formatPublisherEntry } from '../../src/common/security/publisher-key';
import { createApp } from '../../src/create-app';
import { createApiClient } from './api-client';

export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'raseef-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function createTestDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** The whole application in this process, with two editors. It stops when the test ends. */
export async function startEmptyServer(environment = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const cacheDirectory = createTestDirectory();
  const app = await createApp(
    loadConfig({
      DATABASE_URL: databaseUrl,
      MEDIA_CACHE_DIRECTORY: cacheDirectory,
      PUBLISHER_KEYS: ['editor', 'colleague']
        .map((name) => formatPublisherEntry(name, `${name}-key`))
        .join(),
      ...environment,
    }),
  );
  await app.listen(0, '127.0.0.1');
  onTestFinished(() => {
    app.getHttpServer().closeAllConnections();
    return app.close();
  });
  const url = await app.getUrl();
  return {
    url,
    databaseUrl,
    cacheDirectory,
    editor: createApiClient(url, 'editor-key'),
    colleague: createApiClient(url, 'colleague-key'),
  };
}

/** A server whose only release, `bundle`, is the starter content. */
export async function startServer(environment = {}) {
  const server = await startEmptyServer(environment);
  expect(await server.editor.publishStarter()).toMatchObject({ status: 201 });
  return { ...server, bundle: await server.editor.getBundle() };
}
