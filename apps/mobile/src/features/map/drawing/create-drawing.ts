import {
  createMapScene,
  createSquare,
  SYMBOL_SIZES,
  type Box,
  type Bundle,
  type MapScene,
  type MapSceneOptions,
  type Point,
} from '@raseef/shared';
import { createPicture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { ColourScheme } from '../../../theme/tokens';
import type { Drawing, Sprite } from './draw-map';
import { createPalette, createStrokePaint, type Palette } from './palette';
import { drawBadge, drawLabel, drawMark, drawSelection } from './symbols';
import { paintCentredRow, type MapTextStyle, type ShapeText } from './text';

interface DrawingOptions extends Omit<MapSceneOptions, 'measureText'> {
  shapeText: ShapeText;
  scheme: ColourScheme;
  riverName: string;
}

const SYMBOL_BOX = createSquare(30);
/** Letters can reach outside their label's box. */
const BOUNDS_MARGIN = 6;
const RIVER_FONT_SIZE = 10;

/** Skia skips a picture while its `box` is off the screen. */
function recordSymbol(draw: (canvas: SkCanvas) => void, box = SYMBOL_BOX): SkPicture {
  return createPicture(draw, {
    x: box.left - BOUNDS_MARGIN,
    y: box.top - BOUNDS_MARGIN,
    width: box.right - box.left + 2 * BOUNDS_MARGIN,
    height: box.bottom - box.top + 2 * BOUNDS_MARGIN,
  });
}

function createSprite(
  point: Point,
  minZoom: number,
  draw: (canvas: SkCanvas) => void,
  box?: Box,
): Sprite {
  return { ...point, minZoom, picture: recordSymbol(draw, box) };
}

/** Lays the network out and records its symbols, so that the UI thread only positions them. */
export function createDrawing(
  bundle: Bundle,
  { shapeText, scheme, riverName, ...options }: DrawingOptions,
): { scene: MapScene; drawing: Drawing } {
  const [palette, dimmedPalette] = [createPalette(scheme, false), createPalette(scheme, true)];
  const getPalette = (isDimmed: boolean): Palette => (isDimmed ? dimmedPalette : palette);
  const getLabelStyle = (isBold: boolean, isDimmed: boolean): MapTextStyle => ({
    fontSize: SYMBOL_SIZES.fontSize * options.textScale,
    isBold,
    colour: getPalette(isDimmed).text,
  });
  const scene = createMapScene(bundle, {
    ...options,
    measureText: (text, isProminent) =>
      shapeText(text, getLabelStyle(isProminent, false)).getLongestLine(),
  });

  const markPictures: Record<string, SkPicture> = {};
  const riverStyle = { fontSize: RIVER_FONT_SIZE, isBold: false, colour: palette.riverText };
  const sprites = [
    ...scene.riverLabels.map(({ point, minZoom, angleDegrees }) =>
      createSprite(point, minZoom, (canvas) => {
        canvas.rotate(angleDegrees, 0, 0);
        paintCentredRow(canvas, shapeText(riverName, riverStyle));
      }),
    ),
    ...scene.marks
      .filter((mark) => mark.isSelected)
      .map(({ point }) => createSprite(point, 0, (canvas) => drawSelection(canvas, palette))),
    ...scene.marks.map((mark): Sprite => {
      const key = [mark.kind, mark.colour, mark.isDimmed].join();
      markPictures[key] ??= recordSymbol((canvas) =>
        drawMark(canvas, mark, getPalette(mark.isDimmed)),
      );
      return {
        ...mark.point,
        minZoom: mark.minZoom,
        picture: markPictures[key],
      };
    }),
    ...scene.badges.map((badge) =>
      createSprite(badge.point, 0, (canvas) =>
        drawBadge(canvas, badge, getPalette(badge.isDimmed), shapeText),
      ),
    ),
    ...scene.labels.map((label) => {
      const { point, isDimmed } = label.mark;
      const style = getLabelStyle(label.isProminent, isDimmed);
      return createSprite(
        point,
        label.minZoom,
        (canvas) =>
          drawLabel(canvas, label, getPalette(isDimmed), (text) => shapeText(text, style)),
        label.box,
      );
    }),
  ];
  const rivers = scene.rivers.map(({ points, width }) => ({
    points,
    paint: createStrokePaint(palette.river, width),
  }));
  const strokes = scene.strokes.map(({ points, colour, isClosed, isDimmed }) => ({
    points,
    paint: createStrokePaint(getPalette(isDimmed).getLineColour(colour), SYMBOL_SIZES.lineWidth),
    isDashed: isClosed,
  }));
  return { scene, drawing: { rivers, strokes, sprites } };
}
