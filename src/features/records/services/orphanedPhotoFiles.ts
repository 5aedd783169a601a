import {
  deletePhotoFiles,
  getPhotoDirectoryUri,
  type PhotoDirectory,
  runWithPhotoFileLock,
} from '@/features/photos';

import type { StorageDependencies } from '../types';
import { listDrafts } from './drafts';

/** Deletes every file that no row and no draft refers to, such as those that a crash left behind. */
export function deleteOrphanedPhotoFiles(dependencies: StorageDependencies): Promise<void> {
  const { fileSystem } = dependencies;
  return runWithPhotoFileLock(fileSystem, async () => {
    for (const directory of ['committed', 'draft', 'thumbnail'] as const) {
      const fileNames = await fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem, directory));
      await deleteUnreferencedFiles(dependencies, directory, fileNames);
    }
  });
}

/**
 * The last step of a write to one record, under the photo file lock. Unlike deleteOrphanedPhotoFiles
 * it examines only the record's former files and the draft directory, which is nearly empty.
 */
export async function deleteReleasedPhotoFiles(
  dependencies: StorageDependencies,
  formerFileNames: string[],
): Promise<void> {
  const { fileSystem } = dependencies;
  const draftFileNames = await fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem, 'draft'));
  await deleteUnreferencedFiles(dependencies, 'committed', formerFileNames);
  await deleteUnreferencedFiles(dependencies, 'draft', draftFileNames);
  await deleteUnreferencedFiles(dependencies, 'thumbnail', [...formerFileNames, ...draftFileNames]);
}

async function deleteUnreferencedFiles(
  { database, fileSystem }: StorageDependencies,
  directory: PhotoDirectory,
  fileNames: string[],
): Promise<void> {
  if (fileNames.length === 0) return;
  let unreferencedNames = fileNames;

  // A thumbnail belongs to a row or to a draft, so it passes through both checks.
  if (directory !== 'draft') {
    const rows = await database.selectRows<{ value: string }>(
      'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM photos WHERE fileName = value)',
      [JSON.stringify(unreferencedNames)],
    );
    unreferencedNames = rows.map((row) => row.value);
  }
  if (directory !== 'committed') {
    const draftPhotos = (await listDrafts(database)).flatMap((draft) => draft.photos);
    const draftNames = new Set(draftPhotos.map((photo) => photo.fileName));
    unreferencedNames = unreferencedNames.filter((fileName) => !draftNames.has(fileName));
  }
  await deletePhotoFiles(fileSystem, directory, unreferencedNames);
}
