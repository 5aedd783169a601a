import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/shared/components';

import { BackupPage } from './BackupPage';
import { CountSummary } from './CountSummary';
import type { RestoreResult } from '../types';

export function RestoredPage({ result }: { result: RestoreResult }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { addedRecordCount, skippedRecordCount } = result;
  return (
    <BackupPage
      drawing="bundleFinished"
      title={t('backup.restore.finished')}
      actions={
        <Button label={t('backup.restore.showRecords')} onPress={() => router.dismissTo('/')} />
      }
    >
      <CountSummary
        counts={{ addedRecords: addedRecordCount, skippedRecords: skippedRecordCount }}
      />
      {skippedRecordCount > 0 && <Notice message={t('backup.restore.skippedExplanation')} />}
    </BackupPage>
  );
}
