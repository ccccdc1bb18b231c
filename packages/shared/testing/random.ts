import fc from 'fast-check';

/** `count` seeded integers from 0 to `length - 1`. */
export function createRandomIndexes(seed: number, count: number, length: number): number[] {
  return fc.sample(fc.noBias(fc.nat(length - 1)), { seed, numRuns: count });
}
