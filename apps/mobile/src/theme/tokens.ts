const lightColours = {
  canvasTop: '#E6FFFB',
  canvas: '#F6FFFE',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  /** The outline of an input, at 3:1 against `surface`. */
  borderStrong: '#7C8BA1',
  text: '#0F172A',
  textMuted: '#475569',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#CCFBF1',
  /** Decoration only: white text on it fails contrast. */
  accent: '#14B8A6',
  info: '#155E75',
  infoTint: '#ECFEFF',
  warning: '#B45309',
  warningTint: '#FFF7E0',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: '0 10px 20px rgba(15, 23, 42, 0.07)',
};

export type Colours = typeof lightColours;

const darkColours: Colours = {
  canvasTop: '#0C2229',
  canvas: '#0B1220',
  surface: '#161F33',
  surfaceMuted: '#212C45',
  border: '#2A3650',
  borderStrong: '#7382A0',
  text: '#F1F5F9',
  textMuted: '#A9B6CB',
  primary: '#5EEAD4',
  onPrimary: '#042F2E',
  primaryTint: '#123B40',
  accent: '#14B8A6',
  info: '#7DD3FC',
  infoTint: '#132C42',
  warning: '#FCD34D',
  warningTint: '#352A12',
  danger: '#FCA5A5',
  dangerTint: '#3D1B24',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 10px 20px rgba(0, 0, 0, 0.3)',
};

export const COLOURS = { light: lightColours, dark: darkColours };
export type ColourScheme = keyof typeof COLOURS;

/** Each tone pairs a foreground colour with the background on which it keeps a contrast of 4.5. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: keyof Colours; background: keyof Colours }>;
export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radii = { sm: 12, md: 16, lg: 20, xl: 24, xxl: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
/** Icons and line numbers grow with the text up to here, so that the text keeps its room. */
export const MAX_SYMBOL_TEXT_SCALE = 1.35;
export const TAB_BAR = { height: 66, sideMargin: 16, bottomMargin: 12 } as const;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  hero: { fontSize: 30, fontFamily: FONT_FAMILIES.semiBold },
  title: { fontSize: 24, fontFamily: FONT_FAMILIES.semiBold },
  section: { fontSize: 20, fontFamily: FONT_FAMILIES.semiBold },
  card: { fontSize: 17, fontFamily: FONT_FAMILIES.semiBold },
  label: { fontSize: 15, fontFamily: FONT_FAMILIES.semiBold },
  body: { fontSize: 16, fontFamily: FONT_FAMILIES.regular },
  bodySmall: { fontSize: 15, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, fontFamily: FONT_FAMILIES.regular },
  captionStrong: { fontSize: 13, fontFamily: FONT_FAMILIES.semiBold },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
