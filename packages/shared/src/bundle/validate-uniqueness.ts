import { parseStartInstant } from '../time/iso-date';
import { COLLECTION_NAMES, type Collections } from './bundle';
import { STANDARD_RIDER_CATEGORY } from './price-records';
import { createProblem, type Problem } from './problem';
import { getRecordKey } from './record-key';

/** Reports every key that repeats an earlier one. */
export function findDuplicates(
  keys: readonly string[],
  getPath: (index: number) => string,
  expectation: string,
): Problem[] {
  const seenKeys = new Set<string>();
  return keys.flatMap((key, index) => {
    if (seenKeys.has(key)) return [createProblem('duplicate', getPath(index), expectation, key)];
    seenKeys.add(key);
    return [];
  });
}

function getPriceTableKey(price: { category?: string; validFrom?: string }): string {
  const category = price.category ?? STANDARD_RIDER_CATEGORY;
  if (price.validFrom === undefined) return category;
  return `${category} from ${parseStartInstant(price.validFrom).toISOString()}`;
}

export function validateUniqueness(bundle: Collections): Problem[] {
  return [
    ...COLLECTION_NAMES.flatMap((name) =>
      findDuplicates(
        bundle[name].map(getRecordKey),
        (index) => (name === 'segments' ? `${name}[${index}]` : `${name}[${index}].id`),
        name === 'segments' ? 'one segment for each pair of stations on a line' : 'a unique id',
      ),
    ),
    ...bundle.tenders.flatMap((tender, tenderIndex) =>
      findDuplicates(
        tender.files.map((file) => file.id),
        (index) => `tenders[${tenderIndex}].files[${index}].id`,
        'an id that is unique within the tender',
      ),
    ),
    ...findDuplicates(
      bundle.ticketTiers.map((tier) => `${getPriceTableKey(tier)}, ${tier.maxStations} stops`),
      (index) => `ticketTiers[${index}].maxStations`,
      'one tier for each category, validFrom and maxStations',
    ),
    ...findDuplicates(
      bundle.subscriptionPlans.map(
        (plan) => `${getPriceTableKey(plan)}, ${plan.period}, ${plan.zones} zones`,
      ),
      (index) => `subscriptionPlans[${index}].zones`,
      'one plan for each category, validFrom, period and zones',
    ),
  ];
}
