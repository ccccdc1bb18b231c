import path from 'node:path';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function getRepositoryPath(relativePath: string): string {
  return path.join(REPOSITORY_DIRECTORY, relativePath);
}
