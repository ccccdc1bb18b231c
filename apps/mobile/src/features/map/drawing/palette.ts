import {
  mixColors,
  PaintStyle,
  Skia,
  type SkColor,
  type SkPaint,
} from '@shopify/react-native-skia';
import { COLOURS, type ColourScheme } from '../../../theme/tokens';

export interface Palette {
  background: SkColor;
  text: SkColor;
  closure: SkColor;
  selection: SkColor;
  river: SkColor;
  riverText: SkColor;
  /** `colour` is a line's colour, or undefined for a station that no line serves. */
  getLineColour(colour: string | undefined): SkColor;
  getBadgeColour(colour: string): SkColor;
}

const WATER_COLOUR = '#38A8F0';
const WATER_STRENGTH = 0.2;
/** Keeps a dark line colour at a contrast of 3 against the dark background. */
const LINE_BRIGHTNESS: Record<ColourScheme, number> = { light: 1, dark: 1.2 };
const DIMMED_LINE_STRENGTH = 0.22;
const DIMMED_TEXT_STRENGTH = 0.36;

function brighten(colour: string, factor: number): SkColor {
  return Skia.Color(colour).map((channel) => Math.min(1, channel * factor));
}

/** Dimmed colours are mixed with the background, so overlapping shapes do not show through. */
export function createPalette(scheme: ColourScheme, isDimmed: boolean): Palette {
  const colours = COLOURS[scheme];
  const background = Skia.Color(colours.surface);
  const fade = (colour: SkColor | string, strength: number): SkColor =>
    mixColors(strength, background, colour);
  const lineStrength = isDimmed ? DIMMED_LINE_STRENGTH : 1;
  const textStrength = isDimmed ? DIMMED_TEXT_STRENGTH : 1;
  return {
    background,
    text: fade(colours.text, textStrength),
    closure: fade(colours.danger, textStrength),
    selection: Skia.Color(`${colours.accent}55`),
    river: fade(WATER_COLOUR, WATER_STRENGTH),
    riverText: Skia.Color(colours.info),
    getLineColour: (colour = colours.textMuted) =>
      fade(brighten(colour, LINE_BRIGHTNESS[scheme]), lineStrength),
    getBadgeColour: (colour) => fade(colour, lineStrength),
  };
}

export function createFillPaint(colour: SkColor): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(colour);
  return paint;
}

export function createStrokePaint(colour: SkColor, width: number): SkPaint {
  const paint = createFillPaint(colour);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}
