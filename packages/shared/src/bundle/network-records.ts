import { FEATURE_TYPES, LABEL_SIDES, NOTICE_KINDS } from './enums';
import { defineBilingual, field, type InferRecord } from './fields';

const stationId = field.reference('stations');
const lineId = field.reference('lines');
const durationMinutes = field.number({ min: 0.01, max: 600 });
const schematicCoordinate = field.number({ min: -100_000, max: 100_000 });
const schematicPointFields = { x: schematicCoordinate, y: schematicCoordinate };
const positionFields = {
  lat: field.number({ min: -90, max: 90 }),
  lng: field.number({ min: -180, max: 180 }),
};

export const lineFields = {
  id: field.id,
  number: field.integer({ min: 1, max: 9999 }),
  ...defineBilingual('name', field.text),
  colour: field.colour,
  stationIds: field.list(stationId, 2),
  /** End-to-end train runs of a line that forks. Absent means the single run `stationIds`. */
  runs: field.optional(field.list(field.list(stationId, 2), 1)),
};
export type Line = InferRecord<typeof lineFields>;

export const stationFields = {
  id: field.id,
  ...defineBilingual('name', field.text),
  ...positionFields,
  lineIds: field.list(lineId),
  zone: field.integer({ min: 0, max: 9999 }),
  isInterchange: field.boolean,
  accessibility: field.list(field.enum(FEATURE_TYPES)),
  aliases: field.optional(field.list(field.text)),
  map: field.optional(
    field.record({ ...schematicPointFields, labelSide: field.optional(field.enum(LABEL_SIDES)) }),
  ),
  /** Absent means not surveyed, which is neither true nor false. */
  stepFreeEntry: field.optional(field.boolean),
  stepFreeChange: field.optional(field.boolean),
};
export type Station = InferRecord<typeof stationFields>;

/** A segment serves both directions. */
export const segmentFields = {
  fromId: stationId,
  toId: stationId,
  lineId,
  minutes: durationMinutes,
};
export type Segment = InferRecord<typeof segmentFields>;

export const landmarkFields = {
  id: field.id,
  ...defineBilingual('name', field.text),
  ...defineBilingual('category', field.text),
  stationId,
  ...positionFields,
};
export type Landmark = InferRecord<typeof landmarkFields>;

export const noticeFields = {
  id: field.id,
  kind: field.enum(NOTICE_KINDS),
  ...defineBilingual('title', field.text),
  ...defineBilingual('body', field.optional(field.text)),
  lineId: field.optional(lineId),
  stationIds: field.list(stationId),
  startsAt: field.dateTime,
  endsAt: field.optional(field.dateTime),
};
export type Notice = InferRecord<typeof noticeFields>;

/** Departures from the terminus `fromId` of the run that ends at the terminus `toId`. */
export const serviceHoursFields = {
  id: field.id,
  lineId,
  fromId: stationId,
  toId: stationId,
  firstDeparture: field.clockTime,
  /** Earlier than `firstDeparture` means after midnight. */
  lastDeparture: field.clockTime,
  headwayMinutes: field.optional(durationMinutes),
  headwayMaxMinutes: field.optional(durationMinutes),
  validFrom: field.optional(field.dateTime),
  /** Hours with an end date override open-ended hours. */
  validUntil: field.optional(field.dateTime),
  ...defineBilingual('label', field.optional(field.text)),
};
export type ServiceHours = InferRecord<typeof serviceHoursFields>;

export const schematicFields = {
  /** Corner points of a line between two neighbouring stations, ordered from `fromId`. */
  bends: field.optional(
    field.list(
      field.record({
        lineId,
        fromId: stationId,
        toId: stationId,
        points: field.list(field.record(schematicPointFields), 1),
      }),
    ),
  ),
  /** One polyline for each branch of the river. */
  river: field.optional(
    field.list(
      field.record({
        width: field.number({ min: 0.01, max: 1000 }),
        points: field.list(field.record(schematicPointFields), 2),
      }),
    ),
  ),
};
