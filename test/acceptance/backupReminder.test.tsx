import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { chooseFileFromMore } from '../support/backupActions';
import { buildArchive, createSavedJournal, editDataJson } from '../support/backupArchives';
import { goBack, openTab, pressButton, renderApp } from '../support/renderApp';

const tenEntries = Array.from({ length: 10 }, () => buildEntry());
const queryReminder = () => screen.queryByRole('button', { name: 'Back up now' });

test('appears at ten records, and goes after an export', async () => {
  await renderApp({ entries: tenEntries, url: '/more' });

  await pressButton('Back up now');
  await pressButton('Export backup');
  await pressButton('Done');

  expect(queryReminder()).toBeNull();
});

test('appears once an export with later changes is over 30 days old', async () => {
  const dependencies = await createSavedJournal([buildEntry()], '2026-01-02T00:00:00.000Z');
  await updateSettings(dependencies.keyValueStore, { lastBackupAt: '2026-01-01T00:00:00.000Z' });
  await renderApp({ dependencies });
  jest.setSystemTime(new Date('2026-01-30'));
  await openTab('more');
  expect(queryReminder()).toBeNull();

  await openTab('index');
  jest.setSystemTime(new Date('2026-02-01'));
  await openTab('more');

  expect(screen.getByText(/over 30 days old/)).toBeOnTheScreen();
});

test('goes after Replace, even with an old backup', async () => {
  const archive = editDataJson(await buildArchive([buildEntry()]), (json) => {
    json.manifest.exportedAt = new Date(2025, 6, 1, 12).toISOString();
  });
  const dependencies = await renderApp({ entries: tenEntries });
  await chooseFileFromMore(dependencies, archive);

  await pressButton('Replace all');
  await goBack();

  expect(queryReminder()).toBeNull();
  expect(screen.getByRole('button', { name: /^Backup/ })).toHaveTextContent(/Jul 1, 2025/);
});
