import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { useToast } from '../../../components/ui/Toast';
import { useCommonText } from '../../../i18n/common-messages';
import { useServices } from '../../../services/services';
import { useStores } from '../../../stores/hooks';
import type { DownloadedFile } from '../../../stores/records';
import { useTenderText } from '../messages';

/** Returns a function that opens or shares a download, and explains when that is not possible. */
export function useFileAction(): (
  action: 'openFile' | 'shareFile',
  download: DownloadedFile,
) => Promise<void> {
  const t = useTenderText();
  const showToast = useToast();
  const { files } = useServices();
  const { downloads } = useStores();
  return async (action, { localPath }) => {
    if (!(await files.hasFile(localPath))) {
      showToast(t('fileGone'), 'error');
      await downloads.getState().removeMissingFiles();
    } else if (!(await files[action](localPath))) {
      showToast(t(action === 'openFile' ? 'noViewer' : 'shareFailed'), 'error');
    }
  };
}

export function DownloadedFileActions({ download }: { download: DownloadedFile }): ReactElement {
  const t = useTenderText();
  const tCommon = useCommonText();
  const { downloads } = useStores();
  const runFileAction = useFileAction();
  return (
    <Row gap="xs">
      <Button
        variant="secondary"
        label={t('openFile')}
        onPress={() => runFileAction('openFile', download)}
        style={layoutStyles.fill}
      />
      <IconButton
        variant="plain"
        icon={Share2Icon}
        colour="primary"
        label={tCommon('share')}
        onPress={() => runFileAction('shareFile', download)}
      />
      <DeleteButton
        name={download.name}
        onDelete={() => downloads.getState().deleteDownload(download)}
      />
    </Row>
  );
}
