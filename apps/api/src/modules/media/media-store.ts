import { Injectable } from '@nestjs/common';
import type { MediaRole, StoredMedia } from '@raseef/shared/publishing';
import { Any, EntityManager } from 'typeorm';
import { MediaChunk, MediaFile } from './media.entities';
import { prepareMedia, type PreparedFile } from './prepare-media';

async function insertFile(manager: EntityManager, file: PreparedFile): Promise<void> {
  const { raw: insertedRows } = await manager
    .createQueryBuilder()
    .insert()
    .into(MediaFile)
    .values({ name: file.name, sizeBytes: file.sizeBytes })
    .orIgnore()
    .returning('name')
    .execute();
  if (insertedRows.length === 0) return;

  let chunkIndex = 0;
  for await (const bytes of file.readChunks()) {
    await manager.insert(MediaChunk, { fileName: file.name, chunkIndex, bytes });
    chunkIndex += 1;
  }
}

/** Media lives in PostgreSQL, so one backup holds everything and processes share no disk. */
@Injectable()
export class MediaStore {
  constructor(private readonly manager: EntityManager) {}

  async storeFile(filePath: string, role: MediaRole): Promise<StoredMedia> {
    const { files, ...media } = await prepareMedia(filePath, role);
    await this.manager.transaction(async (manager) => {
      for (const file of files) await insertFile(manager, file);
    });
    return media;
  }

  /** The size of each of `names` that is stored. */
  async findSizes(names: string[]): Promise<Map<string, number>> {
    const files = await this.manager.findBy(MediaFile, { name: Any(names) });
    return new Map(files.map(({ name, sizeBytes }) => [name, sizeBytes]));
  }

  async *readChunks(fileName: string): AsyncIterable<Buffer> {
    for (let chunkIndex = 0; ; chunkIndex += 1) {
      const chunk = await this.manager.findOneBy(MediaChunk, { fileName, chunkIndex });
      if (!chunk) return;
      yield chunk.bytes;
    }
  }
}
