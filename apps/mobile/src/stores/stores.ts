import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createContentStore, type ContentState } from './content-store';
import { createDownloadsStore, type DownloadsState } from './downloads-store';
import { createErrorLog, type LogError } from './error-log';
import { createPreferencesStore, type PreferencesState } from './preferences-store';
import type { RecordStore } from './record-store';
import type { ErrorEntry } from './records';
import { createRiderRecordStores, type RiderRecordStores } from './rider-records';

/** The trip planner's inputs, which Home and My trip share. Never stored. */
export interface TripForm {
  originId?: string;
  destId?: string;
  /** Undefined means now. */
  departureAt?: Date;
  /** The rider has asked for the result, which from then on follows every change. */
  isPlanned?: boolean;
}

export interface Stores {
  /** Advances once a minute, so notices, prices and deadlines take effect without a refresh. */
  clock: StoreApi<{ now: Date }>;
  content: StoreApi<ContentState>;
  downloads: StoreApi<DownloadsState>;
  errorLog: RecordStore<ErrorEntry>;
  storageStatus: StoreApi<{ hasUnreadStores: boolean }>;
  preferences: StoreApi<PreferencesState>;
  records: RiderRecordStores;
  /** Sheets that are mounted once and opened from any screen. */
  overlays: StoreApi<{ isRideGuideOpen: boolean; failedLinkUrl?: string }>;
  tripForm: StoreApi<TripForm>;
  logError: LogError;
}

export function createStores(services: Services): Stores {
  const { errorLog, logError } = createErrorLog(services);
  const records = createRiderRecordStores(services.storage, logError);
  return {
    clock: createStore(() => ({ now: new Date() })),
    content: createContentStore(services, logError),
    downloads: createDownloadsStore(services, records.downloadedFiles, logError),
    errorLog,
    storageStatus: createStore(() => ({ hasUnreadStores: false })),
    preferences: createPreferencesStore(services, logError),
    records,
    overlays: createStore(() => ({ isRideGuideOpen: true })),
    tripForm: createStore<TripForm>(() => ({})),
    logError,
  };
}

/** Reads every store that has not been read successfully yet. */
export async function loadStores({
  content,
  preferences,
  records,
  storageStatus,
}: Stores): Promise<void> {
  const states = [content, preferences, ...Object.values(records)].map((store) => store.getState());
  const results = await Promise.all(
    states.filter((state) => !state.isLoaded).map((state) => state.load()),
  );
  storageStatus.setState({ hasUnreadStores: results.includes(false) });
}

/** Deletes everything the rider has stored. The cached public content stays. */
export async function deleteRiderData(stores: Stores): Promise<boolean> {
  const { downloads, errorLog, preferences, records, tripForm } = stores;
  tripForm.setState({}, true);
  const results = await Promise.all([
    downloads.getState().deleteAllDownloads(),
    ...[errorLog, preferences, ...Object.values(records)].map((store) =>
      store.getState().removeAll(),
    ),
  ]);
  return results.every(Boolean);
}
