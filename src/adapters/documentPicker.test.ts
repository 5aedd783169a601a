import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

jest.mock('./fileSystem', () => ({
  fileSystem: { cacheDirectoryUri: 'file:///cache', deleteDirectory: jest.fn() },
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('asks for a cache copy of a file of any type', async () => {
  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the copy of a file that has neither a zip extension nor a zip type', async () => {
  const uri = 'file:///data/user/0/app.yuato.journal/cache/DocumentPicker/0a1b.';
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, name: 'backup (1)', mimeType: 'application/octet-stream', lastModified: 0 }],
  });

  expect(await documentPicker.pickDocument()).toBe(uri);
});

test("deletes the library's earlier copies", async () => {
  await documentPicker.pickDocument();

  expect(fileSystem.deleteDirectory).toHaveBeenCalledWith('file:///cache/DocumentPicker');
});

test('returns null when cancelled', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the copy fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
});
