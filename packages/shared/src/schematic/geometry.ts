export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const CORNER_STEP_COUNT = 6;
const COLLINEAR_TOLERANCE = 1e-6;

export function subtractPoints(point: Point, origin: Point): Point {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function isOnSegment(point: Point, from: Point, to: Point): boolean {
  const detour = getDistance(from, point) + getDistance(point, to) - getDistance(from, to);
  return detour < COLLINEAR_TOLERANCE;
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** A `fraction` outside 0 to 1 extrapolates. */
export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function createSquare(radius: number, { x, y }: Point = { x: 0, y: 0 }): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  const merged = { ...(boxes[0] ?? createSquare(0)) };
  for (const box of boxes) {
    merged.left = Math.min(merged.left, box.left);
    merged.top = Math.min(merged.top, box.top);
    merged.right = Math.max(merged.right, box.right);
    merged.bottom = Math.max(merged.bottom, box.bottom);
  }
  return merged;
}

/** Replaces each corner with a curve that starts at most `maxReach` before it. */
export function roundCorners(points: readonly Point[], maxReach: number): Point[] {
  return points.flatMap((corner, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (!previous || !next) return [corner];
    const [lengthBefore, lengthAfter] = [getDistance(previous, corner), getDistance(corner, next)];
    // Two corners share the edge between them.
    const reach = Math.min(
      maxReach,
      index === 1 ? lengthBefore : lengthBefore / 2,
      index === points.length - 2 ? lengthAfter : lengthAfter / 2,
    );
    if (reach === 0) return [corner];
    const start = interpolatePoints(corner, previous, reach / lengthBefore);
    const end = interpolatePoints(corner, next, reach / lengthAfter);
    return Array.from({ length: CORNER_STEP_COUNT + 1 }, (_, step) => {
      const fraction = step / CORNER_STEP_COUNT;
      return interpolatePoints(
        interpolatePoints(start, corner, fraction),
        interpolatePoints(corner, end, fraction),
        fraction,
      );
    });
  });
}

/** Removes the points that do not change the shape of a polyline. */
export function simplifyPolyline(points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const [previous, next] = [kept[kept.length - 1], points[index + 1]];
    if (!previous || !next || !isOnSegment(point, previous, next)) kept.push(point);
  });
  return kept;
}
