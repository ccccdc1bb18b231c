import type { Bundle } from '../../bundle';
import { serializeBundleJson } from '../../patch';
import type { DifferenceAction, JsonRecord, PartName } from '../contracts';
import { indexRecords, PART_NAMES } from './parts';

/** One record that differs. With neither `before` nor `after`, the order of `part` differs. */
export interface Difference {
  part: PartName;
  key: string;
  action: DifferenceAction;
  before?: JsonRecord;
  after?: JsonRecord;
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return first === second || serializeBundleJson(first) === serializeBundleJson(second);
}

/** Identifies the record of `difference` across collections. */
export function getDifferenceId({ part, key }: Difference): string {
  return `${part}/${key}`;
}

function diffPart(previous: Bundle | undefined, next: Bundle, part: PartName): Difference[] {
  const previousRecords = indexRecords(previous, part);
  const nextRecords = indexRecords(next, part);
  const differences: Difference[] = [];
  for (const [key, after] of nextRecords) {
    const before = previousRecords.get(key);
    if (isSameJson(before, after)) continue;
    differences.push({ part, key, action: before ? 'changed' : 'added', before, after });
  }
  for (const [key, before] of previousRecords) {
    if (!nextRecords.has(key)) differences.push({ part, key, action: 'removed', before });
  }
  const previousOrder = [...previousRecords.keys()].filter((key) => nextRecords.has(key));
  const nextOrder = [...nextRecords.keys()].filter((key) => previousRecords.has(key));
  if (!isSameJson(previousOrder, nextOrder)) differences.push({ part, key: '', action: 'changed' });
  return differences;
}

/** `previous` is undefined before the first release. */
export function diffContent(previous: Bundle | undefined, next: Bundle): Difference[] {
  return PART_NAMES.flatMap((part) => diffPart(previous, next, part));
}
