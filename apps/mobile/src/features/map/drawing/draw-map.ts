import { getMapZoom, getSymbolScale, SYMBOL_SIZES, type Box, type Point } from '@raseef/shared';
import { Skia, type SkCanvas, type SkPaint, type SkPicture } from '@shopify/react-native-skia';

/** A picture in symbol units, attached to a point of the diagram. */
export interface Sprite extends Point {
  picture: SkPicture;
  minZoom: number;
}

interface Polyline {
  points: Point[];
  paint: SkPaint;
}

export interface Drawing {
  rivers: Polyline[];
  strokes: (Polyline & { isDashed: boolean })[];
  sprites: Sprite[];
}

/** Closes the wedge between two pieces of a rounded corner. A share of the stroke's width. */
const JOINT_OVERLAP = 0.07;
const DASH_LENGTH = 0.75;

/** Whether the rectangle between two points overlaps `region`. */
function isInRegion(region: Box, from: Point, to: Point): boolean {
  'worklet';
  return (
    Math.max(from.x, to.x) >= region.left &&
    Math.min(from.x, to.x) <= region.right &&
    Math.max(from.y, to.y) >= region.top &&
    Math.min(from.y, to.y) <= region.bottom
  );
}

/** The GPU draws straight pieces directly, whereas a path is rasterized on the CPU in every frame. */
function drawPolyline(canvas: SkCanvas, { points, paint }: Polyline, region: Box): void {
  'worklet';
  const overlap = paint.getStrokeWidth() * JOINT_OVERLAP;
  points.forEach((to, index) => {
    const from = points[index - 1];
    if (!from || !isInRegion(region, from, to)) return;
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const [dx, dy] = [Math.cos(angle) * overlap, Math.sin(angle) * overlap];
    canvas.drawLine(from.x - dx, from.y - dy, to.x + dx, to.y + dy, paint);
  });
}

function drawDashedPolyline(canvas: SkCanvas, { points, paint }: Polyline): void {
  'worklet';
  const dashLength = paint.getStrokeWidth() * DASH_LENGTH;
  paint.setPathEffect(Skia.PathEffect.MakeDash([dashLength, dashLength]));
  canvas.drawPath(Skia.Path.Polygon(points, false), paint);
}

/** Draws the diagram at `scale`, omitting what is outside `region` (in diagram units). */
export function drawMap(canvas: SkCanvas, drawing: Drawing, scale: number, region: Box): void {
  'worklet';
  const symbolScale = getSymbolScale(scale);
  const zoom = getMapZoom(scale);

  canvas.save();
  canvas.scale(scale, scale);
  for (const river of drawing.rivers) drawPolyline(canvas, river, region);
  for (const stroke of drawing.strokes) {
    // A copy, because the first picture is recorded on the JavaScript thread.
    const paint = stroke.paint.copy();
    paint.setStrokeWidth(SYMBOL_SIZES.lineWidth / zoom);
    if (stroke.isDashed) drawDashedPolyline(canvas, { points: stroke.points, paint });
    else drawPolyline(canvas, { points: stroke.points, paint }, region);
  }
  canvas.restore();

  for (const sprite of drawing.sprites) {
    const { x, y, minZoom, picture } = sprite;
    if (zoom < minZoom || !isInRegion(region, sprite, sprite)) continue;
    canvas.save();
    canvas.translate(x * scale, y * scale);
    canvas.scale(symbolScale, symbolScale);
    canvas.drawPicture(picture);
    canvas.restore();
  }
}
