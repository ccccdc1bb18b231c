import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { getStationTrainTimes } from '../service';
import { formatCairoClockTime, parseStartInstant } from '../time';
import { createPlanner } from './planner';
import { getTripTiming } from './trip-timing';

const starterBundle = createStarterBundle();
const ramadanBundle = createStarterBundle({
  serviceHours: [
    {
      id: 'ramadan',
      lineId: 'line-1',
      fromId: 'helwan',
      toId: 'new-el-marg',
      firstDeparture: '05:30',
      lastDeparture: '01:00',
      validFrom: '2027-02-08',
      validUntil: '2027-03-09',
    },
    ...starterBundle.serviceHours,
  ],
});

function getTiming(originId, destId, cairoTime, bundle = starterBundle) {
  const { legs } = createPlanner(bundle).plan(originId, destId).trip;
  const { leg, ...timing } = getTripTiming(bundle, legs, parseStartInstant(cairoTime));
  return Object.fromEntries(
    Object.entries(timing).map(([key, value]) => [
      key,
      value instanceof Date ? formatCairoClockTime(value) : value,
    ]),
  );
}

function getTimes(bundle, stationId, cairoTime) {
  return getStationTrainTimes(bundle, stationId, parseStartInstant(cairoTime)).map(
    ({ hours, firstTrainAt, lastTrainAt }) =>
      `${hours.toId} ${formatCairoClockTime(firstTrainAt)}-${formatCairoClockTime(lastTrainAt)}`,
  );
}

describe('getTripTiming', () => {
  it.each(['2027-01-10T08:00', '2027-07-10T08:00'])('adds the duration to %s', (departure) => {
    expect(getTiming('maadi', 'dokki', departure)).toEqual({ kind: 'running', arrivalAt: '08:28' });
  });

  it('finds the previous day’s trains after midnight', () => {
    expect(getTiming('maadi', 'sadat', '2027-01-11T00:05').kind).toBe('running');
  });

  it('gives the first train while the metro is shut', () => {
    expect(getTiming('helwan', 'tora-el-balad', '2027-01-11T02:00')).toEqual({
      kind: 'notRunning',
      firstTrainAt: '05:15',
      arrivalAt: '05:38',
    });
  });

  it('reports a connection that misses its last train', () => {
    expect(getTiming('helwan', 'dokki', '2027-01-10T23:35')).toEqual({
      kind: 'missedConnection',
      lastTrainAt: '00:13',
    });
  });

  it('uses dated hours on the night after their last day', () => {
    expect(getTiming('helwan', 'maadi', '2027-03-10T00:45', ramadanBundle).kind).toBe('running');
  });

  it('gives no warning when the bundle has no hours', () => {
    expect(
      getTiming('maadi', 'dokki', '2027-01-11T03:00', createStarterBundle({ serviceHours: [] }))
        .kind,
    ).toBe('running');
  });
});

describe('getStationTrainTimes', () => {
  it('adds the travel time from each terminus', () => {
    expect(getTimes(starterBundle, 'maadi', '2027-01-10T08:00')).toEqual([
      'new-el-marg 05:42-00:07',
      'helwan 06:06-00:31',
    ]);
  });

  it('merges two runs towards one terminus', () => {
    expect(getTimes(starterBundle, 'maspero', '2027-01-10T08:00')).toHaveLength(3);
  });

  it.each([
    ['2027-02-07T12:00', 'new-el-marg 05:15-23:40'],
    ['2027-02-08T12:00', 'new-el-marg 05:30-01:00'],
    ['2027-03-10T12:00', 'new-el-marg 05:15-23:40'],
  ])('applies dated hours only within their dates, at %s', (cairoTime, expectedTimes) => {
    expect(getTimes(ramadanBundle, 'helwan', cairoTime)).toEqual([expectedTimes]);
  });
});
