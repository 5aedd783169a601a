import type { SqlExecutor } from '@/lib/database/types';

import { recordFormSchema } from '../schema';
import type { RecordFormValues } from '../types';

export function writeDraft(executor: SqlExecutor, values: RecordFormValues): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO drafts (recordId, formValues, updatedAt) VALUES (?, ?, ?)',
    [values.id, JSON.stringify(values), new Date().toISOString()],
  );
}

export function deleteDraft(executor: SqlExecutor, recordId: string): Promise<void> {
  return executor.runStatement('DELETE FROM drafts WHERE recordId = ?', [recordId]);
}

/** Returns the drafts, most recently changed first. */
export async function listDrafts(executor: SqlExecutor): Promise<RecordFormValues[]> {
  const rows = await executor.selectRows<{ formValues: string }>(
    'SELECT formValues FROM drafts ORDER BY updatedAt DESC',
  );
  return rows.map((row) => recordFormSchema.parse(JSON.parse(row.formValues)));
}
