import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import {
  buildArchive,
  buildBackupEntries,
  createSavedJournal,
  listCacheFiles,
  readJournal,
  restoreArchive,
} from '../../../../test/support/backupArchives';
import { listPhotoFiles } from '../../../../test/support/createTestDependencies';
import { forEachFaultStep } from '../../../../test/support/forEachFaultStep';

const incomingEntries = buildBackupEntries();
// The first local record shares its ids and file names with the backup, but was edited since.
const localEntries = [
  { ...incomingEntries[0], record: { ...incomingEntries[0].record, notes: 'edited' } },
  buildEntry({ name: '大湯', photos: [{}] }),
];
let archive;

beforeAll(async () => {
  archive = await buildArchive(incomingEntries);
});

function createLocalJournal() {
  return createSavedJournal(localEntries, '2025-08-01T10:00:00.000Z');
}

async function readState(dependencies) {
  return {
    journal: await readJournal(dependencies),
    photoFileCount: listPhotoFiles(dependencies, 'committed').length,
  };
}

async function readStateAfterRestore(restoreMode) {
  const dependencies = await createLocalJournal();
  await restoreArchive(dependencies, archive, restoreMode);
  return readState(dependencies);
}

test.each([
  ['replace', 'failure'],
  ['replace', 'processEnd'],
  ['merge', 'failure'],
  ['merge', 'processEnd'],
])('%s with a %s at any step leaves the old journal or the new one', async (restoreMode, mode) => {
  const oldState = await readState(await createLocalJournal());
  const newState = await readStateAfterRestore(restoreMode);
  const outcomes = new Set();

  await forEachFaultStep({
    mode,
    createDependencies: createLocalJournal,
    runOperation: (dependencies) => restoreArchive(dependencies, archive, restoreMode),
    verifyOutcome: async (restarted, { hasSucceeded }) => {
      expect(await readState(restarted)).toEqual(hasSucceeded ? newState : oldState);
      outcomes.add(hasSucceeded);
    },
  });

  expect([...outcomes]).toEqual([false, true]);
});

test('a failed transaction frees the added files without a restart', async () => {
  const dependencies = await createLocalJournal();
  const oldState = await readState(dependencies);
  dependencies.database.runTransaction = () =>
    Promise.reject(new Error('database or disk is full'));

  await expect(restoreArchive(dependencies, archive, 'replace')).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
  expect(await readState(dependencies)).toEqual(oldState);
  expect(listCacheFiles(dependencies)).toEqual([]);
});

test('a COMMIT that takes effect but reports an error keeps the new files', async () => {
  const dependencies = await createLocalJournal();
  const { runTransaction } = dependencies.database;
  dependencies.database.runTransaction = async (task) => {
    await runTransaction(task);
    throw new Error('disk I/O error');
  };

  await expect(restoreArchive(dependencies, archive, 'replace')).rejects.toThrow('disk I/O error');
  expect(await readJournal(dependencies)).toEqual((await readStateAfterRestore('replace')).journal);
});
