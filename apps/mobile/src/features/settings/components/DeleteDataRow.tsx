import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { useToast } from '../../../components/ui/Toast';
import { useCommonText } from '../../../i18n/common-messages';
import { useStores } from '../../../stores/hooks';
import { deleteRiderData } from '../../../stores/stores';
import { useSettingsText } from '../messages';

export function DeleteDataRow(): ReactElement {
  const t = useSettingsText();
  const tCommon = useCommonText();
  const showToast = useToast();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData(): Promise<void> {
    if (await deleteRiderData(stores)) showToast(t('dataDeleted'));
    else showToast(tCommon('deleteFailed'), 'error');
  }

  return (
    <>
      <ListRow
        icon={Trash2Icon}
        tone="danger"
        title={t('deleteData')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteData')}
          body={t('deleteDataQuestion')}
          confirmLabel={tCommon('delete')}
          onConfirm={deleteData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
