import { LANGUAGES } from '@raseef/shared';
import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { ChipGroup, type ChoiceProps } from '../../../components/ui/ChipGroup';
import { LANGUAGE_NAMES } from '../../../components/ui/LanguageToggle';
import { Column } from '../../../components/ui/Layout';
import { Section } from '../../../components/ui/Section';
import { SelectRow } from '../../../components/ui/SelectRow';
import { usePreferenceState } from '../../../components/ui/use-preference-state';
import { THEME_PREFERENCES } from '../../../stores/preferences-store';
import { spacing } from '../../../theme/tokens';
import { useSettingsText } from '../messages';

const TEXT_SCALES = [1, 1.25, 1.5, 2];

export function DisplaySettings(): ReactElement {
  const t = useSettingsText();
  const [language, setLanguage] = usePreferenceState('language');
  const [theme, setTheme] = usePreferenceState('theme');
  const [textScale, setTextScale] = usePreferenceState('textScale');
  return (
    <Section title={t('display')}>
      <RowGroup>
        <LabelledChips
          label={t('language')}
          choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
        <LabelledChips
          label={t('theme')}
          choices={THEME_PREFERENCES.map((value) => ({ value, label: t(value) }))}
          value={theme}
          onChange={setTheme}
        />
        <SelectRow
          icon={ALargeSmallIcon}
          label={t('textSize')}
          choices={TEXT_SCALES.map((value) => ({
            value,
            label: value === 1 ? t('phoneTextSize') : `${value * 100}%`,
          }))}
          value={textScale}
          onChange={setTextScale}
        />
      </RowGroup>
    </Section>
  );
}

function LabelledChips<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Column gap="sm" style={styles.chips}>
      <AppText variant="label">{props.label}</AppText>
      <ChipGroup {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { padding: spacing.lg },
});
