import { compareWithJournal } from './backupQueries';
import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import { createTestDependencies } from '../../../../test/support/createTestDependencies';

const localEntry = buildEntry({ updatedAt: '2025-06-01T00:00:00.000Z' });
const { id } = localEntry.record;

test.each([
  ['the same record', localEntry, 0, 0],
  ['a newer state', buildEntry({ id, updatedAt: '2025-07-01T00:00:00.000Z' }), 0, 0],
  ['an older state', buildEntry({ id, updatedAt: '2025-05-01T00:00:00.000Z' }), 1, 0],
  ['another record', buildEntry(), 1, 1],
])(
  'compares a record with a backup of %s',
  async (_description, incomingEntry, lostRecordCount, newRecordCount) => {
    const { database } = await createTestDependencies([localEntry]);

    expect(await compareWithJournal(database, [incomingEntry])).toEqual({
      localRecordCount: 1,
      lostRecordCount,
      newRecordCount,
    });
  },
);
