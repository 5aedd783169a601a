import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { addRestoredBadgeAwards, evaluateBadges } from '@/features/badges';
import { getPhotoUri } from '@/features/photos';
import { readSettings, updateSettings } from '@/features/settings';

import {
  exportArchive,
  readDataJson,
  readJournal,
  restoreArchive,
} from '../../../../test/support/backupArchives';
import {
  createTestDependencies,
  listPhotoFiles,
} from '../../../../test/support/createTestDependencies';
import {
  badgeAwardsArbitrary,
  entriesArbitrary,
  languageArbitrary,
} from '../../../../test/support/journalArbitraries';

const journalArbitrary = fc.record({
  entries: entriesArbitrary,
  badgeAwards: badgeAwardsArbitrary,
  language: languageArbitrary,
});

async function storeJournal({ entries, badgeAwards, language }) {
  const dependencies = await createTestDependencies(entries);
  const { database, fileSystem, keyValueStore } = dependencies;
  for (const { fileName, bytes } of entries.flatMap((entry) => entry.photos)) {
    fileSystem.writeBytes(getPhotoUri(fileSystem, 'committed', fileName), Uint8Array.from(bytes));
  }
  await addRestoredBadgeAwards(database, badgeAwards);
  await evaluateBadges(database, '2025-06-01T10:00:00.000Z');
  await updateSettings(keyValueStore, { language });
  return dependencies;
}

/** Leaves out fileName, which a restore changes. */
function indexByRecordId(entries) {
  return Object.fromEntries(
    entries.map((entry) => [
      entry.record.id,
      { ...entry, photos: entry.photos.map(({ fileName, ...photo }) => photo) },
    ]),
  );
}

function assertForAllJournals(predicate) {
  return fc.assert(fc.asyncProperty(journalArbitrary, journalArbitrary, predicate), {
    numRuns: 30,
  });
}

test('Replace reproduces the fields, photo bytes, badges and language of any journal', () =>
  assertForAllJournals(async (incoming, local) => {
    const source = await storeJournal(incoming);
    const target = await storeJournal(local);

    await restoreArchive(target, await exportArchive(source), 'replace');

    const { entries, badgeAwards } = await readJournal(target);
    expect(indexByRecordId(entries)).toEqual(indexByRecordId(incoming.entries));
    expect(badgeAwards).toEqual((await readJournal(source)).badgeAwards);
    expect((await readSettings(target.keyValueStore)).language).toBe(incoming.language);
  }));

test('Merge adds every incoming record and changes no local one', () =>
  assertForAllJournals(async (incoming, local) => {
    const target = await storeJournal(local);

    await restoreArchive(target, await exportArchive(await storeJournal(incoming)), 'merge');

    const { entries } = await readJournal(target);
    expect(entries).toHaveLength(incoming.entries.length + local.entries.length);
    expect(indexByRecordId(entries)).toMatchObject(indexByRecordId(local.entries));
  }));

test('Merge is idempotent', () =>
  assertForAllJournals(async (incoming, local) => {
    const archive = await exportArchive(await storeJournal(incoming));
    const target = await storeJournal(local);
    await restoreArchive(target, archive, 'merge');
    const expectedJournal = await readJournal(target);
    const expectedFileNames = listPhotoFiles(target, 'committed');

    const result = await restoreArchive(target, archive, 'merge');

    expect(result).toEqual({ addedRecordCount: 0, skippedRecordCount: incoming.entries.length });
    expect(await readJournal(target)).toEqual(expectedJournal);
    expect(listPhotoFiles(target, 'committed')).toEqual(expectedFileNames);
  }));

// Never regenerate this fixture: it stands for the backups that users already have.
describe('the committed version 1 archive', () => {
  const archive = new Uint8Array(
    readFileSync(`${__dirname}/../../../../test/fixtures/backup-v1.zip`),
  );
  const json = readDataJson(archive);

  async function restoreFixture() {
    const dependencies = await createTestDependencies();
    await restoreArchive(dependencies, archive, 'replace');
    return {
      ...(await readJournal(dependencies)),
      settings: await readSettings(dependencies.keyValueStore),
    };
  }

  test('restores every field of its records, charts and baths', async () => {
    const { entries } = await restoreFixture();

    expect(entries.map((entry) => entry.record.name)).toEqual(['竹瓦温泉', '小杉湯', 'Dōgo Onsen']);
    expect(entries.map((entry) => entry.record)).toMatchObject(json.records);
    expect(entries.flatMap((entry) => entry.springChart ?? [])).toMatchObject(json.springCharts);
    expect(entries.flatMap((entry) => entry.baths)).toMatchObject(json.baths);
  });

  test('restores its photos byte for byte', async () => {
    const files = unzipSync(archive);
    const expectedPhotos = json.photos.map(({ fileName, ...photo }) => ({
      ...photo,
      bytes: [...files[`photos/${fileName}`]],
    }));

    const { entries } = await restoreFixture();

    expect(expectedPhotos).toHaveLength(3);
    expect(entries.flatMap((entry) => entry.photos)).toMatchObject(expectedPhotos);
  });

  test('restores its badge dates and language', async () => {
    expect(await restoreFixture()).toMatchObject({
      badgeAwards: [
        { badgeId: 'first_record', earnedAt: '2025-05-10T10:00:00.000Z' },
        { badgeId: 'first_chart', earnedAt: '2025-05-10T10:00:00.000Z' },
      ],
      settings: { language: 'ja' },
    });
  });
});
