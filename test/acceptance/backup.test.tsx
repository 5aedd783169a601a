import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { getPhotoUri } from '@/features/photos';

import { chooseFileFromMore, exportFromMore } from '../support/backupActions';
import {
  buildBackupEntries,
  createSavedJournal,
  listCacheFiles,
  readJournal,
} from '../support/backupArchives';
import { pressButton, pressButtonTwice, renderApp, restartApp } from '../support/renderApp';

const entries = buildBackupEntries();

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
