import {
  applyBundleDefaults,
  field,
  isPlainRecord,
  matchesFields,
  parseBundle,
  type Bundle,
  type InferRecord,
} from '@raseef/shared';
import type { BundleSource } from '../services/content-api';
import type { Services } from '../services/services';
import { listKeys, readItem, removeKeys } from '../services/storage';
import { MAX_VALUE_LENGTH, parseJson } from './record-repository';

export interface CachedContent {
  bundle: Bundle;
  source: BundleSource;
  /** When the server last confirmed that this is its newest bundle. */
  confirmedAtMs: number;
}

/** Calls must not overlap. Each rejects when storage fails. */
export interface BundleCache {
  read(): Promise<CachedContent | 'empty' | 'corrupt'>;
  /** For the version that is already stored, updates only the confirmation time and the ETag. */
  write(content: CachedContent): Promise<void>;
}

const POINTER_KEY = 'raseef/cache/pointer';
const PART_PREFIX = 'raseef/cache/part/';
const CACHE_FORMAT_VERSION = 1;

const count = field.integer({ min: 0, max: Number.MAX_SAFE_INTEGER });
const pointerFields = {
  formatVersion: field.integer({ min: CACHE_FORMAT_VERSION, max: CACHE_FORMAT_VERSION }),
  bundleVersion: count,
  partKeys: field.list(field.text, 1),
  textLength: count,
  etag: field.optional(field.text),
  confirmedAtMs: count,
  /** The app version whose `parseBundle` accepted the text. */
  validatedBy: field.markdown,
};
type Pointer = InferRecord<typeof pointerFields>;

/** Never splits a surrogate pair, whose halves would not survive conversion to UTF-8. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_VALUE_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

export function createBundleCache({ storage, system }: Services): BundleCache {
  async function readPointer(): Promise<Pointer | undefined> {
    const pointer = parseJson(await readItem(storage, POINTER_KEY));
    return matchesFields(pointerFields, pointer) ? pointer : undefined;
  }

  async function removePartsExcept(partKeys: string[]): Promise<void> {
    const storedKeys = await listKeys(storage, PART_PREFIX);
    await removeKeys(
      storage,
      storedKeys.filter((key) => !partKeys.includes(key)),
    );
  }

  async function writeParts(text: string): Promise<string[]> {
    const generation = system.createUuid();
    const entries = splitText(text).map((part, index): [string, string] => [
      `${PART_PREFIX}${generation}/${index}`,
      part,
    ]);
    const partKeys = entries.map(([key]) => key);
    try {
      for (const entry of entries) await storage.multiSet([entry]);
    } catch (error) {
      // On a full device, the rider's own records need the space back.
      await removeKeys(storage, partKeys);
      throw error;
    }
    return partKeys;
  }

  function restoreBundle(text: string, pointer: Pointer): Bundle | undefined {
    const json = text.length === pointer.textLength ? parseJson(text) : undefined;
    if (!isPlainRecord(json)) return undefined;
    if (pointer.validatedBy === system.appVersion) return applyBundleDefaults(json);
    const result = parseBundle(json);
    return result.ok ? result.bundle : undefined;
  }

  return {
    async read() {
      const pointer = await readPointer();
      if (!pointer) return 'empty';
      const text = (await Promise.all(pointer.partKeys.map((key) => readItem(storage, key)))).join(
        '',
      );
      const bundle = restoreBundle(text, pointer);
      if (bundle)
        return {
          bundle,
          source: { text, etag: pointer.etag },
          confirmedAtMs: pointer.confirmedAtMs,
        };
      await removeKeys(storage, [POINTER_KEY]);
      return 'corrupt';
    },

    // The parts get new keys and the pointer is switched last, so the previous bundle stays readable
    // if the app is killed at any step.
    async write({ bundle, source, confirmedAtMs }) {
      const previous = await readPointer();
      if (previous && previous.bundleVersion > bundle.bundleVersion) return;
      const isStored =
        previous?.bundleVersion === bundle.bundleVersion &&
        previous.textLength === source.text.length;
      if (!isStored) await removePartsExcept(previous?.partKeys ?? []);
      const pointer: Pointer = {
        formatVersion: CACHE_FORMAT_VERSION,
        bundleVersion: bundle.bundleVersion,
        partKeys: isStored ? previous.partKeys : await writeParts(source.text),
        textLength: source.text.length,
        etag: source.etag,
        confirmedAtMs,
        validatedBy: system.appVersion,
      };
      await storage.multiSet([[POINTER_KEY, JSON.stringify(pointer)]]);
      if (!isStored) await removePartsExcept(pointer.partKeys);
    },
  };
}
