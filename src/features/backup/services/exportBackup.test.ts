import { strToU8, unzipSync } from 'fflate';

import { getPhotoUri } from '@/features/photos';
import { readSettings } from '@/features/settings';

import { exportBackup, shareBackup } from './exportBackup';
import { BACKUP_LIMITS } from './limits';
import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import {
  buildBackupEntries,
  createSavedJournal,
  exportArchive,
  listCacheFiles,
  readDataJson,
  readJournal,
  restoreArchive,
} from '../../../../test/support/backupArchives';
import { createTestDependencies } from '../../../../test/support/createTestDependencies';
import { forEachFaultStep } from '../../../../test/support/forEachFaultStep';

const entries = buildBackupEntries();
const photos = entries.flatMap((entry) => entry.photos);
const expectedPaths = ['data.json', ...photos.map((photo) => `photos/${photo.fileName}`)].sort();
let dependencies;
let fileSystem;

beforeEach(async () => {
  dependencies = await createSavedJournal(entries);
  fileSystem = dependencies.fileSystem;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('writes the manifest and each entity as a flat array', async () => {
  const exportedAt = '2026-01-15T03:00:00.000Z';
  jest.useFakeTimers({ now: new Date(exportedAt) });

  expect(readDataJson(await exportArchive(dependencies))).toEqual({
    manifest: { schemaVersion: 1, exportedAt, counts: { records: 2, photos: 3 } },
    records: entries.map((entry) => entry.record),
    springCharts: [entries[0].springChart],
    baths: entries[1].baths,
    photos,
    badgeAwards: [{ badgeId: 'first_record', earnedAt: '2025-06-01T10:00:00.000Z' }],
    settings: { language: null, lastBackupAt: exportedAt },
  });
});

test('names the archive after the local date and time', async () => {
  jest.useFakeTimers({ now: new Date(2026, 0, 15, 0, 5) });

  const { archiveUri } = await exportBackup(dependencies);

  expect(archiveUri).toMatch(/\/yuato-backup-2026-01-15-0005\.zip$/);
});

test('leaves out thumbnails, draft photos and orphaned files', async () => {
  fileSystem.writeBytes(getPhotoUri(fileSystem, 'committed', 'orphan.jpg'), strToU8('orphan'));
  fileSystem.writeBytes(getPhotoUri(fileSystem, 'draft', 'draft.jpg'), strToU8('draft'));

  const files = unzipSync(await exportArchive(dependencies));

  expect(Object.keys(files).sort()).toEqual(expectedPaths);
});

describe.each([
  ['missing', (uri) => fileSystem.files.delete(uri)],
  ['empty', (uri) => fileSystem.writeBytes(uri, new Uint8Array())],
])('with a photo file that is %s', (_description, damageFile) => {
  beforeEach(() => {
    damageFile(getPhotoUri(fileSystem, 'committed', photos[0].fileName));
  });

  test('reports its record', async () => {
    const { incompleteRecords } = await exportBackup(dependencies);

    expect(incompleteRecords).toEqual([{ record: entries[0].record, missingPhotoCount: 1 }]);
  });

  test('writes an archive that restores the other photos', async () => {
    const target = await createTestDependencies();

    await restoreArchive(target, await exportArchive(dependencies), 'replace');

    const restoredPhotos = (await readJournal(target)).entries.flatMap((entry) => entry.photos);
    expect(restoredPhotos.map((photo) => photo.id)).toEqual([photos[1].id, photos[2].id]);
  });
});

test('reads no file but data.json to export and restore 2,000 photos', async () => {
  const source = await createTestDependencies(
    Array.from({ length: 100 }, () => buildEntry({ photos: Array(20).fill({}) })),
  );
  // readText is the only FileSystem method that returns a file's content.
  const readText = jest.spyOn(source.fileSystem, 'readText');

  const result = await restoreArchive(source, await exportArchive(source), 'replace');

  expect(result.addedRecordCount).toBe(100);
  expect(readText.mock.calls.map(([uri]) => uri.split('/').pop())).toEqual([
    'data.json',
    'data.json',
  ]);
});

test.each([
  ['lacks an entry', (zipEntries) => zipEntries.slice(0, -1)],
  [
    'has a truncated entry',
    (zipEntries) => [...zipEntries.slice(0, -1), { ...zipEntries.at(-1), size: 1 }],
  ],
])('rejects and deletes an archive that %s', async (_description, editListing) => {
  const { listEntries } = dependencies.zipArchive;
  dependencies.zipArchive.listEntries = async (uri) => editListing(await listEntries(uri));

  await expect(exportBackup(dependencies)).rejects.toMatchObject({ reason: 'unexpected' });
  expect(listCacheFiles(dependencies)).toEqual([]);
});

test.each(Object.keys(BACKUP_LIMITS))('refuses a journal above the limit %s', async (name) => {
  jest.replaceProperty(BACKUP_LIMITS, name, 1);

  await expect(exportBackup(dependencies)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('refuses a row that restore would refuse, and names its record', async () => {
  await dependencies.database.runStatement('UPDATE records SET lng = NULL');

  await expect(exportBackup(dependencies)).rejects.toMatchObject({
    reason: 'invalidValue',
    location: '竹瓦温泉, record.lat',
  });
});

describe('disk space', () => {
  test('refuses before writing when too little is available', async () => {
    fileSystem.getAvailableBytes = async () => 100;
    const writeText = jest.spyOn(fileSystem, 'writeText');

    await expect(exportBackup(dependencies)).rejects.toMatchObject({ reason: 'insufficientSpace' });
    expect(writeText).not.toHaveBeenCalled();
  });

  test('exports when the platform reports no figure', async () => {
    fileSystem.getAvailableBytes = async () => null;

    const { archiveUri } = await exportBackup(dependencies);

    expect(listCacheFiles(dependencies)).toEqual([archiveUri]);
  });

  test('keeps an earlier archive, which its recipient may still be reading', async () => {
    const first = await exportBackup(dependencies);
    const second = await exportBackup(dependencies);

    expect(listCacheFiles(dependencies)).toEqual([first.archiveUri, second.archiveUri]);
  });

  test('deletes an earlier archive when the new one does not fit beside it', async () => {
    const first = await exportBackup(dependencies);
    fileSystem.getAvailableBytes = async () => (fileSystem.files.has(first.archiveUri) ? 0 : 1e9);

    const second = await exportBackup(dependencies);

    expect(listCacheFiles(dependencies)).toEqual([second.archiveUri]);
  });
});

test.each(['failure', 'processEnd'])(
  'a %s at any step leaves the journal unchanged',
  async (mode) => {
    const expectedJournal = await readJournal(dependencies);

    const stepCount = await forEachFaultStep({
      mode,
      createDependencies: () => createSavedJournal(entries),
      runOperation: exportBackup,
      verifyOutcome: async (restarted, { hasSucceeded }) => {
        expect(hasSucceeded).toBe(false);
        expect(await readJournal(restarted)).toEqual(expectedJournal);
      },
    });

    expect(stepCount).toBeGreaterThan(15);
  },
);

describe('shareBackup', () => {
  test('stores exportedAt as lastBackupAt', async () => {
    const backup = await exportBackup(dependencies);

    await shareBackup(dependencies, backup);

    const { lastBackupAt } = await readSettings(dependencies.keyValueStore);
    expect(lastBackupAt).toBe(backup.manifest.exportedAt);
  });

  test('leaves lastBackupAt unset when the share sheet fails', async () => {
    const backup = await exportBackup(dependencies);
    dependencies.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));

    await expect(shareBackup(dependencies, backup)).rejects.toThrow('No activity');
    expect((await readSettings(dependencies.keyValueStore)).lastBackupAt).toBeNull();
  });
});
