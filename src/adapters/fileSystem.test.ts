import { Directory } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { joinUri } from '@/lib/joinUri';

import { fileSystem } from './fileSystem';

// File and Directory run on the in-memory native module that expo-file-system ships for Jest.
jest.mock('expo-file-system/legacy', () => {
  const { Directory } = jest.requireActual('expo-file-system');
  return {
    getFreeDiskStorageAsync: jest.fn(async () => 5_000),
    readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name),
    deleteAsync: async (uri, options) => {
      const directory = new Directory(uri);
      if (directory.exists || !options?.idempotent) directory.delete();
    },
  };
});

const rootUri = joinUri(fileSystem.cacheDirectoryUri, 'test');
const fileUri = joinUri(rootUri, '湯 1.json');
const missingUri = joinUri(rootUri, 'missing');

beforeEach(async () => {
  await fileSystem.deleteDirectory(rootUri);
  await fileSystem.createDirectory(rootUri);
  await fileSystem.writeText(fileUri, '別府');
});

test('directory URIs have no trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: 'file:///mock/document',
    cacheDirectoryUri: 'file:///mock/cache',
  });
});

test('writeText overwrites an existing file', async () => {
  await fileSystem.writeText(fileUri, '草津');

  expect(await fileSystem.readText(fileUri)).toBe('草津');
});

test('writeText rejects when the parent directory is missing', async () => {
  await expect(fileSystem.writeText(joinUri(missingUri, 'a.json'), '')).rejects.toThrow('Parent');
});

test('getFileSize returns bytes', async () => {
  expect(await fileSystem.getFileSize(fileUri)).toBe(6);
});

test('getFileSize rejects for a missing file', async () => {
  await expect(fileSystem.getFileSize(missingUri)).rejects.toThrow(missingUri);
});

test('getAvailableBytes returns the free storage', async () => {
  expect(await fileSystem.getAvailableBytes()).toBe(5_000);
});

test('getAvailableBytes returns null when the capacity cannot be determined', async () => {
  jest.mocked(getFreeDiskStorageAsync).mockRejectedValueOnce(new Error('Unknown capacity'));

  expect(await fileSystem.getAvailableBytes()).toBeNull();
});

test('copyFile keeps the source', async () => {
  await fileSystem.copyFile(fileUri, joinUri(rootUri, 'copy.json'));

  expect((await fileSystem.listDirectory(rootUri)).sort()).toEqual(['copy.json', '湯 1.json']);
});

test.each(['copyFile', 'moveFile'])('%s rejects an existing target', async (method) => {
  const targetUri = joinUri(rootUri, 'target.json');
  await fileSystem.writeText(targetUri, '');

  await expect(fileSystem[method](fileUri, targetUri)).rejects.toThrow('already exists');
});

test.each([
  'file:///data/user/0/app.yuato.journal/cache/ImageManipulator',
  'file:///storage/emulated/0/Android/data/app.yuato.journal/cache',
  'file:///private/var/mobile/Containers/Data/Application/0A1B/tmp/ReactNative',
])('moveFile takes a file that a library wrote to %s', async (directoryUri) => {
  const sourceUri = joinUri(directoryUri, 'output.jpg');
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeText(sourceUri, 'pixels');

  await fileSystem.moveFile(sourceUri, joinUri(rootUri, 'photo.jpg'));

  expect(await fileSystem.readText(joinUri(rootUri, 'photo.jpg'))).toBe('pixels');
  expect(await fileSystem.fileExists(sourceUri)).toBe(false);
});

test('deleteFile is idempotent', async () => {
  await fileSystem.deleteFile(fileUri);
  await fileSystem.deleteFile(fileUri);

  expect(await fileSystem.fileExists(fileUri)).toBe(false);
});

test('deleteDirectory is recursive and idempotent', async () => {
  await fileSystem.deleteDirectory(rootUri);
  await fileSystem.deleteDirectory(rootUri);

  expect(await fileSystem.fileExists(fileUri)).toBe(false);
});

test('createDirectory keeps the contents of an existing directory', async () => {
  await fileSystem.createDirectory(rootUri);

  expect(await fileSystem.fileExists(fileUri)).toBe(true);
});

describe('moveDirectory', () => {
  const sourceUri = joinUri(rootUri, 'source');
  const targetUri = joinUri(rootUri, 'target');

  beforeEach(() => fileSystem.createDirectory(joinUri(sourceUri, 'photos')));

  // Both native modules rename to a missing target; the in-memory module rejects instead.
  test('passes a missing target to Directory.move', async () => {
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValueOnce();

    await fileSystem.moveDirectory(sourceUri, targetUri);

    expect(move.mock.contexts).toEqual([new Directory(sourceUri)]);
    expect(move).toHaveBeenCalledWith(new Directory(targetUri));
  });

  test('rejects an existing target', async () => {
    await fileSystem.createDirectory(targetUri);

    await expect(fileSystem.moveDirectory(sourceUri, targetUri)).rejects.toThrow('already exists');
  });
});
