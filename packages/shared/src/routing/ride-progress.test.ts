import { expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { MINUTE_MS } from '../time';
import { createPlanner } from './planner';
import { getRideProgress, getRideStops } from './ride-progress';

const bundle = createStarterBundle();
const stops = getRideStops(bundle, createPlanner(bundle).plan('maadi', 'dokki').trip.legs);

it.each([
  [0, 'riding', 'maadi', 10],
  [3, 'riding', 'hadayek-el-maadi', 9],
  [18, 'approaching', 'saad-zaghloul', 3],
  [20, 'changing', 'sadat', 2],
  [25, 'riding', 'sadat', 2],
  [26, 'approaching', 'opera', 1],
  [600, 'arrived', 'dokki', 0],
])('after %d minutes is %s past %s', (minutes, phase, stationId, remainingStopCount) => {
  const progress = getRideProgress(stops, { stopIndex: 0, atMs: 0 }, minutes * MINUTE_MS);
  expect({ ...progress, stationId: stops[progress.stopIndex].stationId }).toMatchObject({
    phase,
    stationId,
    remainingStopCount,
  });
});

it('continues from a corrected position', () => {
  expect(getRideProgress(stops, { stopIndex: 5, atMs: 1000 }, 1000).stopIndex).toBe(5);
});

it('stays at the anchor when the clock moves backwards', () => {
  expect(getRideProgress(stops, { stopIndex: 5, atMs: MINUTE_MS }, 0).stopIndex).toBe(5);
});
