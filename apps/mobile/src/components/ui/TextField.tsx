import type { ReactElement } from 'react';
import { countCharacters } from '../../i18n/characters';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Column, layoutStyles, Row } from './Layout';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string;
  /** Shown under the field. Longer input is kept, so that nothing typed or pasted is cut off. */
  maxCharacterCount: number;
}

export function TextField({
  label,
  error,
  maxCharacterCount,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const characterCount = countCharacters(inputProps.value);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, isLargeText && styles.tall],
          error !== undefined && styles.invalid,
        ]}
      />
      <Row style={layoutStyles.alignTop}>
        <AppText variant="captionStrong" colour="danger" style={layoutStyles.fill}>
          {error}
        </AppText>
        <AppText
          variant="caption"
          colour={characterCount > maxCharacterCount ? 'danger' : 'textMuted'}
        >
          {`${characterCount}/${maxCharacterCount}`}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colours) => ({
  input: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.borderStrong,
    backgroundColor: colours.surface,
  },
  // A fixed height, so that the field always fits above the keyboard and scrolls by itself.
  multiline: { height: 150, textAlignVertical: 'top' },
  tall: { height: 190 },
  invalid: { borderColor: colours.danger, borderWidth: 2 },
}));
