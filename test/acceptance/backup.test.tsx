import { act, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { getPhotoUri } from '@/features/photos';
import { listDrafts } from '@/features/records/services/drafts';
import { createId } from '@/lib/createId';

import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';
import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import {
  chooseFile,
  chooseFileFromMore,
  exportFromMore,
  suspendMethod,
} from '../support/backupActions';
import {
  buildArchive,
  buildBackupEntries,
  createSavedJournal,
  editDataJson,
  listCacheFiles,
  readJournal,
} from '../support/backupArchives';
import { addPhotos } from '../support/editorActions';
import { encodeImage } from '../support/fakeImages';
import {
  enterText,
  flushUpdates,
  goBack,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const entries = buildBackupEntries();
const localEntries = [buildEntry({ name: '大湯', photos: [{}] })];
let archive;

beforeAll(async () => {
  archive = editDataJson(await buildArchive(entries), (json) => {
    json.manifest.exportedAt = new Date(2025, 6, 1, 12).toISOString();
  });
});

function expectCount(label, expectedCount) {
  expect(screen.getByText(label).parent.parent.parent).toHaveTextContent(
    `${label}${expectedCount}`,
  );
}

async function pressButtonTwice(name) {
  const { props } = screen.getByRole('button', { name });
  act(() => {
    props.onClick();
    props.onClick();
  });
  await flushUpdates();
}

test('check 10: export, delete the app data and Replace bring back 2 records with photos', async () => {
  const source = await renderApp({ dependencies: await createSavedJournal(entries) });
  const exportedArchive = await exportFromMore(source);
  screen.unmount();
  const target = await renderApp();

  await chooseFileFromMore(target, exportedArchive);
  await pressButton('Replace all');
  await pressButton('Show records');

  expect(screen.getByText('竹瓦温泉')).toBeOnTheScreen();
  expect(screen.getByText('小杉湯')).toBeOnTheScreen();
  expect(await readJournal(target)).toEqual(await readJournal(source));
});

test('check 11: a file that is not a backup shows an error and changes nothing', async () => {
  const dependencies = await renderApp({ entries });
  const expectedJournal = await readJournal(dependencies);

  await chooseFileFromMore(dependencies, strToU8('towel, soap'), 'packing list.txt');

  expect(screen.getByRole('alert')).toHaveTextContent(/This file is not a Yuato backup/);
  expect(await readJournal(dependencies)).toEqual(expectedJournal);
});

describe('Backup', () => {
  test('shares one dated zip, and says to keep it outside the app', async () => {
    const { shareSheet } = await renderApp({ entries, url: '/backup' });

    await pressButtonTwice('Export backup');

    expect(shareSheet.shareFile.mock.calls).toEqual([
      [expect.stringMatching(/yuato-backup-\d{4}-\d\d-\d\d-\d{4}\.zip$/), 'application/zip'],
    ]);
    expect(screen.getByText(/Save it outside the app/)).toBeOnTheScreen();
  });

  test('shows the date of the export on More', async () => {
    const dependencies = await renderApp({ entries });
    jest.setSystemTime(new Date(2026, 0, 15, 0, 30));

    await exportFromMore(dependencies);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Backup/ })).toHaveTextContent(/Jan 15, 2026/);
  });

  test('deletes the archive at the next start', async () => {
    const dependencies = await renderApp({ entries });
    await exportFromMore(dependencies);
    await pressButton('Done');

    expect(listCacheFiles(dependencies)).toHaveLength(1);
    expect(listCacheFiles(await restartApp(dependencies))).toEqual([]);
  });

  test('names the record whose photo file is missing', async () => {
    const { fileSystem } = await renderApp({ entries, url: '/backup' });
    fileSystem.files.delete(getPhotoUri(fileSystem, 'committed', entries[1].photos[0].fileName));

    await pressButton('Export backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo is .* 小杉湯 \(Jun 1, 2025\)$/);
  });

  test('names a lack of space as the cause of a failure', async () => {
    const { fileSystem } = await renderApp({ entries, url: '/backup' });
    fileSystem.availableBytes = 100;

    await pressButton('Export backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/not enough free space/);
  });

  test('shares the same archive again after the share sheet fails', async () => {
    const { shareSheet } = await renderApp({ entries, url: '/backup' });
    shareSheet.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Export backup');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);

    await pressButton('Save or share the file');

    expect(shareSheet.shareFile.mock.calls[1]).toEqual(shareSheet.shareFile.mock.calls[0]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers Restore instead when the journal is empty', async () => {
    await renderApp({ url: '/backup' });

    await pressButton('Restore');

    expect(screen).toHavePathname('/restore');
  });
});

describe('Restore', () => {
  let dependencies;
  let oldJournal;

  beforeEach(async () => {
    dependencies = await renderApp({ dependencies: await createSavedJournal(localEntries) });
    oldJournal = await readJournal(dependencies);
  });

  test('shows the date and the counts before anything changes', async () => {
    await chooseFileFromMore(dependencies, archive);

    expect(screen.getByRole('heading', { name: 'Backup from Jul 1, 2025' })).toBeOnTheScreen();
    expectCount('Records', 2);
    expectCount('Photos', 3);
    expect(await readJournal(dependencies)).toEqual(oldJournal);
  });

  test('asks before Replace with the number of removed records, and obeys a refusal', async () => {
    const { requestConfirmation } = dependencies.dialogService;
    requestConfirmation.mockResolvedValue(false);
    await chooseFileFromMore(dependencies, archive);

    await pressButtonTwice('Replace all');

    expect(requestConfirmation.mock.calls).toMatchObject([
      [{ title: 'Remove 1 record from this phone?', isDestructive: true }],
    ]);
    expect(await readJournal(dependencies)).toEqual(oldJournal);
  });

  test('updates a tab that was already open', async () => {
    await openTab('albums');
    await chooseFileFromMore(dependencies, archive);

    await pressButton('Replace all');
    await goBack();
    await openTab('albums');

    expect(screen.getByRole('button', { name: /^Favourites/ })).toHaveTextContent(/1 photo/);
  });

  test('keeps a local edit and shows the skipped count on a second Merge', async () => {
    await chooseFileFromMore(dependencies, archive);
    await pressButton('Merge');
    await pressButton('Show records');
    await pressButton(/小杉湯/);
    await pressButton('Edit');
    await enterText('Facility name', '小杉湯 原宿');
    await pressButton('Save');
    await goBack();

    await chooseFileFromMore(dependencies, archive);
    await pressButton('Merge');

    expectCount('Records added', 0);
    expectCount('Records skipped', 2);
    const names = (await readJournal(dependencies)).entries.map((entry) => entry.record.name);
    expect(names.sort()).toEqual(['大湯', '小杉湯 原宿', '竹瓦温泉']);
  });

  test('runs once when Merge is tapped twice', async () => {
    await chooseFileFromMore(dependencies, archive);

    await pressButtonTwice('Merge');

    expectCount('Records added', 2);
  });

  test('shows progress and cannot be left until it finishes', async () => {
    await chooseFileFromMore(dependencies, archive);
    const resumeCalls = suspendMethod(dependencies.fileSystem, 'moveFile');
    await pressButton('Merge');

    await goBack();
    expect(screen.getByRole('progressbar', { name: 'Adding photos' })).toBeOnTheScreen();

    resumeCalls();
    await flushUpdates();
    await goBack();
    expect(screen).toHavePathname('/more');
  });

  test('deletes the extracted files when the user goes back', async () => {
    await chooseFileFromMore(dependencies, archive);
    expect(listCacheFiles(dependencies)).not.toEqual([]);

    await goBack();

    expect(listCacheFiles(dependencies)).toEqual([]);
  });

  test('shows no error when the picker is cancelled', async () => {
    await openTab('more');
    await pressButton('Restore');

    await pressButton('Choose backup file');

    expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be repeated after a failure', async () => {
    await chooseFileFromMore(dependencies, archive);
    jest.spyOn(dependencies.database, 'runTransaction').mockRejectedValueOnce(new Error('I/O'));
    await pressButton('Merge');
    expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();

    await chooseFile(dependencies, archive);
    await pressButton('Merge');

    expectCount('Records added', 2);
  });

  test.each([
    [/damaged: it holds a value/, (json) => (json.photos[0].fileName = '../x')],
    [/damaged: it lists the same item twice/, (json) => (json.records[1].id = json.records[0].id)],
    [/damaged: its number of records/, (json) => (json.manifest.counts.records = 3)],
    [/damaged: a photo is missing/, (json) => (json.photos[0].fileName = 'absent.jpg')],
    [/made by a newer version/, (json) => (json.manifest.schemaVersion = 2)],
    [/limits are 50,000 records/, (json) => (json.records = Array(50_001).fill({ id: '' }))],
  ])('refuses with the cause %s', async (expectedMessage, mutateJson) => {
    await chooseFileFromMore(dependencies, editDataJson(archive, mutateJson));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readJournal(dependencies)).toEqual(oldJournal);
  });

  test('names the cause in the language of the app', async () => {
    dependencies.keyValueItems.set('language', 'ja');
    const { documentPicker, fileSystem } = await restartApp(dependencies, '/restore');
    const truncatedUri = writeTemporaryFile(fileSystem, archive.slice(0, -100), 'backup.zip');
    documentPicker.pickDocument.mockResolvedValue(truncatedUri);

    await pressButton('ファイルを選ぶ');

    expect(screen.getByRole('alert')).toHaveTextContent(/破損していて読み込めません/);
  });

  test.each([
    ['Merge', 'its record', (draft) => draft.id],
    ['Merge', 'another record', () => createId()],
    ['Replace all', 'its record', (draft) => draft.id],
  ])(
    '%s leaves a draft savable when the backup has its photo in %s',
    async (action, _owner, getId) => {
      await pressButton('Add visit');
      await enterText('Facility name', '鶴の湯');
      await addPhotos(dependencies, [encodeImage()]);
      const restarted = await restartApp(dependencies);
      const [draft] = await listDrafts(restarted.database);
      const laterEntry = buildEntry({ id: getId(draft), photos: draft.photos });
      await chooseFileFromMore(restarted, await buildArchive([laterEntry]));
      await pressButton(action);
      await pressButton('Show records');

      await pressButton('Continue');
      await pressButton('Save');

      const { entries: savedEntries } = await readJournal(restarted);
      expect(savedEntries.find((entry) => entry.record.name === '鶴の湯').photos).toHaveLength(1);
    },
  );
});
