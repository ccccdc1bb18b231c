import type { Language } from '@raseef/shared';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { usePreferenceState } from './use-preference-state';

/** Each language is named in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function LanguageToggle(): ReactElement {
  const [language, setLanguage] = usePreferenceState('language');
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  return (
    <Chip
      icon={LanguagesIcon}
      label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLanguage={otherLanguage}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
