import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeSampleContent } from '../sample-content/index.mjs';
import { runContentCommand, type ApiVariant } from './api-process.mjs';

/** Migrates the database and publishes the sample content, with dates relative to now. */
export async function publishSampleContent(
  databaseUrl: string,
  variant: ApiVariant,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'raseef-sample-'));
  try {
    await writeSampleContent(directory, new Date());
    const commandArguments = ['publish', directory, '--replace', '--as', 'Developer'];
    const result = await runContentCommand(commandArguments, databaseUrl, variant);
    if (result.exitCode !== 0) throw new Error(result.output);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
