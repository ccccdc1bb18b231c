import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  icon?: LucideIcon;
  /** `radio` or `switch` where `isSelected` is a state that the chip controls. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colour = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={18} colour={colour} />}
      <AppText variant="label" colour={colour} align="center" style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.primary, borderColor: colours.primary },
}));
