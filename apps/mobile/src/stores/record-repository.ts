import { isPlainRecord } from '@raseef/shared';
import { listKeys, readItem, removeKeys, type KeyValueStorage } from '../services/storage';

export interface RecordCollection<Item> {
  name: string;
  isValid: (value: unknown) => value is Item;
  getId: (item: Item) => string;
}

export interface RecordRepository<Item> {
  /** An entry that is corrupt or of an unknown format is counted, skipped and left as it is. */
  readAll(): Promise<{ items: Item[]; corruptCount: number }>;
  write(items: Item[]): Promise<void>;
  remove(item: Item): Promise<void>;
  removeAll(): Promise<void>;
}

const RECORD_FORMAT_VERSION = 1;
/** Android writes a value above about 2 MB but cannot read it back. A UTF-16 unit takes up to 3 bytes. */
export const MAX_VALUE_LENGTH = 300_000;

/** Undefined when `text` is absent or not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Each record has its own key, so a write never replaces a record that could not be read. */
export function createRecordRepository<Item>(
  storage: KeyValueStorage,
  collection: RecordCollection<Item>,
): RecordRepository<Item> {
  const prefix = `raseef/records/${collection.name}/`;

  function serializeItem(item: Item): [string, string] {
    const value = JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, record: item });
    if (value.length > MAX_VALUE_LENGTH) {
      throw new RangeError(`Record length ${value.length} exceeds ${MAX_VALUE_LENGTH}`);
    }
    return [prefix + collection.getId(item), value];
  }

  return {
    async readAll() {
      const keys = await listKeys(storage, prefix);
      const texts = await Promise.all(keys.map((key) => readItem(storage, key)));
      const items = texts
        .map(parseJson)
        .map(
          (entry) =>
            isPlainRecord(entry) && entry.formatVersion === RECORD_FORMAT_VERSION && entry.record,
        )
        .filter(collection.isValid);
      return { items, corruptCount: keys.length - items.length };
    },
    write: async (items) => storage.multiSet(items.map(serializeItem)),
    remove: (item) => removeKeys(storage, [prefix + collection.getId(item)]),
    removeAll: async () => removeKeys(storage, await listKeys(storage, prefix)),
  };
}
