import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FactRow, Notice } from '@/shared/components';

import { BackupPage } from './BackupPage';
import { CountSummary } from './CountSummary';
import { useLastExportLabel } from '../hooks/useLastExportLabel';
import type { BackupCounts, Progress } from '../types';

interface ExportStartPageProps {
  counts: BackupCounts;
  progress: Progress | null;
  onExport: () => void;
}

export function ExportStartPage({
  counts,
  progress,
  onExport,
}: ExportStartPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const lastExportLabel = useLastExportLabel();

  // An empty archive from a new phone would look like the user's most recent backup.
  if (counts.records === 0) {
    return (
      <EmptyState
        drawing="bucket"
        title={t('backup.export.empty.title')}
        message={t('backup.export.empty.message')}
      >
        <Button
          variant="outlined"
          label={t('backup.restore.title')}
          onPress={() => router.replace('/restore')}
        />
      </EmptyState>
    );
  }

  return (
    <BackupPage
      drawing="bundleExport"
      title={t('backup.export.title')}
      message={t('backup.export.message')}
      progress={progress}
      actions={<Button label={t('backup.export.action')} onPress={onExport} />}
    >
      <CountSummary counts={counts}>
        <FactRow label={t('backup.lastExport')}>{lastExportLabel}</FactRow>
      </CountSummary>
      <Notice message={t('backup.export.storageAdvice')} />
    </BackupPage>
  );
}
