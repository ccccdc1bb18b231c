import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLargeBundleJson } from '../../testing';
import { applyBundlePatch, createBundlePatchOperations, serializeBundleJson } from '.';

function applyOperations(json, operations) {
  return applyBundlePatch(JSON.stringify(json), JSON.stringify({ sha256: '', operations })).text;
}

describe('createBundlePatchOperations', () => {
  it('turns any list of records into any other', () => {
    const record = fc.record(
      { id: fc.nat(8), name: fc.string({ maxLength: 1 }), runs: fc.array(fc.array(fc.nat(3))) },
      { requiredKeys: [] },
    );
    const bundle = fc.record({ lines: fc.array(record) });
    fc.assert(
      fc.property(bundle, bundle, (previous, next) => {
        const operations = createBundlePatchOperations(previous, next);
        expect(applyOperations(previous, operations)).toBe(serializeBundleJson(next));
      }),
      { numRuns: 500 },
    );
  });

  it('needs one operation each for an insertion and a distant removal', () => {
    const previous = createLargeBundleJson();
    const next = { ...previous, articles: [{ id: 'new' }, ...previous.articles.slice(0, -1)] };
    expect(createBundlePatchOperations(previous, next)).toEqual([
      { op: 'add', path: '/articles/0', value: { id: 'new' } },
      { op: 'remove', path: `/articles/${previous.articles.length}` },
    ]);
  });
});

describe('applyBundlePatch', () => {
  it.each(['<html>', 'null', '{"sha256":""}', '{"sha256":"","operations":[null]}'])(
    'throws on the malformed patch %s',
    (patchText) => expect(() => applyBundlePatch('{}', patchText)).toThrow(),
  );

  it.each(['/fines/7/id', '/__proto__/isPolluted', '/constructor/prototype/isPolluted'])(
    'throws on the inapplicable path %s',
    (path) => {
      expect(() => applyOperations({ fines: [] }, [{ op: 'add', path, value: 1 }])).toThrow();
      expect({}).not.toHaveProperty('isPolluted');
    },
  );
});
