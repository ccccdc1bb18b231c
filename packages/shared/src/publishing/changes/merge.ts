import type { Bundle } from '../../bundle';
import {
  TABLE_NAMES,
  type JsonRecord,
  type PartName,
  type RecordChange,
  type Tables,
} from '../contracts';
import { isSameJson, type Difference } from './content-diff';
import { indexRecords, PART_NAMES } from './parts';

export interface MergeResult {
  /** Not validated yet. */
  content: JsonRecord;
  /** Changes since the editor began that `content` would overwrite. */
  conflicts: Difference[];
}

const NEWEST_FIRST_PARTS: PartName[] = ['notices', 'articles', 'tenders', 'galleryItems'];

/** The value of `part` with `edits` applied by key. An undefined record removes its key. */
function editPart(
  bundle: Bundle,
  part: PartName,
  edits: Map<string, JsonRecord | undefined>,
): unknown {
  if (part === 'config' || part === 'schematic') {
    return edits.has(part) ? edits.get(part) : bundle[part];
  }
  const records = indexRecords(bundle, part);
  const kept = [...records].map(([key, record]) => (edits.has(key) ? edits.get(key) : record));
  const added = [...edits].filter(([key]) => !records.has(key)).map(([, record]) => record);
  const ordered = NEWEST_FIRST_PARTS.includes(part) ? [...added, ...kept] : [...kept, ...added];
  return ordered.filter((record) => record !== undefined);
}

/** Conflicts only if the same record has changed to something else, so a retry is harmless. */
export function mergeRecord(
  change: RecordChange,
  current: Bundle,
  concurrentChanges: Difference[],
): MergeResult {
  const { collection, key } = change;
  const record = change.record ?? undefined;
  return {
    content: { ...current, [collection]: editPart(current, collection, new Map([[key, record]])) },
    conflicts: concurrentChanges.filter(
      (other) => other.part === collection && other.key === key && !isSameJson(other.after, record),
    ),
  };
}

/** The map's bends are in no table, so those of a removed station or line are removed with it. */
export function applyTables(bundle: Bundle, tables: Tables): JsonRecord {
  const content = { ...bundle, ...tables };
  const stationIds = new Set(content.stations.map(({ id }) => id));
  const lineIds = new Set(content.lines.map(({ id }) => id));
  const bends = bundle.schematic?.bends?.filter(
    ({ lineId, fromId, toId }) =>
      lineIds.has(lineId) && stationIds.has(fromId) && stationIds.has(toId),
  );
  return { ...content, schematic: bundle.schematic && { ...bundle.schematic, bends } };
}

/** A table that the editor left as it was in `base` keeps its current records. */
export function mergeTables(
  tables: Tables,
  base: Bundle,
  current: Bundle,
  concurrentChanges: Difference[],
): MergeResult {
  const editedNames = TABLE_NAMES.filter(
    (name) =>
      tables[name] &&
      !isSameJson(tables[name], base[name]) &&
      !isSameJson(tables[name], current[name]),
  );
  return {
    content: applyTables(
      current,
      Object.fromEntries(editedNames.map((name) => [name, tables[name]])),
    ),
    conflicts: concurrentChanges.filter(({ part }) => editedNames.some((name) => name === part)),
  };
}

/** Replaces everything with `proposed`, except the records in `concurrentChanges`. */
export function mergeBundle(proposed: Bundle, concurrentChanges: Difference[]): MergeResult {
  const content: JsonRecord = {};
  const conflicts: Difference[] = [];
  for (const part of PART_NAMES) {
    const proposedRecords = indexRecords(proposed, part);
    const keptEdits = new Map<string, JsonRecord | undefined>();
    for (const other of concurrentChanges.filter((difference) => difference.part === part)) {
      const record = proposedRecords.get(other.key);
      if (isSameJson(record, other.before)) keptEdits.set(other.key, other.after);
      else if (!isSameJson(record, other.after)) conflicts.push(other);
    }
    content[part] = editPart(proposed, part, keptEdits);
  }
  return { content, conflicts };
}
