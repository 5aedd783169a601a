import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';
import { deleteBackupTemporaryFiles } from './temporaryFiles';
import {
  buildArchive,
  buildBackupEntries,
  extractArchive,
  listCacheFiles,
} from '../../../../test/support/backupArchives';
import {
  createTestDependencies,
  restartProcess,
} from '../../../../test/support/createTestDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies(buildBackupEntries());
});

test('deletes the exported and extracted files of an earlier launch', async () => {
  await exportBackup(dependencies);
  await extractArchive(dependencies, await buildArchive());
  const restarted = await restartProcess(dependencies);

  await deleteBackupTemporaryFiles(restarted);

  expect(listCacheFiles(dependencies)).toHaveLength(5);
  expect(listCacheFiles(restarted)).toEqual([]);
});

test('keeps an archive of the current launch', async () => {
  const { archiveUri } = await exportBackup(dependencies);

  await deleteBackupTemporaryFiles(dependencies);

  expect(listCacheFiles(dependencies)).toEqual([archiveUri]);
});

test('keeps a backup that is extracted but not yet restored', async () => {
  const backup = await extractArchive(dependencies, await buildArchive());

  await deleteBackupTemporaryFiles(dependencies);

  expect(await restoreBackup(dependencies, backup, 'replace')).toMatchObject({
    addedRecordCount: 2,
  });
});
