import { createPatch, type Operation, type Pointer } from 'rfc6902';
import { isPlainRecord } from '../bundle';
import { serializeBundleJson } from './serialize';

function getItemIdentity(item: unknown): string {
  return serializeBundleJson(isPlainRecord(item) && 'id' in item ? item.id : item);
}

function mapLastIndexes(identities: string[]): Map<string | undefined, number> {
  return new Map(identities.map((identity, index) => [identity, index]));
}

/** Aligns items by identity in linear time. The library's own array diff is quadratic. */
function diffArrays(previous: unknown[], next: unknown[], arrayPath: string): Operation[] {
  const previousIdentities = previous.map(getItemIdentity);
  const nextIdentities = next.map(getItemIdentity);
  const lastPreviousIndexes = mapLastIndexes(previousIdentities);
  const operations: Operation[] = [];
  let previousIndex = 0;
  let nextIndex = 0;

  while (previousIndex < previous.length || nextIndex < next.length) {
    const path = `${arrayPath}/${nextIndex}`;
    const identity = nextIdentities[nextIndex];
    const isKeptLater = (lastPreviousIndexes.get(identity) ?? -1) > previousIndex;
    if (previousIdentities[previousIndex] === identity) {
      for (const nested of createBundlePatchOperations(previous[previousIndex], next[nextIndex])) {
        operations.push({ ...nested, path: path + nested.path });
      }
      previousIndex += 1;
      nextIndex += 1;
    } else if (nextIndex === next.length || isKeptLater) {
      operations.push({ op: 'remove', path });
      previousIndex += 1;
    } else {
      operations.push({ op: 'add', path, value: next[nextIndex] });
      nextIndex += 1;
    }
  }
  return operations;
}

/** The RFC 6902 operations that turn `previousJson` into `nextJson`. */
export function createBundlePatchOperations(previousJson: unknown, nextJson: unknown): Operation[] {
  return createPatch(previousJson, nextJson, (previous: unknown, next: unknown, path: Pointer) =>
    Array.isArray(previous) && Array.isArray(next)
      ? diffArrays(previous, next, path.toString())
      : undefined,
  );
}
