export const REMINDER_INTERVAL_DAYS = 30;
const FIRST_REMINDER_RECORD_COUNT = 10;
const MILLISECONDS_PER_DAY = 86_400_000;

export type ReminderReason = 'neverExported' | 'outdated';

interface ReminderInput {
  recordCount: number;
  lastChangedAt: string | null;
  lastBackupAt: string | null;
}

/** Returns null when no reminder is due. */
export function getReminderReason(
  { recordCount, lastChangedAt, lastBackupAt }: ReminderInput,
  now: Date,
): ReminderReason | null {
  if (lastBackupAt === null) {
    return recordCount >= FIRST_REMINDER_RECORD_COUNT ? 'neverExported' : null;
  }
  const hasChanges = lastChangedAt !== null && lastChangedAt > lastBackupAt;
  const ageDays = (now.getTime() - Date.parse(lastBackupAt)) / MILLISECONDS_PER_DAY;
  return recordCount > 0 && hasChanges && ageDays > REMINDER_INTERVAL_DAYS ? 'outdated' : null;
}
