import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Notice } from '@/shared/components';

import { BackupPage } from './BackupPage';
import { BackupError } from '../services/BackupError';
import { BACKUP_LIMITS, BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE } from '../services/limits';

const LIMIT_VALUES = {
  recordCount: BACKUP_LIMITS.recordCount,
  photoCount: BACKUP_LIMITS.photoCount,
  dataMegabytes: BACKUP_LIMITS.dataFileBytes / BYTES_PER_MEGABYTE,
  totalGigabytes: BACKUP_LIMITS.totalBytes / BYTES_PER_GIGABYTE,
};

interface FailurePageProps {
  title: string;
  error: Error;
  retryLabel: string;
  onRetry: () => void;
}

export function FailurePage({ title, error, retryLabel, onRetry }: FailurePageProps): ReactElement {
  const { t } = useTranslation();
  const { reason, location } =
    error instanceof BackupError ? error : new BackupError('unexpected', error.message);
  return (
    <BackupPage
      drawing="alert"
      title={title}
      message={t('backup.journalUnchanged')}
      actions={<Button label={retryLabel} onPress={onRetry} />}
    >
      <Notice isError message={t(`backup.errors.${reason}`, LIMIT_VALUES)} />
      {location !== null && (
        <AppText variant="caption" color="textSecondary" numberOfLines={6}>
          {t('backup.errorLocation', { location })}
        </AppText>
      )}
    </BackupPage>
  );
}
