import type { z } from 'zod';

import type { AppDependencies } from '@/lib/dependencies';
import type { FacilityKind } from '@/lib/facilityKind';
import type { GeoBounds } from '@/lib/geo';

import type {
  bathSchema,
  entryInputSchema,
  journalEntrySchema,
  placeParametersSchema,
  recordFormSchema,
  visitRecordSchema,
} from './schema';

export type VisitRecord = z.infer<typeof visitRecordSchema>;
export type Bath = z.infer<typeof bathSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type EntryInput = z.infer<typeof entryInputSchema>;
export type RecordFormValues = z.infer<typeof recordFormSchema>;
export type PlaceParameters = z.infer<typeof placeParametersSchema>;

export type StorageDependencies = Pick<AppDependencies, 'database' | 'fileSystem'>;

export interface RecordSummary extends Pick<
  VisitRecord,
  'id' | 'kind' | 'name' | 'visitedAt' | 'prefectureCode' | 'rating'
> {
  coverFileName: string | null;
  sortKey: string;
}

/** A record must match every property that is set. */
export interface RecordFilter {
  kind?: FacilityKind;
  nameText?: string;
  tattoo?: VisitRecord['tattoo'];
  prefectureCode?: number;
  facilityId?: string;
  bounds?: GeoBounds;
  hasPin?: true;
}

export type EditorSource =
  { mode: 'new'; place?: PlaceParameters } | { mode: 'edit' | 'repeat'; recordId: string };

export interface EditorState {
  initialValues: RecordFormValues;
  isStored: boolean;
  isRecoveredDraft: boolean;
}
