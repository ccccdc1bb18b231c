import { createLargeBundleJson, createStarterBundleJson } from '@raseef/shared/testing';
import { createBundleResponse, launchStores } from '../../test/launch-stores';

const createBundle = (bundleVersion) => createStarterBundleJson({ bundleVersion });

async function launchWithVersion4() {
  const app = await launchStores();
  await app.refreshWith(createBundle(4));
  return app;
}

describe('refreshing', () => {
  it('accepts a higher version', async () => {
    const app = await launchWithVersion4();
    await app.refreshWith(createBundle(5));
    expect((await launchStores({ storage: app.storage })).getBundleVersion()).toBe(5);
  });

  it.each([
    ['a lower version', createBundle(3), 'bundleOutdated'],
    ['a missing field', { ...createBundle(5), fines: undefined }, 'bundleInvalid'],
    ["a captive portal's page", '<html>Sign in to the Wi-Fi</html>', 'bundleInvalid'],
    ['half a reply', JSON.stringify(createBundle(5)).slice(0, 9000), 'bundleInvalid'],
  ])('keeps the cache and logs %s', async (_name, body, expectedCode) => {
    const app = await launchWithVersion4();
    await app.refreshWith(body);
    expect(app.getBundleVersion()).toBe(4);
    expect(await app.getErrorCodes()).toEqual([expectedCode]);
  });

  it('logs nothing for the version already cached', async () => {
    const app = await launchWithVersion4();
    expect(await app.refreshWith(createBundle(4))).toBe('unchanged');
    expect(await app.getErrorCodes()).toEqual([]);
  });

  it('neither stores nor replaces the bundle on a 304', async () => {
    const { stores, storage, contentApi } = await launchWithVersion4();
    const { bundle } = stores.content.getState();
    storage.multiSet.mockClear();
    contentApi.getBundle.mockResolvedValueOnce({ kind: 'notModified' });
    await stores.content.getState().refresh();
    expect(storage.multiSet).not.toHaveBeenCalled();
    expect(stores.content.getState().bundle).toBe(bundle);
  });

  it('fetches the whole bundle when a patched one is invalid', async () => {
    const app = await launchWithVersion4();
    app.contentApi.getBundle.mockResolvedValueOnce({
      ...createBundleResponse({ bundleVersion: 5 }),
      kind: 'patched',
    });
    await app.refreshWith(createBundle(5));
    expect(app.getBundleVersion()).toBe(5);
  });

  it.each([
    ['an older bundle', (request) => request.resolve(createBundleResponse(createBundle(5)))],
    ['a failure', (request) => request.reject(new Error('timeout'))],
  ])(
    'keeps the newest content and status when a slower refresh ends in %s',
    async (_name, settle) => {
      const app = await launchWithVersion4();
      const slowRequest = {};
      app.contentApi.getBundle.mockReturnValueOnce(
        new Promise((resolve, reject) => Object.assign(slowRequest, { resolve, reject })),
      );
      const slowRefresh = app.stores.content.getState().refresh();
      await app.refreshWith(createBundle(6));
      settle(slowRequest);
      await slowRefresh;
      expect(app.stores.content.getState()).toMatchObject({
        isOffline: false,
        bundle: { bundleVersion: 6 },
      });
      expect((await launchStores({ storage: app.storage })).getBundleVersion()).toBe(6);
    },
  );
});

describe('the cache', () => {
  const largeBundle = createLargeBundleJson();

  it("restores a 3 MB bundle within Android's limits", async () => {
    const app = await launchStores();
    await app.refreshWith(largeBundle);
    const restarted = await launchStores({ storage: app.storage });
    expect(restarted.stores.content.getState().bundle).toEqual(largeBundle);
  });

  it.each(['', 'x'])('restores emoji that span parts, after the prefix %j', async (prefix) => {
    const violation = prefix + '🚇'.repeat(200_000);
    const app = await launchStores();
    await app.refreshWith({ ...createBundle(4), fines: [{ id: 'f', violation, amountEGP: 1 }] });
    const restarted = await launchStores({ storage: app.storage });
    expect(restarted.stores.content.getState().bundle.fines[0].violation === violation).toBe(true);
  });

  it('holds a whole bundle when the app is killed at any step of a write', async () => {
    const versionsAfterRestart = [];
    const nextBundle = { ...createBundle(5), articles: largeBundle.articles.slice(0, 250) };
    for (let writeCount = 0; writeCount <= 6; writeCount += 1) {
      const { storage, refreshWith } = await launchWithVersion4();
      storage.remainingWriteCount = writeCount;
      await refreshWith(nextBundle);
      versionsAfterRestart.push((await launchStores({ storage })).getBundleVersion());
    }
    expect(versionsAfterRestart.join('')).toMatch(/^4{3,}5+$/);
  });

  it("removes an interrupted write's parts at the next write", async () => {
    const app = await launchWithVersion4();
    app.storage.remainingWriteCount = 1;
    await app.refreshWith(createBundle(5));
    app.storage.remainingWriteCount = Infinity;
    await app.refreshWith(createBundle(6));
    expect([...app.storage.entries.keys()].filter((key) => key.includes('/part/'))).toHaveLength(1);
  });

  it('uses a new bundle and keeps the stored one when storage is full', async () => {
    const app = await launchWithVersion4();
    app.storage.capacityBytes = 1_000_000;
    await app.refreshWith({ ...largeBundle, bundleVersion: 5 });
    expect(app.getBundleVersion()).toBe(5);
    expect((await launchStores({ storage: app.storage })).getBundleVersion()).toBe(4);
  });

  it('stores a bundle at the next confirmation once there is room', async () => {
    const app = await launchWithVersion4();
    app.storage.capacityBytes = 0;
    await app.refreshWith(createBundle(5));
    app.storage.capacityBytes = Infinity;
    await app.refreshWith(createBundle(5));
    expect((await launchStores({ storage: app.storage })).getBundleVersion()).toBe(5);
  });

  it('replaces a corrupt cache with the same version', async () => {
    const { storage } = await launchWithVersion4();
    storage.entries.set(
      [...storage.entries.keys()].find((key) => key.includes('/part/')),
      '{}',
    );
    await (await launchStores({ storage })).refreshWith(createBundle(4));
    expect((await launchStores({ storage })).getBundleVersion()).toBe(4);
  });

  it('does not overwrite an unread cache with an older bundle', async () => {
    const { storage } = await launchWithVersion4();
    storage.getItem
      .mockRejectedValueOnce(new Error('busy'))
      .mockRejectedValueOnce(new Error('busy'));
    await (await launchStores({ storage })).refreshWith(createBundle(3));
    expect((await launchStores({ storage })).getBundleVersion()).toBe(4);
  });
});
