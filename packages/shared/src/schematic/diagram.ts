import {
  getAdjacentPairs,
  getLineRuns,
  getSegmentKey,
  memoizeByBundle,
  type Line,
  type Station,
} from '../bundle';
import { getItemAt, groupItems } from '../collections';
import { getAngle, roundCorners, type Point } from './geometry';
import { getMedianSpacing, getStationPositions } from './positions';
import type { MapRiver } from './scene-types';

/** The drawn shape of one segment. */
export interface Track {
  key: string;
  line: Line;
  fromId: string;
  toId: string;
  points: Point[];
}

export interface DiagramNode {
  station: Station;
  point: Point;
  /** The direction in which each track leaves the station. */
  exits: { key: string; line: Line; angle: number }[];
}

/** The network's geometry in diagram units. Tracks are in running order. */
export interface Diagram {
  nodes: DiagramNode[];
  tracks: Track[];
  rivers: MapRiver[];
}

/** Diagram units between typical neighbours, whatever the units of the bundle. */
const STATION_SPACING = 16;
const TRACK_CORNER_REACH = 9;
const RIVER_CORNER_REACH = 22;

export const getDiagram = memoizeByBundle((bundle): Diagram => {
  const positions = getStationPositions(bundle);
  const unitScale = STATION_SPACING / getMedianSpacing(bundle, positions);
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * unitScale, y: y * unitScale });
  const getPoint = (stationId: string): Point => scalePoint(positions.get(stationId) as Point);
  // Bends and the river share the stations' grid, so they mean nothing without it.
  const { bends = [], river = [] } =
    (bundle.stations.some(({ map }) => map) && bundle.schematic) || {};
  const bendsByKey = new Map(bends.map((bend) => [getSegmentKey(bend), bend]));

  const tracksByKey = new Map<string, Track>();
  for (const line of bundle.lines) {
    for (const [fromId, toId] of getLineRuns(line).flatMap(getAdjacentPairs)) {
      const key = getSegmentKey({ lineId: line.id, fromId, toId });
      const bend = bendsByKey.get(key);
      const corners = bend?.points.map(scalePoint) ?? [];
      if (bend?.fromId === toId) corners.reverse();
      const points = [getPoint(fromId), ...corners, getPoint(toId)];
      tracksByKey.set(key, { key, line, fromId, toId, points });
    }
  }
  const tracks = [...tracksByKey.values()];
  const exitsByStation = groupItems(
    tracks.flatMap(({ key, line, fromId, toId, points }) => [
      { stationId: fromId, key, line, angle: getAngle(getItemAt(points, 0), getItemAt(points, 1)) },
      { stationId: toId, key, line, angle: getAngle(getItemAt(points, -1), getItemAt(points, -2)) },
    ]),
    (exit) => exit.stationId,
  );

  return {
    nodes: bundle.stations.map((station) => ({
      station,
      point: getPoint(station.id),
      exits: exitsByStation.get(station.id) ?? [],
    })),
    tracks: tracks.map((track) => ({
      ...track,
      points: roundCorners(track.points, TRACK_CORNER_REACH),
    })),
    rivers: river.map(({ width, points }) => ({
      width: width * unitScale,
      points: roundCorners(points.map(scalePoint), RIVER_CORNER_REACH),
    })),
  };
});
