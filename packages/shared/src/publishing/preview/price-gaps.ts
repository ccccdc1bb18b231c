import type { Bundle, SubscriptionPlan, TicketTier } from '../../bundle';
import { createPriceTables, findCurrentRows } from '../../fares/price-tables';
import type { Finding } from '../contracts';
import { PART_LABELS } from '../wording/field-labels';
import { createText } from '../wording/localized-text';
import { getRecordLabel } from '../wording/record-label';
import type { WarningContext } from './record-warning';
import { describePriceGap } from './warning-texts';

type Price = TicketTier | SubscriptionPlan;

interface PriceGap {
  uncoveredPrices: Price[];
  /** Undefined for a gap that begins at once. */
  validFrom: string | undefined;
}

const PRICE_PARTS = ['ticketTiers', 'subscriptionPlans'] as const satisfies (keyof Bundle)[];

function isCoveredBy(price: Price, other: Price): boolean {
  if ('zones' in price) {
    return 'zones' in other && other.period === price.period && other.zones >= price.zones;
  }
  return 'maxStations' in other && other.maxStations >= price.maxStations;
}

/** For each category, the first time at which `nextPrices` covers less than `previousPrices`. */
function findGaps(previousPrices: Price[], nextPrices: Price[], now: Date): PriceGap[] {
  const previousTables = createPriceTables(previousPrices);
  const nextTables = createPriceTables(nextPrices);
  return [...previousTables.keys()].flatMap((category) => {
    const laterStarts = (nextTables.get(category) ?? [])
      .map(({ startMs }) => new Date(startMs))
      .filter((start) => start > now)
      .reverse();
    const gaps = [now, ...laterStarts].map((at) => {
      const prices = findCurrentRows(nextTables, category, at) ?? [];
      const uncoveredPrices = (findCurrentRows(previousTables, category, at) ?? []).filter(
        (price) => !prices.some((other) => isCoveredBy(price, other)),
      );
      return { uncoveredPrices, validFrom: at === now ? undefined : prices[0]?.validFrom };
    });
    return gaps.find(({ uncoveredPrices }) => uncoveredPrices.length > 0) ?? [];
  });
}

/** A dated price replaces its category's whole table, and applies to nothing before its date. */
export function checkPriceCoverage({ previous, next, now }: WarningContext): Finding[] {
  if (!previous) return [];
  return PRICE_PARTS.flatMap((part) =>
    findGaps(previous[part], next[part], now).map(({ uncoveredPrices, validFrom }) => {
      const labels = createText((language) =>
        uncoveredPrices.map((price) => getRecordLabel(part, price, previous, language)).join(' · '),
      );
      return { location: PART_LABELS[part], text: describePriceGap(labels, validFrom) };
    }),
  );
}
