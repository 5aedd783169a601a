import { evaluateBadges } from '@/features/badges';
import type { SqlExecutor } from '@/lib/database/types';

/** The last step of every transaction that changes records: awards badges and notes the time. */
export async function finishJournalChange(executor: SqlExecutor, changedAt: string): Promise<void> {
  await evaluateBadges(executor, changedAt);
  await executor.runStatement('REPLACE INTO journalState (id, lastChangedAt) VALUES (1, ?)', [
    changedAt,
  ]);
}

export async function getLastChangedAt(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.selectRows<{ lastChangedAt: string }>(
    'SELECT lastChangedAt FROM journalState',
  );
  return row?.lastChangedAt ?? null;
}
