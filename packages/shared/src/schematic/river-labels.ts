import { getAdjacentPairs } from '../bundle';
import { getClearZoom, type Obstacle } from './clearance';
import { createSquare, getAngle, getDistance, interpolatePoints } from './geometry';
import type { MapRiver, MapRiverLabel } from './scene-types';
import { SYMBOL_SIZES } from './symbols';

const MIN_STRETCH_LENGTH = 64;
const LABEL_BOX = createSquare(14);

/** Names each long straight stretch, from the zoom at which the name fits between the banks. */
export function placeRiverLabels(
  { width, points }: MapRiver,
  obstacles: readonly Obstacle[],
): MapRiverLabel[] {
  return getAdjacentPairs(points)
    .filter(([from, to]) => getDistance(from, to) >= MIN_STRETCH_LENGTH)
    .map(([from, to]) => {
      const point = interpolatePoints(from, to, 0.5);
      const uprightAngle = from.x <= to.x ? getAngle(from, to) : getAngle(to, from);
      return {
        point,
        angleDegrees: (uprightAngle * 180) / Math.PI,
        minZoom: getClearZoom(point, LABEL_BOX, obstacles, SYMBOL_SIZES.rowHeight / width),
      };
    });
}
