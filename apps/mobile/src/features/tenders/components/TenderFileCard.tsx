import type { Tender, TenderFile } from '@raseef/shared';
import { useNavigation } from 'expo-router';
import DownloadIcon from 'lucide-react-native/icons/download';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { useToast } from '../../../components/ui/Toast';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useCommonText } from '../../../i18n/common-messages';
import { isolateText } from '../../../i18n/direction';
import { useFormatters } from '../../../i18n/format';
import { useServices } from '../../../services/services';
import { FREE_SPACE_MARGIN_BYTES } from '../../../stores/downloads-store';
import { useStores } from '../../../stores/hooks';
import type { DownloadedFile } from '../../../stores/records';
import { getFileKey } from '../../../stores/rider-records';
import { useTenderText } from '../messages';
import { getDownloadMark } from '../model/download-mark';
import { DownloadedFileActions, useFileAction } from './DownloadedFileActions';
import { FileHeading } from './FileHeading';

interface TenderFileCardProps {
  tender: Tender;
  file: TenderFile;
  download: DownloadedFile | undefined;
}

const ANNOUNCED_PERCENT_STEP = 25;

export function TenderFileCard({ tender, file, download }: TenderFileCardProps): ReactElement {
  const t = useTenderText();
  const tCommon = useCommonText();
  const { localize, formatFileSize } = useFormatters();
  const { downloads } = useStores();
  const { system } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const runFileAction = useFileAction();
  const fileKey = getFileKey({ tenderId: tender.id, fileId: file.id });
  const transfer = useStore(downloads, (state) => state.transfers[fileKey]);
  const name = localize(file, 'name');
  const mark = download && getDownloadMark([tender], download);
  const percent = transfer?.status === 'downloading' ? transfer.percent : undefined;
  useAnnouncement(
    percent === undefined
      ? undefined
      : t('downloading', { percent: percent - (percent % ANNOUNCED_PERCENT_STEP) }),
  );

  async function downloadAndOpen(): Promise<void> {
    const completedDownload = await downloads.getState().startDownload(tender, file, name);
    if (!completedDownload) return;
    showToast(`${t('downloaded')}: ${isolateText(name)}`);
    // A viewer must not interrupt a rider who has moved on to another screen or app.
    if (navigation.isFocused() && system.isForeground())
      await runFileAction('openFile', completedDownload);
  }

  const downloadLabel = t(mark === 'replaced' ? 'downloadNew' : 'download');
  return (
    <Card role="group" aria-label={name}>
      <FileHeading name={name} details={formatFileSize(file.sizeBytes)} mark={mark} />
      {transfer?.status === 'cancelled' && (
        <Callout isAnnounced tone="neutral" title={t('cancelled')} />
      )}
      {transfer?.status === 'failed' && (
        <Callout isAnnounced tone="danger" title={t('failed')} body={t('failedHint')} />
      )}
      {transfer?.status === 'noSpace' && (
        <Callout
          isAnnounced
          tone="danger"
          title={t('noSpace')}
          body={t('noSpaceHint', {
            size: formatFileSize(file.sizeBytes + FREE_SPACE_MARGIN_BYTES),
          })}
        />
      )}
      {percent !== undefined && (
        <>
          <ProgressBar label={name} percent={percent} />
          <Row wraps style={layoutStyles.spread}>
            <AppText variant="caption" colour="textMuted">
              {t('downloading', { percent })}
            </AppText>
            <Chip
              label={tCommon('cancel')}
              onPress={() => downloads.getState().cancelDownload(fileKey)}
            />
          </Row>
        </>
      )}
      {percent === undefined && mark !== 'downloaded' && (
        <Button
          icon={transfer ? RefreshCwIcon : DownloadIcon}
          label={transfer ? tCommon('retry') : downloadLabel}
          accessibilityHint={name}
          onPress={() => void downloadAndOpen()}
        />
      )}
      {download && <DownloadedFileActions download={download} />}
    </Card>
  );
}
