import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useDependencies } from '@/lib/dependencies';
import type { Place } from '@/lib/placeSearch/contract';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { findPosition } from '../services/findPosition';
import type { SearchCriteria } from '../types';

/** Changing the kind within this time reuses the position. */
const POSITION_STALE_TIME_MS = 60_000;

export function usePlaces(criteria: SearchCriteria): UseQueryResult<Place[]> {
  const { placeSearch, locationProvider } = useDependencies();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();

  async function searchPlaces(): Promise<Place[]> {
    if (criteria.mode === 'region') {
      return placeSearch.searchRegion(criteria.prefectureCode, criteria.city, criteria.kind);
    }
    const { lat, lng } = await queryClient.fetchQuery({
      queryKey: ['position'],
      queryFn: () => findPosition(locationProvider),
      staleTime: POSITION_STALE_TIME_MS,
    });
    return placeSearch.searchNear(lat, lng, criteria.kind);
  }

  return useQuery({
    queryKey: ['places', criteria],
    queryFn: searchPlaces,
    // The search runs again whenever this turns true; placeSearch has the only cache.
    enabled: isFocused && !isOffline,
    staleTime: 0,
    gcTime: 0,
  });
}
