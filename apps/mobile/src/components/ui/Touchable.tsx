import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The one press primitive: a role, a 44-point target and visible feedback. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { isMotionReduced } = useTheme();
  const { language } = useLocale();
  const isBusyRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      await onPress();
    } finally {
      isBusyRef.current = false;
    }
  }

  return (
    <Pressable
      // iOS has no trait for a tab, which VoiceOver would read as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      accessibilityLanguage={language}
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
