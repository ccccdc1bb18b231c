import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { isolateText } from '../../i18n/direction';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';
import { useToast } from './Toast';

interface DeleteButtonProps {
  /** What is deleted, as the rider knows it. */
  name: string;
  /** Resolves to false on failure. */
  onDelete: () => Promise<boolean>;
}

/** Confirms, deletes, and reports a failure. */
export function DeleteButton({ name, onDelete }: DeleteButtonProps): ReactElement {
  const t = useCommonText();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    if (await onDelete()) showToast(t('deleted'));
    else showToast(t('deleteFailed'), 'error');
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Trash2Icon}
        colour="danger"
        label={t('deleteNamed', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('delete')}
          body={t('deleteQuestion', { name: isolateText(name) })}
          confirmLabel={t('delete')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
