import { getPhotoUri, runWithPhotoFileLock } from '@/features/photos';
import type { SqlExecutor } from '@/lib/database/types';
import type { FileSystem } from '@/lib/dependencies';
import { logError } from '@/lib/logError';

import { journalEntrySchema } from '../schema';
import type { EntryInput, StorageDependencies } from '../types';
import { deleteDraft } from './drafts';
import { deleteJournalEntry, insertJournalEntries, readJournalEntry } from './entryRows';
import { finishJournalChange } from './journalState';
import { deleteReleasedPhotoFiles } from './orphanedPhotoFiles';

// Every write adds new files, commits one transaction, and then deletes unreferenced files. An
// interruption therefore leaves at worst an orphaned file, and never a row without its file.

/** Inserts the entry, or replaces the one with the same id. New photos are in the draft directory. */
export function saveRecord(dependencies: StorageDependencies, input: EntryInput): Promise<void> {
  const { database, fileSystem } = dependencies;
  return runWithPhotoFileLock(fileSystem, async () => {
    const now = new Date().toISOString();
    const storedEntry = await readJournalEntry(database, input.record.id);
    const entry = journalEntrySchema.parse({
      ...input,
      record: {
        ...input.record,
        facilityId: await resolveFacilityId(database, input.record),
        createdAt: storedEntry?.record.createdAt ?? now,
        updatedAt: now,
      },
    });

    const storedFileNames = listFileNames(storedEntry);
    for (const fileName of listFileNames(entry)) {
      if (!storedFileNames.includes(fileName)) await copyDraftPhoto(fileSystem, fileName);
    }
    await database.runTransaction(async (executor) => {
      await deleteJournalEntry(executor, entry.record.id);
      await insertJournalEntries(executor, [entry]);
      await finishJournalChange(executor, now);
    });
    await deleteReleasedPhotoFiles(dependencies, storedFileNames).catch(logError);
  });
}

export function deleteRecord(dependencies: StorageDependencies, recordId: string): Promise<void> {
  const { database, fileSystem } = dependencies;
  return runWithPhotoFileLock(fileSystem, async () => {
    const storedFileNames = listFileNames(await readJournalEntry(database, recordId));
    await database.runTransaction(async (executor) => {
      await deleteJournalEntry(executor, recordId);
      await finishJournalChange(executor, new Date().toISOString());
    });
    await deleteReleasedPhotoFiles(dependencies, storedFileNames).catch(logError);
  });
}

export function discardDraft(dependencies: StorageDependencies, recordId: string): Promise<void> {
  return runWithPhotoFileLock(dependencies.fileSystem, async () => {
    await deleteDraft(dependencies.database, recordId);
    await deleteReleasedPhotoFiles(dependencies, []).catch(logError);
  });
}

function listFileNames(entry: EntryInput | null): string[] {
  return entry?.photos.map((photo) => photo.fileName) ?? [];
}

/** Copies rather than moves: the draft must stay whole until the transaction commits. */
async function copyDraftPhoto(fileSystem: FileSystem, fileName: string): Promise<void> {
  const targetUri = getPhotoUri(fileSystem, 'committed', fileName);
  // A failed save may have left a partial copy.
  await fileSystem.deleteFile(targetUri);
  await fileSystem.copyFile(getPhotoUri(fileSystem, 'draft', fileName), targetUri);
}

async function resolveFacilityId(
  executor: SqlExecutor,
  record: EntryInput['record'],
): Promise<string> {
  const [visitToSamePlace] = await executor.selectRows<{ facilityId: string }>(
    'SELECT facilityId FROM records WHERE placeRef = ? LIMIT 1',
    [record.placeRef],
  );
  return visitToSamePlace?.facilityId ?? record.facilityId;
}
