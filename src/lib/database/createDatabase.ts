import { Mutex } from 'async-mutex';

import { logError } from '../logError';
import { DatabaseOpenError } from './DatabaseOpenError';
import { MIGRATIONS } from './migrations';
import type { CreationCheck, Database, DatabaseDriver, SqlConnection, SqlExecutor } from './types';

// synchronous = FULL: files are deleted right after a commit, so a commit must survive power loss.
// cache_size, in KiB: the default of 2 MB makes a large restore reread its indexes many times.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON;
`;

export function createDatabase(driver: DatabaseDriver): Database {
  const mutex = new Mutex();
  let activeConnection: SqlConnection | null = null;

  function runQueued<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(() => {
      if (activeConnection === null) {
        throw new Error('Database was used before open() resolved');
      }
      return task(activeConnection);
    });
  }

  return {
    open: (canCreate = async () => true) =>
      mutex.runExclusive(async () => {
        activeConnection ??= await openMigratedConnection(driver, canCreate);
      }),
    runStatement: (sql, parameters) =>
      runQueued((connection) => createExecutor(connection).runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      runQueued((connection) => createExecutor(connection).selectRows(sql, parameters)),
    runTransaction: (task) =>
      runQueued((connection) =>
        runInTransaction(connection, () => task(createExecutor(connection))),
      ),
    moveFiles: (targetDirectoryUri) =>
      mutex.runExclusive(async () => {
        await activeConnection?.closeAsync();
        activeConnection = null;
        await driver.moveFiles(targetDirectoryUri);
      }),
  };
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not mask `error`.
    await connection.execAsync('ROLLBACK').catch(logError);
    throw error;
  }
}

async function openMigratedConnection(
  driver: DatabaseDriver,
  canCreate: CreationCheck,
): Promise<SqlConnection> {
  const connection = await driver.openConnection();
  try {
    await prepareConnection(connection, canCreate);
    return connection;
  } catch (error) {
    await connection.closeAsync().catch(logError);
    throw error;
  }
}

async function prepareConnection(
  connection: SqlConnection,
  canCreate: CreationCheck,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new DatabaseOpenError(
      'newerVersion',
      `Unsupported database user_version: ${storedVersion} (maximum ${MIGRATIONS.length})`,
    );
  }
  if (storedVersion === 0 && !(await canCreate())) {
    throw new DatabaseOpenError(
      'corrupt',
      'The database is missing or empty, and canCreate is false',
    );
  }

  await connection.execAsync(CONNECTION_PRAGMAS);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runInTransaction(connection, () =>
        connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}
