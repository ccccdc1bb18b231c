import { field, type InferRecord } from '@raseef/shared';

// What the rider stores on the phone. A change here needs a new RECORD_FORMAT_VERSION and a
// migration, unless it only adds an optional field.

const count = field.integer({ min: 0, max: Number.MAX_SAFE_INTEGER });
/** Any string, the empty one included. */
const freeText = field.markdown;

export const userTripFields = {
  id: field.id,
  name: field.text,
  originId: field.id,
  destId: field.id,
  createdAt: field.dateTime,
  sortIndex: count,
  /** True until the rider renames the trip. */
  hasDefaultName: field.optional(field.boolean),
};
export type UserTrip = InferRecord<typeof userTripFields>;

export const favouriteFields = { stationId: field.id, addedAt: field.dateTime };
export type Favourite = InferRecord<typeof favouriteFields>;

export const zoneCalcFields = {
  id: field.id,
  originId: field.id,
  destId: field.id,
  zones: count,
  createdAt: field.dateTime,
};
export type ZoneCalc = InferRecord<typeof zoneCalcFields>;

export const COMPLAINT_TYPES = ['complaint', 'suggestion', 'inquiry'] as const;

export const complaintDraftFields = {
  id: field.id,
  type: field.enum(COMPLAINT_TYPES),
  subject: freeText,
  text: freeText,
  status: field.enum(['draft', 'handedOff'] as const),
  updatedAt: field.dateTime,
};
export type ComplaintDraft = InferRecord<typeof complaintDraftFields>;

export const downloadedFileFields = {
  fileId: field.id,
  tenderId: field.id,
  localPath: field.text,
  downloadedAt: field.dateTime,
  // Copied from the bundle to detect a replaced file and to label the files of a withdrawn tender.
  url: field.text,
  sizeBytes: count,
  name: field.text,
  tenderReference: field.text,
};
export type DownloadedFile = InferRecord<typeof downloadedFileFields>;

export const rideFields = {
  legs: field.list(
    field.record({
      lineId: field.id,
      stationIds: field.list(field.id, 2),
      towardIds: field.list(field.id, 1),
    }),
    1,
  ),
  anchor: field.record({ stopIndex: count, atMs: count }),
};
export type Ride = InferRecord<typeof rideFields>;

export const errorEntryFields = {
  id: field.id,
  code: field.enum([
    'bundleInvalid',
    'bundleOutdated',
    'cacheCorrupt',
    'downloadFailed',
    'recordCorrupt',
    'screenCrashed',
    'storageFailed',
  ]),
  detail: freeText,
  loggedAt: field.dateTime,
};
export type ErrorEntry = InferRecord<typeof errorEntryFields>;
