import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { concurrently, type CloseEvent } from 'concurrently';
import { createApiEnvironment, DEV_PUBLISHER_KEY, getNodeArguments } from './api-process.mjs';
import { createDatabaseIfMissing, getDatabaseUrl, queryDatabase } from './database.mjs';
import { getRepositoryPath } from './paths.mjs';
import { publishSampleContent } from './sample-content.mjs';

export const API_PORT = 3000;
export const APP_PORT = 8081;

interface DevStackOptions {
  /** The interface that the API listens on. */
  apiHost: string;
  /** The API's address as the app sees it. */
  apiUrl: string;
  appDirectory: string;
  appUrl: string;
  expoArguments: string;
}

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that uses it, and try again.`);
  });
  await once(server.close(), 'close');
}

async function hasRelease(databaseUrl: string): Promise<boolean> {
  const [table] = await queryDatabase(databaseUrl, "SELECT to_regclass('releases') AS name");
  if (!table?.name) return false;
  return (await queryDatabase(databaseUrl, 'SELECT 1 FROM releases LIMIT 1')).length > 0;
}

async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    await setTimeout(250, undefined, { ref: false });
  }
}

async function printAddressesWhenReady({ apiUrl, appUrl }: DevStackOptions): Promise<void> {
  await waitForUrl(`http://127.0.0.1:${API_PORT}/desk/`);
  await waitForUrl(`http://localhost:${APP_PORT}/status`);
  console.log(`
  Raseef is running. Ctrl-C stops it.

  App    ${appUrl}
  Desk   http://localhost:${API_PORT}/desk/   (key: ${DEV_PUBLISHER_KEY})
  API    ${apiUrl}   (OpenAPI at /docs)
`);
}

/** Prepares the database, then runs the API, the desk's build and Expo until one of them ends. */
export async function runDevStack(options: DevStackOptions): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await assertPortIsFree(API_PORT);
  await assertPortIsFree(APP_PORT);
  if (!(await hasRelease(databaseUrl))) {
    console.log('Publishing the sample content…');
    await publishSampleContent(databaseUrl, 'source');
  }

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `node --watch --watch-preserve-output ${getNodeArguments('main', 'source').join(' ')}`,
        env: {
          ...createApiEnvironment(databaseUrl),
          HOST: options.apiHost,
          PORT: API_PORT,
          CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
          MEDIA_CACHE_DIRECTORY: getRepositoryPath('dev/.data/media'),
          DESK_DIRECTORY: getRepositoryPath('dev/.data/desk'),
          LOG_LEVEL: 'warn',
        },
      },
      {
        name: 'desk',
        command: 'vite build --watch --logLevel warn --emptyOutDir --outDir ../../dev/.data/desk',
        cwd: getRepositoryPath('apps/desk'),
      },
      {
        name: 'app',
        command: `expo start --port ${APP_PORT} ${options.expoArguments}`,
        cwd: getRepositoryPath(options.appDirectory),
        // Expo shows its QR code only when it writes straight to the terminal.
        raw: true,
        env: {
          EXPO_PUBLIC_API_URL: options.apiUrl,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          BROWSER: 'none',
        },
      },
    ],
    { cwd: getRepositoryPath('.'), killOthersOn: ['failure', 'success'] },
  );
  void printAddressesWhenReady(options);
  await result.catch((closeEvents: CloseEvent[]) => {
    const failure = closeEvents.find(({ killed, exitCode }) => !killed && exitCode !== 0);
    if (failure) throw new Error(`"${failure.command.name}" exited with ${failure.exitCode}.`);
  });
}
