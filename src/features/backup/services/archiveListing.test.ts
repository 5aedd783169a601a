import { parseArchiveListing } from './archiveListing';
import { BACKUP_LIMITS } from './limits';

function buildZipEntry(path, fields = {}) {
  return { path, size: 10, isDirectory: path.endsWith('/'), isEncrypted: false, ...fields };
}

function expectRejection(zipEntries, reason) {
  expect(() => parseArchiveListing(zipEntries)).toThrow(expect.objectContaining({ reason }));
}

const dataFileEntry = buildZipEntry('data.json');

test.each([
  ['', ['data.json', 'photos/']],
  ['backup/', ['backup/data.json', '__MACOSX/backup/._data.json']],
  ['./', ['./data.json']],
  ['', ['old/data.json', 'data.json']],
])('finds rootPath %j in %j', (expectedRootPath, paths) => {
  const zipEntries = paths.map((path) => buildZipEntry(path));

  expect(parseArchiveListing(zipEntries).rootPath).toBe(expectedRootPath);
});

test('rejects an archive without data.json', () => {
  expectRejection([buildZipEntry('metadata.json')], 'notBackup');
});

test('does not choose between two backups at the same depth', () => {
  expectRejection([buildZipEntry('a/data.json'), buildZipEntry('b/data.json')], 'notBackup');
});

test.each(['../x', 'photos/../../x', '/x', '..\\x', '../'])('rejects the entry path %s', (path) => {
  expectRejection([dataFileEntry, buildZipEntry(path)], 'invalidValue');
});

test('accepts two dots inside a file name', () => {
  const { fileSizes } = parseArchiveListing([dataFileEntry, buildZipEntry('notes..txt')]);

  expect(fileSizes.get('notes..txt')).toBe(10);
});

test('rejects a duplicate entry path', () => {
  const photoEntry = buildZipEntry('photos/a.jpg');

  expectRejection([dataFileEntry, photoEntry, photoEntry], 'duplicateValue');
});

test('rejects an encrypted entry', () => {
  expectRejection([buildZipEntry('data.json', { isEncrypted: true })], 'encrypted');
});

test('accepts a data.json of exactly dataFileBytes', () => {
  const size = BACKUP_LIMITS.dataFileBytes;

  expect(parseArchiveListing([buildZipEntry('data.json', { size })]).totalBytes).toBe(size);
});

test('rejects a data.json above dataFileBytes', () => {
  expectRejection(
    [buildZipEntry('data.json', { size: BACKUP_LIMITS.dataFileBytes + 1 })],
    'tooLarge',
  );
});

test('rejects a total size above totalBytes', () => {
  const photoEntry = buildZipEntry('photos/a.jpg', { size: BACKUP_LIMITS.totalBytes });

  expectRejection([dataFileEntry, photoEntry], 'tooLarge');
});

test('rejects more entries than archiveEntryCount', () => {
  const directories = Array(BACKUP_LIMITS.archiveEntryCount).fill(buildZipEntry('a/'));

  expectRejection([dataFileEntry, ...directories], 'tooLarge');
});
