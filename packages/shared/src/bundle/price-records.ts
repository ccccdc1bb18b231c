import { PLAN_PERIODS } from './enums';
import { defineBilingual, field, type InferRecord } from './fields';

export const STANDARD_RIDER_CATEGORY = 'standard';

export const riderCategoryFields = {
  id: field.id,
  ...defineBilingual('name', field.text),
};

export const ticketTierFields = {
  id: field.id,
  /** Stops after the origin. Station posters also count the boarding station. */
  maxStations: field.integer({ min: 1, max: 100_000 }),
  priceEGP: field.money,
  /** Absent means `standard`. */
  category: field.optional(field.text),
  validFrom: field.optional(field.dateTime),
};
export type TicketTier = InferRecord<typeof ticketTierFields>;

export const subscriptionPlanFields = {
  id: field.id,
  zones: field.integer({ min: 1, max: 9999 }),
  period: field.enum(PLAN_PERIODS),
  category: field.text,
  priceEGP: field.money,
  validFrom: field.optional(field.dateTime),
};
export type SubscriptionPlan = InferRecord<typeof subscriptionPlanFields>;

export const fineFields = {
  id: field.id,
  ...defineBilingual('violation', field.text),
  amountEGP: field.money,
  ...defineBilingual('note', field.optional(field.text)),
};
export type Fine = InferRecord<typeof fineFields>;

export const officeFields = {
  id: field.id,
  ...defineBilingual('name', field.text),
  stationId: field.reference('stations'),
  ...defineBilingual('hours', field.text),
};
export type Office = InferRecord<typeof officeFields>;
