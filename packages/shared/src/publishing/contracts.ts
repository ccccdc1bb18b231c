import type { CollectionName } from '../bundle';
import type { LocalizedText } from './wording/localized-text';

/** The collections that the workbook holds, in sheet order. */
export const TABLE_NAMES = [
  'ticketTiers',
  'subscriptionPlans',
  'riderCategories',
  'fines',
  'offices',
  'serviceHours',
  'landmarks',
  'tenants',
  'channels',
  'lines',
  'stations',
  'segments',
] as const satisfies CollectionName[];
export type TableName = (typeof TABLE_NAMES)[number];

/** A top-level entry of the bundle that editors can change. */
export type PartName = CollectionName | 'config' | 'schematic';
export type JsonRecord = Record<string, unknown>;
export type Tables = Partial<Record<TableName, JsonRecord[]>>;

/** Adds or replaces one record, or removes it when `record` is null. */
export interface RecordChange {
  kind: 'record';
  baseVersion?: number;
  collection: CollectionName;
  key: string;
  record: JsonRecord | null;
}

export interface TablesChange {
  kind: 'tables';
  baseVersion: number;
  tables: Tables;
}

/** `baseVersion` is the release that the editor began from, if it is known. */
export type ContentChange =
  | RecordChange
  | TablesChange
  | { kind: 'restore'; baseVersion?: number; version: number }
  | { kind: 'bundle'; baseVersion?: number; bundle: JsonRecord; sourcePath?: string };

/** A problem, conflict or warning in plain words. */
export interface Finding {
  /** The JSON path, for example `stations[3].lat`. */
  path?: string;
  location?: LocalizedText;
  text: LocalizedText;
}

export type DifferenceAction = 'added' | 'changed' | 'removed';

export interface DifferenceDescription {
  part: PartName;
  action: DifferenceAction;
  text: LocalizedText;
}

export interface ChangeSummary {
  counts: Record<DifferenceAction, number>;
  /** May hold fewer entries than `counts` adds up to. */
  differences: DifferenceDescription[];
}

export interface TripImpact {
  tripCount: number;
  routeChangeCount: number;
  priceChangeCount: number;
  /** Whether the counts are scaled up from a sample of the trips. */
  isEstimate: boolean;
}

export interface Preview extends ChangeSummary {
  /** Absent when the change cannot affect a trip. */
  tripImpact?: TripImpact;
  warnings: Finding[];
}

export interface ReviewedChange {
  change: ContentChange;
  preview: Preview;
}

export interface PublishResult {
  version: number;
  /** False when the content already matched the change, so no release was needed. */
  isNewRelease: boolean;
}

export interface ReleaseEntry {
  version: number;
  publishedAt: string;
  publisher: string;
  kind: ContentChange['kind'];
  summary: ChangeSummary;
}

export interface HistoryPage {
  releases: ReleaseEntry[];
  hasMore: boolean;
}

export const MEDIA_ROLES = ['image', 'file'] as const;
export type MediaRole = (typeof MEDIA_ROLES)[number];

export interface StoredMedia {
  url: string;
  sizeBytes: number;
}
