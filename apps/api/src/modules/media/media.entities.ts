import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('media_files')
export class MediaFile {
  /** The digest of the content and the extension of its type. */
  @PrimaryColumn('text')
  name!: string;

  @Column('integer', { name: 'size_bytes' })
  sizeBytes!: number;
}

/** Files are stored in chunks, so that none is ever held in memory whole. */
@Entity('media_chunks')
export class MediaChunk {
  @PrimaryColumn('text', { name: 'file_name' })
  fileName!: string;

  @PrimaryColumn('integer', { name: 'chunk_index' })
  chunkIndex!: number;

  @Column('bytea')
  bytes!: Buffer;
}
