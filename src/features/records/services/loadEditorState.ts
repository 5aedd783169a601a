import type { SqlExecutor } from '@/lib/database/types';
import type { DecimalSeparator } from '@/shared/utils/numberInput';

import type { EditorSource, EditorState } from '../types';
import { listDrafts } from './drafts';
import { readJournalEntry } from './entryRows';
import { createFormValues, toFormValues, toRepeatVisitValues } from './formValues';

/** Returns null when `source` names a record that has neither a row nor a draft. */
export async function loadEditorState(
  executor: SqlExecutor,
  source: EditorSource,
  decimalSeparator: DecimalSeparator,
): Promise<EditorState | null> {
  if (source.mode === 'new') {
    return {
      initialValues: createFormValues(decimalSeparator, source.place),
      isStored: false,
      isRecoveredDraft: false,
    };
  }

  const entry = await readJournalEntry(executor, source.recordId);
  if (source.mode === 'repeat') {
    return (
      entry && {
        initialValues: toRepeatVisitValues(entry, decimalSeparator),
        isStored: false,
        isRecoveredDraft: false,
      }
    );
  }

  const draft = (await listDrafts(executor)).find(({ id }) => id === source.recordId);
  if (draft) return { initialValues: draft, isStored: entry !== null, isRecoveredDraft: true };
  return (
    entry && {
      initialValues: toFormValues(entry, decimalSeparator),
      isStored: true,
      isRecoveredDraft: false,
    }
  );
}
