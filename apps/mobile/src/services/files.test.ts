import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { deviceFiles } from './files';

jest.mock('expo-file-system', () =>
  require('../../test/file-system-double').createFileSystemDouble(),
);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const LOCAL_PATH = 'a1/كراسة-الشروط.pdf';

/** Downloads a file of 4 bytes through a task that writes `content` and then calls `finish`. */
function downloadWith(content, finish = (file) => file, request = {}) {
  File.createDownloadTask.mockImplementation((_url, file, { onProgress }) => ({
    async downloadAsync() {
      writeFileSync(file.uri, content);
      onProgress({ bytesWritten: content.length, totalBytes: -1 });
      return finish(file);
    },
  }));
  return deviceFiles.downloadFile({
    url: 'https://api.test/a.pdf',
    localPath: LOCAL_PATH,
    sizeBytes: 4,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...request,
  });
}

const listPdfFiles = () =>
  readdirSync(Paths.root, { recursive: true }).filter((name) => name.endsWith('.pdf'));

beforeEach(() => mkdirSync(Paths.root, { recursive: true }));
afterEach(() => rmSync(Paths.root, { recursive: true }));

it('moves a complete download into the downloads directory', async () => {
  await downloadWith('%PDF');
  expect(listPdfFiles()).toEqual([`documents/downloads/${LOCAL_PATH}`]);
});

it('reports progress in bytes', async () => {
  const onProgress = jest.fn();
  await downloadWith('%PDF', undefined, { onProgress });
  expect(onProgress).toHaveBeenCalledWith(4);
});

it('passes the abort signal to the task', async () => {
  const { signal } = new AbortController();
  await downloadWith('%PDF', undefined, { signal });
  expect(File.createDownloadTask.mock.calls[0][2].signal).toBe(signal);
});

it.each([
  ['is short', (file) => file],
  ['is interrupted', () => Promise.reject(new Error('Connection reset'))],
  ['ends without a file', () => null],
])('leaves nothing when a download %s', async (_name, finish) => {
  await expect(downloadWith('%P', finish)).rejects.toThrow();
  expect(listPdfFiles()).toEqual([]);
});

it('leaves nothing when an aborted task never settles', async () => {
  const controller = new AbortController();
  const download = downloadWith('%P', () => new Promise(() => {}), { signal: controller.signal });
  controller.abort();
  await expect(download).rejects.toThrow('aborted');
  expect(listPdfFiles()).toEqual([]);
});

it('deletes the partial file of a download that never ended', async () => {
  void downloadWith('%P', () => new Promise(() => {}));
  expect(listPdfFiles()).toHaveLength(1);
  await deviceFiles.deletePartialFiles();
  expect(listPdfFiles()).toEqual([]);
});

it('no longer has a deleted file', async () => {
  await downloadWith('%PDF');
  await deviceFiles.deleteFile(LOCAL_PATH);
  expect(await deviceFiles.hasFile(LOCAL_PATH)).toBe(false);
});

it.each(['../a.pdf', 'a1/../../a.pdf', 'a1/..', 'a.pdf'])(
  'refuses the path %s',
  async (localPath) => {
    await expect(deviceFiles.deleteFile(localPath)).rejects.toThrow('localPath');
  },
);

it('reports free space as unknown when the system gives null', async () => {
  expect(await deviceFiles.getFreeBytes()).toBeUndefined();
});

describe('opening a file', () => {
  const viewer = Platform.select({ android: startActivityAsync, ios: shareAsync });

  it("uses the platform's viewer call", async () => {
    await deviceFiles.openFile(LOCAL_PATH);
    const expectedArguments = Platform.select({
      android: [
        'android.intent.action.VIEW',
        { data: expect.stringMatching(/^content:.*\.pdf$/), type: 'application/pdf', flags: 1 },
      ],
      ios: [expect.stringContaining(LOCAL_PATH)],
    });
    expect(viewer).toHaveBeenCalledWith(...expectedArguments);
  });

  it('resolves to false when there is no viewer', async () => {
    viewer.mockRejectedValueOnce(new Error('No Activity found'));
    expect(await deviceFiles.openFile(LOCAL_PATH)).toBe(false);
  });
});
