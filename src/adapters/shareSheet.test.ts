import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));

const FILE_URI = 'file:///cache/yuato%20backup.zip';

test('passes the encoded URI and the MIME type', async () => {
  await shareSheet.shareFile(FILE_URI, 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'application/zip' });
});

test('rejects when the file is not readable', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Not allowed to read file'));

  await expect(shareSheet.shareFile(FILE_URI, 'application/zip')).rejects.toThrow('Not allowed');
});
