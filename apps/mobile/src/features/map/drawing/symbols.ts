import { SYMBOL_SIZES, type MapBadge, type MapLabel, type MapMark } from '@raseef/shared';
import { Skia, type SkCanvas, type SkColor, type SkParagraph } from '@shopify/react-native-skia';
import { getReadableTextColour } from '../../../theme/contrast';
import { createFillPaint, createStrokePaint, type Palette } from './palette';
import { paintCentredRow, paintRow, type ShapeText } from './text';

// Each function draws in symbol units, with the station at the origin.

const SELECTION_RADIUS = 15;
const STOP_RING_WIDTH = 1.7;
const RING_WIDTH = 2.3;
const CROSS_REACH = 2.5;

function drawDisc(canvas: SkCanvas, radius: number, colour: SkColor): void {
  canvas.drawCircle(0, 0, radius, createFillPaint(colour));
}

export function drawSelection(canvas: SkCanvas, palette: Palette): void {
  drawDisc(canvas, SELECTION_RADIUS, palette.selection);
}

export function drawMark(
  canvas: SkCanvas,
  { kind, radius, colour }: MapMark,
  palette: Palette,
): void {
  if (kind === 'closed') {
    const paint = createStrokePaint(palette.background, 1.7);
    drawDisc(canvas, radius, palette.closure);
    canvas.drawLine(-CROSS_REACH, -CROSS_REACH, CROSS_REACH, CROSS_REACH, paint);
    canvas.drawLine(-CROSS_REACH, CROSS_REACH, CROSS_REACH, -CROSS_REACH, paint);
    return;
  }
  const isOnOneLine = kind === 'stop' || kind === 'fork';
  const holeRadius = radius - (kind === 'stop' ? STOP_RING_WIDTH : RING_WIDTH);
  drawDisc(canvas, radius, isOnOneLine ? palette.getLineColour(colour) : palette.text);
  drawDisc(canvas, kind === 'origin' ? RING_WIDTH : holeRadius, palette.background);
  if (kind === 'destination') drawDisc(canvas, RING_WIDTH, palette.text);
}

export function drawBadge(
  canvas: SkCanvas,
  { offset, text, colour, isDimmed }: MapBadge,
  palette: Palette,
  shapeText: ShapeText,
): void {
  const textColour = isDimmed ? palette.background : Skia.Color(getReadableTextColour(colour));
  canvas.translate(offset.x, offset.y);
  drawDisc(canvas, SYMBOL_SIZES.badgeRadius, palette.getBadgeColour(colour));
  paintCentredRow(
    canvas,
    shapeText(text, { fontSize: SYMBOL_SIZES.fontSize, isBold: true, colour: textColour }),
  );
}

export function drawLabel(
  canvas: SkCanvas,
  { rows, mark }: MapLabel,
  palette: Palette,
  shapeRow: (text: string) => SkParagraph,
): void {
  for (const { text, x, y } of rows) {
    const row = shapeRow(text);
    paintRow(canvas, row, x, y);
    if (mark.kind === 'closed') {
      canvas.drawLine(x, y, x + row.getLongestLine(), y, createStrokePaint(palette.closure, 1));
    }
  }
}
