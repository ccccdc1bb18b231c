import { useCommonText } from '../../i18n/common-messages';
import { useServices } from '../../services/services';
import { useStores } from '../../stores/hooks';
import { useToast } from '../ui/Toast';

interface Handoff {
  /** When no app can open `url`, the rider is told and offered a copy of it. */
  openLink(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export function useHandoff(): Handoff {
  const t = useCommonText();
  const showToast = useToast();
  const { handoff } = useServices();
  const { overlays } = useStores();
  return {
    async openLink(url) {
      if (!(await handoff.openLink(url))) overlays.setState({ failedLinkUrl: url });
    },
    async copyText(text) {
      if (await handoff.copyText(text)) showToast(t('copied'));
      else showToast(t('copyFailed'), 'error');
    },
  };
}
