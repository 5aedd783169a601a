import type { z } from 'zod';

import type { JournalEntry, VisitRecord } from '@/features/records';
import type { AppDependencies } from '@/lib/dependencies';

import type { dataFileSchema, manifestSchema } from './schema';

export type BackupDependencies = Pick<
  AppDependencies,
  'database' | 'fileSystem' | 'keyValueStore' | 'zipArchive'
>;

export type DataFile = z.infer<typeof dataFileSchema>;
export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupCounts = BackupManifest['counts'];

/** The content of data.json, with its rows grouped by record. */
export interface BackupData extends Pick<DataFile, 'manifest' | 'badgeAwards' | 'settings'> {
  entries: JournalEntry[];
}

export interface IncompleteRecord {
  record: VisitRecord;
  missingPhotoCount: number;
}

export interface ExportedBackup {
  manifest: BackupManifest;
  archiveUri: string;
  archiveName: string;
  archiveBytes: number;
  /** The records that were exported without the photos whose files are lost. */
  incompleteRecords: IncompleteRecord[];
}

/** A validated archive in a temporary directory. restoreBackup consumes it, even when it fails. */
export interface ExtractedBackup extends BackupData {
  directoryUri: string;
  photoDirectoryUri: string;
}

export type RestoreMode = 'replace' | 'merge';

export interface RestoreResult {
  addedRecordCount: number;
  skippedRecordCount: number;
}

export interface Progress {
  step:
    | 'readingJournal'
    | 'checkingRecords'
    | 'checkingPhotos'
    | 'creatingArchive'
    | 'openingArchive'
    | 'extractingArchive'
    | 'addingPhotos'
    | 'savingRecords'
    | 'cleaningUp';
  /** From 0 to 1 within the step; null when it is indeterminate. */
  fraction: number | null;
}

export type ProgressListener = (progress: Progress) => void;
