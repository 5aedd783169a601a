import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { logError } from '@/lib/logError';

import { deleteDraft, writeDraft } from '../services/drafts';
import type { EditorState } from '../types';
import type { RecordForm } from './useRecordForm';

interface DraftAutosave {
  hasUnsavedChanges: boolean;
  /** Pause before a save or a discard; a later write would bring the deleted draft back. */
  setAutosavePaused: (isPaused: boolean) => void;
}

/** Writes the draft on every change. The database queue keeps the writes in order. */
export function useDraftAutosave(
  { subscribe }: RecordForm,
  { initialValues, isRecoveredDraft }: EditorState,
): DraftAutosave {
  const { database } = useDependencies();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(isRecoveredDraft);
  const isPausedRef = useRef(false);

  useEffect(() => {
    const initialJson = JSON.stringify(initialValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isPausedRef.current) return;
        const isChanged = isRecoveredDraft || JSON.stringify(values) !== initialJson;
        setHasUnsavedChanges(isChanged);
        (isChanged ? writeDraft(database, values) : deleteDraft(database, values.id)).catch(
          logError,
        );
      },
    });
  }, [database, subscribe, initialValues, isRecoveredDraft]);

  function setAutosavePaused(isPaused: boolean): void {
    isPausedRef.current = isPaused;
  }

  return { hasUnsavedChanges, setAutosavePaused };
}
