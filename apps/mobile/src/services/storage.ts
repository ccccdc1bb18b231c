import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export const deviceStorage: KeyValueStorage = AsyncStorage;

/** Retries once, because a read can fail while the device is short of memory. */
export function readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => storage.getItem(key));
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys().catch(() => storage.getAllKeys());
  return keys.filter((key) => key.startsWith(prefix));
}

/** AsyncStorage rejects an empty key list. */
export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
