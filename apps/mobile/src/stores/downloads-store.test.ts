import { createSpecOnlyBundleJson } from '@raseef/shared/testing';
import { launchStores } from '../../test/launch-stores';
import { createSafeFileName } from './download-name';

const [tender] = createSpecOnlyBundleJson().tenders;
const [file] = tender.files;

async function launchWithFiles() {
  const storedPaths = new Set();
  const files = {
    getFreeBytes: jest.fn(async () => undefined),
    downloadFile: jest.fn(async ({ localPath }) => void storedPaths.add(localPath)),
    hasFile: async (localPath) => storedPaths.has(localPath),
    deleteFile: async (localPath) => void storedPaths.delete(localPath),
  };
  const { stores, storage } = await launchStores({ files });
  return {
    files,
    storage,
    storedPaths,
    downloads: stores.downloads,
    startDownload: (nextFile = file) =>
      stores.downloads.getState().startDownload(tender, nextFile, nextFile.name),
    getRecords: () => stores.records.downloadedFiles.getState().items,
  };
}

it('starts one download on a double tap', async () => {
  const { files, startDownload } = await launchWithFiles();
  await Promise.all([startDownload(), startDownload()]);
  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

it.each([
  [-1, 0],
  [0, 1],
])(
  'with %d bytes beyond the size plus 10 MB, downloads %d file(s)',
  async (extraBytes, expectedCount) => {
    const { files, storedPaths, startDownload } = await launchWithFiles();
    files.getFreeBytes.mockResolvedValue(file.sizeBytes + 10 * 1024 * 1024 + extraBytes);
    await startDownload();
    expect(storedPaths.size).toBe(expectedCount);
  },
);

it('deletes the file when its record cannot be stored', async () => {
  const { storage, storedPaths, startDownload } = await launchWithFiles();
  storage.capacityBytes = 0;
  await startDownload();
  expect(storedPaths.size).toBe(0);
});

it('deletes the earlier version after downloading a replacement', async () => {
  const { storedPaths, startDownload } = await launchWithFiles();
  await startDownload();
  const replacement = await startDownload({ ...file, url: '/terms-2.pdf' });
  expect([...storedPaths]).toEqual([replacement.localPath]);
});

it('removes the record of a file that has gone', async () => {
  const { downloads, storedPaths, startDownload, getRecords } = await launchWithFiles();
  await startDownload();
  storedPaths.clear();
  await downloads.getState().removeMissingFiles();
  expect(getRecords()).toEqual([]);
});

it.each([
  ['كراسة الشروط.pdf', '/media/a.pdf', 'كراسة-الشروط.pdf'],
  ['../../Library/secret', '/media/a.pdf?v=1', 'Library-secret.pdf'],
  ['..', '/media/a.docx', 'file.docx'],
  ['Plan 50% #2.XLSX', '/download', 'Plan-50-2.xlsx'],
  ['ش'.repeat(300), '/a.pdf', `${'ش'.repeat(60)}.pdf`],
])('gives %s a safe file name', (displayName, url, expectedName) => {
  expect(createSafeFileName(displayName, url)).toBe(expectedName);
});
