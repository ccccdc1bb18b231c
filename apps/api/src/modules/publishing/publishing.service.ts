import { Injectable } from '@nestjs/common';
import {
  createPreview,
  diffContent,
  getDifferenceId,
  summarizeDifferences,
  type ContentChange,
  type Preview,
  type PublishResult,
} from '@raseef/shared/publishing';
import { DataSource, type EntityManager } from 'typeorm';
import { runExclusively } from '../../database/data-source';
import { ReleaseEvents } from '../releases/release-events';
import { ReleaseStore } from '../releases/release-store';
import { ChangeResolver } from './change-resolver';

const MAX_HISTORY_DIFFERENCES = 50;

async function createRelease(
  manager: EntityManager,
  change: ContentChange,
  publisher: string,
): Promise<PublishResult> {
  // A publisher whose network drops must not hold the lock against a closure.
  await manager.query("SET LOCAL idle_in_transaction_session_timeout = '15s'");
  const publishedAt = new Date();
  const resolver = new ChangeResolver(manager, change, publisher);
  const { current, next, nextText } = await resolver.resolveChange(publishedAt);
  const differences = diffContent(current, next);
  // Whole content and restores always make a release: after a database restore, phones need one.
  const isEdit = change.kind === 'record' || change.kind === 'tables';
  if (current && isEdit && differences.length === 0) {
    return { version: current.bundleVersion, isNewRelease: false };
  }
  await new ReleaseStore(manager).insertRelease({
    version: next.bundleVersion,
    publishedAt,
    publisher,
    kind: change.kind,
    sourcePath: change.kind === 'bundle' ? change.sourcePath : undefined,
    summary: summarizeDifferences(differences, current, next, MAX_HISTORY_DIFFERENCES),
    changedRecordIds: differences.map(getDifferenceId),
    bundleText: nextText,
  });
  return { version: next.bundleVersion, isNewRelease: true };
}

/** The one path for every change, from the desk and from the command line. */
@Injectable()
export class PublishingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly events: ReleaseEvents,
  ) {}

  async previewChange(change: ContentChange, publisher: string): Promise<Preview> {
    const now = new Date();
    const resolver = new ChangeResolver(this.dataSource.manager, change, publisher);
    const { current, next } = await resolver.resolveChange(now);
    return createPreview(current, next, now);
  }

  /** A release is one row written in one transaction, so a failure leaves nothing behind. */
  async publishChange(change: ContentChange, publisher: string): Promise<PublishResult> {
    const result = await runExclusively(this.dataSource, 'publishing', (manager) =>
      createRelease(manager, change, publisher),
    );
    await this.events.announceRelease();
    return result;
  }
}
