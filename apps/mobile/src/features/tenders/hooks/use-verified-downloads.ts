import { useEffect } from 'react';
import { useRecords, useStores } from '../../../stores/hooks';
import type { DownloadedFile } from '../../../stores/records';

/** The rider's downloads, checked against the files on the device when the screen opens. */
export function useVerifiedDownloads(): DownloadedFile[] {
  const { downloads } = useStores();
  useEffect(() => void downloads.getState().removeMissingFiles(), [downloads]);
  return useRecords('downloadedFiles').items;
}
