import type { CollectionRecord } from './bundle';
import { getSegmentKey } from './network';

/** The key that is unique within a record's collection: its id, or a segment's line and ends. */
export function getRecordKey(record: CollectionRecord): string {
  return 'id' in record ? record.id : getSegmentKey(record);
}
