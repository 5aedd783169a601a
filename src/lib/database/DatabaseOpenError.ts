/** 'unavailable' covers failures that can pass, such as a full disk. */
export type DatabaseFailure = 'newerVersion' | 'corrupt' | 'unavailable';

/** SQLite's texts for SQLITE_CORRUPT and SQLITE_NOTADB; expo-sqlite exposes no usable result code. */
const CORRUPTION_MESSAGE =
  /database disk image is malformed|malformed database schema|file is not a database/;

/** A database that SQLite can open, but that the app refuses to use. */
export class DatabaseOpenError extends Error {
  readonly reason: DatabaseFailure;

  constructor(reason: DatabaseFailure, message: string) {
    super(message);
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}

export function getDatabaseFailure(error: unknown): DatabaseFailure {
  if (error instanceof DatabaseOpenError) return error.reason;
  return CORRUPTION_MESSAGE.test(String(error)) ? 'corrupt' : 'unavailable';
}
