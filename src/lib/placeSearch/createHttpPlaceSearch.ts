import { type Place, type PlaceSearch, SEARCH_PATHS, searchResponseSchema } from './contract';
import { createPlaceSearch, type SearchRequest } from './createPlaceSearch';
import { PlaceSearchError } from './PlaceSearchError';

/** `baseUrl` is empty in a build without EXPO_PUBLIC_PLACE_SEARCH_URL; every search then fails. */
export function createHttpPlaceSearch(baseUrl: string): PlaceSearch {
  return createPlaceSearch(async (request, signal) => {
    if (baseUrl === '') throw new PlaceSearchError('refused', 'Place search baseUrl is empty');

    const response = await fetch(buildUrl(baseUrl, request), { signal, credentials: 'omit' }).catch(
      throwOfflineError,
    );
    if (!response.ok) {
      throw new PlaceSearchError('refused', `Place search returned status ${response.status}`);
    }
    return parsePlaces(await response.text().catch(throwOfflineError));
  });
}

function buildUrl(baseUrl: string, { route, query }: SearchRequest): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  return `${baseUrl.replace(/\/+$/, '')}${SEARCH_PATHS[route]}?${parameters}`;
}

function throwOfflineError(cause: unknown): never {
  throw new PlaceSearchError('offline', 'Place search server is unreachable', { cause });
}

function parsePlaces(body: string): Place[] {
  try {
    return searchResponseSchema.parse(JSON.parse(body)).places;
  } catch (cause) {
    throw new PlaceSearchError('refused', 'Place search returned an invalid body', { cause });
  }
}
