import { getLinkAddress } from '@raseef/shared';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCommonText } from '../../i18n/common-messages';
import { isolateText } from '../../i18n/direction';
import { useStores } from '../../stores/hooks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useHandoff } from './use-handoff';

/** Mounted once, by the shell. */
export function FailedLinkSheet(): ReactElement | null {
  const t = useCommonText();
  const { copyText } = useHandoff();
  const { overlays } = useStores();
  const url = useStore(overlays, (state) => state.failedLinkUrl);
  if (url === undefined) return null;

  const address = getLinkAddress(url);
  const closeSheet = (): void => overlays.setState({ failedLinkUrl: undefined });
  return (
    <Sheet title={t('linkFailed')} onClose={closeSheet}>
      <AppText selectable>{isolateText(address)}</AppText>
      <Button
        icon={CopyIcon}
        label={t('copy')}
        onPress={() => {
          closeSheet();
          return copyText(address);
        }}
      />
    </Sheet>
  );
}
