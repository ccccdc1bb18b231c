import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReleaseSourcePath1799420000000 implements MigrationInterface {
  readonly name = 'AddReleaseSourcePath1799420000000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE releases ADD COLUMN source_path text');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE releases DROP COLUMN source_path');
  }
}
