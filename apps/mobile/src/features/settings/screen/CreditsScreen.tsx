import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { useFormatters } from '../../../i18n/format';
import { useBundle } from '../../../stores/hooks';
import { TextCard } from '../components/TextCard';
import { useSettingsText } from '../messages';

export function CreditsScreen(): ReactElement {
  const t = useSettingsText();
  const credits = useFormatters().localize(useBundle().config, 'credits') ?? [];
  return (
    <Screen title={t('credits')}>
      {credits.length > 0 && <TextCard title={t('dataCredits')} paragraphs={credits} />}
      <TextCard title={t('designCredits')} paragraphs={[t('typeCredit'), t('iconCredit')]} />
    </Screen>
  );
}
