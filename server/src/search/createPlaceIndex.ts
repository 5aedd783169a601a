import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { createPrefectureSearch } from './createPrefectureSearch';
import { type Coordinate, PREFECTURE_COUNT } from '../../../src/lib/geo';
import {
  MAX_RESULT_COUNT,
  NEAR_RADIUS_KM,
  type NearQuery,
  type RegionQuery,
} from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

const KD_TREE_NODE_SIZE = 16;

export interface PlaceIndex {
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
    searchNear: (query) => nearSearches[query.kind ?? 'all'](query),
    searchRegion: ({ prefectureCode, city, kind }) =>
      prefectureSearches[prefectureCode - 1]?.(city, kind) ?? [],
  };
}

function createNearSearch(places: StoredPlace[]): (origin: Coordinate) => StoredPlace[] {
  const tree = new KDBush(places.length, KD_TREE_NODE_SIZE);
  for (const place of places) tree.add(place.lng, place.lat);
  tree.finish();

  return ({ lat, lng }) =>
    around(tree, lng, lat, MAX_RESULT_COUNT, NEAR_RADIUS_KM)
      .map((placeIndex) => places[placeIndex])
      .filter((place) => place !== undefined);
}
