import { DataSource, type EntityManager } from 'typeorm';
import { getErrorMessage } from '../common/logger/error-message';
import { MediaChunk, MediaFile } from '../modules/media/media.entities';
import { Release } from '../modules/releases/release.entity';
import { CreateContentTables1799400000000 } from './migrations/1799400000000-create-content-tables';
import { AddReleaseSourcePath1799420000000 } from './migrations/1799420000000-add-release-source-path';

const ADVISORY_LOCK_IDS = { migration: 7_270_001, publishing: 7_270_002 };

/** Runs `work` in a transaction while no other process holds the lock `lockName`. */
export function runExclusively<Result>(
  dataSource: DataSource,
  lockName: keyof typeof ADVISORY_LOCK_IDS,
  work: (manager: EntityManager) => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock($1)', [ADVISORY_LOCK_IDS[lockName]]);
    return work(manager);
  });
}

/** Connects and applies the pending migrations. Several processes may do so at once. */
export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    entities: [Release, MediaFile, MediaChunk],
    migrations: [CreateContentTables1799400000000, AddReleaseSourcePath1799420000000],
    connectTimeoutMS: 5000,
    extra: { query_timeout: 20_000, keepAlive: true },
  });
  await dataSource.initialize().catch((error: unknown) => {
    const reason = getErrorMessage(error);
    throw new Error(`Cannot connect to PostgreSQL (${reason}). Start it, or correct DATABASE_URL.`);
  });
  await runExclusively(dataSource, 'migration', () => dataSource.runMigrations());
  return dataSource;
}

export function isDatabaseReachable(dataSource: DataSource): Promise<boolean> {
  return dataSource.query('SELECT 1').then(
    () => true,
    () => false,
  );
}
