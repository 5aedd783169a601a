import { z } from 'zod';

import { type PlaceSearch, searchResponseSchema } from '@/lib/placeSearch/contract';
import { createPlaceSearch } from '@/lib/placeSearch/createPlaceSearch';
import { PlaceSearchError } from '@/lib/placeSearch/PlaceSearchError';

import samplePlacesFile from './samplePlaces.json';
import { placesFileSchema } from '../../server/src/placesFile';
import { createPlaceIndex } from '../../server/src/search/createPlaceIndex';

export const fakeSearchModeSchema = z.enum(['ok', 'empty', 'slow', 'offline', 'refuse']);

export type FakeSearchMode = z.infer<typeof fakeSearchModeSchema>;

export interface FakePlaceSearch extends PlaceSearch {
  /** Applies to later requests. Cached results remain, as they do when a real network changes. */
  setMode(mode: FakeSearchMode): void;
  /** Counts the searches that the cache did not answer. */
  getRequestCount(): number;
}

const sampleIndex = createPlaceIndex(placesFileSchema.parse(samplePlacesFile).places);

/** The app's client and the server's search over sample places, without HTTP between them. */
export function createFakePlaceSearch(initialMode: FakeSearchMode): FakePlaceSearch {
  let mode = initialMode;
  let requestCount = 0;

  const placeSearch = createPlaceSearch(async ({ route, query }) => {
    requestCount += 1;
    switch (mode) {
      case 'ok': {
        const places =
          route === 'near' ? sampleIndex.searchNear(query) : sampleIndex.searchRegion(query);
        return searchResponseSchema.parse({ places }).places;
      }
      case 'empty':
        return [];
      case 'slow':
        // Never settles, so the client's own timeout ends the search.
        return new Promise(() => {});
      case 'offline':
        throw new PlaceSearchError('offline', 'Fake place search mode is "offline"');
      case 'refuse':
        throw new PlaceSearchError('refused', 'Fake place search mode is "refuse"');
    }
  });

  return {
    ...placeSearch,
    setMode(nextMode) {
      mode = nextMode;
    },
    getRequestCount: () => requestCount,
  };
}
