import { listBadgeAwards } from '@/features/badges';
import { getPhotoDirectoryUri, getPhotoUri } from '@/features/photos';
import { type JournalEntry, listJournalEntries } from '@/features/records';
import { readSettings } from '@/features/settings';
import type { FileSystem } from '@/lib/dependencies';

import { SCHEMA_VERSION } from '../schema';
import type { BackupData, BackupDependencies, IncompleteRecord, ProgressListener } from '../types';
import { processInBatches } from './processInBatches';

export interface JournalSnapshot {
  data: BackupData;
  /** The size of each photo in `data`, by file name. */
  photoSizes: Map<string, number>;
  incompleteRecords: IncompleteRecord[];
  /** The files in the journal's photo directory that no row refers to. */
  orphanedFileNames: string[];
}

/** Reads what a backup will hold. Call it under the photo file lock, so that files match rows. */
export async function readSnapshot(
  { database, fileSystem, keyValueStore }: BackupDependencies,
  onProgress?: ProgressListener,
): Promise<JournalSnapshot> {
  const exportedAt = new Date().toISOString();
  const settings = { ...(await readSettings(keyValueStore)), lastBackupAt: exportedAt };
  const { storedEntries, badgeAwards } = await database.runTransaction(async (executor) => ({
    storedEntries: await listJournalEntries(executor),
    badgeAwards: await listBadgeAwards(executor),
  }));
  const { photoSizes, orphanedFileNames } = await scanPhotoDirectory(
    fileSystem,
    storedEntries,
    onProgress,
  );

  const entries: JournalEntry[] = [];
  const incompleteRecords: IncompleteRecord[] = [];
  for (const entry of storedEntries) {
    const photos = entry.photos.filter((photo) => photoSizes.has(photo.fileName));
    const missingPhotoCount = entry.photos.length - photos.length;
    if (missingPhotoCount > 0) incompleteRecords.push({ record: entry.record, missingPhotoCount });
    entries.push({ ...entry, photos });
  }

  const counts = { records: entries.length, photos: photoSizes.size };
  return {
    data: {
      manifest: { schemaVersion: SCHEMA_VERSION, exportedAt, counts },
      entries,
      badgeAwards,
      settings,
    },
    photoSizes,
    incompleteRecords,
    orphanedFileNames,
  };
}

async function scanPhotoDirectory(
  fileSystem: FileSystem,
  entries: readonly JournalEntry[],
  onProgress?: ProgressListener,
): Promise<Pick<JournalSnapshot, 'photoSizes' | 'orphanedFileNames'>> {
  const referencedNames = new Set(
    entries.flatMap((entry) => entry.photos.map((photo) => photo.fileName)),
  );
  const fileNames = await fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem, 'committed'));
  const photoSizes = new Map<string, number>();
  await processInBatches(
    fileNames.filter((fileName) => referencedNames.has(fileName)),
    async (batch) => {
      for (const fileName of batch) {
        const size = await fileSystem.getFileSize(getPhotoUri(fileSystem, 'committed', fileName));
        // A power loss can leave an empty file, which counts as missing.
        if (size > 0) photoSizes.set(fileName, size);
      }
    },
    (fraction) => onProgress?.({ step: 'checkingPhotos', fraction }),
  );
  return {
    photoSizes,
    orphanedFileNames: fileNames.filter((fileName) => !referencedNames.has(fileName)),
  };
}
