import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

interface Publisher {
  name: string;
  keyHash: Buffer;
}

const NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ._@-]{0,59}$/u;

/** One entry of `PUBLISHER_KEYS`: a name, a colon and the key's hex SHA-256 digest. */
export const publisherEntrySchema = z
  .string()
  .regex(/^[^:]+:[\da-f]{64}$/, 'each entry must be NAME:HASH, as "content create-key" prints it')
  .transform((entry): Publisher => {
    const [name = '', hexHash = ''] = entry.split(':');
    return { name, keyHash: Buffer.from(hexHash, 'hex') };
  });

// A key holds 256 random bits, so it needs no salt and no slow hash.
function hashKey(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

export function createPublisherKey(): string {
  return `raseef_${randomBytes(32).toString('hex')}`;
}

export function formatPublisherEntry(name: string, key: string): string {
  if (!NAME_PATTERN.test(name)) {
    throw new Error(`name must be 1 to 60 letters, digits, spaces or "._@-", received "${name}"`);
  }
  return `${name}:${hashKey(key).toString('hex')}`;
}

/** Compares with every publisher in constant time, so the duration reveals nothing about `key`. */
export function findPublisherName(publishers: Publisher[], key: string): string | undefined {
  const keyHash = hashKey(key);
  return publishers.filter((publisher) => timingSafeEqual(publisher.keyHash, keyHash))[0]?.name;
}
