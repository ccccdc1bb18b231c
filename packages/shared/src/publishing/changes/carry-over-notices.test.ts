import { describe, expect, it } from 'vitest';
import { createNotice, createStarterBundle } from '../../../testing';
import { carryOverNotices } from './carry-over-notices';

const bundle = createStarterBundle();

function listClosedStations(notice, absentStationId) {
  const target = {
    ...bundle,
    stations: bundle.stations.filter(({ id }) => id !== absentStationId),
  };
  const { notices } = carryOverNotices(target, { ...bundle, notices: [notice] });
  return notices.map(({ stationIds }) => stationIds);
}

describe('on a network that lacks a station', () => {
  it('a closure keeps its other stations', () => {
    const notice = createNotice('stationClosed', ['sadat', 'helwan']);
    expect(listClosedStations(notice, 'helwan')).toEqual([['sadat']]);
  });

  it.each([
    ['shrinks to the terminus', ['helwan', 'maadi'], 'helwan', [['ain-helwan', 'maadi']]],
    ['grows to the next station', ['ain-helwan', 'maadi'], 'ain-helwan', [['helwan', 'maadi']]],
    ['is dropped with its track', ['helwan', 'ain-helwan'], 'helwan', []],
  ])('a closed section %s', (_, stationIds, absentStationId, expected) => {
    const notice = createNotice('sectionClosed', stationIds, { lineId: 'line-1' });
    expect(listClosedStations(notice, absentStationId)).toEqual(expected);
  });
});
