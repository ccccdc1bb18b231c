import { stringify } from 'safe-stable-stringify';

/** The canonical text of a bundle. Keys are sorted, so a patched copy hashes like the original. */
export function serializeBundleJson(json: unknown): string {
  return stringify(json) ?? 'null';
}
