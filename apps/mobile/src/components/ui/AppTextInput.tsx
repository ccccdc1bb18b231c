import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { getTextDirection } from '../../i18n/direction';
import { useTheme } from '../../theme/theme';
import { TEXT_VARIANTS } from '../../theme/tokens';
import { useDirection } from './DirectionScope';

export type AppTextInputProps = TextInputProps & { value: string; ref?: Ref<TextInput> };

/** A bare input in the app's type, aligned by the script of what is typed. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colours, scheme, textScale, systemFontScale } = useTheme();
  const layoutDirection = useDirection();
  const direction = getTextDirection(inputProps.value) ?? layoutDirection;
  const inputStyle: TextStyle = {
    ...TEXT_VARIANTS.body,
    fontSize: (TEXT_VARIANTS.body.fontSize * textScale) / Math.max(1, systemFontScale),
    minHeight: 52,
    color: colours.text,
    // Unlike Text, TextInput never swaps left and right.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: direction,
  };
  return (
    <TextInput
      placeholderTextColor={colours.textMuted}
      cursorColor={colours.primary}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[inputStyle, style]}
    />
  );
}
