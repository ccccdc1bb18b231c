import FolderDownIcon from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { isolateText } from '../../../i18n/direction';
import { useFormatters } from '../../../i18n/format';
import { useBundle } from '../../../stores/hooks';
import { getFileKey } from '../../../stores/rider-records';
import { DownloadedFileActions } from '../components/DownloadedFileActions';
import { FileHeading } from '../components/FileHeading';
import { useVerifiedDownloads } from '../hooks/use-verified-downloads';
import { useTenderText } from '../messages';
import { getDownloadMark } from '../model/download-mark';

export function DownloadsScreen(): ReactElement {
  const t = useTenderText();
  const { tenders } = useBundle();
  const { formatFileSize } = useFormatters();
  const downloads = useVerifiedDownloads();
  return (
    <Screen title={t('downloads')}>
      {downloads.length === 0 && (
        <EmptyState icon={FolderDownIcon} title={t('noDownloads')} body={t('noDownloadsHint')} />
      )}
      {downloads.map((download) => (
        <Card key={getFileKey(download)} role="group" aria-label={download.name}>
          <FileHeading
            name={download.name}
            details={`${formatFileSize(download.sizeBytes)} · ${isolateText(download.tenderReference)}`}
            mark={getDownloadMark(tenders, download)}
          />
          <DownloadedFileActions download={download} />
        </Card>
      ))}
    </Screen>
  );
}
