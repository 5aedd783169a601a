import { createTestDependencies } from '../../../test/support/createTestDependencies';

const INSERT_AWARD = "INSERT INTO badgeAwards VALUES (?, '2026-01-01T00:00:00.000Z', 0)";

function runFailingTransaction(database) {
  return database.runTransaction(async (executor) => {
    await executor.runStatement(INSERT_AWARD, ['rolled_back']);
    throw new Error('Task failed');
  });
}

test('migrates a new database to user_version 1', async () => {
  const { database } = await createTestDependencies();

  expect(await database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('enforces foreign keys', async () => {
  const { database } = await createTestDependencies();

  await expect(
    database.runStatement("INSERT INTO baths VALUES ('a', 'missing', 'jet', 1, 0)"),
  ).rejects.toThrow('FOREIGN KEY');
});

test('rolls back a transaction whose task rejects', async () => {
  const { database } = await createTestDependencies();

  await expect(runFailingTransaction(database)).rejects.toThrow('Task failed');

  expect(await database.selectRows('SELECT badgeId FROM badgeAwards')).toEqual([]);
});

test('keeps a concurrent statement out of an open transaction', async () => {
  const { database } = await createTestDependencies();

  await Promise.allSettled([
    runFailingTransaction(database),
    database.runStatement(INSERT_AWARD, ['kept']),
  ]);

  expect(await database.selectRows('SELECT badgeId FROM badgeAwards')).toEqual([
    { badgeId: 'kept' },
  ]);
});

test("rejects with the task's error when ROLLBACK fails too", async () => {
  const { database } = await createTestDependencies();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const transaction = database.runTransaction(async (executor) => {
    await executor.runStatement('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(transaction).rejects.toThrow('disk is full');
});
