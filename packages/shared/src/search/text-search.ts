import { joinWords, tokenize, type Word } from './tokenize';
import { createVocabulary, type Vocabulary } from './vocabulary';

export interface TextSearch<Item> {
  /** The items that match `text`, best first. Text with no letter or digit matches none. */
  search(text: string): Item[];
}

interface WeightedText {
  text: string;
  /** Multiplies the score of a match in `text`. */
  weight: number;
}

export interface SearchEntry<Item> {
  item: Item;
  texts: WeightedText[];
}

interface Match<Item> {
  entry: SearchEntry<Item>;
  /** The text that best matches the whole query, or else its first matching word. */
  text: string;
  score: number;
}

interface Occurrence<Item> extends WeightedText {
  entry: SearchEntry<Item>;
}

const MIN_WORD_WEIGHT = 0.84;
const FIRST_WORD_BONUS = 0.02;
/** The least that the scores of all typed words must add up to. */
const MIN_TOTAL_SCORE = 0.52;
/** Matches that score below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.68;

export function weighTexts(texts: readonly (string | undefined)[], weight: number): WeightedText[] {
  return texts.flatMap((text) => (text ? [{ text, weight }] : []));
}

/** A word counts for less than a whole text, and for less in a long text than in a short one. */
function getWordWeight(index: number, wordCount: number): number {
  return MIN_WORD_WEIGHT + (1 - MIN_WORD_WEIGHT) / wordCount + (index === 0 ? FIRST_WORD_BONUS : 0);
}

function buildVocabulary<Item>(
  entries: readonly SearchEntry<Item>[],
): Vocabulary<Occurrence<Item>> {
  const vocabulary = createVocabulary<Occurrence<Item>>();
  for (const entry of entries) {
    for (const { text, weight } of entry.texts) {
      const words = tokenize(text);
      vocabulary.add(joinWords(words), { entry, text, weight });
      if (words.length === 1) continue;
      words.forEach((word, index) => {
        vocabulary.add(word, { entry, text, weight: weight * getWordWeight(index, words.length) });
      });
    }
  }
  return vocabulary;
}

function keepBest<Item>(matches: Map<SearchEntry<Item>, Match<Item>>, match: Match<Item>): void {
  if (match.score > (matches.get(match.entry)?.score ?? 0)) matches.set(match.entry, match);
}

function matchWord<Item>(
  vocabulary: Vocabulary<Occurrence<Item>>,
  word: Word,
): Map<SearchEntry<Item>, Match<Item>> {
  const matches = new Map<SearchEntry<Item>, Match<Item>>();
  for (const [term, similarity] of vocabulary.findSimilar(word)) {
    for (const { entry, text, weight } of term.values) {
      keepBest(matches, { entry, text, score: similarity * weight });
    }
  }
  return matches;
}

/** Scores each entry by the mean of its best score for each word, in any of its texts. */
function matchEachWord<Item>(
  vocabulary: Vocabulary<Occurrence<Item>>,
  words: readonly Word[],
): Iterable<Match<Item>> {
  const totals = new Map<SearchEntry<Item>, Match<Item>>();
  for (const word of words) {
    for (const { entry, text, score } of matchWord(vocabulary, word).values()) {
      const total = totals.get(entry) ?? { entry, text, score: 0 };
      total.score += score / words.length;
      totals.set(entry, total);
    }
  }
  return totals.values();
}

/** Indexes `entries`, and returns a function that ranks them against words. */
export function createMatcher<Item>(
  entries: readonly SearchEntry<Item>[],
): (words: readonly Word[]) => Match<Item>[] {
  const vocabulary = buildVocabulary(entries);
  return (words) => {
    if (words.length === 0) return [];
    const matches = matchWord(vocabulary, joinWords(words));
    if (words.length > 1) {
      for (const match of matchEachWord(vocabulary, words)) keepBest(matches, match);
    }
    const candidates = [...matches.values()];
    const bestScore = candidates.reduce((best, match) => Math.max(best, match.score), 0);
    const minScore = Math.max(MIN_TOTAL_SCORE / words.length, bestScore * MIN_RELATIVE_SCORE);
    return candidates.filter((match) => match.score >= minScore).sort((a, b) => b.score - a.score);
  };
}

export function createTextSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | undefined)[],
): TextSearch<Item> {
  const findMatches = createMatcher(
    items.map((item) => ({ item, texts: weighTexts(getTexts(item), 1) })),
  );
  return { search: (text) => findMatches(tokenize(text)).map((match) => match.entry.item) };
}
