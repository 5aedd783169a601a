import { strToU8, unzipSync, zipSync } from 'fflate';

import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import {
  buildArchive,
  buildBackupEntries,
  createSavedJournal,
  editArchive,
  exportArchive,
  extractArchive,
  listCacheFiles,
  readDataJson,
  readJournal,
  restoreArchive,
} from '../../../../test/support/backupArchives';
import {
  createTestDependencies,
  listPhotoFiles,
} from '../../../../test/support/createTestDependencies';

const entries = buildBackupEntries();
const photoPath = `photos/${entries[1].photos[0].fileName}`;
let archive;
let expectedJournal;
let dependencies;

beforeAll(async () => {
  const source = await createSavedJournal(entries);
  archive = await exportArchive(source);
  expectedJournal = await readJournal(source);
});

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function expectRejection(extraction, expectedFields) {
  await expect(extraction).rejects.toMatchObject(expectedFields);
  expect(listCacheFiles(dependencies)).toEqual([]);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('accepts', () => {
  test('a data.json saved with a BOM, CRLF, indentation and another key order', async () => {
    const text = JSON.stringify(readDataJson(archive), reverseKeys, '\t').replaceAll('\n', '\r\n');
    const editedArchive = editArchive(archive, (files) => {
      files['data.json'] = strToU8(`\uFEFF${text}\r\n`);
    });

    await restoreArchive(dependencies, editedArchive, 'replace');

    expect(await readJournal(dependencies)).toEqual(expectedJournal);
  });

  test.each(['backup', 'バックアップ 100% (1)'])(
    'a backup zipped again inside %s/',
    async (name) => {
      const rezippedArchive = zipSync({
        [name]: { ...unzipSync(archive), '.DS_Store': strToU8('metadata') },
        __MACOSX: { [name]: { '._data.json': strToU8('metadata') } },
      });

      await restoreArchive(dependencies, rezippedArchive, 'replace');

      expect(await readJournal(dependencies)).toEqual(expectedJournal);
    },
  );

  test('extra files, and keeps none of them', async () => {
    const editedArchive = editArchive(archive, (files) => {
      files['photos/extra.jpg'] = strToU8('extra');
      files['readme.txt'] = strToU8('extra');
    });

    await restoreArchive(dependencies, editedArchive, 'replace');

    expect(listPhotoFiles(dependencies, 'committed')).toHaveLength(3);
    expect(listCacheFiles(dependencies)).toEqual([]);
  });

  test('a file named "backup (1)"', async () => {
    const backup = await extractArchive(dependencies, archive, 'backup (1)');

    expect(backup.entries).toEqual(entries);
  });

  test('a backup without photos that has no photos/', async () => {
    const files = unzipSync(await buildArchive([buildEntry()]));

    const result = await restoreArchive(
      dependencies,
      zipSync({ 'data.json': files['data.json'] }),
      'replace',
    );

    expect(result.addedRecordCount).toBe(1);
  });
});

describe('rejects, and leaves no temporary file after,', () => {
  test('a file that is not a zip archive', () =>
    expectRejection(extractArchive(dependencies, strToU8('%PDF-1.7'), 'ticket.pdf'), {
      reason: 'notBackup',
    }));

  test('a zip archive of other files', () =>
    expectRejection(extractArchive(dependencies, zipSync({ 'a.txt': strToU8('a') })), {
      reason: 'notBackup',
    }));

  test('a truncated archive', () =>
    expectRejection(extractArchive(dependencies, archive.slice(0, -100)), { reason: 'corrupt' }));

  test.each([
    ['absent', (files) => delete files[photoPath]],
    ['empty', (files) => (files[photoPath] = new Uint8Array())],
  ])('a photo that is %s', (_description, mutateFiles) =>
    expectRejection(extractArchive(dependencies, editArchive(archive, mutateFiles)), {
      reason: 'missingPhoto',
      location: `小杉湯, ${photoPath}`,
    }),
  );

  test('a photo that was extracted in part', async () => {
    const { fileSystem, zipArchive } = dependencies;
    const extractAllEntries = zipArchive.extractArchive;
    zipArchive.extractArchive = async (archiveUri, directoryUri, onProgress) => {
      await extractAllEntries(archiveUri, directoryUri, onProgress);
      fileSystem.writeBytes(`${directoryUri}/${photoPath}`, strToU8('{'));
    };

    await expectRejection(extractArchive(dependencies, archive), { reason: 'corrupt' });
  });

  test.each([
    ['crc verification failed', 1e9, 'corrupt'],
    ['failed to write extracted file', 0, 'insufficientSpace'],
    ['ENOSPC (No space left on device)', null, 'insufficientSpace'],
  ])('the error "%s" with %s bytes left, as %s', async (message, availableBytes, reason) => {
    dependencies.zipArchive.extractArchive = async () => {
      dependencies.fileSystem.getAvailableBytes = async () => availableBytes;
      throw new Error(message);
    };

    await expectRejection(extractArchive(dependencies, archive), { reason });
  });
});

describe('extracts nothing', () => {
  beforeEach(() => {
    dependencies.zipArchive.extractArchive = jest.fn();
  });

  test('from an archive with an unsafe entry path', async () => {
    const editedArchive = editArchive(archive, (files) => (files['../x'] = strToU8('x')));

    await expectRejection(extractArchive(dependencies, editedArchive), { reason: 'invalidValue' });
    expect(dependencies.zipArchive.extractArchive).not.toHaveBeenCalled();
  });

  test('when the contents exceed the available space', async () => {
    dependencies.fileSystem.getAvailableBytes = async () => 100;

    await expectRejection(extractArchive(dependencies, archive), { reason: 'insufficientSpace' });
    expect(dependencies.zipArchive.extractArchive).not.toHaveBeenCalled();
  });
});
