import Trash2Icon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something is deleted. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const t = useCommonText();
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{body}</AppText>
      <ButtonRow>
        <Button variant="neutral" label={t('cancel')} onPress={onClose} />
        <Button variant="danger" icon={Trash2Icon} label={confirmLabel} onPress={handleConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
