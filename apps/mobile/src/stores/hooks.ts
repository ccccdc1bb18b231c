import {
  getRiderCategoryIds,
  getServiceState,
  MINUTE_MS,
  STANDARD_RIDER_CATEGORY,
  type Bundle,
  type ServiceState,
} from '@raseef/shared';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ContentState } from './content-store';
import type { Preferences } from './preferences-store';
import type { RecordState } from './record-store';
import type { RiderRecords } from './rider-records';
import type { Stores } from './stores';

export const StoresContext = createContext<Stores | undefined>(undefined);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useContent<Selection>(selector: (state: ContentState) => Selection): Selection {
  return useStore(useStores().content, selector);
}

/** The shell mounts no screen until a bundle exists. */
export function useBundle(): Bundle {
  const bundle = useContent((state) => state.bundle);
  if (!bundle) throw new Error('useBundle was called before a bundle was loaded');
  return bundle;
}

export function useIsOffline(): boolean {
  return useContent((state) => state.isOffline);
}

/** Changes once a minute. */
export function useNow(): Date {
  return useStore(useStores().clock, (state) => state.now);
}

/** Whole minutes since the server last confirmed the bundle. A clock that was set back also counts. */
export function useContentAgeMs(): number {
  const nowMs = useNow().getTime();
  return useContent(
    (state) => Math.floor(Math.abs(nowMs - state.confirmedAtMs) / MINUTE_MS) * MINUTE_MS,
  );
}

/** Changes only when a notice starts or ends. */
export function useServiceState(): ServiceState {
  const bundle = useBundle();
  return useStore(useStores().clock, (state) => getServiceState(bundle, state.now));
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useStores().preferences, (state) => state[name]);
}

/** The chosen rider category, or `standard` while the bundle does not have it. */
export function useRiderCategory(): string {
  const category = usePreference('riderCategory');
  return getRiderCategoryIds(useBundle()).includes(category) ? category : STANDARD_RIDER_CATEGORY;
}

export function useRecords<Name extends keyof RiderRecords>(
  name: Name,
): RecordState<RiderRecords[Name]> {
  return useStore(useStores().records[name]) as RecordState<RiderRecords[Name]>;
}
