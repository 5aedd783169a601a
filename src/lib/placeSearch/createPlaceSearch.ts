import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '../geo';
import {
  type NearQuery,
  type Place,
  type PlaceSearch,
  type RegionQuery,
  SEARCH_CACHE_TTL_MS,
} from './contract';
import { PlaceSearchError } from './PlaceSearchError';

export const SEARCH_TIMEOUT_MS = 10_000;

/** Three decimals are about 100 m, which does not identify a building. */
const SENT_COORDINATE_DECIMAL_COUNT = 3;

export type SearchRequest =
  { route: 'near'; query: NearQuery } | { route: 'region'; query: RegionQuery };

/** Delivers one request, and rejects with `PlaceSearchError`. */
type SearchTransport = (request: SearchRequest, signal: AbortSignal) => Promise<Place[]>;

/** Adds the cache, the timeout, coordinate rounding and distances to a transport. */
export function createPlaceSearch(sendRequest: SearchTransport): PlaceSearch {
  const cache = new Map<string, { places: Place[]; expiresAt: number }>();

  async function loadPlaces(request: SearchRequest): Promise<Place[]> {
    for (const [key, { expiresAt }] of cache) {
      if (expiresAt <= Date.now()) cache.delete(key);
    }
    const cacheKey = JSON.stringify(request);
    const cacheEntry = cache.get(cacheKey);
    if (cacheEntry) return cacheEntry.places;

    const places = await sendWithTimeout(sendRequest, request);
    cache.set(cacheKey, { places, expiresAt: Date.now() + SEARCH_CACHE_TTL_MS });
    return places;
  }

  return {
    searchRegion(prefectureCode, city, kind) {
      const query = { prefectureCode, city: city?.trim() || undefined, kind };
      return loadPlaces({ route: 'region', query });
    },

    async searchNear(lat, lng, kind) {
      const query = { lat: roundCoordinate(lat), lng: roundCoordinate(lng), kind };
      return sortByDistance(await loadPlaces({ route: 'near', query }), { lat, lng });
    },
  };
}

function sendWithTimeout(sendRequest: SearchTransport, request: SearchRequest): Promise<Place[]> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    // The timer rejects directly: on Android, Expo's response.text() never settles after an abort.
    const timer = setTimeout(() => {
      reject(new PlaceSearchError('timeout', `Place search exceeded ${SEARCH_TIMEOUT_MS} ms`));
      controller.abort();
    }, SEARCH_TIMEOUT_MS);

    sendRequest(request, controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(SENT_COORDINATE_DECIMAL_COUNT));
}

/** Returns copies of `places` with `distanceM` measured from `origin`, nearest first. */
function sortByDistance(places: Place[], origin: Coordinate): Place[] {
  const ruler = new CheapRuler(origin.lat, 'meters');
  return places
    .map((place) => ({
      ...place,
      distanceM: Math.round(ruler.distance([origin.lng, origin.lat], [place.lng, place.lat])),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
