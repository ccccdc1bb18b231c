import { createDeviceServices } from '../src/services/device-services';
import { createStores, loadStores } from '../src/stores/stores';
import { createStorageDouble } from './storage-double';

export function createBundleResponse(body: object | string) {
  return {
    kind: 'full',
    text: typeof body === 'string' ? body : JSON.stringify(body),
    etag: '"tag"',
  };
}

/** The device's services with a storage double and an unreachable server. */
function createTestServices(overrides = {}) {
  const services = createDeviceServices('https://api.test');
  return {
    ...services,
    storage: createStorageDouble(),
    contentApi: {
      ...services.contentApi,
      getBundle: jest.fn().mockRejectedValue(new Error('Network Error')),
    },
    ...overrides,
  };
}

/** Starts the stores as a launch does. Pass an earlier launch's `storage` to restart. */
export async function launchStores(overrides = {}) {
  const services = createTestServices(overrides);
  const stores = createStores(services);
  await loadStores(stores);
  return {
    ...services,
    stores,
    getBundleVersion: () => stores.content.getState().bundle?.bundleVersion,
    refreshWith(body: object | string) {
      services.contentApi.getBundle.mockResolvedValueOnce(createBundleResponse(body));
      return stores.content.getState().refresh();
    },
    async getErrorCodes() {
      await new Promise(setImmediate);
      return stores.errorLog.getState().items.map(({ code }) => code);
    },
  };
}
