import { createDatabase } from '@/lib/database/createDatabase';
import type { AppDependencies } from '@/lib/dependencies';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';

import { BrowserDatePicker } from './BrowserDatePicker';
import {
  createBrowserDocumentPicker,
  createBrowserImagePicker,
  createDownloadShareSheet,
  writeBlob,
} from './browserFiles';
import { createBrowserCaptureView, createCanvasImageResizer } from './browserImages';
import { FILE_ROOT_URI, serveFiles } from './serveFiles';
import { loadSnapshot, saveSnapshotAfterWrites } from './snapshot';
import { applyDevOptions, type DevOptions } from '../fakes/applyDevOptions';
import { createFakeLocationProvider } from '../fakes/createFakeLocationProvider';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createMemoryFileSystem } from '../fakes/createMemoryFileSystem';
import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';
import { createMemoryZipArchive } from '../fakes/createMemoryZipArchive';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';
import { getPictureAsset } from '../fakes/journal/pictureAssets';

export async function createPreviewDependencies(options: DevOptions): Promise<AppDependencies> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves it as an asset
  const wasmAsset = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm'));
  const sqlJs = await initSqlJs({ locateFile: () => wasmAsset.uri });
  const { databaseBytes, files, keyValueItems } = await loadSnapshot();
  const fileSystem = createMemoryFileSystem(FILE_ROOT_URI, files);
  await serveFiles(fileSystem);

  const driver = createSqlJsDriver(sqlJs, fileSystem, databaseBytes);
  const stores = saveSnapshotAfterWrites(
    { database: createDatabase(driver), keyValueStore: createMemoryKeyValueStore(keyValueItems) },
    () => ({ databaseBytes: driver.exportBytes(), files, keyValueItems }),
  );

  return applyDevOptions(
    {
      ...stores,
      fileSystem,
      imagePicker: createBrowserImagePicker(fileSystem),
      imageResizer: createCanvasImageResizer(fileSystem),
      zipArchive: createMemoryZipArchive(fileSystem),
      documentPicker: createBrowserDocumentPicker(fileSystem),
      shareSheet: createDownloadShareSheet(fileSystem),
      locationProvider: createFakeLocationProvider(options.location ?? 'granted'),
      networkMonitor: createFakeNetworkMonitor(options.search === 'offline'),
      dialogService: {
        requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
      },
      openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
      captureView: createBrowserCaptureView(fileSystem),
      BaseMap: null,
      DatePicker: BrowserDatePicker,
    },
    options,
    async (name) => writeBlob(fileSystem, await fetch(getPictureAsset(name).uri), `${name}.jpg`),
  );
}
