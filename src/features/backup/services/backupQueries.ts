import type { JournalEntry, VisitRecord } from '@/features/records';
import type { SqlExecutor } from '@/lib/database/types';

import type { BackupCounts } from '../types';

export async function getJournalCounts(executor: SqlExecutor): Promise<BackupCounts> {
  const [counts = { records: 0, photos: 0 }] = await executor.selectRows<BackupCounts>(
    'SELECT (SELECT count(*) FROM records) AS records, (SELECT count(*) FROM photos) AS photos',
  );
  return counts;
}

export async function listStoredFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ fileName: string }>('SELECT fileName FROM photos');
  return rows.map((row) => row.fileName);
}

export interface JournalComparison {
  /** The records that Replace removes. */
  localRecordCount: number;
  /** The local records that the backup lacks, or holds in an older state. */
  lostRecordCount: number;
  /** The records that Merge adds. */
  newRecordCount: number;
}

export async function compareWithJournal(
  executor: SqlExecutor,
  entries: readonly JournalEntry[],
): Promise<JournalComparison> {
  const localRecords = await executor.selectRows<Pick<VisitRecord, 'id' | 'updatedAt'>>(
    'SELECT id, updatedAt FROM records',
  );
  const incomingRecords = new Map(entries.map(({ record }) => [record.id, record]));
  const sharedRecords = localRecords.filter(({ id }) => incomingRecords.has(id));
  const lostRecords = localRecords.filter(({ id, updatedAt }) => {
    const incomingRecord = incomingRecords.get(id);
    return incomingRecord === undefined || incomingRecord.updatedAt < updatedAt;
  });
  return {
    localRecordCount: localRecords.length,
    lostRecordCount: lostRecords.length,
    newRecordCount: entries.length - sharedRecords.length,
  };
}
