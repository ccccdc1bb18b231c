import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { getAdjacentPairs, getSegmentKey, getStation } from '../bundle';
import { getDistanceMetres } from '../geo';
import { getDiagram } from './diagram';
import { getDistance } from './geometry';
import { getStationPositions } from './positions';

const bundle = createStarterBundle();

function removePositions(shouldRemove) {
  const stations = bundle.stations.map((station) => ({
    ...station,
    map: shouldRemove(station.id) ? undefined : station.map,
  }));
  return createStarterBundle({ stations });
}

describe('the starter schematic', () => {
  it('has only horizontal, vertical and 45° strokes', () => {
    const skewedSegments = bundle.segments.filter((segment) => {
      const bend = bundle.schematic.bends.find(
        (candidate) => getSegmentKey(candidate) === getSegmentKey(segment),
      );
      const { fromId, toId, points = [] } = bend ?? segment;
      const corners = [getStation(bundle, fromId).map, ...points, getStation(bundle, toId).map];
      return getAdjacentPairs(corners).some(
        ([from, to]) =>
          from.x !== to.x && from.y !== to.y && Math.abs(to.x - from.x) !== Math.abs(to.y - from.y),
      );
    });
    expect(skewedSegments).toEqual([]);
  });

  it('has one track for each segment, including the shared trunk of a fork', () => {
    const trackKeys = getDiagram(bundle).tracks.map((track) => track.key);
    expect(trackKeys.sort()).toEqual(bundle.segments.map(getSegmentKey).sort());
  });
});

describe('stations without a position', () => {
  it.each([
    ['are spaced evenly between their neighbours', ['maadi', 'sakanat-el-maadi']],
    ['continue the start of a line', ['helwan', 'ain-helwan']],
    ['continue the end of a line', ['new-el-marg']],
  ])('%s', (_name, stationIds) => {
    const positions = getStationPositions(removePositions((id) => stationIds.includes(id)));
    for (const id of stationIds) {
      expect(getDistance(positions.get(id), getStation(bundle, id).map)).toBeCloseTo(0);
    }
  });

  it('keep their real proportions when no station has a position', () => {
    const positions = getStationPositions(removePositions(() => true));
    const getScale = (fromId, toId) =>
      getDistance(positions.get(fromId), positions.get(toId)) /
      getDistanceMetres(getStation(bundle, fromId), getStation(bundle, toId));
    expect(getScale('helwan', 'new-el-marg') / getScale('dokki', 'stadium')).toBeCloseTo(1, 1);
  });

  it('are placed by coordinates around the only placed station, with north at the top', () => {
    const positions = getStationPositions(removePositions((id) => id !== 'sadat'));
    expect(positions.get('helwan').y).toBeGreaterThan(positions.get('sadat').y);
  });

  it('get no river when no station has a position', () => {
    expect(getDiagram(removePositions(() => true)).rivers).toEqual([]);
  });
});
