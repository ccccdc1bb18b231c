import { STANDARD_RIDER_CATEGORY, type Bundle } from '../../bundle';
import { getRiderCategoryIds } from '../../fares';
import type { Difference } from '../changes/content-diff';
import { getPartFields } from '../changes/parts';
import type { JsonRecord } from '../contracts';
import type { RecordWarning, WarningContext } from './record-warning';
import { describePriceJump, WARNING_TEXTS } from './warning-texts';

const UNLIKELY_PRICE_RATIO = 5;

/** Equal for a dated price and the earlier price that it replaces. */
function getPriceSlot({ category, maxStations, period, zones }: JsonRecord): string {
  return [category ?? STANDARD_RIDER_CATEGORY, maxStations, period, zones].join();
}

function findLastPrice(
  { part, before, after = {} }: Difference,
  previous: Bundle,
): JsonRecord | undefined {
  if (before || (part !== 'ticketTiers' && part !== 'subscriptionPlans')) return before;
  return previous[part].filter((price) => getPriceSlot(price) === getPriceSlot(after)).pop();
}

function checkAmounts(difference: Difference, previous: Bundle): RecordWarning[] {
  return Object.entries(getPartFields(difference.part)).flatMap(([fieldName, { type }]) => {
    if (type !== 'money') return [];
    const before = findLastPrice(difference, previous)?.[fieldName];
    const after = difference.after?.[fieldName];
    if (typeof before !== 'number' || typeof after !== 'number' || before === after) return [];
    const isJump = Math.max(before, after) >= Math.min(before, after) * UNLIKELY_PRICE_RATIO;
    return isJump ? [{ fieldName, text: describePriceJump(before, after) }] : [];
  });
}

function checkCategory({ after }: Difference, previous: Bundle, next: Bundle): RecordWarning[] {
  if (after?.priceEGP === undefined || typeof after.category !== 'string') return [];
  const knownIds = [...getRiderCategoryIds(previous), ...next.riderCategories.map(({ id }) => id)];
  if (knownIds.includes(after.category)) return [];
  return [{ fieldName: 'category', text: WARNING_TEXTS.unlistedCategory }];
}

export function checkPrices(
  difference: Difference,
  { previous, next }: WarningContext,
): RecordWarning[] {
  if (!previous) return [];
  return [checkAmounts, checkCategory].flatMap((check) => check(difference, previous, next));
}
