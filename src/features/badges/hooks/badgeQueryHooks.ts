import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import { getJournalQueryKey, useJournalQuery } from '@/lib/journalQueries';
import { logError } from '@/lib/logError';

import {
  listBadgeStatuses,
  listUnannouncedBadges,
  markBadgesAnnounced,
} from '../services/badgeAwards';
import type { BadgeStatus } from '../types';

const UNANNOUNCED_QUERY_KEY = ['badges', 'unannounced'];

export function useBadgeStatuses(): UseQueryResult<BadgeStatus[]> {
  return useJournalQuery(['badges', 'statuses'], listBadgeStatuses);
}

export function useUnannouncedBadges(): { badges: BadgeStatus[]; markAnnounced: () => void } {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  const badges = useJournalQuery(UNANNOUNCED_QUERY_KEY, listUnannouncedBadges).data ?? [];

  // The cache is updated first, so that a slow or failed write cannot keep the overlay open.
  function markAnnounced(): void {
    queryClient.setQueryData(getJournalQueryKey(UNANNOUNCED_QUERY_KEY), []);
    const badgeIds = badges.map((badge) => badge.id);
    markBadgesAnnounced(database, badgeIds).catch(logError);
  }

  return { badges, markAnnounced };
}
