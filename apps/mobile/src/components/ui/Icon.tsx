import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { MAX_SYMBOL_TEXT_SCALE, type Colours } from '../../theme/tokens';
import { useDirection } from './DirectionScope';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: keyof Colours;
  /** For an icon in a box of fixed size. Any other grows with the text. */
  isFixedSize?: boolean;
  /** For arrows, which point the other way in a right-to-left layout. */
  isDirectional?: boolean;
  isFilled?: boolean;
}

/** Decorative: the control or the text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Svg,
  size = 20,
  colour = 'primary',
  isFixedSize = false,
  isDirectional = false,
  isFilled = false,
}: IconProps): ReactElement {
  const { colours, textScale } = useTheme();
  const glyph = (
    <Svg
      size={isFixedSize ? size : Math.round(size * Math.min(textScale, MAX_SYMBOL_TEXT_SCALE))}
      color={colours[colour]}
      fill={isFilled ? colours[colour] : 'none'}
    />
  );
  return isDirectional ? (
    <MirroredFrame>{glyph}</MirroredFrame>
  ) : (
    <View aria-hidden style={styles.frame}>
      {glyph}
    </View>
  );
});

function MirroredFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, useDirection() === 'rtl' && styles.mirrored]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
