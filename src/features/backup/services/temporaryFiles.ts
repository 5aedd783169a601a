import { createId } from '@/lib/createId';
import type { AppDependencies, FileSystem } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';
import { logError } from '@/lib/logError';

// Layout: <cache>/backup/<launch id>/<operation>/<run id>. The start-up clean-up skips the current
// launch's directory, so it needs no lock to run beside an export or a restore.

type Operation = 'export' | 'restore';

const launchIds = new WeakMap<FileSystem, string>();

function getLaunchId(fileSystem: FileSystem): string {
  const launchId = launchIds.get(fileSystem) ?? createId();
  launchIds.set(fileSystem, launchId);
  return launchId;
}

function getRootUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.cacheDirectoryUri, 'backup');
}

export function getOperationDirectoryUri(fileSystem: FileSystem, operation: Operation): string {
  return joinUri(getRootUri(fileSystem), getLaunchId(fileSystem), operation);
}

/** Returns a unique URI; the directory does not exist yet. */
export function createTemporaryDirectoryUri(fileSystem: FileSystem, operation: Operation): string {
  return joinUri(getOperationDirectoryUri(fileSystem, operation), createId());
}

/** Never rejects: the next start deletes whatever remains. */
export function deleteTemporaryDirectory(fileSystem: FileSystem, uri: string): Promise<void> {
  return fileSystem.deleteDirectory(uri).catch(logError);
}

/** Deletes the exported archives and extracted backups of earlier launches. */
export async function deleteBackupTemporaryFiles({
  fileSystem,
}: Pick<AppDependencies, 'fileSystem'>): Promise<void> {
  const rootUri = getRootUri(fileSystem);
  await fileSystem.createDirectory(rootUri);
  for (const launchId of await fileSystem.listDirectory(rootUri)) {
    if (launchId !== getLaunchId(fileSystem)) {
      await deleteTemporaryDirectory(fileSystem, joinUri(rootUri, launchId));
    }
  }
}
