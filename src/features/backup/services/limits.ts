import { BackupError } from './BackupError';

export const BYTES_PER_MEGABYTE = 1e6;
export const BYTES_PER_GIGABYTE = 1e9;

/** Export and restore enforce the same limits. Sizes are uncompressed. */
export const BACKUP_LIMITS = {
  recordCount: 50_000,
  photoCount: 200_000,
  /** Above twice photoCount, because macOS adds a metadata entry for each file that it zips. */
  archiveEntryCount: 500_000,
  dataFileBytes: 200 * BYTES_PER_MEGABYTE,
  totalBytes: 200 * BYTES_PER_GIGABYTE,
};

export function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new BackupError('tooLarge', `${name} is ${value} (maximum ${BACKUP_LIMITS[name]})`);
  }
}
