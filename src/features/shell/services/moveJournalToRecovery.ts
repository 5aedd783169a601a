import {
  createPhotoDirectories,
  getJournalDirectoryUri,
  getPhotoDirectoryUri,
} from '@/features/photos';
import type { StorageDependencies } from '@/features/records';
import { joinUri } from '@/lib/joinUri';

/** Sets an unreadable database aside with its photos, so that the app can start and restore a backup. */
export async function moveJournalToRecovery({
  database,
  fileSystem,
}: StorageDependencies): Promise<void> {
  const directoryName = new Date().toISOString().replace(/[:.]/g, '-');
  const recoveryUri = joinUri(fileSystem.documentDirectoryUri, 'recovery', directoryName);
  await fileSystem.createDirectory(recoveryUri);
  // An earlier attempt that failed may have moved these already.
  await createPhotoDirectories(fileSystem);
  await fileSystem.moveDirectory(
    getJournalDirectoryUri(fileSystem),
    joinUri(recoveryUri, 'journal'),
  );
  await fileSystem.moveDirectory(
    getPhotoDirectoryUri(fileSystem, 'draft'),
    joinUri(recoveryUri, 'draft-photos'),
  );
  await database.moveFiles(recoveryUri);
}
