import { memoizeByBundle, STANDARD_RIDER_CATEGORY, type Bundle, type TicketTier } from '../bundle';
import { createPriceTables, findCurrentRows } from './price-tables';

const getTierTables = memoizeByBundle((bundle) =>
  createPriceTables(
    [...bundle.ticketTiers].sort((left, right) => left.maxStations - right.maxStations),
  ),
);

/** The tiers in force at `at`, in rising `maxStations`. A category with none pays the standard fare. */
export function getTicketTiers(bundle: Bundle, category: string, at: Date): TicketTier[] {
  const tables = getTierTables(bundle);
  return (
    findCurrentRows(tables, category, at) ??
    findCurrentRows(tables, STANDARD_RIDER_CATEGORY, at) ??
    []
  );
}

/** Undefined when no tier covers `stopCount`. */
export function findFareEGP(tiers: readonly TicketTier[], stopCount: number): number | undefined {
  return tiers.find((tier) => tier.maxStations >= stopCount)?.priceEGP;
}

/** Station posters count the boarding station, which a trip's stop count does not. */
export function getPosterStationCount(stopCount: number): number {
  return stopCount + 1;
}
