import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/features/backup/services/exportBackup';
import { extractBackup } from '@/features/backup/services/extractBackup';
import { restoreBackup } from '@/features/backup/services/restoreBackup';
import { listBadgeAwards } from '@/features/badges';
import { getPhotoUri } from '@/features/photos';
import { finishJournalChange, listJournalEntries } from '@/features/records';

import { createTestDependencies } from './createTestDependencies';
import { writeTemporaryFile } from '../../dev/fakes/createMemoryFileSystem';
import { buildEntry } from '../../dev/fakes/journal/buildEntry';

/** Returns a hot spring with a chart and two photos, and a bathhouse with two baths and one photo. */
export function buildBackupEntries() {
  return [
    buildEntry({
      name: '竹瓦温泉',
      visitedAt: '2025-05-10',
      lat: 33.2775,
      lng: 131.506,
      prefectureCode: 44,
      springChart: { silkiness: 0, ph: 8.5 },
      photos: [{ theme: 'food', favourite: true }, { theme: 'scenery' }],
    }),
    buildEntry({
      name: '小杉湯',
      visitedAt: '2025-06-01',
      kind: 'sento',
      saunaTempC: 90,
      baths: { jet: 2, ミルク風呂: 1 },
      photos: [{ theme: 'facility' }],
    }),
  ];
}

/** Like createTestDependencies, with the badges and the change time that saving would have left. */
export async function createSavedJournal(entries, changedAt = '2025-06-01T10:00:00.000Z') {
  const dependencies = await createTestDependencies(entries);
  await finishJournalChange(dependencies.database, changedAt);
  return dependencies;
}

export async function exportArchive(dependencies) {
  const { archiveUri } = await exportBackup(dependencies);
  return dependencies.fileSystem.readBytes(archiveUri);
}

/** Returns the zip bytes that another phone, whose journal holds `entries`, exports. */
export async function buildArchive(entries = buildBackupEntries()) {
  return exportArchive(await createSavedJournal(entries));
}

export function extractArchive(dependencies, bytes, fileName = 'backup.zip') {
  return extractBackup(dependencies, writeTemporaryFile(dependencies.fileSystem, bytes, fileName));
}

export async function restoreArchive(dependencies, bytes, mode) {
  return restoreBackup(dependencies, await extractArchive(dependencies, bytes), mode);
}

/** `mutateFiles` receives the archive's contents by entry path. */
export function editArchive(bytes, mutateFiles) {
  const files = unzipSync(bytes);
  mutateFiles(files);
  return zipSync(files);
}

export function readDataJson(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)['data.json']));
}

export function editDataJson(bytes, mutateJson) {
  const json = readDataJson(bytes);
  mutateJson(json);
  return editArchive(bytes, (files) => (files['data.json'] = strToU8(JSON.stringify(json))));
}

/** Each photo has its bytes instead of its fileName, which a restore changes. Throws on a lost file. */
export async function readJournal({ database, fileSystem }) {
  const entries = await listJournalEntries(database);
  return {
    entries: entries.map((entry) => ({
      ...entry,
      photos: entry.photos.map(({ fileName, ...photo }) => ({
        ...photo,
        bytes: [...fileSystem.readBytes(getPhotoUri(fileSystem, 'committed', fileName))],
      })),
    })),
    badgeAwards: await listBadgeAwards(database),
  };
}

export function listCacheFiles({ fileSystem }) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.cacheDirectoryUri));
}
