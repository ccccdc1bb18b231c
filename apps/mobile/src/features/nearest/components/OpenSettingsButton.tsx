import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/Toast';
import { useServices } from '../../../services/services';
import { useNearestText } from '../messages';

export function OpenSettingsButton(): ReactElement {
  const t = useNearestText();
  const showToast = useToast();
  const { handoff } = useServices();

  async function openSettings(): Promise<void> {
    if (!(await handoff.openSettings())) showToast(t('settingsFailed'), 'error');
  }
  return <Button icon={SettingsIcon} label={t('openSettings')} onPress={openSettings} />;
}
