import {
  field,
  isPlainRecord,
  LANGUAGES,
  matchesFields,
  STANDARD_RIDER_CATEGORY,
  type InferRecord,
} from '@raseef/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createRecordStore, type StorageFailureHandler } from './record-store';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferenceFields = {
  language: field.enum(LANGUAGES),
  theme: field.enum(THEME_PREFERENCES),
  /** The minimum text scale. The phone's own setting applies when it is larger. */
  textScale: field.number({ min: 1, max: 2 }),
  riderCategory: field.text,
  stepFree: field.boolean,
};

export type Preferences = InferRecord<typeof preferenceFields>;

interface StoredPreference {
  name: keyof Preferences;
  value: unknown;
}

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  load(): Promise<boolean>;
  /** Takes effect at once. Resolves to false when the value could not be stored. */
  setPreference<Name extends keyof Preferences>(
    name: Name,
    value: Preferences[Name],
  ): Promise<boolean>;
  removeAll(): Promise<boolean>;
}

function isStoredPreference(entry: unknown): entry is StoredPreference {
  return Object.entries(preferenceFields).some(
    ([name, definition]) =>
      isPlainRecord(entry) && entry.name === name && matchesFields({ value: definition }, entry),
  );
}

export function createPreferencesStore(
  { storage, system }: Services,
  onFailure: StorageFailureHandler,
): StoreApi<PreferencesState> {
  const defaults: Preferences = {
    language: system.getLanguageCode() === 'ar' ? 'ar' : 'en',
    theme: 'system',
    textScale: 1,
    riderCategory: STANDARD_RIDER_CATEGORY,
    stepFree: false,
  };
  const records = createRecordStore<StoredPreference>(
    storage,
    { name: 'preferences', isValid: isStoredPreference, getId: (entry) => entry.name },
    onFailure,
  );

  return createStore<PreferencesState>((set) => ({
    ...defaults,
    isLoaded: false,
    async load() {
      const isLoaded = await records.getState().load();
      set({
        ...Object.fromEntries(records.getState().items.map(({ name, value }) => [name, value])),
        isLoaded,
      });
      return isLoaded;
    },
    setPreference(name, value) {
      set({ [name]: value });
      return records.getState().save({ name, value });
    },
    removeAll() {
      set(defaults);
      return records.getState().removeAll();
    },
  }));
}
