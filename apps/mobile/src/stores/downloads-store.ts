import type { Tender, TenderFile } from '@raseef/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { didSucceed } from '../services/did-succeed';
import type { Services } from '../services/services';
import { createSafeFileName } from './download-name';
import type { LogError } from './error-log';
import type { RecordStore } from './record-store';
import type { DownloadedFile } from './records';
import { getFileKey } from './rider-records';

export type Transfer =
  { status: 'downloading'; percent: number } | { status: 'cancelled' | 'failed' | 'noSpace' };

export interface DownloadsState {
  /** Running and failed downloads, by `getFileKey`. */
  transfers: Record<string, Transfer | undefined>;
  /** Resolves to undefined when the download fails, is cancelled or is already running. */
  startDownload(
    tender: Tender,
    file: TenderFile,
    displayName: string,
  ): Promise<DownloadedFile | undefined>;
  cancelDownload(fileKey: string): void;
  deleteDownload(download: DownloadedFile): Promise<boolean>;
  deleteAllDownloads(): Promise<boolean>;
  /** Removes the records of files that are no longer on the device. */
  removeMissingFiles(): Promise<void>;
}

export const FREE_SPACE_MARGIN_BYTES = 10 * 1024 * 1024;

export function createDownloadsStore(
  { files, contentApi, system }: Services,
  records: RecordStore<DownloadedFile>,
  logError: LogError,
): StoreApi<DownloadsState> {
  const controllers = new Map<string, AbortController>();

  return createStore<DownloadsState>((set) => {
    function setTransfer(fileKey: string, transfer: Transfer | undefined): void {
      set(({ transfers }) => ({ transfers: { ...transfers, [fileKey]: transfer } }));
    }

    async function downloadAndRecord(download: DownloadedFile, signal: AbortSignal): Promise<void> {
      const { localPath, sizeBytes } = download;
      const fileKey = getFileKey(download);
      const replacedDownload = records
        .getState()
        .items.find((item) => getFileKey(item) === fileKey);
      await files.downloadFile({
        url: contentApi.downloadUrl(download.url),
        localPath,
        sizeBytes,
        signal,
        onProgress: (receivedBytes) => {
          const percent = Math.min(100, Math.floor((100 * receivedBytes) / Math.max(1, sizeBytes)));
          if (!signal.aborted) setTransfer(fileKey, { status: 'downloading', percent });
        },
      });
      if (signal.aborted || !(await records.getState().save(download))) {
        await files.deleteFile(localPath);
        throw new Error('The download was cancelled or its record could not be stored');
      }
      if (replacedDownload) await didSucceed(files.deleteFile(replacedDownload.localPath));
    }

    return {
      transfers: {},

      async startDownload(tender, file, displayName) {
        const download: DownloadedFile = {
          tenderId: tender.id,
          fileId: file.id,
          localPath: `${system.createUuid()}/${createSafeFileName(displayName, file.url)}`,
          downloadedAt: new Date().toISOString(),
          url: file.url,
          sizeBytes: file.sizeBytes,
          name: displayName,
          tenderReference: tender.reference,
        };
        const fileKey = getFileKey(download);
        if (controllers.has(fileKey)) return undefined;
        const controller = new AbortController();
        controllers.set(fileKey, controller);
        setTransfer(fileKey, { status: 'downloading', percent: 0 });

        try {
          const freeBytes = await files.getFreeBytes();
          if (freeBytes !== undefined && freeBytes < file.sizeBytes + FREE_SPACE_MARGIN_BYTES) {
            setTransfer(fileKey, { status: 'noSpace' });
            return undefined;
          }
          await downloadAndRecord(download, controller.signal);
          setTransfer(fileKey, undefined);
          return download;
        } catch {
          if (!controller.signal.aborted) logError('downloadFailed', file.url);
          setTransfer(fileKey, { status: controller.signal.aborted ? 'cancelled' : 'failed' });
          return undefined;
        } finally {
          controllers.delete(fileKey);
        }
      },

      cancelDownload: (fileKey) => controllers.get(fileKey)?.abort(),

      deleteDownload: async (download) =>
        (await didSucceed(files.deleteFile(download.localPath))) &&
        records.getState().remove(download),

      deleteAllDownloads() {
        for (const controller of controllers.values()) controller.abort();
        return didSucceed(files.deleteAllFiles());
      },

      async removeMissingFiles() {
        for (const download of records.getState().items) {
          // A failed check proves nothing, so the record stays.
          const hasFile = await files.hasFile(download.localPath).catch(() => true);
          if (!hasFile) await records.getState().remove(download);
        }
      },
    };
  });
}
