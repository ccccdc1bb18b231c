const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: UTF-8 storage, a total capacity, and a largest readable value. */
export function createStorageDouble(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));

  function countWrite() {
    if (storage.remainingWriteCount === 0) throw new Error('The process was killed');
    storage.remainingWriteCount -= 1;
  }

  const storage = {
    entries,
    capacityBytes: 50 * 1024 * 1024,
    /** Every write after this many fails, as if the app had been killed. */
    remainingWriteCount: Infinity,

    getAllKeys: jest.fn(async () => [...entries.keys()]),
    getItem: jest.fn(async (key: string) => {
      const value = entries.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    }),
    multiSet: jest.fn(async (pairs: [string, string][]) => {
      countWrite();
      const totalBytes = Buffer.byteLength([...new Map([...entries, ...pairs]).values()].join(''));
      if (totalBytes > storage.capacityBytes) throw new Error('database or disk is full');
      for (const [key, value] of pairs) entries.set(key, Buffer.from(value).toString());
    }),
    multiRemove: jest.fn(async (keys: string[]) => {
      countWrite();
      for (const key of keys) entries.delete(key);
    }),
  };
  return storage;
}
