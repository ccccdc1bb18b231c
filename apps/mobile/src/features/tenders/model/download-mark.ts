import type { Tender } from '@raseef/shared';
import type { DownloadedFile } from '../../../stores/records';

export type DownloadMark = 'downloaded' | 'replaced' | 'withdrawn';

/** Compares a download with what the operator publishes now. */
export function getDownloadMark(
  tenders: readonly Tender[],
  download: DownloadedFile,
): DownloadMark {
  const file = tenders
    .find(({ id }) => id === download.tenderId)
    ?.files.find(({ id }) => id === download.fileId);
  if (!file) return 'withdrawn';
  return file.url === download.url && file.sizeBytes === download.sizeBytes
    ? 'downloaded'
    : 'replaced';
}
