import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isPlainRecord } from '@raseef/shared';
import {
  createSizeError,
  PublishingError,
  SIZE_LIMITS,
  type JsonRecord,
} from '@raseef/shared/publishing';
import { getErrorMessage } from '../common/logger/error-message';
import { decodeUtf8 } from '../modules/tables/decode-utf8';

/** Indentation and escapes make a file larger than the bundle in it, which is measured later. */
const MAX_JSON_FILE_BYTES = 8 * SIZE_LIMITS.bundle;

/** npm runs scripts in the package's directory, and records the user's own in INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const message = getErrorMessage(error).replace(
      /at position (\d+).*/,
      (_, position: string) => `at line ${text.slice(0, Number(position)).split('\n').length}`,
    );
    throw new Error(`This is not valid JSON: ${message}`);
  }
}

export async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    if ((await stat(filePath)).size > MAX_JSON_FILE_BYTES) throw createSizeError('bundle');
    return parseJson(decodeUtf8(await readFile(filePath)));
  } catch (error) {
    const message = getErrorMessage(error);
    const knownText = error instanceof PublishingError ? error.details[0]?.text : undefined;
    const text = knownText ?? { en: message, ar: message };
    throw new PublishingError('unreadableFile', [{ path: path.basename(filePath), text }]);
  }
}

export async function readJsonObject(filePath: string): Promise<JsonRecord> {
  const json = await readJsonFile(filePath);
  if (!isPlainRecord(json)) throw new Error(`${filePath} must hold one JSON object.`);
  return json;
}

export async function writeOutputFile(
  filePath: string,
  data: Parameters<typeof writeFile>[1],
): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

export function formatJson(json: unknown): string {
  return `${JSON.stringify(json, null, 2)}\n`;
}

/** The release that exported JSON began from. */
export function findExportedVersion({ bundleVersion }: JsonRecord): number | undefined {
  return Number.isSafeInteger(bundleVersion) ? (bundleVersion as number) : undefined;
}
