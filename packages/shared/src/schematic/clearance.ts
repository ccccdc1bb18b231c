import { getCrossProduct, isOnSegment, subtractPoints, type Box, type Point } from './geometry';
import { SYMBOL_SIZES } from './symbols';

/** The area that `box` covers as it moves from `from` to `to`. For a symbol the two are equal. */
export interface Obstacle {
  from: Point;
  to: Point;
  box: Box;
  /** The obstacle is hidden below this zoom. */
  minZoom: number;
}

/** The zoom range in which `offset * zoom` lies between `min` and `max`. */
function getZoomRange(offset: number, min: number, max: number): [number, number] {
  if (offset === 0) return min < 0 && max > 0 ? [0, Infinity] : [0, 0];
  return offset > 0 ? [min / offset, max / offset] : [max / offset, min / offset];
}

/** The zoom at which the point `offset * zoom` leaves `area`, or 0 if it is never inside. */
function getExitZoom(offset: Point, area: Box): number {
  const [enterX, exitX] = getZoomRange(offset.x, area.left, area.right);
  const [enterY, exitY] = getZoomRange(offset.y, area.top, area.bottom);
  const exitZoom = Math.min(exitX, exitY);
  return exitZoom > Math.max(enterX, enterY, 0) ? exitZoom : 0;
}

/** The zoom at which the segment passes through `corner`, or 0 if it never does. */
function getCrossingZoom(from: Point, to: Point, corner: Point): number {
  if (getCrossProduct(from, corner) * getCrossProduct(to, corner) >= 0) return 0;
  const direction = subtractPoints(to, from);
  return getCrossProduct(corner, direction) / getCrossProduct(from, direction);
}

function getLastContactZoom(anchor: Point, box: Box, obstacle: Obstacle): number {
  const left = box.left - obstacle.box.right - SYMBOL_SIZES.clearance;
  const top = box.top - obstacle.box.bottom - SYMBOL_SIZES.clearance;
  const right = box.right - obstacle.box.left + SYMBOL_SIZES.clearance;
  const bottom = box.bottom - obstacle.box.top + SYMBOL_SIZES.clearance;
  const area = { left, top, right, bottom };
  const from = subtractPoints(obstacle.from, anchor);
  const to = subtractPoints(obstacle.to, anchor);
  const endZoom = Math.max(getExitZoom(from, area), getExitZoom(to, area));
  // A segment through `anchor` does not move away as the zoom rises.
  if (isOnSegment(anchor, obstacle.from, obstacle.to)) return endZoom > 0 ? Infinity : 0;
  // Any other segment last touches a rectangle with one of its ends or at a corner.
  const clearZoom = Math.max(
    endZoom,
    getCrossingZoom(from, to, { x: left, y: top }),
    getCrossingZoom(from, to, { x: right, y: top }),
    getCrossingZoom(from, to, { x: left, y: bottom }),
    getCrossingZoom(from, to, { x: right, y: bottom }),
  );
  return clearZoom > obstacle.minZoom ? clearZoom : 0;
}

/** The zoom above which a `box` attached to `anchor` stays clear of all `obstacles`. */
export function getClearZoom(anchor: Point, box: Box, obstacles: readonly Obstacle[]): number {
  return obstacles.reduce(
    (zoom, obstacle) => Math.max(zoom, getLastContactZoom(anchor, box, obstacle)),
    0,
  );
}

/** A cheap test that excludes obstacles which are outside `reach` of `anchor` from `zoom` upwards. */
export function isWithinReach(
  anchor: Point,
  reach: Point,
  zoom: number,
  { from, to, box }: Obstacle,
): boolean {
  return (
    (Math.min(from.y, to.y) - anchor.y) * zoom + Math.min(box.top, 0) < reach.y &&
    (Math.max(from.y, to.y) - anchor.y) * zoom + Math.max(box.bottom, 0) > -reach.y &&
    (Math.min(from.x, to.x) - anchor.x) * zoom + Math.min(box.left, 0) < reach.x &&
    (Math.max(from.x, to.x) - anchor.x) * zoom + Math.max(box.right, 0) > -reach.x
  );
}
