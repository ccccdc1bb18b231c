import { test as base, expect } from '@playwright/test';
import { getRepositoryPath } from '../../dev/scripts/paths.mjs';
import { startApiServer, type ApiServer } from './api-server';
import { AppDriver } from './app-driver';
import { startStaticServer } from './static-server';

export { expect };

export const test = base.extend<{ app: AppDriver }, { previewUrl: string; sharedApi: ApiServer }>({
  /** The exported browser preview. */
  previewUrl: [
    async ({ browserName: _browserName }, use) => {
      const server = await startStaticServer(getRepositoryPath('dev/dist'));
      await use(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  /** Serves the sample content to every test of a worker. A test that publishes starts its own. */
  sharedApi: [
    async ({ previewUrl }, use) => {
      const api = await startApiServer({ corsOrigin: previewUrl });
      await use(api);
      await api.stop();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, previewUrl, sharedApi }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await use(new AppDriver(page, previewUrl, sharedApi.url));
    expect(uncaughtErrors).toEqual([]);
  },
});
