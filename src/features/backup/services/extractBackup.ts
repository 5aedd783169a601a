import type { FileSystem, ZipArchive, ZipEntry } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';
import { logError } from '@/lib/logError';

import { DATA_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../schema';
import type { BackupDependencies, ExtractedBackup, ProgressListener } from '../types';
import { type ArchiveListing, getPhotoPath, parseArchiveListing } from './archiveListing';
import { BackupError } from './BackupError';
import { readDataFile } from './dataFile';
import { assertAvailableBytes, classifyError } from './diskSpace';
import { processInBatches } from './processInBatches';
import { createTemporaryDirectoryUri, deleteTemporaryDirectory } from './temporaryFiles';

/**
 * Extracts and validates a whole archive without touching the journal. It always deletes
 * `pickedUri`, the document picker's copy. Rejects with a BackupError.
 */
export async function extractBackup(
  dependencies: BackupDependencies,
  pickedUri: string,
  onProgress?: ProgressListener,
): Promise<ExtractedBackup> {
  const { fileSystem, zipArchive } = dependencies;
  const directoryUri = createTemporaryDirectoryUri(fileSystem, 'restore');
  const archiveUri = joinUri(directoryUri, 'archive.zip');
  const contentUri = joinUri(directoryUri, 'content');
  try {
    // Moved to where the start-up clean-up finds it, should the process end.
    await fileSystem.createDirectory(contentUri);
    await fileSystem.moveFile(pickedUri, archiveUri);

    const listing = parseArchiveListing(await listZipEntries(zipArchive, archiveUri, pickedUri));
    await assertAvailableBytes(fileSystem, listing.totalBytes);
    await extractFiles(dependencies, archiveUri, contentUri, onProgress);
    await fileSystem.deleteFile(archiveUri);

    const rootUri = joinUri(contentUri, ...listing.rootPath.split('/').slice(0, -1));
    const data = await readDataFile(fileSystem, joinUri(rootUri, DATA_FILE_NAME), onProgress);
    const photoDirectoryUri = joinUri(rootUri, PHOTO_DIRECTORY_NAME);
    const backup = { ...data, directoryUri, photoDirectoryUri };
    await verifyPhotoFiles(fileSystem, backup, listing, onProgress);
    return backup;
  } catch (error) {
    const backupError = await classifyError(fileSystem, error);
    await fileSystem.deleteFile(pickedUri).catch(logError);
    await deleteTemporaryDirectory(fileSystem, directoryUri);
    throw backupError;
  }
}

async function listZipEntries(
  zipArchive: ZipArchive,
  archiveUri: string,
  pickedUri: string,
): Promise<ZipEntry[]> {
  try {
    return await zipArchive.listEntries(archiveUri);
  } catch (error) {
    // A truncated archive fails like any other file. The picker's copy keeps the file's extension.
    const reason = pickedUri.toLowerCase().endsWith('.zip') ? 'corrupt' : 'notBackup';
    throw new BackupError(reason, `Failed to list the archive's entries: ${String(error)}`);
  }
}

async function extractFiles(
  { fileSystem, zipArchive }: BackupDependencies,
  archiveUri: string,
  targetDirectoryUri: string,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await zipArchive.extractArchive(archiveUri, targetDirectoryUri, (fraction) =>
      onProgress?.({ step: 'extractingArchive', fraction }),
    );
  } catch (error) {
    throw await classifyError(fileSystem, error, 'corrupt');
  }
}

function verifyPhotoFiles(
  fileSystem: FileSystem,
  { entries, photoDirectoryUri }: ExtractedBackup,
  { rootPath, fileSizes }: ArchiveListing,
  onProgress?: ProgressListener,
): Promise<void> {
  async function verifyPhotoFile(fileName: string, recordName: string): Promise<void> {
    const path = rootPath + getPhotoPath(fileName);
    const declaredSize = fileSizes.get(path) ?? 0;
    if (declaredSize === 0) {
      throw new BackupError(
        'missingPhoto',
        `Missing or empty entry: ${path}`,
        `${recordName}, ${path}`,
      );
    }
    const size = await fileSystem.getFileSize(joinUri(photoDirectoryUri, fileName));
    if (size !== declaredSize) {
      throw new BackupError('corrupt', `${path} has size ${size} (declared ${declaredSize})`, path);
    }
  }

  return processInBatches(
    entries,
    async (batch) => {
      for (const { record, photos } of batch) {
        for (const photo of photos) await verifyPhotoFile(photo.fileName, record.name);
      }
    },
    (fraction) => onProgress?.({ step: 'checkingPhotos', fraction }),
  );
}
