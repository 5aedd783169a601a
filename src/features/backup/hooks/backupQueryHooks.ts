import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getLastChangedAt } from '@/features/records';
import { readSettings } from '@/features/settings';
import { useDependencies } from '@/lib/dependencies';
import { useJournalQuery } from '@/lib/journalQueries';

import {
  compareWithJournal,
  getJournalCounts,
  type JournalComparison,
} from '../services/backupQueries';
import { getReminderReason, type ReminderReason } from '../services/reminder';
import type { BackupCounts, ExtractedBackup } from '../types';

export function useJournalCounts(): UseQueryResult<BackupCounts> {
  return useJournalQuery(['backupCounts'], getJournalCounts);
}

export function useJournalComparison(backup: ExtractedBackup): UseQueryResult<JournalComparison> {
  return useJournalQuery(['backupComparison', backup.directoryUri], (executor) =>
    compareWithJournal(executor, backup.entries),
  );
}

/** Returns null while it loads, and when no reminder is due. */
export function useReminderReason(): ReminderReason | null {
  const { keyValueStore } = useDependencies();
  const { data, refetch } = useJournalQuery(['backupReminder'], async (executor) => {
    const { records: recordCount } = await getJournalCounts(executor);
    const lastChangedAt = await getLastChangedAt(executor);
    const { lastBackupAt } = await readSettings(keyValueStore);
    return getReminderReason({ recordCount, lastChangedAt, lastBackupAt }, new Date());
  });

  // The result also depends on the current time, and a tab can stay mounted for days.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return data ?? null;
}
