export { EmptyJournal } from './components/EmptyJournal';
export { RecordCard } from './components/list/RecordCard';
export { RecordListSheet } from './components/list/RecordListSheet';
export { useJournalTotals, useRecordSummaries } from './hooks/recordQueryHooks';
export { journalEntrySchema, visitRecordSchema } from './schema';
export {
  deleteAllJournalEntries,
  insertJournalEntries,
  listJournalEntries,
} from './services/entryRows';
export { finishJournalChange, getLastChangedAt } from './services/journalState';
export { deleteOrphanedPhotoFiles } from './services/orphanedPhotoFiles';
export { getJournalTotals, type JournalTotals } from './services/recordQueries';
export type { JournalEntry, StorageDependencies, VisitRecord } from './types';
