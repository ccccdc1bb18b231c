import type { ChangeSummary, ContentChange } from '@raseef/shared/publishing';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One publish. A trigger rejects any update. */
@Entity('releases')
export class Release {
  // The driver reads bigint as a string, and versions stay far below 2^53.
  @PrimaryColumn('bigint', { transformer: { to: (value: unknown) => value, from: Number } })
  version!: number;

  @Column('timestamptz', { name: 'published_at' })
  publishedAt!: Date;

  @Column('text')
  publisher!: string;

  @Column('text')
  kind!: ContentChange['kind'];

  /** The file or directory that a whole bundle was published from. */
  @Column('text', { name: 'source_path', nullable: true })
  sourcePath?: string | null;

  @Column('json')
  summary!: ChangeSummary;

  /** The `getDifferenceId` of each record that differs from the previous release. */
  @Column('text', { name: 'changed_record_ids', array: true })
  changedRecordIds!: string[];

  /** The exact text that `GET /bundle` serves. */
  @Column('text', { name: 'bundle_text' })
  bundleText!: string;
}
