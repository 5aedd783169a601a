/** 'unavailable' covers failures that can pass, such as a full disk. */
type DatabaseOpenFailure = 'newerVersion' | 'corrupt' | 'unavailable';

export class DatabaseOpenError extends Error {
  readonly reason: DatabaseOpenFailure;

  constructor(reason: DatabaseOpenFailure, message: string) {
    super(message);
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}
