import { execFileSync } from 'node:child_process';
import { getRepositoryPath } from './paths.mjs';

/** Runs one Expo CLI command to its end, without contacting Expo's servers. Throws if it fails. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync(
    process.execPath,
    [getRepositoryPath('node_modules/expo/bin/cli'), ...commandArguments],
    {
      cwd: projectDirectory,
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environment,
      },
    },
  );
}
