import { memoizeByBundle, type Landmark, type Station } from '../bundle';
import { createMatcher, weighTexts, type SearchEntry, type TextSearch } from './text-search';
import { tokenize, type Word } from './tokenize';

export interface PlaceMatch {
  stationId: string;
  matchedBy: 'name' | 'alias' | 'landmark';
  matchedText: string;
  landmarkId?: string;
}

type Place = Station | Landmark;

const WEIGHTS: Record<PlaceMatch['matchedBy'], number> = { name: 1, alias: 0.96, landmark: 0.86 };
/** Words that riders add to any station's name. */
const GENERIC_WORD = /^(?:metro|subway|station|stn|mah?att?[ae][th]?|محطه|مترو|انفاق)$/;

function removeGenericWords(words: Word[]): Word[] {
  const specificWords = words.filter((word) => !GENERIC_WORD.test(word.stem));
  return specificWords.length > 0 ? specificWords : words;
}

function createEntry(place: Place): SearchEntry<Place> {
  const names = [place.name, place.nameAr];
  if ('stationId' in place) return { item: place, texts: weighTexts(names, WEIGHTS.landmark) };
  const aliases = weighTexts(place.aliases ?? [], WEIGHTS.alias);
  return { item: place, texts: [...weighTexts(names, WEIGHTS.name), ...aliases] };
}

function createPlaceMatch(place: Place, matchedText: string): PlaceMatch {
  if ('stationId' in place) {
    return { stationId: place.stationId, matchedBy: 'landmark', matchedText, landmarkId: place.id };
  }
  const isName = matchedText === place.name || matchedText === place.nameAr;
  return { stationId: place.id, matchedBy: isName ? 'name' : 'alias', matchedText };
}

/** Finds stations by name, alias or landmark, in either script. Each station appears once. */
export const createPlaceSearch = memoizeByBundle((bundle): TextSearch<PlaceMatch> => {
  const findMatches = createMatcher([...bundle.stations, ...bundle.landmarks].map(createEntry));
  return {
    search(text) {
      const matchesByStation = new Map<string, PlaceMatch>();
      for (const match of findMatches(removeGenericWords(tokenize(text)))) {
        const placeMatch = createPlaceMatch(match.entry.item, match.text);
        if (!matchesByStation.has(placeMatch.stationId)) {
          matchesByStation.set(placeMatch.stationId, placeMatch);
        }
      }
      return [...matchesByStation.values()];
    },
  };
});
