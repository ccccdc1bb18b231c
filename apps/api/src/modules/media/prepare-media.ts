import { createHash } from 'node:crypto';
import { open, stat } from 'node:fs/promises';
import {
  assertWithinLimit,
  createUnreadableFileError,
  type MediaRole,
  type StoredMedia,
} from '@raseef/shared/publishing';
import { fileTypeFromFile } from 'file-type';
import { createRenditions } from './image-renditions';
import { DOCUMENT_EXTENSIONS, getMediaUrl, getThumbnailName, IMAGE_EXTENSION } from './media-names';
import { MEDIA_TEXTS } from './media-texts';

type Chunks = AsyncIterable<Buffer> | Buffer[];

export interface PreparedFile {
  name: string;
  sizeBytes: number;
  readChunks: () => Chunks;
}

export interface PreparedMedia extends StoredMedia {
  files: PreparedFile[];
}

const SOURCE_IMAGE_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif', 'tif'];
const CHUNK_SIZE_BYTES = 256 * 1024;

/** Reuses one buffer, so each chunk is valid only until the next is requested. */
async function* readFileChunks(filePath: string): AsyncIterable<Buffer> {
  const file = await open(filePath);
  const buffer = Buffer.alloc(CHUNK_SIZE_BYTES);
  try {
    for (;;) {
      const { bytesRead } = await file.read(buffer);
      if (bytesRead === 0) return;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await file.close();
  }
}

async function createName(chunks: Chunks, extension: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return `${hash.digest('hex').slice(0, 32)}.${extension}`;
}

async function prepareImage(filePath: string): Promise<PreparedMedia> {
  const { full, small } = await createRenditions(filePath);
  const name = await createName([full], IMAGE_EXTENSION);
  const files = [
    { name, sizeBytes: full.length, readChunks: () => [full] },
    { name: getThumbnailName(name), sizeBytes: small.length, readChunks: () => [small] },
  ];
  return { url: getMediaUrl(name), sizeBytes: full.length, files };
}

/** Decides a file's type by its content, and names what is to be stored. It stores nothing. */
export async function prepareMedia(filePath: string, role: MediaRole): Promise<PreparedMedia> {
  const { size: sizeBytes } = await stat(filePath);
  assertWithinLimit(role, sizeBytes);
  const extension = (await fileTypeFromFile(filePath))?.ext ?? '';
  if (role === 'image') {
    if (SOURCE_IMAGE_EXTENSIONS.includes(extension)) return prepareImage(filePath);
    throw createUnreadableFileError(MEDIA_TEXTS.notAnImage);
  }
  if (!DOCUMENT_EXTENSIONS.includes(extension)) {
    throw createUnreadableFileError(MEDIA_TEXTS.notADocument);
  }
  const readChunks = (): Chunks => readFileChunks(filePath);
  const name = await createName(readChunks(), extension);
  return { url: getMediaUrl(name), sizeBytes, files: [{ name, sizeBytes, readChunks }] };
}
