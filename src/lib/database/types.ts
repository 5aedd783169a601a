export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseDriver {
  openConnection(): Promise<SqlConnection>;
  /** Moves the closed database file, with its WAL files, into an existing directory. */
  moveFiles(targetDirectoryUri: string): Promise<void>;
}

export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Asked before an empty database is initialized; false means that one should already exist. */
export type CreationCheck = () => Promise<boolean>;

/** One connection behind one queue: every method waits for the operations before it. */
export interface Database extends SqlExecutor {
  /** Connects and migrates. It never modifies a file that it cannot use. */
  open(canCreate?: CreationCheck): Promise<void>;
  /** `task` must use its `executor` parameter; calling the Database inside it would deadlock. */
  runTransaction<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Closes the database and moves it, so that the next open() creates an empty one. */
  moveFiles(targetDirectoryUri: string): Promise<void>;
}
