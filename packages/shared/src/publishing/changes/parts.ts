import {
  bundleFields,
  COLLECTION_NAMES,
  getRecordKey,
  type Bundle,
  type CollectionRecord,
  type RecordFields,
} from '../../bundle';
import type { JsonRecord, PartName } from '../contracts';

export const PART_NAMES: PartName[] = [...COLLECTION_NAMES, 'config', 'schematic'];

export function getPartFields(part: PartName): RecordFields {
  const field = bundleFields[part];
  const recordField = field?.type === 'list' ? field.item : field;
  return recordField?.type === 'record' ? recordField.fields : {};
}

/** The records of `part` by key, in order. A part that is no collection is its own single record. */
export function indexRecords(bundle: Bundle | undefined, part: PartName): Map<string, JsonRecord> {
  const value = bundle?.[part];
  if (!Array.isArray(value)) return new Map(value ? [[part, value]] : []);
  return new Map(value.map((record: CollectionRecord) => [getRecordKey(record), record]));
}
