import SearchableMap from 'minisearch/SearchableMap';
import { getConsonantKey, getSoundKey } from './phonetics';
import { getSpellings, type Word } from './tokenize';

interface Term<Value> {
  spelling: string;
  soundKey: string;
  consonantKey: string;
  values: Value[];
}

/** The similarity, from 0 to 1, of each term that resembles a typed word. */
type Similarities<Value> = Map<Term<Value>, number>;

export interface Vocabulary<Value> {
  add(word: Word, value: Value): void;
  findSimilar(word: Word): Similarities<Value>;
}

const SIMILARITY = { spelling: 1, sound: 0.92, consonants: 0.66 };
/** What a prefix loses as its length approaches zero. */
const MAX_PREFIX_PENALTY = 0.25;
const MIN_PREFIX_PENALTY = 0.04;
/** A typo that leaves the consonants intact is more likely to be another transliteration. */
const SAME_CONSONANTS_BONUS = 0.1;
const MIN_CONSONANT_KEY_LENGTH = 2;
const MIN_APPROXIMATE_PREFIX_LENGTH = 3;

function getMaxEditDistance(key: string): number {
  if (key.length < 4) return 0;
  return key.length < 6 ? 1 : 2;
}

function getPrefixFactor(prefix: string, key: string): number {
  if (prefix.length >= key.length) return 1;
  return 1 - Math.max(MIN_PREFIX_PENALTY, MAX_PREFIX_PENALTY * (1 - prefix.length / key.length));
}

function getTypoFactor(editDistance: number, key: string): number {
  return 0.95 - editDistance / key.length;
}

/** Maps words to values, and finds them by prefix, sound, transliteration and edit distance. */
export function createVocabulary<Value>(): Vocabulary<Value> {
  const termsBySpelling = new Map<string, Term<Value>>();
  const termsBySound = new SearchableMap<Term<Value>[]>();
  const termsByConsonants = new SearchableMap<Term<Value>[]>();

  function createTerm(spelling: string): Term<Value> {
    const soundKey = getSoundKey(spelling);
    const term = { spelling, soundKey, consonantKey: getConsonantKey(soundKey), values: [] };
    termsBySpelling.set(spelling, term);
    termsBySound.fetch(soundKey, () => []).push(term);
    termsByConsonants.fetch(term.consonantKey, () => []).push(term);
    return term;
  }

  function collectSimilar(spelling: string, similarities: Similarities<Value>): void {
    const soundKey = getSoundKey(spelling);
    const consonantKey = getConsonantKey(soundKey);
    const record = (term: Term<Value>, similarity: number): void => {
      if (similarity > (similarities.get(term) ?? 0)) similarities.set(term, similarity);
    };

    let isKnownPrefix = false;
    for (const terms of termsBySound.atPrefix(soundKey).values()) {
      for (const term of terms) {
        if (term.spelling.startsWith(spelling)) {
          isKnownPrefix = true;
          record(term, SIMILARITY.spelling * getPrefixFactor(spelling, term.spelling));
        } else if (soundKey.length >= MIN_APPROXIMATE_PREFIX_LENGTH) {
          record(term, SIMILARITY.sound * getPrefixFactor(soundKey, term.soundKey));
        }
      }
    }
    // A number with a different digit is a different number.
    if (/\d/.test(spelling)) return;

    if (consonantKey.length >= MIN_APPROXIMATE_PREFIX_LENGTH) {
      for (const terms of termsByConsonants.atPrefix(consonantKey).values()) {
        for (const term of terms) {
          record(term, SIMILARITY.consonants * getPrefixFactor(consonantKey, term.consonantKey));
        }
      }
    } else if (consonantKey.length >= MIN_CONSONANT_KEY_LENGTH) {
      for (const term of termsByConsonants.get(consonantKey) ?? []) {
        record(term, SIMILARITY.consonants);
      }
    }
    if (isKnownPrefix) return;

    for (const [terms, distance] of termsBySound
      .fuzzyGet(soundKey, getMaxEditDistance(soundKey))
      .values()) {
      for (const term of terms) {
        const bonus =
          distance > 0 && term.consonantKey === consonantKey ? SAME_CONSONANTS_BONUS : 0;
        record(term, SIMILARITY.sound * getTypoFactor(distance, soundKey) + bonus);
      }
    }
  }

  return {
    add(word, value) {
      for (const spelling of getSpellings(word)) {
        (termsBySpelling.get(spelling) ?? createTerm(spelling)).values.push(value);
      }
    },
    findSimilar(word) {
      const similarities: Similarities<Value> = new Map();
      for (const spelling of getSpellings(word)) collectSimilar(spelling, similarities);
      return similarities;
    },
  };
}
