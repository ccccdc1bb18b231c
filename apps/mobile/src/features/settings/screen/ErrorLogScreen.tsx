import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Column } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { useFormatters } from '../../../i18n/format';
import { useStores } from '../../../stores/hooks';
import { TextCard } from '../components/TextCard';
import { useErrorText } from '../error-messages';
import { useSettingsText } from '../messages';

export function ErrorLogScreen(): ReactElement {
  const t = useSettingsText();
  const tError = useErrorText();
  const { formatIsoDate } = useFormatters();
  const { items: entries, load } = useStore(useStores().errorLog);

  useEffect(() => void load(), [load]);

  return (
    <Screen title={t('errorLog')}>
      {entries.length === 0 && (
        <EmptyState icon={CircleCheckIcon} title={t('noErrors')} body={t('errorLogHint')} />
      )}
      <Column gap="sm">
        {entries.map(({ id, code, detail, loggedAt }) => (
          <TextCard key={id} title={tError(code)} paragraphs={[formatIsoDate(loggedAt), detail]} />
        ))}
      </Column>
    </Screen>
  );
}
