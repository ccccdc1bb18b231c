import type { FileService } from '@raseef/mobile/src/services/files';
import { create as createHttpClient } from 'axios';
import { clear, del, get, set } from 'idb-keyval';
import { saveBlob } from './save-blob';

/** Keeps downloads in IndexedDB, so they survive a reload. */
export const browserFiles: FileService = {
  async getFreeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? undefined : quota - usage;
  },

  async downloadFile({ url, localPath, sizeBytes, signal, onProgress }) {
    const { data: blob } = await createHttpClient().get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    if (blob.size !== sizeBytes)
      throw new Error(`Downloaded ${blob.size} bytes, expected ${sizeBytes}`);
    await set(localPath, blob);
  },

  hasFile: async (localPath) => (await get(localPath)) !== undefined,

  async openFile(localPath) {
    const blob = await get<Blob>(localPath);
    return blob !== undefined && window.open(URL.createObjectURL(blob)) !== null;
  },

  async shareFile(localPath) {
    const blob = await get<Blob>(localPath);
    if (blob) saveBlob(blob, localPath.slice(localPath.indexOf('/') + 1));
    return blob !== undefined;
  },

  deleteFile: (localPath) => del(localPath),
  deleteAllFiles: () => clear(),
  // A partial download exists only in memory.
  deletePartialFiles: () => Promise.resolve(),
};
