import type { PrefectureVisitCounts } from '@/features/prefectures';
import { PAGE_SIZE } from '@/lib/database/paging';
import type { SqlExecutor, SqlValue } from '@/lib/database/types';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import type { RecordFilter, RecordSummary, VisitRecord } from '../types';
import { getRecordSortKey } from './entryRows';

/** Returns one page, newest visit first. */
export function listRecords(
  executor: SqlExecutor,
  filter: RecordFilter,
  cursor: string | null,
): Promise<RecordSummary[]> {
  const conditions = [filter.hasPin ? 'lat IS NOT NULL' : 'TRUE'];
  const parameters: SqlValue[] = [];
  function addCondition(sql: string, value: SqlValue | undefined): void {
    if (value === undefined || value === null) return;
    conditions.push(sql);
    parameters.push(value);
  }

  addCondition('sortKey < ?', cursor);
  addCondition('kind = ?', filter.kind);
  addCondition('tattoo = ?', filter.tattoo);
  addCondition('prefectureCode = ?', filter.prefectureCode);
  addCondition('facilityId = ?', filter.facilityId);
  // instr, unlike LIKE, has no wildcard characters.
  addCondition('instr(searchName, ?) > 0', normalizeSearchText(filter.nameText ?? '') || null);
  addCondition('lat >= ?', filter.bounds?.south);
  addCondition('lat <= ?', filter.bounds?.north);
  addCondition('lng >= ?', filter.bounds?.west);
  addCondition('lng <= ?', filter.bounds?.east);

  return executor.selectRows(
    `SELECT id, kind, name, visitedAt, prefectureCode, rating, sortKey,
       (SELECT fileName FROM photos WHERE recordId = records.id ORDER BY "order" LIMIT 1) AS coverFileName
     FROM records WHERE ${conditions.join(' AND ')}
     ORDER BY sortKey DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
}

export interface JournalTotals {
  recordCount: number;
  prefectureCount: number;
  prefectureVisitCounts: PrefectureVisitCounts;
}

/** Counts the visits that match `datePattern`, a GLOB pattern for a date prefix such as '2026-*'. */
export async function getJournalTotals(
  executor: SqlExecutor,
  datePattern = '*',
): Promise<JournalTotals> {
  const rows = await executor.selectRows<{ prefectureCode: number | null; visitCount: number }>(
    // sortKey starts with visitedAt, and the index that covers this query holds it.
    `SELECT prefectureCode, count(*) AS visitCount FROM records INDEXED BY recordsByPrefecture
     WHERE sortKey GLOB ? GROUP BY prefectureCode`,
    [datePattern],
  );
  const prefectureRows = rows.filter((row) => row.prefectureCode !== null);
  return {
    recordCount: rows.reduce((sum, row) => sum + row.visitCount, 0),
    prefectureCount: prefectureRows.length,
    prefectureVisitCounts: Object.fromEntries(
      prefectureRows.map((row) => [row.prefectureCode, row.visitCount]),
    ),
  };
}

export interface FacilityHistory {
  /** 1 for the earliest visit to the facility. */
  visitNumber: number;
  visitCount: number;
  /** The newest page of the facility's other visits. */
  otherVisits: RecordSummary[];
}

export async function getFacilityHistory(
  executor: SqlExecutor,
  record: VisitRecord,
): Promise<FacilityHistory> {
  const [counts = { visitNumber: 1, visitCount: 1 }] = await executor.selectRows<
    Omit<FacilityHistory, 'otherVisits'>
  >(
    'SELECT count(*) FILTER (WHERE sortKey <= ?) AS visitNumber, count(*) AS visitCount FROM records WHERE facilityId = ?',
    [getRecordSortKey(record), record.facilityId],
  );
  const visits = await listRecords(executor, { facilityId: record.facilityId }, null);
  return { ...counts, otherVisits: visits.filter((visit) => visit.id !== record.id) };
}
