import { getDistanceM, type LatLng } from '@/lib/geo/geometry';

import type { Place } from './placesApi';
import { expandWord, hasWordWithPrefix, splitWords } from './searchWords';

const ZIP_SUFFIX_PATTERN = /^(\d{5})[ -]?\d{1,4}$/;
const RESULT_LIMIT = 12;

export interface IndexedPlace {
  place: Place;
  nameWords: string[];
  areaWords: string[];
}

export function indexPlaces(places: readonly Place[]): IndexedPlace[] {
  return places.map((place) => ({
    place,
    nameWords: splitWords(place.name).map(expandWord),
    areaWords: splitWords(place.area),
  }));
}

/** Returns whole-name matches first, then the nearest. Packs that overlap repeat no result. */
export function findPlaces(
  index: readonly IndexedPlace[],
  query: string,
  near: LatLng | null,
): Place[] {
  const [firstWord, ...otherWords] = splitWords(query.trim().replace(ZIP_SUFFIX_PATTERN, '$1'));
  if (firstWord === undefined) return [];
  const expandedWords = [firstWord, ...otherWords].map(expandWord);
  const matches = index
    .filter(
      ({ nameWords, areaWords }) =>
        hasWordWithPrefix(nameWords, firstWord) &&
        otherWords.every((word) => hasWordWithPrefix([...nameWords, ...areaWords], word)),
    )
    .map(({ place, nameWords }) => ({
      place,
      rank: nameWords.every((word) => expandedWords.includes(word)) ? 0 : 1,
      distanceM: near ? getDistanceM(near, place) : 0,
    }))
    .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM);
  const placesByKey = new Map(matches.map(({ place }) => [JSON.stringify(place), place]));
  return [...placesByKey.values()].slice(0, RESULT_LIMIT);
}
