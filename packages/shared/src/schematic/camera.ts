import type { Box, Point } from './geometry';

// The 'worklet' directives let gestures call these functions on the UI thread.

/** The diagram point at the centre of the viewport, and the screen points per diagram unit. */
export interface Camera extends Point {
  scale: number;
}

export interface ScaleRange {
  min: number;
  max: number;
}

const MIN_SYMBOL_SCALE = 0.5;
export const MAX_SYMBOL_SCALE = 1.4;
const SYMBOL_GROWTH_EXPONENT = 0.22;

/** Screen points per symbol unit. Symbols grow much more slowly than the distances between them. */
export function getSymbolScale(scale: number): number {
  'worklet';
  return Math.min(MAX_SYMBOL_SCALE, Math.max(MIN_SYMBOL_SCALE, scale ** SYMBOL_GROWTH_EXPONENT));
}

/** Symbol units per diagram unit. It rises with `scale`. */
export function getMapZoom(scale: number): number {
  'worklet';
  return scale / getSymbolScale(scale);
}

export function clampCamera({ x, y, scale }: Camera, bounds: Box): Camera {
  'worklet';
  return {
    x: Math.min(bounds.right, Math.max(bounds.left, x)),
    y: Math.min(bounds.bottom, Math.max(bounds.top, y)),
    scale,
  };
}

/** Scales by `factor` about `focus`, which is in screen points from the viewport's centre. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  range: ScaleRange,
): Camera {
  'worklet';
  const scale = Math.min(range.max, Math.max(range.min, camera.scale * factor));
  const shift = 1 / camera.scale - 1 / scale;
  return { x: camera.x + focus.x * shift, y: camera.y + focus.y * shift, scale };
}

/** The `box` of a symbol at `point`, in screen points from the viewport's centre. */
export function projectBox(camera: Camera, point: Point, box: Box): Box {
  const symbolScale = getSymbolScale(camera.scale);
  const x = (point.x - camera.x) * camera.scale;
  const y = (point.y - camera.y) * camera.scale;
  return {
    left: x + box.left * symbolScale,
    top: y + box.top * symbolScale,
    right: x + box.right * symbolScale,
    bottom: y + box.bottom * symbolScale,
  };
}
