import type { FileSystem } from '@/lib/dependencies';

import { BackupError, type BackupFailure } from './BackupError';
import { BYTES_PER_MEGABYTE } from './limits';

const FULL_DISK_THRESHOLD_BYTES = 20 * BYTES_PER_MEGABYTE;

/** The texts of ENOSPC and SQLITE_FULL. */
const FULL_DISK_MESSAGE = /no space left|disk is full/i;

/** Advisory: true when the platform reports no figure, and a later write can still fail. */
export async function hasAvailableBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<boolean> {
  const availableBytes = await fileSystem.getAvailableBytes();
  return availableBytes === null || availableBytes >= requiredBytes;
}

/** `requiredBytes` must be a lower bound, so that nothing that could succeed is refused. */
export async function assertAvailableBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  if (!(await hasAvailableBytes(fileSystem, requiredBytes))) {
    throw new BackupError('insufficientSpace', `Fewer than ${requiredBytes} bytes are available`);
  }
}

/**
 * Gives a native error its reason. Call it before deleting partial output: the archiver reports a
 * full disk and a corrupt archive alike, so only the remaining space tells them apart.
 */
export async function classifyError(
  fileSystem: FileSystem,
  error: unknown,
  defaultReason: BackupFailure = 'unexpected',
): Promise<BackupError> {
  if (error instanceof BackupError) return error;
  const isDiskFull =
    FULL_DISK_MESSAGE.test(String(error)) ||
    !(await hasAvailableBytes(fileSystem, FULL_DISK_THRESHOLD_BYTES));
  return new BackupError(isDiskFull ? 'insufficientSpace' : defaultReason, String(error));
}
