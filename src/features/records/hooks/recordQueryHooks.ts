import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { type PagedQuery, useJournalQuery, usePagedJournalQuery } from '@/lib/journalQueries';
import { useLanguage } from '@/shared/i18n';

import { listDrafts } from '../services/drafts';
import { readJournalEntry } from '../services/entryRows';
import { loadEditorState } from '../services/loadEditorState';
import {
  type FacilityHistory,
  getFacilityHistory,
  getJournalTotals,
  type JournalTotals,
  listRecords,
} from '../services/recordQueries';
import type {
  EditorSource,
  EditorState,
  JournalEntry,
  RecordFilter,
  RecordFormValues,
  RecordSummary,
  VisitRecord,
} from '../types';

export function useRecordSummaries(filter: RecordFilter): PagedQuery<RecordSummary> {
  return usePagedJournalQuery(['records', filter], (executor, cursor) =>
    listRecords(executor, filter, cursor),
  );
}

export function useJournalTotals(): UseQueryResult<JournalTotals> {
  return useJournalQuery(['totals'], getJournalTotals);
}

export function useJournalEntry(recordId: string): UseQueryResult<JournalEntry | null> {
  return useJournalQuery(['entry', recordId], (executor) => readJournalEntry(executor, recordId));
}

export function useFacilityHistory(record: VisitRecord): UseQueryResult<FacilityHistory> {
  return useJournalQuery(['facilityHistory', record.id, record.updatedAt], (executor) =>
    getFacilityHistory(executor, record),
  );
}

export function useDrafts(): UseQueryResult<RecordFormValues[]> {
  return useJournalQuery(['drafts'], listDrafts);
}

/** Loads once for each mounted editor: a new record's id must never come from the cache. */
export function useEditorState(source: EditorSource): UseQueryResult<EditorState | null> {
  const { database } = useDependencies();
  const decimalSeparator = useLanguage() === 'es' ? ',' : '.';
  return useQuery({
    queryKey: ['editorState', useId()],
    queryFn: () => loadEditorState(database, source, decimalSeparator),
    gcTime: 0,
  });
}
