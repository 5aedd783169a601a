import { createNearSearch } from './createNearSearch';
import { createPrefectureSearch } from './createPrefectureSearch';
import { PREFECTURE_COUNT } from '../../../src/lib/geo';
import {
  MAX_RESULT_COUNT,
  NEAR_RADIUS_KM,
  type NearQuery,
  type RegionQuery,
} from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

interface PlaceIndex {
  searchNear(query: NearQuery): StoredPlace[];
  searchRegion(query: RegionQuery): StoredPlace[];
}

/** The app's fake runs this directory on Hermes, so it uses no Node API. */
export function createPlaceIndex(places: StoredPlace[]): PlaceIndex {
  // With one tree for each kind, a search for the rarer kind does not visit the other.
  const nearSearches = {
    all: createNearSearch(places),
    onsen: createNearSearch(places.filter((place) => place.kind === 'onsen')),
    sento: createNearSearch(places.filter((place) => place.kind === 'sento')),
  };
  const prefectureSearches = Array.from({ length: PREFECTURE_COUNT }, (_, index) =>
    createPrefectureSearch(
      index + 1,
      places.filter((place) => place.prefectureCode === index + 1),
    ),
  );

  return {
    searchNear: (query) =>
      nearSearches[query.kind ?? 'all'](query, NEAR_RADIUS_KM, MAX_RESULT_COUNT),
    searchRegion: ({ prefectureCode, city, kind }) =>
      prefectureSearches[prefectureCode - 1]?.(city, kind) ?? [],
  };
}
