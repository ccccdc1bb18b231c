import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEmptyListsBundleJson, createNotice, parseBundleOrThrow } from '../../testing';
import { getAdjacentPairs, getSegmentKey } from '../bundle';
import { createPlanner } from './planner';

const at = new Date('2027-03-01T10:00:00Z');
const STATION_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const stationIdArbitrary = fc.constantFrom(...STATION_IDS);
const stepFreeArbitrary = fc.constantFrom(true, true, true, true, false, undefined);

/** One run, and often a second that shares its first stations and then forks, rejoins or ends early. */
const runsArbitrary = fc
  .record({
    firstRun: fc.shuffledSubarray(STATION_IDS, { minLength: 2, maxLength: 7 }),
    trunkLength: fc.nat(6),
    branch: fc.shuffledSubarray(STATION_IDS, { maxLength: 4 }),
    isReversed: fc.boolean(),
  })
  .map(({ firstRun, trunkLength, branch, isReversed }) => {
    const secondRun = [...new Set([...firstRun.slice(0, trunkLength), ...branch])];
    if (secondRun.length < 2) return [firstRun];
    return [firstRun, isReversed ? secondRun.reverse() : secondRun];
  });

function createBundle({
  runsByLine,
  tenths,
  transferMinutes,
  stepFreeFlags,
  closedIds,
  outageIds,
  closedSection,
}) {
  const lines = runsByLine.map((runs, index) => ({
    id: `l${index}`,
    number: index + 1,
    name: 'Line',
    colour: '#000',
    stationIds: [...new Set(runs.flat())],
    runs,
  }));
  const pairs = lines.flatMap((line) =>
    line.runs
      .flatMap(getAdjacentPairs)
      .map(([fromId, toId]) => ({ lineId: line.id, fromId, toId })),
  );
  const segments = [...new Map(pairs.map((pair) => [getSegmentKey(pair), pair])).values()];
  const sectionEnds = [...new Set(closedSection.map((index) => lines[0].runs[0][index]))].filter(
    Boolean,
  );
  return parseBundleOrThrow({
    ...createEmptyListsBundleJson(),
    config: { transferMinutes },
    lines,
    segments: segments.map((segment, index) => ({
      ...segment,
      minutes: tenths[index % tenths.length] / 10,
    })),
    stations: STATION_IDS.map((id, index) => ({
      id,
      name: id,
      lat: 30,
      lng: 31,
      zone: index % 3,
      isInterchange: false,
      accessibility: [],
      lineIds: lines.filter((line) => line.stationIds.includes(id)).map((line) => line.id),
      stepFreeEntry: stepFreeFlags[index * 2],
      stepFreeChange: stepFreeFlags[index * 2 + 1],
    })),
    notices: [
      ...closedIds.map((id) => createNotice('stationClosed', [id])),
      ...outageIds.map((id) => createNotice('elevatorOut', [id])),
      ...(sectionEnds.length === 2
        ? [createNotice('sectionClosed', sectionEnds, { lineId: 'l0' })]
        : []),
    ],
  });
}

const bundleArbitrary = fc
  .record({
    runsByLine: fc.array(runsArbitrary, { minLength: 1, maxLength: 3 }),
    tenths: fc.array(fc.constantFrom(1, 10, 10, 15, 20, 23, 70), { minLength: 1, maxLength: 30 }),
    transferMinutes: fc.constantFrom(0, 1, 2.5, 5),
    stepFreeFlags: fc.array(stepFreeArbitrary, { minLength: 16, maxLength: 16 }),
    closedIds: fc.uniqueArray(stationIdArbitrary, { maxLength: 2 }),
    outageIds: fc.uniqueArray(stationIdArbitrary, { maxLength: 2 }),
    closedSection: fc.array(fc.nat(6), { maxLength: 2 }),
  })
  .map(createBundle);

function hasNotice(bundle, kind, stationId) {
  return bundle.notices.some(
    (notice) => notice.kind === kind && notice.stationIds.includes(stationId),
  );
}

function isUsable(bundle, stationId, flagName, stepFree) {
  if (hasNotice(bundle, 'stationClosed', stationId)) return false;
  const station = bundle.stations.find(({ id }) => id === stationId);
  return !stepFree || (station[flagName] === true && !hasNotice(bundle, 'elevatorOut', stationId));
}

/** Every ride on one train that crosses no closed section. */
function listRides(bundle) {
  const rides = bundle.lines.flatMap((line) =>
    line.runs
      .flatMap((run) => [run, [...run].reverse()])
      .flatMap((run) =>
        run.flatMap((_id, start) =>
          run.slice(start + 1).map((_next, offset) => ({
            stationIds: run.slice(start, start + offset + 2),
            towardId: run.at(-1),
          })),
        ),
      )
      .map((ride) => ({
        ...ride,
        lineId: line.id,
        keys: getAdjacentPairs(ride.stationIds).map(([fromId, toId]) =>
          getSegmentKey({ lineId: line.id, fromId, toId }),
        ),
      })),
  );
  const closure = bundle.notices.find(({ kind }) => kind === 'sectionClosed');
  const closedKeys = rides
    .filter(
      ({ lineId, stationIds }) =>
        lineId === closure?.lineId &&
        stationIds[0] === closure.stationIds[0] &&
        stationIds.at(-1) === closure.stationIds[1],
    )
    .flatMap(({ keys }) => keys);
  const getTenths = (key) =>
    Math.round(bundle.segments.find((segment) => getSegmentKey(segment) === key).minutes * 10);
  return rides
    .filter(({ keys }) => !keys.some((key) => closedKeys.includes(key)))
    .map((ride) => ({ ...ride, tenths: ride.keys.reduce((sum, key) => sum + getTenths(key), 0) }));
}

/** Tries every ride after every best-known route until nothing improves. Costs are [tenths, legs, stops]. */
function findBestCosts(bundle, rides, originId, stepFree) {
  const costs = new Map([[originId, [0, 0, 0]]]);
  for (let round = 0; round < STATION_IDS.length; round += 1) {
    for (const { stationIds, tenths } of rides) {
      const isChange = stationIds[0] !== originId;
      const before = costs.get(stationIds[0]);
      if (!before || (isChange && !isUsable(bundle, stationIds[0], 'stepFreeChange', stepFree)))
        continue;
      const transferTenths = isChange ? bundle.config.transferMinutes * 10 : 0;
      const cost = [
        before[0] + transferTenths + tenths,
        before[1] + 1,
        before[2] + stationIds.length - 1,
      ];
      const best = costs.get(stationIds.at(-1));
      if (!best || (cost[0] - best[0] || cost[1] - best[1] || cost[2] - best[2]) < 0)
        costs.set(stationIds.at(-1), cost);
    }
  }
  return costs;
}

function checkAllPairs(check) {
  fc.assert(
    fc.property(fc.noBias(bundleArbitrary), fc.boolean(), (bundle, stepFree) => {
      const planner = createPlanner(bundle);
      const rides = listRides(bundle);
      for (const originId of STATION_IDS) {
        const costs = findBestCosts(bundle, rides, originId, stepFree);
        for (const destId of STATION_IDS.filter((id) => id !== originId)) {
          const areEndsUsable = [originId, destId].every((id) =>
            isUsable(bundle, id, 'stepFreeEntry', stepFree),
          );
          const { trip } = planner.plan(originId, destId, { at, stepFree });
          check({ trip, rides, bestCost: areEndsUsable ? costs.get(destId) : undefined });
        }
      }
    }),
    { seed: 1, numRuns: 600 },
  );
}

it('matches a brute-force search under random closures and outages', () => {
  checkAllPairs(({ trip, bestCost }) => {
    const actual = trip && [trip.minutes, trip.legs.length, trip.stationCount];
    const expected = bestCost && [Math.floor((bestCost[0] + 5) / 10), bestCost[1], bestCost[2]];
    expect(actual).toEqual(expected);
  });
});

it('names every terminus whose train serves a leg', () => {
  checkAllPairs(({ trip, rides }) => {
    for (const leg of trip?.legs ?? []) {
      const servingRides = rides.filter(
        (ride) => ride.lineId === leg.lineId && ride.stationIds.join() === leg.stationIds.join(),
      );
      expect(servingRides).not.toHaveLength(0);
      expect(new Set(leg.towardIds)).toEqual(new Set(servingRides.map((ride) => ride.towardId)));
    }
  });
});
