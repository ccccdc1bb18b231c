import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Inject, Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';
import type { MediaRole, StoredMedia } from '@raseef/shared/publishing';
import { APP_CONFIG, type AppConfig } from '../../common/config/app-config';
import { findMediaName, getMediaUrl } from './media-names';
import { MediaStore } from './media-store';

/** Keeps a disposable copy of stored media on the local disk, and receives uploads there. */
@Injectable()
export class MediaService implements OnModuleInit {
  readonly cacheDirectory: string;
  private readonly pendingCopies = new Map<string, Promise<void>>();

  constructor(
    @Inject(APP_CONFIG) config: AppConfig,
    private readonly store: MediaStore,
  ) {
    this.cacheDirectory = config.mediaCacheDirectory;
  }

  /** Fails at start-up, and not on a rider's request, if the directory cannot be created. */
  async onModuleInit(): Promise<void> {
    await mkdir(this.cacheDirectory, { recursive: true });
  }

  storeUpload(chunks: AsyncIterable<Buffer>, role: MediaRole): Promise<StoredMedia> {
    return this.useTemporaryFile(chunks, async (temporaryPath) => {
      const media = await this.store.storeFile(temporaryPath, role);
      const name = path.posix.basename(media.url);
      // A document is stored unchanged, so the upload is its cached copy.
      if (role === 'file') await rename(temporaryPath, this.getCachedPath(name));
      return media;
    });
  }

  /** Copies `name` from the database on first use. Concurrent requests share one copy. */
  async ensureCached(name: string): Promise<void> {
    if (!findMediaName(getMediaUrl(name))) throw new NotFoundException();
    if (existsSync(this.getCachedPath(name))) return;
    const pendingCopy =
      this.pendingCopies.get(name) ??
      this.copyToCache(name).finally(() => this.pendingCopies.delete(name));
    this.pendingCopies.set(name, pendingCopy);
    await pendingCopy;
  }

  private getCachedPath(name: string): string {
    return path.join(this.cacheDirectory, name);
  }

  private async copyToCache(name: string): Promise<void> {
    if (!(await this.store.findSizes([name])).has(name)) throw new NotFoundException();
    await this.useTemporaryFile(this.store.readChunks(name), (temporaryPath) =>
      rename(temporaryPath, this.getCachedPath(name)),
    );
  }

  private async useTemporaryFile<Result>(
    chunks: AsyncIterable<Buffer>,
    work: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result> {
    await mkdir(this.cacheDirectory, { recursive: true });
    const temporaryPath = this.getCachedPath(`${randomUUID()}.partial`);
    try {
      await writeFile(temporaryPath, chunks, { flush: true });
      return await work(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}
