import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useAnnouncement } from '../components/ui/use-announcement';
import { useCommonText } from '../i18n/common-messages';
import { openTab } from '../navigation/navigation';
import { useStores } from '../stores/hooks';
import { useShellText } from './messages';
import { MessageScreen } from './MessageScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useShellText();
  const tCommon = useCommonText();
  const { logError } = useStores();
  useAnnouncement(t('crashTitle'));
  useEffect(() => logError('screenCrashed', error.name), [error, logError]);

  async function returnHome(): Promise<void> {
    openTab('/');
    await retry();
  }

  return (
    <MessageScreen>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="warning"
        title={t('crashTitle')}
        body={t('crashHint')}
      >
        <Button label={tCommon('goHome')} onPress={returnHome} />
        <Button variant="secondary" label={tCommon('retry')} onPress={retry} />
      </EmptyState>
    </MessageScreen>
  );
}
