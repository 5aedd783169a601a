import type { ZipEntry } from '@/lib/dependencies';

import { DATA_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../schema';
import { BackupError } from './BackupError';
import { assertWithinLimit } from './limits';

/** An absolute path or a `..` segment. Android's archiver treats a backslash as a separator too. */
const UNSAFE_PATH = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

export interface ArchiveListing {
  /** The path of the directory that holds data.json: empty, or ending in a slash. */
  rootPath: string;
  /** Declared sizes by entry path. */
  fileSizes: Map<string, number>;
  totalBytes: number;
}

/** Returns the path of a photo relative to the listing's rootPath. */
export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${fileName}`;
}

/** Checks everything that can be known without extracting. Unrelated files are accepted. */
export function parseArchiveListing(zipEntries: readonly ZipEntry[]): ArchiveListing {
  const files = zipEntries.filter((entry) => !entry.isDirectory);
  const dataFileEntry = findDataFileEntry(files);
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  assertWithinLimit('archiveEntryCount', zipEntries.length);
  assertWithinLimit('dataFileBytes', dataFileEntry.size);
  assertWithinLimit('totalBytes', totalBytes);

  const fileSizes = new Map<string, number>();
  for (const { path, size, isDirectory, isEncrypted } of zipEntries) {
    if (isEncrypted) throw new BackupError('encrypted', `Encrypted entry: ${path}`);
    if (UNSAFE_PATH.test(path)) {
      throw new BackupError('invalidValue', `Unsafe entry path: ${path}`, path);
    }
    if (fileSizes.has(path)) {
      throw new BackupError('duplicateValue', `Duplicate entry path: ${path}`, path);
    }
    if (!isDirectory) fileSizes.set(path, size);
  }
  return { rootPath: dataFileEntry.path.slice(0, -DATA_FILE_NAME.length), fileSizes, totalBytes };
}

/** Returns the least nested data.json: zipping a backup again on a computer adds a directory. */
function findDataFileEntry(files: readonly ZipEntry[]): ZipEntry {
  const getDepth = (file: ZipEntry): number => file.path.split('/').length;
  const [first, second] = files
    .filter((file) => `/${file.path}`.endsWith(`/${DATA_FILE_NAME}`))
    .sort((left, right) => getDepth(left) - getDepth(right));

  if (first === undefined) {
    throw new BackupError('notBackup', `Archive has no ${DATA_FILE_NAME}`);
  }
  if (second !== undefined && getDepth(second) === getDepth(first)) {
    const location = `${first.path}, ${second.path}`;
    throw new BackupError('notBackup', `Archive has several data files: ${location}`, location);
  }
  return first;
}
