import { addRestoredBadgeAwards, deleteAllBadgeAwards, evaluateBadges } from '@/features/badges';
import {
  createPhotoFileName,
  deletePhotoFiles,
  getPhotoUri,
  runWithPhotoFileLock,
} from '@/features/photos';
import {
  deleteAllJournalEntries,
  finishJournalChange,
  insertJournalEntries,
  type JournalEntry,
} from '@/features/records';
import { updateSettings } from '@/features/settings';
import type { SqlExecutor } from '@/lib/database/types';
import type { FileSystem } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';
import { logError } from '@/lib/logError';

import type {
  BackupData,
  BackupDependencies,
  ExtractedBackup,
  ProgressListener,
  RestoreMode,
  RestoreResult,
} from '../types';
import { listStoredFileNames } from './backupQueries';
import { classifyError } from './diskSpace';
import { processInBatches } from './processInBatches';
import { selectEntriesToMerge } from './selectEntriesToMerge';
import { deleteTemporaryDirectory } from './temporaryFiles';

interface FileMove {
  sourceName: string;
  targetName: string;
}

/**
 * Adds the photo files under new names, commits one transaction, and then deletes unreferenced
 * files, so that an interruption leaves the old journal or the new one. Rejects with a BackupError,
 * and only before the commit.
 */
export function restoreBackup(
  dependencies: BackupDependencies,
  backup: ExtractedBackup,
  mode: RestoreMode,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const { database, fileSystem, keyValueStore } = dependencies;
  onProgress?.({ step: 'addingPhotos', fraction: 0 });

  return runWithPhotoFileLock(fileSystem, async () => {
    let releasedFileNames: string[] = [];
    try {
      const formerFileNames = mode === 'replace' ? await listStoredFileNames(database) : [];
      const { entries, fileMoves } = assignNewFileNames(
        mode === 'replace' ? backup.entries : await selectEntriesToMerge(database, backup.entries),
      );

      // Until the commit, a failure releases the new files; after it, the former ones are released.
      releasedFileNames = fileMoves.map((move) => move.targetName);
      await addPhotoFiles(fileSystem, backup.photoDirectoryUri, fileMoves, onProgress);
      const writeRows = mode === 'replace' ? replaceRows : mergeRows;
      await database.runTransaction((executor) =>
        writeRows(executor, { ...backup, entries }, onProgress),
      );
      releasedFileNames = formerFileNames;

      if (mode === 'replace') {
        const settings = { ...backup.settings, lastBackupAt: getBackupTime(backup) };
        await updateSettings(keyValueStore, settings).catch(logError);
      }
      return {
        addedRecordCount: entries.length,
        skippedRecordCount: backup.entries.length - entries.length,
      };
    } catch (error) {
      throw await classifyError(fileSystem, error);
    } finally {
      await deleteReleasedFiles(dependencies, releasedFileNames, onProgress).catch(logError);
      await deleteTemporaryDirectory(fileSystem, backup.directoryUri);
    }
  });
}

function assignNewFileNames(incomingEntries: readonly JournalEntry[]): {
  entries: JournalEntry[];
  fileMoves: FileMove[];
} {
  // Ascending names append to the index on fileName; random ones would touch all of its pages.
  const uniqueSuffix = createPhotoFileName();
  const fileMoves: FileMove[] = [];
  const entries = incomingEntries.map((entry) => ({
    ...entry,
    photos: entry.photos.map((photo) => {
      const fileName = `${String(fileMoves.length).padStart(6, '0')}-${uniqueSuffix}`;
      fileMoves.push({ sourceName: photo.fileName, targetName: fileName });
      return { ...photo, fileName };
    }),
  }));
  return { entries, fileMoves };
}

function addPhotoFiles(
  fileSystem: FileSystem,
  sourceDirectoryUri: string,
  fileMoves: readonly FileMove[],
  onProgress?: ProgressListener,
): Promise<void> {
  return processInBatches(
    fileMoves,
    async (batch) => {
      for (const { sourceName, targetName } of batch) {
        await fileSystem.moveFile(
          joinUri(sourceDirectoryUri, sourceName),
          getPhotoUri(fileSystem, 'committed', targetName),
        );
      }
    },
    (fraction) => onProgress?.({ step: 'addingPhotos', fraction }),
  );
}

async function replaceRows(
  executor: SqlExecutor,
  data: BackupData,
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteAllJournalEntries(executor);
  await deleteAllBadgeAwards(executor);
  await insertRestoredRows(executor, data, onProgress);
  // The journal now equals the backup, so it has no change that is newer than the backup.
  await finishJournalChange(executor, getBackupTime(data));
}

async function mergeRows(
  executor: SqlExecutor,
  data: BackupData,
  onProgress?: ProgressListener,
): Promise<void> {
  await insertRestoredRows(executor, data, onProgress);
  const now = new Date().toISOString();
  if (data.entries.length > 0) await finishJournalChange(executor, now);
  else await evaluateBadges(executor, now);
}

async function insertRestoredRows(
  executor: SqlExecutor,
  { entries, badgeAwards }: BackupData,
  onProgress?: ProgressListener,
): Promise<void> {
  await processInBatches(
    entries,
    (batch) => insertJournalEntries(executor, batch),
    (fraction) => onProgress?.({ step: 'savingRecords', fraction }),
  );
  await addRestoredBadgeAwards(executor, badgeAwards);
}

/** Caps exportedAt at the present: a time from a fast clock would hide changes from the reminder. */
function getBackupTime({ manifest }: BackupData): string {
  return new Date(Math.min(Date.parse(manifest.exportedAt), Date.now())).toISOString();
}

/** Checks the rows again first, because a COMMIT that reported an error may have taken effect. */
async function deleteReleasedFiles(
  { database, fileSystem }: BackupDependencies,
  fileNames: readonly string[],
  onProgress?: ProgressListener,
): Promise<void> {
  if (fileNames.length === 0) return;
  const referencedNames = new Set(await listStoredFileNames(database));
  await processInBatches(
    fileNames.filter((fileName) => !referencedNames.has(fileName)),
    async (batch) => {
      await deletePhotoFiles(fileSystem, 'committed', batch);
      await deletePhotoFiles(fileSystem, 'thumbnail', batch);
    },
    (fraction) => onProgress?.({ step: 'cleaningUp', fraction }),
  );
}
