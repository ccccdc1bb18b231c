import {
  loadData,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkColor,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { getTextDirection } from '../../../i18n/direction';
import { FONT_ASSETS } from '../../../theme/fonts';
import { FONT_FAMILIES } from '../../../theme/tokens';

export interface MapTextStyle {
  fontSize: number;
  isBold: boolean;
  colour: SkColor;
}

export type ShapeText = (text: string, style: MapTextStyle) => SkParagraph;

const UNWRAPPED_WIDTH = 2000;

export async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const fonts = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, asset]) => {
      const typeface = await loadData(asset, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`Font ${family} could not be decoded`);
      fonts.registerFont(typeface, family);
    }),
  );
  return fonts;
}

/** Returns a memoized function that shapes one row. Only a Paragraph joins Arabic letters. */
export function createTextShaper(fonts: SkTypefaceFontProvider): ShapeText {
  const paragraphs = new Map<string, SkParagraph>();
  return (text, { fontSize, isBold, colour }) => {
    const key = [text, fontSize, isBold, colour].join();
    const cached = paragraphs.get(key);
    if (cached) return cached;
    const textDirection = getTextDirection(text) === 'rtl' ? TextDirection.RTL : TextDirection.LTR;
    const family = isBold ? FONT_FAMILIES.semiBold : FONT_FAMILIES.regular;
    const paragraph = Skia.ParagraphBuilder.Make(
      { textAlign: TextAlign.Left, textDirection },
      fonts,
    )
      .pushStyle({ color: colour, fontFamilies: [family], fontSize })
      .addText(text)
      .build();
    paragraph.layout(UNWRAPPED_WIDTH);
    paragraphs.set(key, paragraph);
    return paragraph;
  };
}

export function paintRow(canvas: SkCanvas, row: SkParagraph, left: number, centreY: number): void {
  row.paint(canvas, left, centreY - row.getHeight() / 2);
}

export function paintCentredRow(canvas: SkCanvas, row: SkParagraph): void {
  paintRow(canvas, row, -row.getLongestLine() / 2, 0);
}
