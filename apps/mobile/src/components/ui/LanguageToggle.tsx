import type { Language } from '@raseef/shared';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { usePreferenceState } from './use-preference-state';

/** Each language is named in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function LanguageToggle(): ReactElement {
  const [language, setLanguage] = usePreferenceState('language');
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  // With large text, a label would leave no room for the title beside it.
  const Control = useTheme().isLargeText ? IconButton : Chip;
  return (
    <Control
      icon={LanguagesIcon}
      label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLanguage={otherLanguage}
      onPress={() => setLanguage(otherLanguage)}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'center' },
});
