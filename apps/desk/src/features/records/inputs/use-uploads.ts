import { useMap } from '@mantine/hooks';
import type { MediaRole, StoredMedia } from '@raseef/shared/publishing';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { uploadMedia } from '../../../api/client';

const UPLOAD_MUTATION_KEY = ['upload'];

interface Uploads {
  /** For each unfinished file, its progress from 0 to 1 or the reason that it failed. */
  statesByFile: Map<File, number | Error>;
  uploadFile(file: File): void;
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

export function useUploads(
  role: MediaRole,
  onUploaded: (media: StoredMedia, file: File) => void,
): Uploads {
  const statesByFile = useMap<File, number | Error>();
  const abortSignalRef = useRef<AbortSignal>(undefined);
  // An abandoned upload would keep the Review button of the next form disabled.
  useEffect(() => {
    const controller = new AbortController();
    abortSignalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  const { mutate } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    // Mutations in one scope run in turn, so files are attached in the order they were picked.
    scope: { id: 'upload' },
    mutationFn: (file: File) =>
      uploadMedia(file, role, abortSignalRef.current, (progress) =>
        statesByFile.set(file, progress),
      ),
    onError: (error, file) => statesByFile.set(file, error),
    onSuccess(media, file) {
      statesByFile.delete(file);
      onUploaded(media, file);
    },
  });

  function uploadFile(file: File): void {
    for (const [otherFile, state] of statesByFile) {
      if (state instanceof Error) statesByFile.delete(otherFile);
    }
    statesByFile.set(file, 0);
    mutate(file);
  }
  return { statesByFile, uploadFile };
}
