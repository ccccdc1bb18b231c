import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useServices } from '../../services/services';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  AppTextInputProps,
  'value' | 'ref' | 'onFocus' | 'onSubmitEditing'
> {
  label: string;
  onChangeText: (text: string) => void;
  /** Announced once typing pauses. */
  resultCount: number;
}

const ANNOUNCEMENT_DELAY_MS = 800;

export function SearchField({ label, resultCount, ...inputProps }: SearchFieldProps): ReactElement {
  const t = useCommonText();
  const styles = useStyles();
  const { feedback } = useServices();
  const { textScale } = useTheme();
  const { value, onChangeText } = inputProps;

  useEffect(() => {
    if (value === '') return;
    const timer = setTimeout(
      () => feedback.announce(t('resultCount', { count: resultCount })),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [feedback, resultCount, t, value]);

  return (
    <View style={styles.field}>
      <AppTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={textScale > 1 ? t('search') : label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon isFixedSize icon={SearchIcon} colour="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={XIcon}
          colour="textMuted"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { justifyContent: 'center' },
  input: {
    paddingHorizontal: 46,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.borderStrong,
    backgroundColor: colours.surface,
  },
  icon: { position: 'absolute', start: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 2 },
}));
