import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useJournalMutation } from '@/lib/journalQueries';

import { fromFormValues } from '../services/formValues';
import { saveRecord } from '../services/recordWrites';
import type { EditorState, RecordFormValues } from '../types';
import { useDiscardDraft } from './useDiscardDraft';
import { useDraftAutosave } from './useDraftAutosave';
import type { RecordForm } from './useRecordForm';
import { useSaveConfirmation } from './useSaveConfirmation';

interface EditorExit {
  /** Saves valid `values`, and then opens the record. */
  saveValues: (values: RecordFormValues) => Promise<void>;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Owns the two ways out of the editor: saving, and leaving with a confirmed discard. */
export function useEditorExit(form: RecordForm, state: EditorState): EditorExit {
  const router = useRouter();
  const navigation = useNavigation();
  const confirmSave = useSaveConfirmation();
  const requestDiscard = useDiscardDraft();
  const { hasUnsavedChanges, setAutosavePaused } = useDraftAutosave(form, state);
  const { mutate, isPending, isSuccess, isError } = useJournalMutation(saveRecord);
  // A second tap can arrive before isPending has disabled the button.
  const isSubmittingRef = useRef(false);
  const recordId = state.initialValues.id;

  usePreventRemove((hasUnsavedChanges || isPending) && !isSuccess, async ({ data }) => {
    if (isPending || !(await requestDiscard(recordId))) return;
    setAutosavePaused(true);
    navigation.dispatch(data.action);
  });

  // An effect, because usePreventRemove intercepts navigation until isSuccess has been rendered.
  useEffect(() => {
    if (isSuccess) router.dismissTo({ pathname: '/records/[id]', params: { id: recordId } });
  }, [isSuccess, recordId, router]);

  function resumeEditing(): void {
    isSubmittingRef.current = false;
    setAutosavePaused(false);
  }

  async function saveValues(values: RecordFormValues): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;

    const confirmedValues = await confirmSave(values);
    if (confirmedValues === null) return resumeEditing();
    setAutosavePaused(true);
    mutate(fromFormValues(confirmedValues), { onError: resumeEditing });
  }

  return { saveValues, isSaving: isPending || isSuccess, hasSaveFailed: isError };
}
