import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { didSucceed } from './did-succeed';

export interface DownloadRequest {
  url: string;
  /** `directory/name`, with a directory of its own. Relative, because iOS moves the app's container on update. */
  localPath: string;
  sizeBytes: number;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface FileService {
  /** Undefined when the system does not report it. */
  getFreeBytes(): Promise<number | undefined>;
  /** Rejects, leaving no file, on a failure, on abort, or when the size is not `sizeBytes`. */
  downloadFile(request: DownloadRequest): Promise<void>;
  hasFile(localPath: string): Promise<boolean>;
  /** Resolves to false when no app can open the file. */
  openFile(localPath: string): Promise<boolean>;
  shareFile(localPath: string): Promise<boolean>;
  deleteFile(localPath: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Removes what a download left when the app was killed. Call it before any download starts. */
  deletePartialFiles(): Promise<void>;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.document, 'downloads');
}

function getPartialDirectory(): Directory {
  return new Directory(Paths.cache, 'partial-downloads');
}

function resolveFile(localPath: string, directory = getDownloadsDirectory()): File {
  if (!/^[\w-]+\/[^/\\.][^/\\]*$/.test(localPath)) {
    throw new Error('localPath must have the form directory/name');
  }
  return new File(directory, localPath);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** On Android, a task that is cancelled between two reads never settles. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The download was aborted'))),
  );
}

async function openInViewer(localPath: string): Promise<unknown> {
  const file = resolveFile(localPath);
  // expo-linking cannot open a local file on either platform.
  if (Platform.OS === 'ios') return shareAsync(file.uri);
  return startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    // Android derives a type only from an ASCII file name.
    type: new File(Paths.cache, `file${file.extension}`).type,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const deviceFiles: FileService = {
  // iOS can return null, despite the declared type.
  getFreeBytes: async () => Paths.availableDiskSpace ?? undefined,

  async downloadFile({ url, localPath, sizeBytes, signal, onProgress }) {
    const partialFile = resolveFile(localPath, getPartialDirectory());
    const partialDirectory = partialFile.parentDirectory;
    const targetFile = resolveFile(localPath);
    try {
      partialDirectory.create({ intermediates: true, idempotent: true });
      const task = File.createDownloadTask(url, partialFile, {
        signal,
        // An iOS background session would wait for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      const downloadedFile = await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
      if (downloadedFile?.size !== sizeBytes) {
        throw new Error(`Downloaded ${downloadedFile?.size ?? 0} bytes, expected ${sizeBytes}`);
      }
      targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await downloadedFile.move(targetFile);
    } catch (error) {
      deleteDirectory(targetFile.parentDirectory);
      throw error;
    } finally {
      deleteDirectory(partialDirectory);
    }
  },

  hasFile: async (localPath) => resolveFile(localPath).exists,
  openFile: (localPath) => didSucceed(openInViewer(localPath)),
  shareFile: async (localPath) => didSucceed(shareAsync(resolveFile(localPath).uri)),
  deleteFile: async (localPath) => deleteDirectory(resolveFile(localPath).parentDirectory),
  deleteAllFiles: async () => deleteDirectory(getDownloadsDirectory()),
  deletePartialFiles: async () => deleteDirectory(getPartialDirectory()),
};
