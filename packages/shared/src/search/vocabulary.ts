import SearchableMap from 'minisearch/SearchableMap';
import { getConsonantKey, getSoundKey } from './phonetics';
import { getSpellings, type Word } from './tokenize';

interface Keys {
  spelling: string;
  soundKey: string;
  consonantKey: string;
}

interface Term<Value> extends Keys {
  values: Value[];
}

/** The similarity, from 0 to 1, of each term that resembles a typed word. */
type Similarities<Value> = Map<Term<Value>, number>;

type RecordSimilarity<Value> = (term: Term<Value>, similarity: number) => void;

export interface Vocabulary<Value> {
  add(word: Word, value: Value): void;
  findSimilar(word: Word): Similarities<Value>;
}

const SIMILARITY = {
  sound: 0.92,
  /** Before the error rate is subtracted. Changed vowels are usually another transliteration. */
  vowelTypo: 0.98,
  typo: 0.88,
  swappedLetters: 0.84,
  consonants: 0.68,
  twoConsonants: 0.5,
};
const DROPPED_ARTICLE_FACTOR = 0.94;
/** What a prefix loses as its length approaches zero. */
const MAX_PREFIX_PENALTY = 0.25;
const MIN_PREFIX_PENALTY = 0.04;
const MIN_APPROXIMATE_PREFIX_LENGTH = 3;

function getMaxEditDistance(key: string): number {
  if (key.length < 4) return 0;
  return key.length < 6 ? 1 : 2;
}

function getPrefixFactor(prefix: string, key: string): number {
  if (prefix.length >= key.length) return 1;
  return 1 - Math.max(MIN_PREFIX_PENALTY, MAX_PREFIX_PENALTY * (1 - prefix.length / key.length));
}

function createKeys(spelling: string): Keys {
  const soundKey = getSoundKey(spelling);
  return { spelling, soundKey, consonantKey: getConsonantKey(soundKey) };
}

function swapWithPrevious(text: string, index: number): string {
  return text.slice(0, index - 1) + text[index] + text[index - 1] + text.slice(index + 1);
}

/** Maps words to values, and finds them by prefix, sound, transliteration and edit distance. */
export function createVocabulary<Value>(): Vocabulary<Value> {
  const termsBySpelling = new Map<string, Term<Value>>();
  const termsBySound = new SearchableMap<Term<Value>[]>();
  const termsByConsonants = new SearchableMap<Term<Value>[]>();

  function createTerm(spelling: string): Term<Value> {
    const term = { ...createKeys(spelling), values: [] };
    termsBySpelling.set(spelling, term);
    termsBySound.fetch(term.soundKey, () => []).push(term);
    termsByConsonants.fetch(term.consonantKey, () => []).push(term);
    return term;
  }

  /** Returns whether any term starts with the typed spelling. */
  function matchPrefix({ spelling, soundKey }: Keys, record: RecordSimilarity<Value>): boolean {
    let isKnownPrefix = false;
    for (const term of [...termsBySound.atPrefix(soundKey).values()].flat()) {
      if (term.spelling.startsWith(spelling)) {
        isKnownPrefix = true;
        record(term, getPrefixFactor(spelling, term.spelling));
      } else if (soundKey.length >= MIN_APPROXIMATE_PREFIX_LENGTH) {
        record(term, SIMILARITY.sound * getPrefixFactor(soundKey, term.soundKey));
      }
    }
    return isKnownPrefix;
  }

  function matchConsonants({ consonantKey }: Keys, record: RecordSimilarity<Value>): void {
    if (consonantKey.length >= MIN_APPROXIMATE_PREFIX_LENGTH) {
      for (const term of [...termsByConsonants.atPrefix(consonantKey).values()].flat()) {
        record(term, SIMILARITY.consonants * getPrefixFactor(consonantKey, term.consonantKey));
      }
    } else if (consonantKey.length === 2) {
      termsByConsonants
        .get(consonantKey)
        ?.forEach((term) => record(term, SIMILARITY.twoConsonants));
    }
  }

  function matchTypos(
    { spelling, soundKey, consonantKey }: Keys,
    record: RecordSimilarity<Value>,
  ): void {
    const matches = termsBySound.fuzzyGet(soundKey, getMaxEditDistance(soundKey));
    for (const [terms, distance] of matches.values()) {
      for (const term of terms) {
        const errorRate = distance / Math.max(spelling.length, term.spelling.length);
        const base = term.consonantKey === consonantKey ? SIMILARITY.vowelTypo : SIMILARITY.typo;
        record(term, Math.min(SIMILARITY.sound, base - errorRate));
      }
    }
    // Edit distance counts two swapped letters as two typos.
    for (let index = 1; index < spelling.length; index += 1) {
      const term = termsBySpelling.get(swapWithPrevious(spelling, index));
      if (term) record(term, SIMILARITY.swappedLetters);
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
      for (const spelling of getSpellings(word)) {
        const keys = createKeys(spelling);
        const factor = spelling === word.full ? 1 : DROPPED_ARTICLE_FACTOR;
        const record: RecordSimilarity<Value> = (term, similarity) => {
          similarities.set(term, Math.max(similarity * factor, similarities.get(term) ?? 0));
        };
        const isKnownPrefix = matchPrefix(keys, record);
        // A number with a different digit is a different number.
        if (/\d/.test(spelling)) continue;
        matchConsonants(keys, record);
        if (!isKnownPrefix) matchTypos(keys, record);
      }
      return similarities;
    },
  };
}
