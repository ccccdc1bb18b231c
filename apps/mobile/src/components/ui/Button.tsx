import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, spacing, TONES } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: TONES.danger,
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        isPrimary && styles.primary,
        { backgroundColor: colours[background] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} colour={foreground} size={isPrimary ? 20 : 18} />}
      <AppText
        variant={isPrimary ? 'card' : 'label'}
        colour={foreground}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width side by side, which stack when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { textScale } = useTheme();
  return (
    <Row wraps style={layoutStyles.alignTop}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { flexBasis: 115 * textScale }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { minHeight: 56, borderRadius: radii.lg, paddingHorizontal: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
