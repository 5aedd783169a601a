import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatabaseFailure } from '@/lib/database/DatabaseOpenError';
import { useDependencies } from '@/lib/dependencies';
import { BlankPage, Button, EmptyState, Notice } from '@/shared/components';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';

import { moveJournalToRecovery } from '../services/moveJournalToRecovery';

interface StartupErrorScreenProps {
  reason: DatabaseFailure;
  onRetry: () => void;
}

export function StartupErrorScreen({ reason, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const requestConfirmation = useDestructiveConfirmation();
  const recovery = useMutation({
    mutationFn: () => moveJournalToRecovery(dependencies),
    onSuccess: () => onRetry(),
  });

  async function requestRecovery(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('startup.recovery.title'),
      message: t('startup.recovery.message'),
      confirmLabel: t('startup.recovery.confirm'),
    });
    if (isConfirmed) recovery.mutate();
  }

  return (
    <BlankPage>
      <EmptyState
        drawing="alert"
        title={t('startup.title')}
        message={t(`startup.reasons.${reason}`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {reason === 'corrupt' && (
          <Button
            variant="outlined"
            label={t('startup.recovery.action')}
            isBusy={recovery.isPending}
            onPress={requestRecovery}
          />
        )}
        {recovery.isError && <Notice isError message={t('startup.reasons.unavailable')} />}
      </EmptyState>
    </BlankPage>
  );
}
