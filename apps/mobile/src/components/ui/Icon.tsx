import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { Colours } from '../../theme/tokens';
import { useDirection } from './DirectionScope';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: keyof Colours;
  /** For arrows, which point the other way in a right-to-left layout. */
  isDirectional?: boolean;
  isFilled?: boolean;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({
  icon,
  size = 20,
  colour = 'primary',
  isDirectional = false,
  isFilled = false,
}: IconProps): ReactElement {
  const { colours } = useTheme();
  const glyph = <Glyph icon={icon} size={size} colour={colours[colour]} isFilled={isFilled} />;
  return isDirectional ? <Mirror>{glyph}</Mirror> : glyph;
}

/** Memoized, because an icon is several SVG elements and its parent renders often. */
const Glyph = memo(function Glyph({
  icon: Svg,
  size,
  colour,
  isFilled,
}: {
  icon: LucideIcon;
  size: number;
  colour: string;
  isFilled: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={styles.glyph}>
      <Svg size={size} color={colour} fill={isFilled ? colour : 'none'} />
    </View>
  );
});

function Mirror({ children }: { children: ReactNode }): ReactElement {
  return <View style={useDirection() === 'rtl' && styles.mirrored}>{children}</View>;
}

const styles = StyleSheet.create({
  glyph: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
