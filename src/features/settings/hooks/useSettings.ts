import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { getJournalQueryKey, useJournalQuery } from '@/lib/journalQueries';

import type { Settings } from '../schema';
import { applyLanguage } from '../services/language';
import { readSettings, updateSettings } from '../services/settingsStore';

const SETTINGS_KEY = ['settings'];

/** A journal query, because export and restore change the settings too. */
export function useSettings(): UseQueryResult<Settings> {
  const { keyValueStore } = useDependencies();
  return useJournalQuery(SETTINGS_KEY, () => readSettings(keyValueStore));
}

/** Keeps the app's language equal to the setting, which the picker and a restore both change. */
export function useApplyStoredLanguage(): void {
  const language = useSettings().data?.language;
  useEffect(() => {
    if (language !== undefined) void applyLanguage(language);
  }, [language]);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { keyValueStore } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateSettings(keyValueStore, changes),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getJournalQueryKey(SETTINGS_KEY) }),
  });
}
