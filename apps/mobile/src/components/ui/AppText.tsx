import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { getTextDirection, type Direction } from '../../i18n/direction';
import { useTheme } from '../../theme/theme';
import { TEXT_VARIANTS, type Colours, type TextVariant } from '../../theme/tokens';
import { useDirection } from './DirectionScope';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: keyof Colours;
  /** `natural` aligns a paragraph by its own script instead of the layout. */
  align?: 'start' | 'end' | 'center' | 'natural';
  headingLevel?: 1 | 2 | 3;
  /** Only for text in a bar of fixed height. */
  maxScale?: number;
  ref?: Ref<Text>;
}

const LINE_HEIGHT_RATIOS: Record<Direction, number> = { ltr: 1.4, rtl: 1.6 };

function resolveTextAlign(
  align: AppTextProps['align'],
  layoutDirection: Direction,
  textDirection: Direction,
): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  const isAtEnd = align === 'end' || (align === 'natural' && textDirection !== layoutDirection);
  // Native text swaps left and right in a right-to-left layout; a browser does not.
  const isStartOnRight = Platform.OS === 'web' && layoutDirection === 'rtl';
  return isAtEnd === isStartOnRight ? 'left' : 'right';
}

const stylesByKey = new Map<string, TextStyle>();

/** Equal styles share one object, which the renderer then neither converts nor compares again. */
function getCachedStyle(style: TextStyle): TextStyle {
  const key = Object.values(style).join();
  const cachedStyle = stylesByKey.get(key) ?? StyleSheet.create({ style }).style;
  stylesByKey.set(key, cachedStyle);
  return cachedStyle;
}

/** The one text primitive: it settles the font, scale, direction and alignment. */
export function AppText({
  variant = 'body',
  colour = 'text',
  align,
  headingLevel,
  maxScale,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours, textScale, systemFontScale } = useTheme();
  const layoutDirection = useDirection();
  const textDirection =
    (typeof children === 'string' ? getTextDirection(children) : undefined) ?? layoutDirection;
  const { fontFamily, fontSize: baseSize } = TEXT_VARIANTS[variant];
  // The system applies its own font scale, so only the rest of `textScale` is applied here.
  const fontSize =
    baseSize *
    Math.max(1, Math.min(textScale, maxScale ?? textScale) / Math.max(1, systemFontScale));
  const textStyle = getCachedStyle({
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[textDirection]),
    color: colours[colour],
    textAlign: resolveTextAlign(align, layoutDirection, textDirection),
    writingDirection: textDirection,
    minWidth: 0,
  });
  return (
    <Text
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      accessibilityLanguage={textDirection === 'rtl' ? 'ar' : 'en'}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[textStyle, style]}
    >
      {children}
    </Text>
  );
}
