import { STANDARD_RIDER_CATEGORY } from '../bundle';
import { groupItems } from '../collections';
import { parseStartInstant } from '../time';

interface DatedPrice {
  category?: string;
  validFrom?: string;
}

/** For each rider category, its price tables from the latest start to the earliest. */
export type PriceTables<Row> = Map<string, { startMs: number; rows: Row[] }[]>;

function getStartMs({ validFrom }: DatedPrice): number {
  return validFrom === undefined ? Number.MIN_SAFE_INTEGER : parseStartInstant(validFrom).getTime();
}

export function createPriceTables<Row extends DatedPrice>(
  prices: readonly Row[],
): PriceTables<Row> {
  const pricesByCategory = groupItems(prices, (price) => price.category ?? STANDARD_RIDER_CATEGORY);
  return new Map(
    [...pricesByCategory].map(([category, categoryPrices]) => [
      category,
      [...groupItems(categoryPrices, getStartMs)]
        .map(([startMs, rows]) => ({ startMs, rows }))
        .sort((left, right) => right.startMs - left.startMs),
    ]),
  );
}

/** The latest table that has begun replaces the category's whole earlier table. */
export function findCurrentRows<Row>(
  tables: PriceTables<Row>,
  category: string,
  at: Date,
): Row[] | undefined {
  return tables.get(category)?.find((table) => table.startMs <= at.getTime())?.rows;
}
