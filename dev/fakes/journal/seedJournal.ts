import {
  addRestoredBadgeAwards,
  deleteAllBadgeAwards,
  listBadgeAwards,
} from '@/features/badges/services/badgeAwards';
import { getPhotoUri } from '@/features/photos';
import {
  finishJournalChange,
  getJournalTotals,
  insertJournalEntries,
  type JournalEntry,
  type StorageDependencies,
} from '@/features/records';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { buildEntry } from './buildEntry';
import { generateVisits } from './generateVisits';
import { PICTURE_THEMES, type PictureName } from './pictures';
import { listSampleVisits } from './sampleVisits';
import type { SeedVisit } from './types';

const MILLISECONDS_PER_DAY = 86_400_000;
/** Badges are evaluated after each batch, which gives them plausible dates. */
const BATCH_COUNT = 40;

/** Returns the URI of a file, in the app's file system, that holds the picture. */
export type LoadPicture = (name: PictureName) => Promise<string>;

/** Fills an empty journal, and leaves any other unchanged. */
export async function seedJournal(
  { database, fileSystem }: StorageDependencies,
  seed: 'sample' | number,
  loadPicture: LoadPicture,
): Promise<void> {
  if ((await getJournalTotals(database)).recordCount > 0) return;

  const visits = seed === 'sample' ? listSampleVisits() : generateVisits(seed);
  const pictureUris = new Map<PictureName, string>();
  const entries: JournalEntry[] = [];
  for (const visit of visits.sort((left, right) => right.daysAgo - left.daysAgo)) {
    const entry = toEntry(visit);
    entries.push(entry);
    for (const { fileName, order } of entry.photos) {
      const name = visit.pictures?.[order] as PictureName;
      const sourceUri = pictureUris.get(name) ?? (await loadPicture(name));
      pictureUris.set(name, sourceUri);
      await fileSystem.copyFile(sourceUri, getPhotoUri(fileSystem, 'committed', fileName));
    }
  }

  await database.runTransaction(async (executor) => {
    const batchSize = Math.ceil(entries.length / BATCH_COUNT);
    for (let startIndex = 0; startIndex < entries.length; startIndex += batchSize) {
      const batch = entries.slice(startIndex, startIndex + batchSize);
      await insertJournalEntries(executor, batch);
      await finishJournalChange(executor, (batch.at(-1) as JournalEntry).record.createdAt);
    }
    // Restored awards are not announced.
    const awards = await listBadgeAwards(executor);
    await deleteAllBadgeAwards(executor);
    await addRestoredBadgeAwards(executor, awards);
  });
}

function toEntry({ daysAgo, pictures = [], ...fields }: SeedVisit): JournalEntry {
  return buildEntry({
    ...fields,
    visitedAt: toCalendarDate(new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY)),
    photos: pictures.map((name, index) => ({
      theme: PICTURE_THEMES[name],
      favourite: fields.rating === 5 && index === pictures.length - 1,
    })),
  });
}
