import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { EmptyState, LoadingState } from '../components/ui/EmptyState';
import { LanguageToggle } from '../components/ui/LanguageToggle';
import { useAnnouncement } from '../components/ui/use-announcement';
import { useCommonText } from '../i18n/common-messages';
import { useContent, useStores } from '../stores/hooks';
import { loadStores } from '../stores/stores';
import { useShellText } from './messages';
import { MessageScreen } from './MessageScreen';

/** Shown until the first bundle has arrived. */
export function FirstLaunchScreen(): ReactElement {
  const t = useShellText();
  const tCommon = useCommonText();
  const stores = useStores();
  const [isRetrying, setIsRetrying] = useState(false);
  const hasFailed = useContent((state) => state.hasRefreshFailed) && !isRetrying;
  useAnnouncement(hasFailed ? t('needsConnection') : undefined);

  async function retryLoading(): Promise<void> {
    setIsRetrying(true);
    await loadStores(stores);
    await stores.content.getState().refresh();
    setIsRetrying(false);
  }

  return (
    <MessageScreen>
      {hasFailed ? (
        <EmptyState icon={WifiOffIcon} title={t('needsConnection')} body={t('needsConnectionHint')}>
          <Button icon={RefreshCwIcon} label={tCommon('retry')} onPress={retryLoading} />
          <LanguageToggle />
        </EmptyState>
      ) : (
        <LoadingState label={t('loadingContent')} />
      )}
    </MessageScreen>
  );
}
