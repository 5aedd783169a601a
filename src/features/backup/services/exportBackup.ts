import { getJournalDirectoryUri, getPhotoUri, runWithPhotoFileLock } from '@/features/photos';
import { updateSettings } from '@/features/settings';
import type { AppDependencies, FileSystem, ZipEntry } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';
import { logError } from '@/lib/logError';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { DATA_FILE_NAME } from '../schema';
import type { BackupDependencies, ExportedBackup, ProgressListener } from '../types';
import { getPhotoPath, parseArchiveListing } from './archiveListing';
import { readDataFile, serializeDataFile } from './dataFile';
import { assertAvailableBytes, classifyError, hasAvailableBytes } from './diskSpace';
import { assertWithinLimit } from './limits';
import { type JournalSnapshot, readSnapshot } from './readSnapshot';
import {
  createTemporaryDirectoryUri,
  deleteTemporaryDirectory,
  getOperationDirectoryUri,
} from './temporaryFiles';

/** Writes a verified archive to the cache directory. Rejects with a BackupError. */
export async function exportBackup(
  dependencies: BackupDependencies,
  onProgress?: ProgressListener,
): Promise<ExportedBackup> {
  const { fileSystem } = dependencies;
  const directoryUri = createTemporaryDirectoryUri(fileSystem, 'export');
  onProgress?.({ step: 'readingJournal', fraction: null });
  try {
    return await runWithPhotoFileLock(fileSystem, async () => {
      const snapshot = await readSnapshot(dependencies, onProgress);
      // The archiver takes the whole directory, and an orphan may be a photo that the user deleted.
      for (const fileName of snapshot.orphanedFileNames) {
        await fileSystem.deleteFile(getPhotoUri(fileSystem, 'committed', fileName));
      }
      return writeArchive(dependencies, snapshot, directoryUri, onProgress);
    });
  } catch (error) {
    const backupError = await classifyError(fileSystem, error);
    await deleteTemporaryDirectory(fileSystem, directoryUri);
    throw backupError;
  }
}

/** Leaves the archive for a later start to delete, because its recipient may read it later. */
export async function shareBackup(
  { keyValueStore, shareSheet }: Pick<AppDependencies, 'keyValueStore' | 'shareSheet'>,
  { archiveUri, manifest }: ExportedBackup,
): Promise<void> {
  await shareSheet.shareFile(archiveUri, 'application/zip');
  await updateSettings(keyValueStore, { lastBackupAt: manifest.exportedAt }).catch(logError);
}

async function writeArchive(
  { fileSystem, zipArchive }: BackupDependencies,
  { data, photoSizes, incompleteRecords }: JournalSnapshot,
  directoryUri: string,
  onProgress?: ProgressListener,
): Promise<ExportedBackup> {
  const dataFileText = serializeDataFile(data);
  const photoBytes = [...photoSizes.values()].reduce((sum, size) => sum + size, 0);
  const minimumArchiveBytes = photoBytes + dataFileText.length;
  assertWithinLimit('totalBytes', minimumArchiveBytes);
  await ensureAvailableBytes(fileSystem, minimumArchiveBytes);

  const dataFileUri = joinUri(directoryUri, DATA_FILE_NAME);
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeText(dataFileUri, dataFileText);
  // Restore's own reader: whatever it would refuse is never exported.
  await readDataFile(fileSystem, dataFileUri, onProgress);

  onProgress?.({ step: 'creatingArchive', fraction: null });
  const archiveName = getArchiveName(new Date(data.manifest.exportedAt));
  const archiveUri = joinUri(directoryUri, archiveName);
  await zipArchive.createArchive([dataFileUri, getJournalDirectoryUri(fileSystem)], archiveUri);
  const dataFileBytes = await fileSystem.getFileSize(dataFileUri);
  verifyArchiveEntries(await zipArchive.listEntries(archiveUri), dataFileBytes, photoSizes);
  await fileSystem.deleteFile(dataFileUri);

  const archiveBytes = await fileSystem.getFileSize(archiveUri);
  return { manifest: data.manifest, archiveUri, archiveName, archiveBytes, incompleteRecords };
}

/** Deletes this launch's earlier archives only when the new one does not fit beside them. */
async function ensureAvailableBytes(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  if (await hasAvailableBytes(fileSystem, requiredBytes)) return;
  await deleteTemporaryDirectory(fileSystem, getOperationDirectoryUri(fileSystem, 'export'));
  await assertAvailableBytes(fileSystem, requiredBytes);
}

/** Includes the local time, so that a second export on one day does not overwrite the first. */
function getArchiveName(exportedAt: Date): string {
  const time = [exportedAt.getHours(), exportedAt.getMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join('');
  return `yuato-backup-${toCalendarDate(exportedAt)}-${time}.zip`;
}

/** Compares sizes as well as names: the iOS archiver reports success after a failed read. */
function verifyArchiveEntries(
  zipEntries: readonly ZipEntry[],
  dataFileBytes: number,
  photoSizes: ReadonlyMap<string, number>,
): void {
  const { fileSizes } = parseArchiveListing(zipEntries);
  function assertEntrySize(path: string, expectedSize: number): void {
    if (fileSizes.get(path) !== expectedSize) {
      throw new Error(`Entry ${path} has size ${fileSizes.get(path)} (expected ${expectedSize})`);
    }
  }

  assertEntrySize(DATA_FILE_NAME, dataFileBytes);
  for (const [fileName, size] of photoSizes) assertEntrySize(getPhotoPath(fileName), size);
}
