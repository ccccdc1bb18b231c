import { getMapZoom, getSymbolScale, SYMBOL_SIZES, type Box, type Point } from '@raseef/shared';
import {
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

/** A picture in symbol units, attached to a point of the diagram. */
export interface Sprite extends Point {
  picture: SkPicture;
  minZoom: number;
}

export interface Drawing {
  rivers: { path: SkPath; paint: SkPaint }[];
  strokes: { path: SkPath; paint: SkPaint; isDashed: boolean }[];
  sprites: Sprite[];
}

/** Draws the diagram at `scale`, omitting the sprites outside `region` (in diagram units). */
export function drawMap(canvas: SkCanvas, drawing: Drawing, scale: number, region: Box): void {
  'worklet';
  const symbolScale = getSymbolScale(scale);
  const zoom = getMapZoom(scale);
  const lineWidth = SYMBOL_SIZES.lineWidth / zoom;

  canvas.save();
  canvas.scale(scale, scale);
  for (const { path, paint } of drawing.rivers) canvas.drawPath(path, paint);
  for (const stroke of drawing.strokes) {
    const paint = stroke.paint.copy();
    paint.setStrokeWidth(lineWidth);
    if (stroke.isDashed)
      paint.setPathEffect(Skia.PathEffect.MakeDash([lineWidth * 0.6, lineWidth * 0.6]));
    canvas.drawPath(stroke.path, paint);
  }
  canvas.restore();

  for (const { x, y, minZoom, picture } of drawing.sprites) {
    const isInRegion =
      x >= region.left && x <= region.right && y >= region.top && y <= region.bottom;
    if (zoom < minZoom || !isInRegion) continue;
    canvas.save();
    canvas.translate(x * scale, y * scale);
    canvas.scale(symbolScale, symbolScale);
    canvas.drawPicture(picture);
    canvas.restore();
  }
}
