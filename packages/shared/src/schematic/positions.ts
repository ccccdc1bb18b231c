import { getLineRuns, type Bundle, type Station } from '../bundle';
import { getItemAt } from '../collections';
import { sortStationsByDistance } from '../geo';
import { getDistance, interpolatePoints, subtractPoints, type Point } from './geometry';

type Positions = Map<string, Point>;

/** The median distance between neighbouring stations that both have a position. */
export function getMedianSpacing({ segments }: Bundle, positions: Positions): number {
  const lengths = segments
    .map(({ fromId, toId }) => {
      const [from, to] = [positions.get(fromId), positions.get(toId)];
      return from && to ? getDistance(from, to) : 0;
    })
    .filter((length) => length > 0)
    .sort((left, right) => left - right);
  return lengths[Math.floor(lengths.length / 2)] ?? 1;
}

/** Spaces the unplaced stations of `run` between their placed neighbours, or continues its ends. */
function placeAlongRun(run: readonly string[], positions: Positions): void {
  const anchors = run.flatMap((id, index) => {
    const point = positions.get(id);
    return point ? [{ index, point }] : [];
  });
  if (anchors.length < 2) return;
  run.forEach((id, index) => {
    if (positions.has(id)) return;
    const precedingCount = anchors.filter((anchor) => anchor.index < index).length;
    const toIndex = Math.min(Math.max(precedingCount, 1), anchors.length - 1);
    const [from, to] = [getItemAt(anchors, toIndex - 1), getItemAt(anchors, toIndex)];
    positions.set(
      id,
      interpolatePoints(from.point, to.point, (index - from.index) / (to.index - from.index)),
    );
  });
}

/** Places the remaining stations by their scaled coordinates, relative to a placed station. */
function placeByCoordinates(bundle: Bundle, positions: Positions): void {
  const unplaced = bundle.stations.filter(({ id }) => !positions.has(id));
  const [first] = unplaced;
  if (!first) return;
  const placed = bundle.stations.filter(({ id }) => positions.has(id));
  const anchor = sortStationsByDistance(placed, first)[0]?.station ?? first;
  const origin = positions.get(anchor.id) ?? { x: 0, y: 0 };
  const longitudeScale = Math.cos((anchor.lat * Math.PI) / 180);
  const project = ({ lat, lng }: Station): Point => ({ x: lng * longitudeScale, y: -lat });
  const projected = new Map(bundle.stations.map((station) => [station.id, project(station)]));
  const scale = getMedianSpacing(bundle, positions) / getMedianSpacing(bundle, projected);
  for (const station of unplaced) {
    const offset = subtractPoints(project(station), project(anchor));
    positions.set(station.id, { x: origin.x + offset.x * scale, y: origin.y + offset.y * scale });
  }
}

/** A position for every station, in the units of `Station.map`. */
export function getStationPositions(bundle: Bundle): Positions {
  const positions: Positions = new Map(
    bundle.stations.flatMap(({ id, map }) => (map ? [[id, { x: map.x, y: map.y }]] : [])),
  );
  for (const run of bundle.lines.flatMap(getLineRuns)) placeAlongRun(run, positions);
  placeByCoordinates(bundle, positions);
  return positions;
}
