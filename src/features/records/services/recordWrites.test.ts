import { getPhotoUri } from '@/features/photos';

import { listDrafts, writeDraft } from './drafts';
import { listJournalEntries } from './entryRows';
import { toFormValues } from './formValues';
import { deleteRecord, saveRecord } from './recordWrites';
import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import {
  createTestDependencies,
  listPhotoFiles,
} from '../../../../test/support/createTestDependencies';
import { encodeImage } from '../../../../test/support/fakeImages';
import { forEachFaultStep } from '../../../../test/support/forEachFaultStep';

const storedEntry = buildEntry({
  name: 'before',
  photos: [{ fileName: 'kept.jpg' }, { fileName: 'removed.jpg' }],
});
const editedEntry = buildEntry({
  ...storedEntry.record,
  name: 'after',
  photos: [storedEntry.photos[0], { fileName: 'added.jpg' }],
});

async function createEditingDependencies() {
  const dependencies = await createTestDependencies([storedEntry]);
  const { database, fileSystem } = dependencies;
  for (const directory of ['draft', 'thumbnail']) {
    fileSystem.writeBytes(getPhotoUri(fileSystem, directory, 'added.jpg'), encodeImage());
  }
  await writeDraft(database, toFormValues(editedEntry, '.'));
  return dependencies;
}

async function readState(dependencies) {
  const entries = await listJournalEntries(dependencies.database);
  return {
    names: entries.map(({ record }) => record.name),
    photoRows: entries.flatMap(({ photos }) => photos.map((photo) => photo.fileName)),
    draftCount: (await listDrafts(dependencies.database)).length,
    committedFiles: listPhotoFiles(dependencies, 'committed'),
    draftFiles: listPhotoFiles(dependencies, 'draft'),
    thumbnailFiles: listPhotoFiles(dependencies, 'thumbnail'),
  };
}

const initialState = {
  names: ['before'],
  photoRows: ['kept.jpg', 'removed.jpg'],
  draftCount: 1,
  committedFiles: ['kept.jpg', 'removed.jpg'],
  draftFiles: ['added.jpg'],
  thumbnailFiles: ['added.jpg', 'kept.jpg', 'removed.jpg'],
};
const savedState = {
  names: ['after'],
  photoRows: ['kept.jpg', 'added.jpg'],
  draftCount: 0,
  committedFiles: ['added.jpg', 'kept.jpg'],
  draftFiles: [],
  thumbnailFiles: ['added.jpg', 'kept.jpg'],
};
const deletedState = {
  names: [],
  photoRows: [],
  draftCount: 0,
  committedFiles: [],
  draftFiles: [],
  thumbnailFiles: [],
};

describe.each([
  ['saveRecord', (dependencies) => saveRecord(dependencies, editedEntry), savedState],
  [
    'deleteRecord',
    (dependencies) => deleteRecord(dependencies, storedEntry.record.id),
    deletedState,
  ],
])('%s', (_name, runOperation, finalState) => {
  test('changes the rows, the draft and the files together', async () => {
    const dependencies = await createEditingDependencies();

    await runOperation(dependencies);

    expect(await readState(dependencies)).toEqual(finalState);
  });

  test.each(['failure', 'processEnd'])('is all or nothing after a %s at any step', async (mode) => {
    const stepCount = await forEachFaultStep({
      mode,
      createDependencies: createEditingDependencies,
      runOperation,
      verifyOutcome: async (dependencies, { hasSucceeded }) => {
        expect(await readState(dependencies)).toEqual(hasSucceeded ? finalState : initialState);
      },
    });

    expect(stepCount).toBeGreaterThan(15);
  });
});

test('saveRecord overwrites the partial copy that a failed save left', async () => {
  const dependencies = await createEditingDependencies();
  const { fileSystem } = dependencies;
  const uri = getPhotoUri(fileSystem, 'committed', 'added.jpg');
  fileSystem.writeBytes(uri, encodeImage().slice(0, 5));

  await saveRecord(dependencies, editedEntry);

  expect(fileSystem.readBytes(uri)).toEqual(encodeImage());
});

test('saveRecord keeps createdAt and advances updatedAt', async () => {
  const dependencies = await createEditingDependencies();

  await saveRecord(dependencies, editedEntry);

  const [{ record }] = await listJournalEntries(dependencies.database);
  expect(record.createdAt).toBe(storedEntry.record.createdAt);
  expect(Date.parse(record.updatedAt)).toBeGreaterThan(Date.parse(record.createdAt));
});
