import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateContentTables1799400000000 implements MigrationInterface {
  readonly name = 'CreateContentTables1799400000000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE releases (
        version bigint PRIMARY KEY,
        published_at timestamptz NOT NULL,
        publisher text NOT NULL,
        kind text NOT NULL,
        summary json NOT NULL,
        changed_record_ids text[] NOT NULL,
        bundle_text text NOT NULL
      );

      CREATE FUNCTION reject_release_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN RAISE EXCEPTION 'release % is immutable', OLD.version; END
      $$;
      CREATE TRIGGER releases_are_immutable BEFORE UPDATE ON releases
        FOR EACH ROW EXECUTE FUNCTION reject_release_update();

      CREATE TABLE media_files (
        name text PRIMARY KEY,
        size_bytes integer NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE media_chunks (
        file_name text NOT NULL REFERENCES media_files ON DELETE CASCADE,
        chunk_index integer NOT NULL,
        bytes bytea NOT NULL,
        PRIMARY KEY (file_name, chunk_index)
      );
      -- Pictures and documents are compressed already.
      ALTER TABLE media_chunks ALTER COLUMN bytes SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE media_chunks, media_files, releases;
      DROP FUNCTION reject_release_update;
    `);
  }
}
