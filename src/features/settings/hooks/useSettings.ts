import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import { getJournalQueryKey, useJournalQuery } from '@/lib/journalQueries';

import type { Settings } from '../schema';
import { readSettings, updateSettings } from '../services/settingsStore';

const SETTINGS_KEY = ['settings'];

/** A journal query, because export and restore change the settings too. */
export function useSettings(): UseQueryResult<Settings> {
  const { keyValueStore } = useDependencies();
  return useJournalQuery(SETTINGS_KEY, () => readSettings(keyValueStore));
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { keyValueStore } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateSettings(keyValueStore, changes),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getJournalQueryKey(SETTINGS_KEY) }),
  });
}
