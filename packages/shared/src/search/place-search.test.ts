import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import spellingsByStation from './fixtures/spellings.json';
import { createPlaceSearch } from './place-search';

const bundle = createStarterBundle();
const { search } = createPlaceSearch(bundle);
const findFirstId = (text) => search(text)[0]?.stationId;

describe('createPlaceSearch', () => {
  it.each([
    ['a final ه for ة', 'العتبه', 'attaba'],
    ['a missing hamza', 'امبابه', 'imbaba'],
    ['vowel marks and tatweel', 'الدُّقِّـــي', 'dokki'],
    ['Persian letter forms', 'کوبری القبه', 'kobri-el-qobba'],
    ['an omitted word', 'عمر الخطاب', 'omar-ibn-el-khattab'],
    ['an added article', 'Al Sudan', 'sudan'],
    ['an assimilated article', 'ash-Shuhada', 'al-shohadaa'],
    ['words run together', 'babelshaaria', 'bab-el-shaaria'],
    ['a split word', 'Helio Polis', 'heliopolis'],
    ['reordered words', 'Marg New', 'new-el-marg'],
    ['generic words', 'محطة مترو الجيزة', 'giza'],
    ['a transliterated Arabic name', 'El Marg El Gedida', 'new-el-marg'],
    ['digits typed for letters', '7elwan', 'helwan'],
    ['a prefix', 'khalaf', 'khalafawy'],
    ['a typo', 'Masprro', 'maspero'],
    ['swapped letters', 'Sdaat', 'sadat'],
    ['Arabic-Indic digits', '٥٧٣٥٧', 'al-sayeda-zeinab'],
  ])('accepts %s', (_kind, text, expectedId) => {
    expect(findFirstId(text)).toBe(expectedId);
  });

  it.each([
    ['masarra', 'masarra'],
    ['maasara', 'el-maasara'],
    ['مسره', 'masarra'],
    ['معصره', 'el-maasara'],
    ['rod el farag', 'rod-el-farag'],
    ['rod el farag c', 'rod-el-farag-corridor'],
  ])('keeps similar names apart: %s', (text, expectedId) => {
    expect(findFirstId(text)).toBe(expectedId);
  });

  it('ranks a station first for each of its names and aliases', () => {
    const misses = bundle.stations.flatMap(({ id, name, nameAr, aliases = [] }) =>
      [name, nameAr, ...aliases].filter((text) => findFirstId(text) !== id),
    );
    expect(misses).toEqual([]);
  });

  it("ranks a landmark's station first for each of the landmark's names", () => {
    const misses = bundle.landmarks.flatMap(({ stationId, name, nameAr }) =>
      [name, nameAr].filter((text) => findFirstId(text) !== stationId),
    );
    expect(misses).toEqual([]);
  });

  it('ranks the right station first for 98% of model-labelled spellings', () => {
    const outcomes = Object.entries(spellingsByStation).flatMap(([stationId, spellings]) =>
      spellings.map((text) => findFirstId(text) === stationId),
    );
    expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.98);
  });

  it.each([
    ['sadat', { stationId: 'sadat', matchedBy: 'name', matchedText: 'Sadat' }],
    ['tahrir', { stationId: 'sadat', matchedBy: 'alias', matchedText: 'Tahrir' }],
    [
      'برج القاهره',
      {
        stationId: 'opera',
        matchedBy: 'landmark',
        matchedText: 'برج القاهرة',
        landmarkId: 'cairo-tower',
      },
    ],
  ])('reports what matched %s', (text, expectedMatch) => {
    expect(search(text)[0]).toEqual(expectedMatch);
  });

  it.each(['', '  ', '?!', 'zzzz', 'qwerty', 'london', '٩٩٩'])('finds nothing for "%s"', (text) => {
    expect(search(text)).toEqual([]);
  });

  it('lists each station once for any text', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const stationIds = search(text).map((match) => match.stationId);
      expect(new Set(stationIds).size).toBe(stationIds.length);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
