import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { zipArchive } from './zipArchive';

const ARCHIVE_URI = 'file:///cache/backup%20(1).zip';
const ARCHIVE_PATH = '/cache/backup (1).zip';
const TARGET_URI = 'file:///cache/%E6%B9%AF';

const nativeModule = {
  zipFiles: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: ARCHIVE_PATH });
}

test('createArchive passes decoded paths and the compression level of the platform', async () => {
  await zipArchive.createArchive(['file:///cache/data.json', 'file:///my%20files'], ARCHIVE_URI);

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/cache/data.json', '/my files'],
    ARCHIVE_PATH,
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('listEntries returns the entries at the decoded path', async () => {
  const entry = { path: 'data.json', size: 9, isDirectory: false, isEncrypted: false };
  nativeModule.listContents.mockResolvedValueOnce([{ ...entry, compressedSize: 4 }]);

  expect(await zipArchive.listEntries(ARCHIVE_URI)).toMatchObject([entry]);
  expect(nativeModule.listContents).toHaveBeenCalledWith(ARCHIVE_PATH, 'UTF-8');
});

test('listEntries rejects for a file that is not an archive', async () => {
  const code = Platform.select({ ios: 'ERR_FILE_NOT_FOUND', android: 'ERR_CORRUPT_ARCHIVE' });
  nativeModule.listContents.mockRejectedValueOnce({ code });

  await expect(zipArchive.listEntries(ARCHIVE_URI)).rejects.toEqual({ code });
});

describe('extractArchive', () => {
  test('passes decoded paths', async () => {
    await zipArchive.extractArchive(ARCHIVE_URI, TARGET_URI, jest.fn());

    expect(nativeModule.unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/cache/湯', 'UTF-8', null);
  });

  test('reports 50,000 entries in 100 steps', async () => {
    const onProgress = jest.fn();
    nativeModule.unzip.mockImplementationOnce(async () => {
      for (let index = 0; index <= 50_000; index++) emitProgress(index / 50_000);
    });

    await zipArchive.extractArchive(ARCHIVE_URI, TARGET_URI, onProgress);

    expect(onProgress).toHaveBeenCalledTimes(100);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('reports no progress after a failure', async () => {
    const onProgress = jest.fn();
    nativeModule.unzip.mockImplementationOnce(async () => {
      [0, 0.5, 0].forEach(emitProgress);
      throw new Error('CRC mismatch');
    });

    await expect(zipArchive.extractArchive(ARCHIVE_URI, TARGET_URI, onProgress)).rejects.toThrow(
      'CRC mismatch',
    );
    emitProgress(1);

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});
