import { serializeBundleJson, type Bundle } from '@raseef/shared';
import {
  assertWithinLimit,
  carryOverNotices,
  describeConflict,
  diffContent,
  getDifferenceId,
  mergeBundle,
  mergeRecord,
  mergeTables,
  PublishingError,
  validateContent,
  type ContentChange,
  type Difference,
  type JsonRecord,
  type MergeResult,
} from '@raseef/shared/publishing';
import type { EntityManager } from 'typeorm';
import { checkStoredMedia } from '../media/check-media';
import { MediaStore } from '../media/media-store';
import { ReleaseStore, type ReleaseAuthorship } from '../releases/release-store';

interface ResolvedChange {
  current: Bundle | undefined;
  next: Bundle;
  nextText: string;
}

/** Unix time is the floor, so a database restored from a backup never reuses a version. */
function getNextVersion(current: Bundle | undefined, now: Date): number {
  return Math.max((current?.bundleVersion ?? 0) + 1, Math.floor(now.getTime() / 1000));
}

/** Works out the release that one change would make. Preview and publish both use it. */
export class ChangeResolver {
  private readonly releases: ReleaseStore;
  private readonly media: MediaStore;

  constructor(
    manager: EntityManager,
    private readonly change: ContentChange,
    private readonly publisher: string,
  ) {
    this.releases = new ReleaseStore(manager);
    this.media = new MediaStore(manager);
  }

  async resolveChange(now: Date): Promise<ResolvedChange> {
    const current = await this.releases.findLatestBundle();
    const next = {
      ...(await this.validateWithMedia(await this.createContent(current))),
      bundleVersion: getNextVersion(current, now),
      publishedAt: now.toISOString(),
    };
    const nextText = serializeBundleJson(next);
    assertWithinLimit('bundle', Buffer.byteLength(nextText));
    return { current, next, nextText };
  }

  private async validateWithMedia(uncheckedContent: JsonRecord): Promise<Bundle> {
    const { content, problems } = await checkStoredMedia(uncheckedContent, this.media);
    return validateContent(content, problems);
  }

  private async createContent(current: Bundle | undefined): Promise<JsonRecord> {
    if (!current) {
      if (this.change.kind !== 'bundle') throw new PublishingError('noContent');
      return this.change.bundle;
    }
    const base = await this.getBase(current);
    const authorsByRecordId = await this.findAuthorsSince(base);
    const concurrentChanges = (base === current ? [] : diffContent(base, current)).filter(
      (difference) => authorsByRecordId.has(getDifferenceId(difference)),
    );
    const { content, conflicts } = await this.mergeChange(base, current, concurrentChanges);
    if (conflicts.length === 0) return content;

    const details = conflicts.map((conflict) => {
      const author = authorsByRecordId.get(getDifferenceId(conflict)) ?? '';
      return describeConflict(conflict, base, current, author);
    });
    throw new PublishingError('conflict', details);
  }

  private async getBase(current: Bundle): Promise<Bundle> {
    const { kind, baseVersion } = this.change;
    if (baseVersion === current.bundleVersion) return current;
    if (kind === 'restore' && baseVersion === undefined) return current;
    if (kind !== 'bundle' && baseVersion !== undefined) return this.releases.getBundle(baseVersion);
    // Content that was written by hand, or exported from another server, may predate every change.
    return (await this.releases.findBundle(baseVersion)) ?? this.releases.getFirstBundle();
  }

  /** Who last changed each record since `base`. */
  private async findAuthorsSince(base: Bundle): Promise<Map<string, string>> {
    const releases = await this.listConcurrentReleases(base);
    return new Map(
      releases.flatMap(({ publisher, changedRecordIds }) =>
        changedRecordIds.map((id): [string, string] => [id, publisher]),
      ),
    );
  }

  /**
   * Content that names no release supersedes all its publisher's changes. An export supersedes its
   * publisher's bundles from the same path, or from any path if it is unedited: any other may come
   * from a colleague who shares the publisher's account.
   */
  private async listConcurrentReleases(base: Bundle): Promise<ReleaseAuthorship[]> {
    const { change } = this;
    const releases = await this.releases.listReleasesAfter(base.bundleVersion);
    if (change.baseVersion !== base.bundleVersion) {
      return releases.filter(({ publisher }) => publisher !== this.publisher);
    }
    if (change.kind !== 'bundle' || releases.length === 0) return releases;

    const isUnedited = diffContent(base, await this.validateWithMedia(change.bundle)).length === 0;
    return releases.filter(({ kind, publisher, sourcePath }) => {
      const isOwnBundle = kind === 'bundle' && publisher === this.publisher;
      const hasSamePath = sourcePath === (change.sourcePath ?? null);
      return !(isOwnBundle && (hasSamePath || isUnedited));
    });
  }

  private async mergeChange(
    base: Bundle,
    current: Bundle,
    concurrentChanges: Difference[],
  ): Promise<MergeResult> {
    const { change } = this;
    switch (change.kind) {
      case 'record':
        return mergeRecord(change, current, concurrentChanges);
      case 'tables':
        return mergeTables(change.tables, base, current, concurrentChanges);
      case 'restore': {
        const restored = await this.releases.getBundle(change.version);
        return mergeBundle(carryOverNotices(restored, current), concurrentChanges);
      }
      case 'bundle': {
        const proposed = await this.validateWithMedia(change.bundle);
        const isExport = change.baseVersion === base.bundleVersion;
        if (isExport || proposed.notices.length > 0)
          return mergeBundle(proposed, concurrentChanges);
        // Content that was not exported from here cannot have meant to end today's notices.
        return mergeBundle(
          carryOverNotices(proposed, current),
          concurrentChanges.filter(({ part }) => part !== 'notices'),
        );
      }
    }
  }
}
