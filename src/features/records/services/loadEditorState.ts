import type { SqlExecutor } from '@/lib/database/types';
import type { DecimalSeparator } from '@/shared/utils/numberInput';

import type { EditorSource, EditorState } from '../types';
import { listDrafts } from './drafts';
import { readJournalEntry } from './entryRows';
import { createFormValues, toFormValues, toRepeatVisitValues } from './formValues';
import { getFacilityHistory } from './recordQueries';

/** Returns null when `source` names a record that has neither a row nor a draft. */
export async function loadEditorState(
  executor: SqlExecutor,
  source: EditorSource,
  decimalSeparator: DecimalSeparator,
): Promise<EditorState | null> {
  const newRecordFlags = { isStored: false, isRecoveredDraft: false };
  if (source.mode === 'new') {
    return { initialValues: createFormValues(decimalSeparator, source.place), ...newRecordFlags };
  }

  const entry = await readJournalEntry(executor, source.recordId);
  if (source.mode === 'repeat') {
    return (
      entry && { initialValues: toRepeatVisitValues(entry, decimalSeparator), ...newRecordFlags }
    );
  }

  const draft = (await listDrafts(executor)).find(({ id }) => id === source.recordId);
  if (draft) return { initialValues: draft, isStored: entry !== null, isRecoveredDraft: true };
  if (entry === null) return null;

  const { record } = entry;
  const { visitCount } = await getFacilityHistory(executor, record);
  const linkedName = visitCount > 1 || record.placeRef !== null ? record.name : null;
  return {
    initialValues: { ...toFormValues(entry, decimalSeparator), linkedName },
    isStored: true,
    isRecoveredDraft: false,
  };
}
