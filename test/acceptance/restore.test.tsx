import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/features/records/services/drafts';
import { createId } from '@/lib/createId';

import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';
import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { chooseFile, chooseFileFromMore, suspendMethod } from '../support/backupActions';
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
  pressButtonTwice,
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
