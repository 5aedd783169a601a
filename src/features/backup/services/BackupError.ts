export type BackupFailure =
  | 'notBackup'
  | 'encrypted'
  | 'corrupt'
  | 'invalidValue'
  | 'duplicateValue'
  | 'countMismatch'
  | 'missingPhoto'
  | 'newerVersion'
  | 'tooLarge'
  | 'insufficientSpace'
  | 'unexpected';

export class BackupError extends Error {
  readonly reason: BackupFailure;
  /** The record, field or archive entry at fault. It is shown to the user. */
  readonly location: string | null;

  constructor(reason: BackupFailure, message: string, location: string | null = null) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
    this.location = location;
  }
}
