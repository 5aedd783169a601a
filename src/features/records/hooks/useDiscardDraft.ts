import { useTranslation } from 'react-i18next';

import { useJournalMutation } from '@/lib/journalQueries';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';

import { discardDraft } from '../services/recordWrites';

/** Returns a function that asks for confirmation, starts the discard, and resolves with the answer. */
export function useDiscardDraft(): (recordId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  const { mutate } = useJournalMutation(discardDraft);

  return async (recordId) => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discard.title'),
      message: t('editor.discard.message'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) mutate(recordId);
    return isConfirmed;
  };
}
