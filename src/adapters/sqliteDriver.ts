import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '@/lib/database/types';
import { joinUri } from '@/lib/joinUri';

import { fileSystem } from './fileSystem';
import { toFileUri } from './fileUri';

const DATABASE_NAME = 'yuato.db';

// The main file is last: after an interrupted move, SQLite would delete a WAL that has no database.
const DATABASE_FILE_NAMES = [`${DATABASE_NAME}-shm`, `${DATABASE_NAME}-wal`, DATABASE_NAME];

export const sqliteDriver: DatabaseDriver = {
  openConnection() {
    return openDatabaseAsync(DATABASE_NAME);
  },

  async moveFiles(targetDirectoryUri) {
    for (const fileName of DATABASE_FILE_NAMES) {
      const sourceUri = joinUri(toFileUri(defaultDatabaseDirectory), fileName);
      if (await fileSystem.fileExists(sourceUri)) {
        await fileSystem.moveFile(sourceUri, joinUri(targetDirectoryUri, fileName));
      }
    }
  },
};
