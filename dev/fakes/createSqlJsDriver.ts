import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { DatabaseDriver, SqlConnection, SqlValue } from '@/lib/database/types';
import { joinUri } from '@/lib/joinUri';

import type { MemoryFileSystem } from './createMemoryFileSystem';

const DATABASE_FILE_NAME = 'journal.db';

export interface SqlJsDriver extends DatabaseDriver {
  /** Returns the database file. Throws while a transaction has uncommitted writes. */
  exportBytes(): Uint8Array;
  /** Discards uncommitted writes, as the end of a process does. */
  abandonTransaction(): void;
}

/** Real SQLite in memory. `initialBytes` is the content of an existing database file. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  fileSystem: MemoryFileSystem,
  initialBytes?: Uint8Array,
): SqlJsDriver {
  let sqlite = new sqlJs.Database(initialBytes);

  return {
    exportBytes: () => sqlite.export(),
    // The savepoint makes ROLLBACK valid whether or not a transaction is open.
    abandonTransaction: () => sqlite.exec('SAVEPOINT abandoned; ROLLBACK'),
    openConnection: async () => createConnection(sqlite),
    moveFiles: async (targetDirectoryUri) => {
      fileSystem.writeBytes(
        joinUri(targetDirectoryUri, DATABASE_FILE_NAME),
        initialBytes ?? new Uint8Array(),
      );
      sqlite = new sqlJs.Database();
    },
  };
}

function createConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    execAsync: async (sql) => {
      sqlite.exec(sql);
    },
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> => {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // Closing the sql.js database would delete its content, which stands for the file on disk.
    closeAsync: async () => {},
  };
}
