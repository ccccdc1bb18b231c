import { HOUR_MS, parseBundle, type Bundle } from '@raseef/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BundleResponse, BundleSource } from '../services/content-api';
import type { Services } from '../services/services';
import { createBundleCache } from './bundle-cache';
import type { LogError } from './error-log';
import { parseJson } from './record-repository';
import { createTaskQueue } from './task-queue';

/** `rejected` means that the server sent an invalid or an older bundle. */
export type RefreshOutcome = 'updated' | 'unchanged' | 'rejected' | 'unreachable';

export interface ContentState {
  bundle: Bundle | undefined;
  /** When the server last confirmed `bundle`. */
  confirmedAtMs: number;
  isLoaded: boolean;
  /** The device has no connection, or the last refresh did not reach the server. */
  isOffline: boolean;
  /** The last refresh ended without a confirmation. */
  hasRefreshFailed: boolean;
  load(): Promise<boolean>;
  refresh(): Promise<RefreshOutcome>;
  /** Stores a confirmation time that is so far only in memory. */
  flush(): Promise<void>;
}

/** An unchanged bundle is confirmed every few minutes; storing each confirmation would be wasteful. */
const CONFIRMATION_WRITE_INTERVAL_MS = HOUR_MS;

export function createContentStore(services: Services, logError: LogError): StoreApi<ContentState> {
  const cache = createBundleCache(services);
  const enqueue = createTaskQueue();
  let source: BundleSource | undefined;
  let storedConfirmedAtMs = 0;
  let startedRefreshCount = 0;
  let reportedRefreshNumber = 0;

  return createStore<ContentState>((set, get) => {
    async function readCache(): Promise<boolean> {
      try {
        const cached = await cache.read();
        if (cached === 'corrupt') logError('cacheCorrupt', 'The cached bundle was discarded');
        if (
          typeof cached === 'object' &&
          cached.bundle.bundleVersion > (get().bundle?.bundleVersion ?? -1)
        ) {
          source = cached.source;
          storedConfirmedAtMs = cached.confirmedAtMs;
          set({ bundle: cached.bundle, confirmedAtMs: cached.confirmedAtMs });
        }
        set({ isLoaded: true });
      } catch {
        logError('storageFailed', 'read cache');
      }
      return get().isLoaded;
    }

    async function writeCache(): Promise<void> {
      const { bundle, confirmedAtMs } = get();
      if (!bundle || !source || confirmedAtMs === storedConfirmedAtMs) return;
      try {
        await cache.write({ bundle, source, confirmedAtMs });
        if (get().bundle === bundle) storedConfirmedAtMs = confirmedAtMs;
      } catch {
        logError('storageFailed', 'write cache');
      }
    }

    function acceptResponse(response: BundleResponse): RefreshOutcome {
      if (response.kind === 'notModified') return 'unchanged';
      const json = parseJson(response.text);
      if (json === undefined) {
        // A captive portal's page or a truncated reply: the server itself was not reached.
        logError('bundleInvalid', 'The response is not JSON');
        return 'unreachable';
      }
      const result = parseBundle(json);
      if (!result.ok) {
        logError(
          'bundleInvalid',
          result.problems.map(({ path, message }) => `${path}: ${message}`).join('; '),
        );
        return 'rejected';
      }

      const currentVersion = get().bundle?.bundleVersion ?? -1;
      const { bundleVersion } = result.bundle;
      if (bundleVersion < currentVersion) {
        logError(
          'bundleOutdated',
          `Received version ${bundleVersion}, cached version ${currentVersion}`,
        );
        return 'rejected';
      }
      if (source && bundleVersion === currentVersion) {
        source = { ...source, etag: response.etag };
        return 'unchanged';
      }
      source = { text: response.text, etag: response.etag };
      storedConfirmedAtMs = 0;
      set({ bundle: result.bundle, confirmedAtMs: Date.now() });
      return 'updated';
    }

    async function fetchBundle(): Promise<RefreshOutcome> {
      const { bundle } = get();
      const cached = bundle && source && { ...source, bundleVersion: bundle.bundleVersion };
      const response = await services.contentApi.getBundle(cached);
      const outcome = acceptResponse(response);
      if (response.kind !== 'patched' || outcome !== 'rejected') return outcome;
      return acceptResponse(await services.contentApi.getBundle());
    }

    return {
      bundle: undefined,
      confirmedAtMs: 0,
      isLoaded: false,
      isOffline: false,
      hasRefreshFailed: false,
      load: () => enqueue(readCache),
      flush: () => enqueue(writeCache),

      async refresh() {
        startedRefreshCount += 1;
        const refreshNumber = startedRefreshCount;
        const outcome = await fetchBundle().catch((): RefreshOutcome => 'unreachable');
        const isConfirmed = outcome === 'updated' || outcome === 'unchanged';
        if (isConfirmed) set({ confirmedAtMs: Date.now() });
        // A slow, earlier request must not overwrite the status from a later one.
        if (refreshNumber > reportedRefreshNumber) {
          reportedRefreshNumber = refreshNumber;
          set({ isOffline: outcome === 'unreachable', hasRefreshFailed: !isConfirmed });
        }
        if (Math.abs(get().confirmedAtMs - storedConfirmedAtMs) > CONFIRMATION_WRITE_INTERVAL_MS)
          await get().flush();
        return outcome;
      },
    };
  });
}
