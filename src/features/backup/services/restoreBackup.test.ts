import { addRestoredBadgeAwards, listBadgeAwards } from '@/features/badges';
import { deleteOrphanedPhotoFiles, getLastChangedAt, listJournalEntries } from '@/features/records';
import { readSettings, updateSettings } from '@/features/settings';
import { createId } from '@/lib/createId';

import { restoreBackup } from './restoreBackup';
import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import {
  buildArchive,
  buildBackupEntries,
  createSavedJournal,
  editDataJson,
  exportArchive,
  extractArchive,
  listCacheFiles,
  readJournal,
  restoreArchive,
} from '../../../../test/support/backupArchives';
import {
  createTestDependencies,
  listPhotoFiles,
} from '../../../../test/support/createTestDependencies';

const LOCAL_CHANGE_TIME = '2025-08-01T10:00:00.000Z';

function createLocalJournal(entries = [buildEntry({ name: '大湯', photos: [{}] })]) {
  return createSavedJournal(entries, LOCAL_CHANGE_TIME);
}

async function buildArchiveExportedAt(exportedAt) {
  return editDataJson(await buildArchive(), (json) => (json.manifest.exportedAt = exportedAt));
}

describe('Replace', () => {
  test('leaves no file but the restored photos', async () => {
    const dependencies = await createLocalJournal();

    await restoreArchive(dependencies, await buildArchive(), 'replace');

    expect(listPhotoFiles(dependencies, 'committed')).toHaveLength(3);
    expect(listPhotoFiles(dependencies, 'thumbnail')).toEqual([]);
    expect(listCacheFiles(dependencies)).toEqual([]);
  });

  test('restores a backup onto the journal that it came from', async () => {
    const dependencies = await createLocalJournal(buildBackupEntries());
    const expectedJournal = await readJournal(dependencies);

    await restoreArchive(dependencies, await exportArchive(dependencies), 'replace');

    expect(await readJournal(dependencies)).toEqual(expectedJournal);
  });

  test('dates both the last export and the last change at exportedAt', async () => {
    const exportedAt = '2025-07-01T00:00:00.000Z';
    const dependencies = await createLocalJournal();

    await restoreArchive(dependencies, await buildArchiveExportedAt(exportedAt), 'replace');

    expect((await readSettings(dependencies.keyValueStore)).lastBackupAt).toBe(exportedAt);
    expect(await getLastChangedAt(dependencies.database)).toBe(exportedAt);
  });

  test('never sets lastBackupAt in the future', async () => {
    const dependencies = await createLocalJournal();
    const archive = await buildArchiveExportedAt('2999-01-01T00:00:00.000Z');

    await restoreArchive(dependencies, archive, 'replace');

    const { lastBackupAt } = await readSettings(dependencies.keyValueStore);
    expect(Date.parse(lastBackupAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe('Merge', () => {
  async function listFacilityIds({ database }) {
    return (await listJournalEntries(database)).map((entry) => entry.record.facilityId);
  }

  test('skips an existing record together with its chart and photos', async () => {
    const entries = buildBackupEntries();
    const editedEntry = { ...entries[0], springChart: null, photos: [] };
    const dependencies = await createLocalJournal([editedEntry]);

    const result = await restoreArchive(dependencies, await buildArchive(entries), 'merge');

    expect(result).toEqual({ addedRecordCount: 1, skippedRecordCount: 1 });
    expect((await readJournal(dependencies)).entries[0]).toEqual(editedEntry);
    expect(listPhotoFiles(dependencies, 'committed')).toHaveLength(1);
  });

  test('keeps every field and id of an added record', async () => {
    const source = await createSavedJournal(buildBackupEntries());
    const dependencies = await createTestDependencies();

    await restoreArchive(dependencies, await exportArchive(source), 'merge');

    expect(await readJournal(dependencies)).toEqual(await readJournal(source));
  });

  test('moves every visit of an incoming facility to the local one with its placeRef', async () => {
    const [localId, incomingId] = [createId(), createId()];
    const dependencies = await createLocalJournal([
      buildEntry({ facilityId: localId, placeRef: 'node/1' }),
    ]);
    const archive = await buildArchive([
      buildEntry({ facilityId: incomingId, placeRef: 'node/1' }),
      buildEntry({ facilityId: incomingId, placeRef: null }),
    ]);

    await restoreArchive(dependencies, archive, 'merge');

    expect(await listFacilityIds(dependencies)).toEqual([localId, localId, localId]);
  });

  test('does not group records that share only their name', async () => {
    const dependencies = await createLocalJournal([buildEntry({ name: '大湯' })]);

    await restoreArchive(dependencies, await buildArchive([buildEntry({ name: '大湯' })]), 'merge');

    expect(new Set(await listFacilityIds(dependencies)).size).toBe(2);
  });

  test.each(['baths', 'photos'])('adds %s whose ids another record uses', async (arrayName) => {
    const [, localEntry] = buildBackupEntries();
    const incomingEntry = buildEntry({
      kind: 'sento',
      visitedAt: '2025-07-01',
      baths: { cold: 1 },
      photos: [{}],
    });
    incomingEntry[arrayName][0].id = localEntry[arrayName][0].id;
    const dependencies = await createLocalJournal([localEntry]);
    const [expectedLocalEntry] = (await readJournal(dependencies)).entries;

    await restoreArchive(dependencies, await buildArchive([incomingEntry]), 'merge');

    const { entries } = await readJournal(dependencies);
    expect(entries[0]).toEqual(expectedLocalEntry);
    expect(entries[1][arrayName]).toHaveLength(1);
  });

  test('adds missing badge awards, and keeps the dates of existing ones', async () => {
    const incomingAward = { badgeId: 'records_50', earnedAt: '2024-01-01T00:00:00.000Z' };
    const source = await createSavedJournal(buildBackupEntries());
    await addRestoredBadgeAwards(source.database, [incomingAward]);
    const dependencies = await createLocalJournal();

    await restoreArchive(dependencies, await exportArchive(source), 'merge');

    expect(await listBadgeAwards(dependencies.database)).toEqual([
      { badgeId: 'first_record', earnedAt: LOCAL_CHANGE_TIME },
      incomingAward,
    ]);
  });

  test('awards a badge that only the combined journal earns', async () => {
    const buildFiveEntries = () => Array.from({ length: 5 }, () => buildEntry());
    const dependencies = await createLocalJournal(buildFiveEntries());

    await restoreArchive(dependencies, await buildArchive(buildFiveEntries()), 'merge');

    const awards = await listBadgeAwards(dependencies.database);
    expect(awards.map((award) => award.badgeId)).toContain('records_10');
  });

  test('keeps the settings', async () => {
    const settings = { language: 'ko', lastBackupAt: '2024-01-01T00:00:00.000Z' };
    const dependencies = await createLocalJournal();
    await updateSettings(dependencies.keyValueStore, settings);

    await restoreArchive(dependencies, await buildArchive(), 'merge');

    expect(await readSettings(dependencies.keyValueStore)).toEqual(settings);
  });

  test('counts as a change when it adds a record', async () => {
    const dependencies = await createLocalJournal();
    const startTimeMs = Date.now();

    await restoreArchive(dependencies, await buildArchive(), 'merge');

    const lastChangedAt = await getLastChangedAt(dependencies.database);
    expect(Date.parse(lastChangedAt)).toBeGreaterThanOrEqual(startTimeMs);
  });

  test('does not count as a change when it adds nothing', async () => {
    const dependencies = await createLocalJournal();

    await restoreArchive(dependencies, await exportArchive(dependencies), 'merge');

    expect(await getLastChangedAt(dependencies.database)).toBe(LOCAL_CHANGE_TIME);
  });
});

test('a clean-up that starts during a restore deletes none of the new files', async () => {
  const dependencies = await createTestDependencies();
  const { database } = dependencies;
  const { runTransaction } = database;
  let cleanUp;
  database.runTransaction = async (task) => {
    cleanUp = deleteOrphanedPhotoFiles(dependencies);
    await new Promise((resolve) => setTimeout(resolve, 0));
    return runTransaction(task);
  };

  await restoreArchive(dependencies, await buildArchive(), 'replace');
  await cleanUp;

  expect(listPhotoFiles(dependencies, 'committed')).toHaveLength(3);
});

test('reports its steps in the write order', async () => {
  const dependencies = await createLocalJournal();
  const backup = await extractArchive(dependencies, await buildArchive());
  const steps = new Set();

  await restoreBackup(dependencies, backup, 'replace', ({ step }) => steps.add(step));

  expect([...steps]).toEqual(['addingPhotos', 'savingRecords', 'cleaningUp']);
});
