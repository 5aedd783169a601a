import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDriver } from './sqliteDriver';

// defaultDatabaseDirectory is a path, not a URI, on both platforms.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

test('opens yuato.db in the default directory', async () => {
  await sqliteDriver.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('yuato.db');
});

test.each([
  ['with', ['yuato.db', 'yuato.db-shm', 'yuato.db-wal']],
  ['without', ['yuato.db']],
])('moves a database %s WAL files', async (caseName, fileNames) => {
  const source = new Directory(Paths.document, 'SQLite');
  const target = new Directory(Paths.document, caseName);
  target.create();
  fileNames.forEach((fileName) => new File(source, fileName).create({ intermediates: true }));

  await sqliteDriver.moveFiles(target.uri);

  expect(
    target
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(fileNames);
  expect(source.list()).toEqual([]);
});
