import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { createTextSearch } from './text-search';

const { fines } = createStarterBundle();
const fineSearch = createTextSearch(fines, (fine) => [
  fine.violation,
  fine.violationAr,
  fine.note,
  String(fine.amountEGP),
]);
const findFineIds = (text) => fineSearch.search(text).map((fine) => fine.id);

describe('createTextSearch', () => {
  it.each(['smoking', 'smok', 'smokng', 'تدخين', 'التدخين'])(
    'finds only one fine for %s',
    (text) => {
      expect(findFineIds(text)).toEqual(['smoking']);
    },
  );

  it('finds every item that contains a word', () => {
    const expectedIds = fines
      .filter((fine) => fine.violation.includes('ticket'))
      .map(({ id }) => id);
    expect(findFineIds('ticket').sort()).toEqual(expectedIds.sort());
  });

  it.each(['1050', '1,050', '١٠٥٠'])('finds the amount %s', (text) => {
    expect(findFineIds(text)).toEqual(['over-70-pass-misuse']);
  });

  it('does not treat a different number as a typo', () => {
    expect(new Set(fineSearch.search('50').map((fine) => fine.amountEGP))).toEqual(new Set([50]));
  });

  it("combines words from an item's different texts", () => {
    expect(findFineIds('begging 250')).toEqual(['begging']);
  });

  it.each(['ECM-12/2027', 'ecm12', 'ECM ١٢', '12/2027'])('finds a reference by %s', (text) => {
    const { search } = createTextSearch(
      ['ECM-15/2027', 'ECM-12/2027', 'ECM-21/2026'],
      (reference) => [reference],
    );
    expect(search(text)).toEqual(['ECM-12/2027']);
  });
});
