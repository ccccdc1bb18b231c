import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/theme';
import { radii, type Colours } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `raised` stands on the canvas or a map, and `plain` inside a card. */
  variant?: 'raised' | 'plain';
  colour?: keyof Colours;
  isDirectional?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  colour = 'text',
  isDirectional,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, variant === 'raised' && styles.raised, style]}
    >
      <Icon
        icon={icon}
        size={22}
        colour={colour}
        isDirectional={isDirectional}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.border },
}));
