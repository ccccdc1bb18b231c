import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { TextCard } from '../components/TextCard';
import { useSettingsText } from '../messages';
import { usePrivacyText } from '../privacy-messages';

const TOPICS = ['phone', 'location', 'server', 'maps', 'portal', 'video'] as const;

export function PrivacyScreen(): ReactElement {
  const t = usePrivacyText();
  const tSettings = useSettingsText();
  return (
    <Screen title={tSettings('privacy')}>
      <Callout tone="primary" icon={LockIcon} title={t('summaryTitle')} body={t('summary')} />
      <Column>
        {TOPICS.map((topic) => (
          <TextCard key={topic} title={t(`${topic}Title`)} paragraphs={[t(topic)]} />
        ))}
      </Column>
    </Screen>
  );
}
