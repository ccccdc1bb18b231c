import { getCrossProduct, isOnSegment, subtractPoints, type Box, type Point } from './geometry';
import { SYMBOL_SIZES } from './symbols';

/** The area that `box` covers as it moves from `from` to `to`. For a symbol the two are equal. */
export interface Obstacle {
  from: Point;
  to: Point;
  box: Box;
  /** The obstacle is hidden below this zoom. */
  minZoom: number;
  isDimmed: boolean;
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

function getLastContactZoom(from: Point, to: Point, area: Box): number {
  const endZoom = Math.max(getExitZoom(from, area), getExitZoom(to, area));
  // A segment through the origin does not move away as the zoom rises.
  if (isOnSegment({ x: 0, y: 0 }, from, to)) return endZoom > 0 ? Infinity : 0;
  // Any other segment last touches a rectangle with one of its ends or at a corner.
  return Math.max(
    endZoom,
    getCrossingZoom(from, to, { x: area.left, y: area.top }),
    getCrossingZoom(from, to, { x: area.right, y: area.top }),
    getCrossingZoom(from, to, { x: area.left, y: area.bottom }),
    getCrossingZoom(from, to, { x: area.right, y: area.bottom }),
  );
}

/** Whether both offsets are beyond one end of `min` to `max`, and stay so as they are scaled up. */
function staysOutside(first: number, second: number, min: number, max: number): boolean {
  if (first >= 0 && second >= 0 && first >= max && second >= max) return true;
  return first <= 0 && second <= 0 && first <= min && second <= min;
}

/** The zoom, at least `minZoom`, above which a `box` attached to `anchor` clears all `obstacles`. */
export function getClearZoom(
  anchor: Point,
  box: Box,
  obstacles: readonly Obstacle[],
  minZoom: number,
): number {
  const { clearance } = SYMBOL_SIZES;
  let zoom = minZoom;
  for (const obstacle of obstacles) {
    const { from, to } = obstacle;
    const top = box.top - obstacle.box.bottom - clearance;
    const bottom = box.bottom - obstacle.box.top + clearance;
    if (staysOutside((from.y - anchor.y) * zoom, (to.y - anchor.y) * zoom, top, bottom)) continue;
    const left = box.left - obstacle.box.right - clearance;
    const right = box.right - obstacle.box.left + clearance;
    if (staysOutside((from.x - anchor.x) * zoom, (to.x - anchor.x) * zoom, left, right)) continue;
    const contactZoom = getLastContactZoom(
      subtractPoints(from, anchor),
      subtractPoints(to, anchor),
      { left, top, right, bottom },
    );
    if (contactZoom === Infinity) return Infinity;
    if (contactZoom > obstacle.minZoom) zoom = Math.max(zoom, contactZoom);
  }
  return zoom;
}
