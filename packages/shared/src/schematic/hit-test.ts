import { getMapZoom, projectBox, type Camera } from './camera';
import { createSquare, type Box, type Point } from './geometry';
import type { MapScene } from './scene-types';

const TOUCH_RADIUS = 24;

function getDistanceToBox({ x, y }: Point, { left, top, right, bottom }: Box): number {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}

/**
 * The station whose mark or visible label is nearest to `touch`, which is in screen points from the
 * viewport's centre. Undefined when none is within a finger's reach.
 */
export function findTouchedStationId(
  scene: MapScene,
  camera: Camera,
  touch: Point,
): string | undefined {
  const zoom = getMapZoom(camera.scale);
  const targets = [
    ...scene.marks.map((mark) => ({ mark, box: createSquare(0) })),
    ...scene.labels.filter((label) => zoom >= label.minZoom),
  ];
  return targets
    .map(({ mark, box }) => ({
      mark,
      distance: getDistanceToBox(touch, projectBox(camera, mark.point, box)),
    }))
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((left, right) => left.distance - right.distance)[0]?.mark.stationId;
}
