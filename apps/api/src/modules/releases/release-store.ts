import { Injectable } from '@nestjs/common';
import type { Bundle } from '@raseef/shared';
import { PublishingError, type HistoryPage } from '@raseef/shared/publishing';
import { EntityManager, LessThan, MoreThan } from 'typeorm';
import { Release } from './release.entity';

const HISTORY_PAGE_SIZE = 20;

export type ReleaseAuthorship = Pick<
  Release,
  'version' | 'publisher' | 'kind' | 'sourcePath' | 'changedRecordIds'
>;

/** Reads and writes releases. A transaction creates its own store around its entity manager. */
@Injectable()
export class ReleaseStore {
  constructor(private readonly manager: EntityManager) {}

  /** Newest first. */
  async listLatestVersions(count: number): Promise<number[]> {
    const releases = await this.manager.find(Release, {
      select: { version: true },
      order: { version: 'DESC' },
      take: count,
    });
    return releases.map(({ version }) => version);
  }

  async findBundleText(version: number): Promise<string | undefined> {
    const release = await this.manager.findOne(Release, {
      select: { version: true, bundleText: true },
      where: { version },
    });
    return release?.bundleText;
  }

  /** A release was validated when it was published, so stricter rules can never lock it. */
  async findBundle(version: number | undefined): Promise<Bundle | undefined> {
    const bundleText = version === undefined ? undefined : await this.findBundleText(version);
    return bundleText === undefined ? undefined : (JSON.parse(bundleText) as Bundle);
  }

  async getBundle(version: number): Promise<Bundle> {
    const bundle = await this.findBundle(version);
    if (!bundle) throw new PublishingError('unknownVersion');
    return bundle;
  }

  async findLatestBundle(): Promise<Bundle | undefined> {
    const [version] = await this.listLatestVersions(1);
    return this.findBundle(version);
  }

  async getLatestBundle(): Promise<Bundle> {
    const bundle = await this.findLatestBundle();
    if (!bundle) throw new PublishingError('noContent');
    return bundle;
  }

  async getFirstBundle(): Promise<Bundle> {
    return this.getBundle((await this.manager.minimum(Release, 'version')) ?? 0);
  }

  /** Oldest first. */
  listReleasesAfter(version: number): Promise<ReleaseAuthorship[]> {
    return this.manager.find(Release, {
      select: {
        version: true,
        publisher: true,
        kind: true,
        sourcePath: true,
        changedRecordIds: true,
      },
      where: { version: MoreThan(version) },
      order: { version: 'ASC' },
    });
  }

  async getHistoryPage(beforeVersion = Number.MAX_SAFE_INTEGER): Promise<HistoryPage> {
    const releases = await this.manager.find(Release, {
      select: { version: true, publishedAt: true, publisher: true, kind: true, summary: true },
      where: { version: LessThan(beforeVersion) },
      order: { version: 'DESC' },
      take: HISTORY_PAGE_SIZE + 1,
    });
    return {
      releases: releases
        .slice(0, HISTORY_PAGE_SIZE)
        .map((release) => ({ ...release, publishedAt: release.publishedAt.toISOString() })),
      hasMore: releases.length > HISTORY_PAGE_SIZE,
    };
  }

  async insertRelease(release: Release): Promise<void> {
    await this.manager.insert(Release, release);
  }
}
