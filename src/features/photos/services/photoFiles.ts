import { Mutex } from 'async-mutex';

import { createId } from '@/lib/createId';
import type { FileSystem } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';
import { logError } from '@/lib/logError';

/** Holds photos/ and nothing else, so that a backup can archive it without a copy. */
const JOURNAL_DIRECTORY_NAME = 'journal';

const DIRECTORY_SEGMENTS = {
  committed: [JOURNAL_DIRECTORY_NAME, 'photos'],
  draft: ['draft-photos'],
  thumbnail: ['thumbnails'],
};

export type PhotoDirectory = keyof typeof DIRECTORY_SEGMENTS;

export function getJournalDirectoryUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectoryUri, JOURNAL_DIRECTORY_NAME);
}

export function getPhotoDirectoryUri(fileSystem: FileSystem, directory: PhotoDirectory): string {
  return joinUri(fileSystem.documentDirectoryUri, ...DIRECTORY_SEGMENTS[directory]);
}

export function getPhotoUri(
  fileSystem: FileSystem,
  directory: PhotoDirectory,
  fileName: string,
): string {
  return joinUri(getPhotoDirectoryUri(fileSystem, directory), fileName);
}

export function createPhotoFileName(): string {
  return `${createId()}.jpg`;
}

export async function createPhotoDirectories(fileSystem: FileSystem): Promise<void> {
  for (const segments of Object.values(DIRECTORY_SEGMENTS)) {
    await fileSystem.createDirectory(joinUri(fileSystem.documentDirectoryUri, ...segments));
  }
}

/** Never rejects: a file that remains is an orphan, which the next start deletes. */
export async function deletePhotoFiles(
  fileSystem: FileSystem,
  directory: PhotoDirectory,
  fileNames: readonly string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await fileSystem.deleteFile(getPhotoUri(fileSystem, directory, fileName)).catch(logError);
  }
}

const fileLocks = new WeakMap<FileSystem, Mutex>();

/**
 * Serializes the operations that add or delete photo files, so that clean-up never sees a file whose
 * row is not yet committed. Not reentrant; acquire it before, never inside, a transaction.
 */
export function runWithPhotoFileLock<Result>(
  fileSystem: FileSystem,
  task: () => Promise<Result>,
): Promise<Result> {
  const lock = fileLocks.get(fileSystem) ?? new Mutex();
  fileLocks.set(fileSystem, lock);
  return lock.runExclusive(task);
}
