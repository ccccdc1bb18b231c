import { execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getRepositoryPath } from './paths.mjs';

type Environment = Record<string, string>;
/** `build` runs apps/api/dist, which `npm run build` makes. */
export type ApiVariant = 'source' | 'build';

export interface ApiProcess {
  url: string;
  processId: number | undefined;
  logLines: string[];
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const DEV_PUBLISHER_KEY = 'raseef-dev-key';

export function getNodeArguments(entry: 'main' | 'content-cli', variant: ApiVariant): string[] {
  return variant === 'build'
    ? [`apps/api/dist/${entry}.js`]
    : ['--import', '@swc-node/register/esm-register', `apps/api/src/${entry}.ts`];
}

export function createApiEnvironment(databaseUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    PUBLISHER_KEYS: `Developer:${createHash('sha256').update(DEV_PUBLISHER_KEY).digest('hex')}`,
    SWC_NODE_PROJECT: getRepositoryPath('apps/api/tsconfig.json'),
  };
}

/** Runs `npm run content` with `commandArguments`. A failure is reported, not thrown. */
export function runContentCommand(
  commandArguments: string[],
  databaseUrl: string,
  variant: ApiVariant,
  environment: Environment = {},
): Promise<{ exitCode: number; output: string }> {
  const cwd = getRepositoryPath('.');
  const env = {
    ...process.env,
    ...createApiEnvironment(databaseUrl),
    INIT_CWD: cwd,
    ...environment,
  };
  const nodeArguments = [...getNodeArguments('content-cli', variant), ...commandArguments];
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      nodeArguments,
      { cwd, env, maxBuffer: Infinity },
      (error, ...output) =>
        resolve({ exitCode: error ? Number(error.code ?? 1) : 0, output: output.join('') }),
    );
  });
}

/** Starts the API on a free loopback port, with a media cache of its own. */
export async function startApiProcess(
  databaseUrl: string,
  variant: ApiVariant,
  environment: Environment = {},
): Promise<ApiProcess> {
  const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'raseef-media-'));
  const child = spawn(process.execPath, getNodeArguments('main', variant), {
    cwd: getRepositoryPath('.'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...createApiEnvironment(databaseUrl),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'log',
      MEDIA_CACHE_DIRECTORY: cacheDirectory,
      ...environment,
    },
  });
  const exited = once(child, 'close').then(async ([exitCode]) => {
    await rm(cacheDirectory, { recursive: true, force: true });
    return exitCode as number | null;
  });
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /Listening on (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then((exitCode) => reject(new Error(`The API exited with code ${exitCode}`)));
  });
  return {
    url,
    processId: child.pid,
    logLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
