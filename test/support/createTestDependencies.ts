import initSqlJs from 'sql.js';

import {
  createPhotoDirectories,
  getPhotoDirectoryUri,
  getPhotoUri,
  runWithPhotoFileLock,
} from '@/features/photos';
import { insertJournalEntries } from '@/features/records';
import { startApp } from '@/features/shell/services/startApp';
import { createDatabase } from '@/lib/database/createDatabase';

import { createFaultInjector } from './createFaultInjector';
import { createFakeImagePicker, createFakeImageResizer, encodeImage } from './fakeImages';
import { FakeBaseMap, FakeDatePicker } from './fakeViews';
import { createFakeLocationProvider } from '../../dev/fakes/createFakeLocationProvider';
import { createFakeNetworkMonitor } from '../../dev/fakes/createFakeNetworkMonitor';
import { createFakePlaceSearch } from '../../dev/fakes/createFakePlaceSearch';
import { createMemoryFileSystem } from '../../dev/fakes/createMemoryFileSystem';
import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';
import { createMemoryZipArchive } from '../../dev/fakes/createMemoryZipArchive';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';

const FILE_SYSTEM_METHODS = [
  'fileExists',
  'getFileSize',
  'readText',
  'writeText',
  'copyFile',
  'moveFile',
  'deleteFile',
  'createDirectory',
  'listDirectory',
  'moveDirectory',
  'deleteDirectory',
];

// Started at import, before any test enables fake timers.
const sqlJsPromise = initSqlJs();

/** Returns the dependencies of a process that has not opened its database yet. */
export async function createUnopenedDependencies({
  rootUri = 'file:///app',
  files,
  databaseBytes,
  keyValueItems = new Map(),
} = {}) {
  const faults = createFaultInjector();
  const fileSystem = faults.wrapMethods(
    createMemoryFileSystem(rootUri, files),
    FILE_SYSTEM_METHODS,
  );
  const driver = createSqlJsDriver(await sqlJsPromise, fileSystem, databaseBytes);
  const openConnection = async () =>
    faults.wrapMethods(await driver.openConnection(), ['execAsync', 'runAsync', 'getAllAsync']);

  return {
    faults,
    driver,
    keyValueItems,
    database: createDatabase({ ...driver, openConnection }),
    keyValueStore: faults.wrapMethods(createMemoryKeyValueStore(keyValueItems), [
      'getItem',
      'setItem',
    ]),
    fileSystem,
    imagePicker: createFakeImagePicker(fileSystem),
    imageResizer: createFakeImageResizer(fileSystem),
    zipArchive: faults.wrapMethods(createMemoryZipArchive(fileSystem), [
      'createArchive',
      'listEntries',
      'extractArchive',
    ]),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    locationProvider: createFakeLocationProvider('undetermined'),
    networkMonitor: createFakeNetworkMonitor(false),
    dialogService: { requestConfirmation: jest.fn(async () => true) },
    openSystemSettings: jest.fn(async () => {}),
    captureView: jest.fn(async () => `${fileSystem.cacheDirectoryUri}/capture.png`),
    placeSearch: createFakePlaceSearch('ok'),
    BaseMap: FakeBaseMap,
    DatePicker: FakeDatePicker,
  };
}

/** Returns dependencies whose database is open and holds `entries`, with their photo files. */
export async function createTestDependencies(entries = []) {
  const dependencies = await createUnopenedDependencies();
  const { database, fileSystem } = dependencies;
  await createPhotoDirectories(fileSystem);
  await database.open();
  for (const { id, fileName, width, height } of entries.flatMap((entry) => entry.photos)) {
    fileSystem.writeBytes(
      getPhotoUri(fileSystem, 'committed', fileName),
      encodeImage({ width, height, content: id }),
    );
    fileSystem.writeBytes(getPhotoUri(fileSystem, 'thumbnail', fileName), encodeImage());
  }
  await database.runTransaction((executor) => insertJournalEntries(executor, entries));
  return dependencies;
}

/** Ends the process of `dependencies`, starts a new one on what it stored, and waits for its clean-up. */
export async function restartProcess({ fileSystem, driver, keyValueItems }) {
  driver.abandonTransaction();
  const dependencies = await createUnopenedDependencies({
    files: new Map(fileSystem.files),
    databaseBytes: driver.exportBytes(),
    keyValueItems: new Map(keyValueItems),
  });
  await startApp(dependencies);
  await runWithPhotoFileLock(dependencies.fileSystem, async () => {});
  return dependencies;
}

export function listPhotoFiles({ fileSystem }, directory) {
  const prefix = `${getPhotoDirectoryUri(fileSystem, directory)}/`;
  const uris = [...fileSystem.files.keys()].filter((uri) => uri.startsWith(prefix));
  return uris.map((uri) => uri.slice(prefix.length)).sort();
}
