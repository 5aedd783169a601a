import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { loadAsync } from 'expo-font';

import { deleteBackupTemporaryFiles } from '@/features/backup';
import { createPhotoDirectories, getPhotoDirectoryUri } from '@/features/photos';
import { deleteOrphanedPhotoFiles } from '@/features/records';
import { applyLanguage, readSettings } from '@/features/settings';
import type { AppDependencies } from '@/lib/dependencies';
import { logError } from '@/lib/logError';
import { DISPLAY_FONT_FAMILY } from '@/shared/theme';

/** Resolves when the first screen can be shown. */
export async function startApp(dependencies: AppDependencies): Promise<void> {
  const { database, fileSystem, keyValueStore } = dependencies;
  const fontLoading = loadAsync({ [DISPLAY_FONT_FAMILY]: Fraunces_600SemiBold }).catch(logError);
  // The language comes first, because a failure of any later step is shown in it.
  await applyLanguage((await readSettings(keyValueStore)).language);
  await createPhotoDirectories(fileSystem);
  // Photos without a database mean that it was lost. Beside a new one they would all be orphans.
  const photoDirectoryUri = getPhotoDirectoryUri(fileSystem, 'committed');
  await database.open(async () => (await fileSystem.listDirectory(photoDirectoryUri)).length === 0);
  await fontLoading;

  // Not awaited. An import or a restore waits for the photo file lock instead.
  deleteBackupTemporaryFiles(dependencies).catch(logError);
  deleteOrphanedPhotoFiles(dependencies).catch(logError);
}
