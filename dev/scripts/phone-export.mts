import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './expo-cli.mjs';
import { getRepositoryPath } from './paths.mjs';

export const MAX_ANDROID_BYTECODE_BYTES = 5_500_000;

export interface PhoneBundle {
  sizeBytes: number;
  /** Every module in the bundle, relative to the repository. */
  modulePaths: string[];
}

/** Exports the production bundle of one platform, which needs no native SDK. */
export function exportPhoneBundle(
  platform: 'android' | 'ios',
  extraArguments: string[] = [],
): PhoneBundle {
  const projectDirectory = getRepositoryPath('apps/mobile');
  runExpo(
    projectDirectory,
    ['export', '--platform', platform, '--source-maps', ...extraArguments],
    {
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
    },
  );
  const bundleDirectory = path.join(projectDirectory, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => !name.endsWith('.map'));
  const bundlePath = path.join(bundleDirectory, bundleName ?? '');
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { sizeBytes: statSync(bundlePath).size, modulePaths: sourceMap.sources };
}
