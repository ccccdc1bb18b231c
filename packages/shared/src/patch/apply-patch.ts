import { applyPatch, type Operation } from 'rfc6902';
import { isPlainRecord } from '../bundle';
import { serializeBundleJson } from './serialize';

/** The body of `GET /bundle/patch/:fromVersion`. */
export interface BundlePatch {
  /** The hex SHA-256 digest of the patched bundle's canonical UTF-8 text. */
  sha256: string;
  operations: Operation[];
}

// `copy` is excluded: a short patch of copies can double the document's size many times.
const SUPPORTED_OPERATIONS: unknown[] = ['add', 'remove', 'replace'];

function isBundlePatch(json: unknown): json is BundlePatch {
  return (
    isPlainRecord(json) &&
    typeof json.sha256 === 'string' &&
    Array.isArray(json.operations) &&
    json.operations.every((item) => isPlainRecord(item) && SUPPORTED_OPERATIONS.includes(item.op))
  );
}

/**
 * Applies `patchText` to `cachedText`, and throws if it is malformed or inapplicable. The caller
 * compares the digest of `text` with `expectedSha256` and validates it.
 */
export function applyBundlePatch(
  cachedText: string,
  patchText: string,
): { text: string; expectedSha256: string } {
  const patch: unknown = JSON.parse(patchText);
  if (!isBundlePatch(patch)) {
    throw new Error('patchText must hold sha256 and a list of add, remove or replace operations');
  }
  const json: unknown = JSON.parse(cachedText);
  const failure = applyPatch(json, patch.operations).find((result) => result !== null);
  if (failure) throw new Error(`patchText does not apply to cachedText: ${failure.message}`);
  return { text: serializeBundleJson(json), expectedSha256: patch.sha256 };
}
