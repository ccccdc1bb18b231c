import type { Bundle } from '../../bundle';
import { getItemAt } from '../../collections';
import { findFareEGP, getRiderCategoryIds, getTicketTiers } from '../../fares';
import { getPlanner } from '../../routing';
import { parseEndInstant, parseStartInstant } from '../../time';
import type { Difference } from '../changes/content-diff';
import type { JsonRecord, PartName, TripImpact } from '../contracts';

type StationPair = [originId: string, destId: string];

interface TripOutcome {
  route: string;
  fares: string;
}

const TRIP_PARTS: PartName[] = ['lines', 'segments', 'ticketTiers', 'config'];
const CLOSURE_KINDS: unknown[] = ['stationClosed', 'sectionClosed'];
/** Covers every trip of a network of up to 126 stations. */
const MAX_SAMPLE_SIZE = 16_000;
const MAX_INSTANT_COUNT = 6;

function canAffectTrips({ part, before, after }: Difference): boolean {
  if (part !== 'notices') return TRIP_PARTS.includes(part);
  return CLOSURE_KINDS.includes(before?.kind) || CLOSURE_KINDS.includes(after?.kind);
}

function listBoundaryTimes({ startsAt, validFrom = startsAt, endsAt }: JsonRecord = {}): number[] {
  return [
    ...(typeof validFrom === 'string' ? [parseStartInstant(validFrom).getTime()] : []),
    ...(typeof endsAt === 'string' ? [parseEndInstant(endsAt).getTime()] : []),
  ];
}

/** Now, and each later moment at which a changed notice or price begins or a notice ends. */
function listInstants(differences: Difference[], now: Date): Date[] {
  const laterTimes = differences
    .flatMap(({ before, after }) => [before, after])
    .flatMap(listBoundaryTimes)
    .filter((time) => time > now.getTime())
    .sort((first, second) => first - second);
  return [now, ...[...new Set(laterTimes)].map((time) => new Date(time))];
}

/** `sampleSize` of the `tripCount` ordered pairs of different stations, evenly spread. */
function samplePairs(stationIds: string[], tripCount: number, sampleSize: number): StationPair[] {
  return Array.from({ length: sampleSize }, (_, sampleIndex) => {
    const tripIndex = Math.floor((sampleIndex * tripCount) / sampleSize);
    const originIndex = Math.floor(tripIndex / (stationIds.length - 1));
    const destIndex = (originIndex + 1 + (tripIndex % (stationIds.length - 1))) % stationIds.length;
    return [getItemAt(stationIds, originIndex), getItemAt(stationIds, destIndex)];
  });
}

function createOutcomeFinder(
  bundle: Bundle,
  categories: string[],
  at: Date,
): (pair: StationPair) => TripOutcome | undefined {
  const tierTables = categories.map((category) => getTicketTiers(bundle, category, at));
  return ([originId, destId]) => {
    const result = getPlanner(bundle).plan(originId, destId, { at });
    if (result.kind !== 'trip') return undefined;
    const { legs, stationCount } = result.trip;
    return {
      route: legs.map(({ lineId, stationIds }) => `${lineId} ${stationIds.join()}`).join(' '),
      fares: tierTables.map((tiers) => findFareEGP(tiers, stationCount)).join(),
    };
  };
}

/** Counts the trips whose route, or whose fare in any rider category, differs in `next`. */
export function measureTripImpact(
  differences: Difference[],
  previous: Bundle,
  next: Bundle,
  now: Date,
): TripImpact | undefined {
  const relevantDifferences = differences.filter(canAffectTrips);
  const stationIds = previous.stations.map(({ id }) => id);
  if (relevantDifferences.length === 0 || stationIds.length < 2) return undefined;

  const tripCount = stationIds.length * (stationIds.length - 1);
  const pairs = samplePairs(stationIds, tripCount, Math.min(tripCount, MAX_SAMPLE_SIZE));
  const categories = [...new Set([previous, next].flatMap(getRiderCategoryIds))];
  const instants = listInstants(relevantDifferences, now);
  const reroutedPairs = new Set<StationPair>();
  const repricedPairs = new Set<StationPair>();
  for (const at of instants.slice(0, MAX_INSTANT_COUNT)) {
    const findPreviousOutcome = createOutcomeFinder(previous, categories, at);
    const findNextOutcome = createOutcomeFinder(next, categories, at);
    for (const pair of pairs) {
      const [before, after] = [findPreviousOutcome(pair), findNextOutcome(pair)];
      if (before?.route !== after?.route) reroutedPairs.add(pair);
      if (before && after && before.fares !== after.fares) repricedPairs.add(pair);
    }
  }
  const scale = tripCount / pairs.length;
  return {
    tripCount,
    routeChangeCount: Math.round(reroutedPairs.size * scale),
    priceChangeCount: Math.round(repricedPairs.size * scale),
    isEstimate: scale > 1 || instants.length > MAX_INSTANT_COUNT,
  };
}
