import { createHash } from 'node:crypto';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { createBundlePatchOperations, type BundlePatch } from '@raseef/shared';
import { PublishingError } from '@raseef/shared/publishing';
import { getErrorMessage } from '../../common/logger/error-message';
import { ReleaseEvents } from '../releases/release-events';
import { ReleaseStore } from '../releases/release-store';
import { createJsonPayload, type JsonPayload } from './json-payload';

export interface ServedRelease {
  version: number;
  sha256: string;
  payload: JsonPayload;
  patchableVersions: number[];
  patchesByVersion: Map<number, Promise<JsonPayload>>;
}

const POLL_INTERVAL_MS = 1000;
const PATCHABLE_RELEASE_COUNT = 20;

/** Holds the newest release in memory, so that riders' requests never wait for the database. */
@Injectable()
export class BundleService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(BundleService.name);
  private release: ServedRelease | undefined;
  private lastRefresh = Promise.resolve();
  private pendingRefreshCount = 0;
  private pollTimer: NodeJS.Timeout | undefined;
  private isFailing = false;

  constructor(
    private readonly store: ReleaseStore,
    private readonly events: ReleaseEvents,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadLatestRelease();
    this.events.addListener(() => this.refreshRelease());
    this.pollTimer = setInterval(() => {
      if (this.pendingRefreshCount === 0) void this.refreshRelease();
    }, POLL_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.pollTimer);
  }

  /** Whether the last poll, at most a second ago, reached the database. */
  isUpToDate(): boolean {
    return !this.isFailing;
  }

  getRelease(): ServedRelease {
    if (!this.release) throw new PublishingError('noContent');
    return this.release;
  }

  /** Undefined when `fromVersion` cannot be patched, or when the whole bundle is smaller. */
  async findPatch(release: ServedRelease, fromVersion: number): Promise<JsonPayload | undefined> {
    const { patchableVersions, patchesByVersion, payload } = release;
    if (!patchesByVersion.has(fromVersion)) {
      if (this.isFailing || !patchableVersions.includes(fromVersion)) return undefined;
      patchesByVersion.set(fromVersion, this.createPatch(release, fromVersion));
    }
    const patch = await patchesByVersion.get(fromVersion)?.catch((error: unknown) => {
      if (!patchesByVersion.delete(fromVersion)) return;
      this.logger.warn(`Cannot create the patch from ${fromVersion}: ${getErrorMessage(error)}`);
    });
    return patch && patch.gzip.length < payload.gzip.length ? patch : undefined;
  }

  private async createPatch(release: ServedRelease, fromVersion: number): Promise<JsonPayload> {
    const previous = await this.store.getBundle(fromVersion);
    const next: unknown = JSON.parse(release.payload.identity.toString());
    const operations = createBundlePatchOperations(previous, next);
    const patch: BundlePatch = { sha256: release.sha256, operations };
    return createJsonPayload(JSON.stringify(patch));
  }

  /** Never rejects. Refreshes run in order, so a slow one cannot replace a newer release. */
  private refreshRelease(): Promise<void> {
    this.pendingRefreshCount += 1;
    this.lastRefresh = this.lastRefresh.then(async () => {
      try {
        await this.loadLatestRelease();
        if (this.isFailing) this.logger.warn('The database is reachable again');
        this.isFailing = false;
      } catch (error) {
        if (!this.isFailing) this.logger.error(`Cannot read releases: ${getErrorMessage(error)}`);
        this.isFailing = true;
      }
      this.pendingRefreshCount -= 1;
    });
    return this.lastRefresh;
  }

  private async loadLatestRelease(): Promise<void> {
    // The newest version is patchable too: a CDN asks for it without the phone's ETag.
    const patchableVersions = await this.store.listLatestVersions(PATCHABLE_RELEASE_COUNT + 1);
    const [version] = patchableVersions;
    if (version === undefined || version === this.release?.version) return;
    const bundleText = await this.store.findBundleText(version);
    if (bundleText === undefined) return;

    const payload = await createJsonPayload(bundleText);
    const sha256 = createHash('sha256').update(payload.identity).digest('hex');
    this.release = { version, sha256, payload, patchableVersions, patchesByVersion: new Map() };
    this.logger.log(`Serving release ${version}`);
  }
}
