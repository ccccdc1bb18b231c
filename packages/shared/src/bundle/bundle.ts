import {
  articleFields,
  channelFields,
  galleryItemFields,
  guideFields,
  tenantFields,
  tenderFields,
} from './editorial-records';
import { defineBilingual, field, type Field, type InferRecord, type RecordFields } from './fields';
import {
  landmarkFields,
  lineFields,
  noticeFields,
  schematicFields,
  segmentFields,
  serviceHoursFields,
  stationFields,
} from './network-records';
import {
  fineFields,
  officeFields,
  riderCategoryFields,
  subscriptionPlanFields,
  ticketTierFields,
} from './price-records';

const DEFAULT_TRANSFER_MINUTES = 5;

/** The record fields of every collection in a bundle. */
export const collectionFields = {
  lines: lineFields,
  stations: stationFields,
  segments: segmentFields,
  landmarks: landmarkFields,
  articles: articleFields,
  fines: fineFields,
  offices: officeFields,
  ticketTiers: ticketTierFields,
  subscriptionPlans: subscriptionPlanFields,
  tenders: tenderFields,
  tenants: tenantFields,
  galleryItems: galleryItemFields,
  channels: channelFields,
  guides: guideFields,
  notices: noticeFields,
  serviceHours: serviceHoursFields,
  riderCategories: riderCategoryFields,
} satisfies Record<string, RecordFields>;

export type CollectionName = keyof typeof collectionFields;
export type CollectionRecord<Name extends CollectionName = CollectionName> =
  Collections[Name][number];
export type Collections = {
  [Name in CollectionName]: InferRecord<(typeof collectionFields)[Name]>[];
};

export const COLLECTION_NAMES = Object.keys(collectionFields) as CollectionName[];

/** Collections that a bundle may omit. `parseBundle` returns an empty array for each. */
const OPTIONAL_COLLECTION_NAMES: readonly CollectionName[] = [
  'guides',
  'notices',
  'serviceHours',
  'riderCategories',
];

export const configFields = {
  transferMinutes: field.optional(field.number({ min: 0, max: 600 })),
  /** Attribution lines for the data in the bundle. */
  ...defineBilingual('credits', field.optional(field.list(field.text))),
};

const headerFields = {
  bundleVersion: field.integer({ min: 0, max: Number.MAX_SAFE_INTEGER }),
  publishedAt: field.dateTime,
  schematic: field.optional(field.record(schematicFields)),
};

function defineCollection(name: CollectionName): Field {
  const records = field.list(field.record<RecordFields>(collectionFields[name]));
  return OPTIONAL_COLLECTION_NAMES.includes(name) ? field.optional(records) : records;
}

export const bundleFields: RecordFields = {
  ...headerFields,
  config: field.optional(field.record(configFields)),
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, defineCollection(name)])),
};

export type Config = InferRecord<typeof configFields> & { transferMinutes: number };

/** A validated bundle, with defaults applied and unknown fields removed. */
export type Bundle = InferRecord<typeof headerFields> & { config: Config } & Collections;

/** Completes JSON that `parseBundle` has accepted. It validates nothing. */
export function applyBundleDefaults(validJson: Partial<Bundle>): Bundle {
  return {
    ...Object.fromEntries(OPTIONAL_COLLECTION_NAMES.map((name) => [name, []])),
    ...validJson,
    config: { transferMinutes: DEFAULT_TRANSFER_MINUTES, ...validJson.config },
  } as Bundle;
}
