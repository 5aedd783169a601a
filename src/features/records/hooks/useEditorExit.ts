import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalMutation } from '@/lib/journalQueries';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';

import { fromFormValues, hasHiddenValues } from '../services/formValues';
import { saveRecord } from '../services/recordWrites';
import type { EditorState, RecordFormValues } from '../types';
import { useDiscardDraft } from './useDiscardDraft';
import { useDraftAutosave } from './useDraftAutosave';
import type { RecordForm } from './useRecordForm';

interface EditorExit {
  /** Saves valid `values`, and then opens the record. */
  saveValues: (values: RecordFormValues) => Promise<void>;
  isSaving: boolean;
  hasSaveFailed: boolean;
}

/** Owns the two ways out of the editor: saving, and leaving with a confirmed discard. */
export function useEditorExit(form: RecordForm, state: EditorState): EditorExit {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const requestConfirmation = useDestructiveConfirmation();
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

    if (hasHiddenValues(values)) {
      const isConfirmed = await requestConfirmation({
        title: t(`editor.hiddenFields.${values.kind}.title`),
        message: t(`editor.hiddenFields.${values.kind}.message`),
        confirmLabel: t('editor.hiddenFields.confirm'),
      });
      if (!isConfirmed) return resumeEditing();
    }
    setAutosavePaused(true);
    mutate(fromFormValues(values), { onError: resumeEditing });
  }

  return { saveValues, isSaving: isPending || isSuccess, hasSaveFailed: isError };
}
