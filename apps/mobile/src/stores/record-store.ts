import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage';
import { createRecordRepository, type RecordCollection } from './record-repository';
import { createTaskQueue } from './task-queue';

/** Each action resolves to false when storage failed. `items` changes only after storage has. */
export interface RecordState<Item> {
  items: Item[];
  isLoaded: boolean;
  load(): Promise<boolean>;
  save(...items: Item[]): Promise<boolean>;
  remove(item: Item): Promise<boolean>;
  removeAll(): Promise<boolean>;
}

export type RecordStore<Item> = StoreApi<RecordState<Item>>;
export type StorageFailureHandler = (
  code: 'storageFailed' | 'recordCorrupt',
  detail: string,
) => void;

export function createRecordStore<Item>(
  storage: KeyValueStorage,
  collection: RecordCollection<Item> & { compare?: (left: Item, right: Item) => number },
  onFailure?: StorageFailureHandler,
): RecordStore<Item> {
  const repository = createRecordRepository(storage, collection);
  const enqueue = createTaskQueue();

  return createStore<RecordState<Item>>((set, get) => {
    function updateItems(
      operationName: string,
      operation: () => Promise<Item[]>,
    ): Promise<boolean> {
      return enqueue(async () => {
        try {
          const items = await operation();
          set({ items: collection.compare ? items.sort(collection.compare) : items });
          return true;
        } catch {
          onFailure?.('storageFailed', `${operationName} ${collection.name}`);
          return false;
        }
      });
    }

    function getItemsExcept(excludedItems: Item[]): Item[] {
      const excludedIds = excludedItems.map(collection.getId);
      return get().items.filter((item) => !excludedIds.includes(collection.getId(item)));
    }

    return {
      items: [],
      isLoaded: false,
      load: () =>
        updateItems('read', async () => {
          const { items, corruptCount } = await repository.readAll();
          if (corruptCount > 0)
            onFailure?.('recordCorrupt', `${corruptCount} in ${collection.name}`);
          set({ isLoaded: true });
          return items;
        }),
      save: (...items) =>
        updateItems('write', async () => {
          await repository.write(items);
          return [...getItemsExcept(items), ...items];
        }),
      remove: (item) =>
        updateItems('remove', async () => {
          await repository.remove(item);
          return getItemsExcept([item]);
        }),
      removeAll: () =>
        updateItems('remove', async () => {
          await repository.removeAll();
          return [];
        }),
    };
  });
}
