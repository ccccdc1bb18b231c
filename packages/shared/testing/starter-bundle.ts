import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBundle, type Bundle } from '../src';

// Jest compiles to CommonJS and Vitest to ES modules, so neither __dirname nor import.meta serves both.
function findContentDirectory(directory = process.cwd()): string {
  const contentDirectory = path.join(directory, 'content');
  if (existsSync(path.join(contentDirectory, 'stations.json'))) return contentDirectory;
  if (directory === path.dirname(directory)) throw new Error('content/stations.json not found');
  return findContentDirectory(path.dirname(directory));
}

/** A fresh, mutable copy of the starter content as bundle JSON. */
export function createStarterBundleJson(overrides: Record<string, unknown> = {}) {
  const contentDirectory = findContentDirectory();
  const entries = readdirSync(contentDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(contentDirectory, fileName), 'utf8')),
    ]);
  return {
    bundleVersion: 4,
    publishedAt: '2027-01-01T08:00:00Z',
    ...Object.fromEntries(entries),
    ...overrides,
  };
}

export function parseBundleOrThrow(json: unknown): Bundle {
  const result = parseBundle(json);
  if (!result.ok) throw new Error(`Invalid bundle: ${JSON.stringify(result.problems.slice(0, 5))}`);
  return result.bundle;
}

export function createStarterBundle(overrides: Record<string, unknown> = {}): Bundle {
  return parseBundleOrThrow(createStarterBundleJson(overrides));
}
