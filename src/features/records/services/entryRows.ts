import { MAX_PHOTOS_PER_RECORD, type Photo, photoSchema } from '@/features/photos';
import { type SpringChart, springChartSchema } from '@/features/springChart';
import { insertRows, quoteColumns } from '@/lib/database/insertRows';
import type { SqlExecutor } from '@/lib/database/types';
import { groupBy } from '@/shared/utils/groupBy';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import { bathSchema, visitRecordSchema } from '../schema';
import type { Bath, JournalEntry, VisitRecord } from '../types';
import { deleteDraft } from './drafts';

/** Each table has one column for each field of its entity, and some derived columns. */
const ENTITY_COLUMNS = {
  records: visitRecordSchema.keyof().options,
  springCharts: springChartSchema.keyof().options,
  baths: bathSchema.keyof().options,
  photos: photoSchema.keyof().options,
};

type RecordRow = Omit<VisitRecord, 'outdoorCooling'> & { outdoorCooling: number | null };
type PhotoRow = Omit<Photo, 'favourite'> & { favourite: number };

export function getRecordSortKey({ visitedAt, createdAt, id }: VisitRecord): string {
  return `${visitedAt} ${createdAt} ${id}`;
}

function getPhotoSortKey(record: VisitRecord, photo: Photo): string {
  const reversedOrder = String(MAX_PHOTOS_PER_RECORD - photo.order).padStart(2, '0');
  return `${getRecordSortKey(record)} ${reversedOrder}`;
}

/** `entries` must be valid and absent from the journal. Call it inside a transaction. */
export async function insertJournalEntries(
  executor: SqlExecutor,
  entries: readonly JournalEntry[],
): Promise<void> {
  await insertRows(
    executor,
    'records',
    [...ENTITY_COLUMNS.records, 'searchName', 'sortKey'],
    entries.map(({ record }) => ({
      ...record,
      searchName: normalizeSearchText(record.name),
      sortKey: getRecordSortKey(record),
    })),
  );
  await insertRows(
    executor,
    'springCharts',
    ENTITY_COLUMNS.springCharts,
    entries.flatMap((entry) => entry.springChart ?? []),
  );
  await insertRows(
    executor,
    'baths',
    [...ENTITY_COLUMNS.baths, 'listIndex'],
    entries.flatMap((entry) => entry.baths.map((bath, listIndex) => ({ ...bath, listIndex }))),
  );
  await insertRows(
    executor,
    'photos',
    [...ENTITY_COLUMNS.photos, 'sortKey'],
    entries.flatMap(({ record, photos }) =>
      photos.map((photo) => ({ ...photo, sortKey: getPhotoSortKey(record, photo) })),
    ),
  );
}

export async function readJournalEntry(
  executor: SqlExecutor,
  recordId: string,
): Promise<JournalEntry | null> {
  const [entry] = await listJournalEntries(executor, recordId);
  return entry ?? null;
}

/** Returns every entry, oldest first, or only the one with `recordId`. */
export async function listJournalEntries(
  executor: SqlExecutor,
  recordId?: string,
): Promise<JournalEntry[]> {
  function selectEntities<Row>(
    table: keyof typeof ENTITY_COLUMNS,
    orderBy: string,
  ): Promise<Row[]> {
    const idColumn = table === 'records' ? 'id' : 'recordId';
    const whereClause = recordId === undefined ? '' : `WHERE ${idColumn} = ?`;
    return executor.selectRows(
      `SELECT ${quoteColumns(ENTITY_COLUMNS[table])} FROM ${table} ${whereClause} ORDER BY ${orderBy}`,
      recordId === undefined ? [] : [recordId],
    );
  }

  const records = await selectEntities<RecordRow>('records', 'sortKey');
  const charts = groupByRecordId(await selectEntities<SpringChart>('springCharts', 'recordId'));
  const baths = groupByRecordId(await selectEntities<Bath>('baths', 'recordId, listIndex'));
  const photos = groupByRecordId(await selectEntities<PhotoRow>('photos', 'recordId, "order"'));

  return records.map((row) => ({
    record: {
      ...row,
      outdoorCooling: row.outdoorCooling === null ? null : row.outdoorCooling === 1,
    },
    springChart: charts.get(row.id)?.[0] ?? null,
    baths: baths.get(row.id) ?? [],
    photos: (photos.get(row.id) ?? []).map((photo) => ({
      ...photo,
      favourite: photo.favourite === 1,
    })),
  }));
}

function groupByRecordId<Row extends { recordId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, (row) => row.recordId);
}

/** Deletes the record's rows and its draft, but no files. Call it inside a transaction. */
export async function deleteJournalEntry(executor: SqlExecutor, recordId: string): Promise<void> {
  await deleteDraft(executor, recordId);
  await executor.runStatement('DELETE FROM records WHERE id = ?', [recordId]);
}

/** Like deleteJournalEntry for every record; the drafts of records that were never saved remain. */
export async function deleteAllJournalEntries(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM drafts WHERE recordId IN (SELECT id FROM records)');
  // Emptying the child tables first is much faster than cascading row by row.
  for (const table of ['photos', 'baths', 'springCharts', 'records']) {
    await executor.runStatement(`DELETE FROM ${table}`);
  }
}
