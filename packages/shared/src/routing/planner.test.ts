import { describe, expect, it } from 'vitest';
import { createNotice, createStarterBundle, markStepFree } from '../../testing';
import { getSegmentKey } from '../bundle';
import { createPlanner } from './planner';
import { decodeRoute, encodeRoute, getLegSegmentKeys } from './route-encoding';
import { getChangeStationIds } from './trip';

const at = new Date('2027-03-01T10:00:00Z');
const bundle = createStarterBundle();
const planner = createPlanner(bundle);
const allPairs = bundle.stations.flatMap((origin) =>
  bundle.stations.filter((station) => station !== origin).map(({ id }) => [origin.id, id]),
);

function createPlannerWith(...notices) {
  return createPlanner(createStarterBundle({ notices, stations: markStepFree(bundle.stations) }));
}

function summarizeTrip({ trip }) {
  return { changes: getChangeStationIds(trip.legs), minutes: trip.minutes };
}

describe('ordinary trips', () => {
  it.each([
    ['helwan', 'tora-el-balad', [['new-el-marg']], [], 23, 8, 10],
    ['helwan', 'sakanat-el-maadi', [['new-el-marg']], [], 25, 9, 12],
    ['maadi', 'stadium', [['new-el-marg'], ['adly-mansour']], ['nasser'], 42, 16, 15],
    ['imbaba', 'wadi-el-nile', [['adly-mansour'], ['cairo-university']], ['kit-kat'], 11, 4, 10],
    ['attaba', 'maspero', [['rod-el-farag-corridor', 'cairo-university']], [], 3, 2, 10],
  ])('plans %s to %s', (originId, destId, towardIds, changeIds, minutes, stationCount, fareEGP) => {
    const { trip } = planner.plan(originId, destId);
    expect(trip).toMatchObject({ minutes, stationCount, fareEGP });
    expect(trip.legs.map((leg) => leg.towardIds)).toEqual(towardIds);
    expect(getChangeStationIds(trip.legs)).toEqual(changeIds);
  });

  it('counts distinct zones along the path', () => {
    expect(planner.plan('maadi', 'dokki').trip.zones).toBe(4);
  });

  it('does not plan between a station and itself', () => {
    expect(planner.plan('maadi', 'maadi')).toEqual({ kind: 'sameStation' });
  });

  it('reports an unknown station', () => {
    expect(planner.plan('maadi', 'nowhere')).toEqual({ kind: 'noRoute', reason: 'unknownStation' });
  });

  it("uses the rider category's fare", () => {
    expect(planner.plan('maadi', 'stadium', { riderCategory: 'elderly_60' }).trip.fareEGP).toBe(8);
  });

  it('rounds every trip without floating-point drift', () => {
    const tenthsByKey = new Map(
      bundle.segments.map((segment) => [getSegmentKey(segment), Math.round(segment.minutes * 10)]),
    );
    const driftingPairs = allPairs.filter(([originId, destId]) => {
      const { legs, minutes } = planner.plan(originId, destId).trip;
      const tenths = legs
        .flatMap(getLegSegmentKeys)
        .reduce((sum, key) => sum + tenthsByKey.get(key), (legs.length - 1) * 50);
      return minutes !== Math.floor((tenths + 5) / 10);
    });
    expect(driftingPairs).toEqual([]);
  });
});

describe('closures', () => {
  const sadatClosed = createPlannerWith(
    createNotice('stationClosed', ['sadat'], { endsAt: '2027-03-02T00:00:00Z' }),
  );

  it('changes elsewhere when an interchange is closed', () => {
    expect(summarizeTrip(sadatClosed.plan('maadi', 'dokki', { at }))).toEqual({
      changes: ['al-shohadaa'],
      minutes: 38,
    });
  });

  it('rides through a closed station', () => {
    expect(sadatClosed.plan('maadi', 'ghamra', { at })).toEqual(planner.plan('maadi', 'ghamra'));
  });

  it('ignores notices without `at`', () => {
    expect(summarizeTrip(sadatClosed.plan('maadi', 'dokki'))).toEqual({
      changes: ['sadat'],
      minutes: 28,
    });
  });

  it.each([
    ['before it starts', '2026-12-31T21:59:59Z'],
    ['once it ends', '2027-03-02T00:00:00Z'],
  ])('ignores a closure %s', (_name, instant) => {
    expect(sadatClosed.plan('maadi', 'dokki', { at: new Date(instant) }).trip.minutes).toBe(28);
  });

  it('has no route to a closed station', () => {
    expect(sadatClosed.plan('maadi', 'sadat', { at }).reason).toBe('stationClosed');
  });

  it('has no route across a closed section without a bypass', () => {
    const closure = createNotice('sectionClosed', ['maadi', 'dar-el-salam'], { lineId: 'line-1' });
    expect(createPlannerWith(closure).plan('helwan', 'sadat', { at }).reason).toBe('disrupted');
  });

  it('changes branches on the trunk when the fork station is closed', () => {
    const result = createPlannerWith(createNotice('stationClosed', ['kit-kat'])).plan(
      'imbaba',
      'wadi-el-nile',
      { at },
    );
    expect(summarizeTrip(result).changes).toEqual(['safaa-hegazy']);
  });
});

describe('step-free trips', () => {
  const nasserElevatorOut = createPlannerWith(createNotice('elevatorOut', ['nasser']));

  it('avoids a change where the elevator is out', () => {
    const result = nasserElevatorOut.plan('maadi', 'stadium', { at, stepFree: true });
    expect(summarizeTrip(result)).toEqual({ changes: ['sadat', 'attaba'], minutes: 47 });
  });

  it('leaves the ordinary trip unchanged by an outage', () => {
    expect(nasserElevatorOut.plan('maadi', 'stadium', { at }).trip.minutes).toBe(42);
  });

  it('never treats an unsurveyed station as step-free', () => {
    expect(planner.plan('maadi', 'dokki', { stepFree: true }).reason).toBe('notStepFree');
  });
});

describe('alternatives', () => {
  it('offers none for a direct, shortest trip', () => {
    expect(planner.findAlternatives('helwan', 'maadi')).toEqual([]);
  });

  it('offers only routes with fewer changes or fewer stops', () => {
    const verdicts = allPairs.flatMap(([originId, destId]) => {
      const fastest = planner.plan(originId, destId).trip;
      return planner
        .findAlternatives(originId, destId)
        .map(
          (trip) =>
            trip.legs.length < fastest.legs.length || trip.stationCount < fastest.stationCount,
        );
    });
    expect(new Set(verdicts)).toEqual(new Set([true]));
  });
});

describe('route encoding', () => {
  it('round-trips the path of a trip', () => {
    const { legs } = planner.plan('maadi', 'stadium').trip;
    expect(decodeRoute(bundle, encodeRoute(legs))).toEqual(
      legs.map(({ towardIds, ...path }) => path),
    );
  });

  it.each(['', 'line-1*maadi', 'line-1*maadi*dokki', 'line-9*helwan*ain-helwan'])(
    'rejects %j',
    (text) => {
      expect(decodeRoute(bundle, text)).toBeUndefined();
    },
  );
});
