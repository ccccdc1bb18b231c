import { COLLECTION_NAMES, type CollectionName, type Collections } from './bundle';
import type { Problem } from './problem';
import { validateNetwork } from './validate-network';
import { validateService } from './validate-service';
import { validateUniqueness } from './validate-uniqueness';

/** Matches a problem with a whole collection, a whole record or a field that a relation reads. */
const STRUCTURAL_PATH =
  /^(\w+)(?:\[\d+\](?:\.(?:stationIds|lineIds|runs(?:\[\d+\])?|files(?:\[\d+\])?|startsAt|endsAt|validFrom|validUntil))?)?$/;

/**
 * Checks the rules that span records. Collections with a structural problem in `fieldProblems` are
 * skipped, so one run reports everything else and never reads a malformed record.
 */
export function validateRelations(
  json: Record<string, unknown>,
  fieldProblems: Problem[],
): Problem[] {
  const malformedNames = new Set(fieldProblems.map(({ path }) => STRUCTURAL_PATH.exec(path)?.[1]));
  const isWellFormed = (name: CollectionName): boolean => !malformedNames.has(name);
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, isWellFormed(name) ? (json[name] ?? []) : []]),
  ) as Collections;
  const isNetworkWellFormed = (['lines', 'stations', 'segments'] as const).every(isWellFormed);
  return [
    ...validateUniqueness(collections),
    ...(isNetworkWellFormed
      ? [...validateNetwork(collections), ...validateService(collections)]
      : []),
  ];
}
