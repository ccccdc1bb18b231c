import fc from 'fast-check';

type Container = Record<string, unknown>;

const REPLACEMENT_VALUES = [
  undefined,
  null,
  '',
  ' ',
  'x',
  -1,
  0,
  0.5,
  1e21,
  true,
  [],
  [[]],
  [null],
  {},
  '2027-02-30',
  'javascript:alert(1)',
  '__proto__',
  'constructor',
];

function collectSlots(value: unknown): [Container, string][] {
  if (typeof value !== 'object' || value === null) return [];
  const container = value as Container;
  return Object.keys(container).flatMap((key): [Container, string][] => [
    [container, key],
    ...collectSlots(container[key]),
  ]);
}

/** Generates copies of `json` in which one to three values are removed, replaced or copied from elsewhere. */
export function createMutationArbitrary(json: unknown) {
  const text = JSON.stringify(json);
  const slotIndex = fc.noBias(fc.nat(collectSlots(json).length - 1));
  const mutation = fc.record({
    targetIndex: slotIndex,
    sourceIndex: slotIndex,
    operation: fc.constantFrom('replace', 'copy', 'remove'),
    replacement: fc.constantFrom<unknown>(...REPLACEMENT_VALUES),
  });
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const copy: unknown = JSON.parse(text);
    const slots = collectSlots(copy);
    for (const { targetIndex, sourceIndex, operation, replacement } of mutations) {
      const [container, key] = slots[targetIndex] as [Container, string];
      // A value from a field of the same name is often valid, which exercises the relations.
      const sources = slots.filter(([, sourceKey]) => sourceKey === key);
      const [source] = sources[sourceIndex % sources.length] as [Container, string];
      if (operation === 'remove' && Array.isArray(container)) container.splice(Number(key), 1);
      else container[key] = structuredClone(operation === 'copy' ? source[key] : replacement);
    }
    return JSON.parse(JSON.stringify(copy));
  });
}
