import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalMutation } from '@/lib/journalQueries';
import { QueryContent } from '@/shared/components';

import { ExportedPage } from '../components/ExportedPage';
import { ExportStartPage } from '../components/ExportStartPage';
import { FailurePage } from '../components/FailurePage';
import { useJournalCounts } from '../hooks/backupQueryHooks';
import { useBackupOperation } from '../hooks/useBackupOperation';
import { exportBackup, shareBackup } from '../services/exportBackup';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useJournalCounts();
  const { startOperation, progress, error, result: backup } = useBackupOperation(exportBackup);
  const sharing = useJournalMutation(shareBackup);

  function exportAndShare(): void {
    startOperation(undefined, sharing.mutate);
  }

  function renderPage(): ReactElement {
    if (error) {
      return (
        <FailurePage
          title={t('backup.export.failed')}
          error={error}
          retryLabel={t('common.retry')}
          onRetry={exportAndShare}
        />
      );
    }
    if (backup) {
      return (
        <ExportedPage
          backup={backup}
          isSharing={sharing.isPending}
          hasShareFailed={sharing.isError}
          onShare={() => sharing.mutate(backup)}
        />
      );
    }
    return (
      <QueryContent query={countsQuery}>
        {(counts) => (
          <ExportStartPage counts={counts} progress={progress} onExport={exportAndShare} />
        )}
      </QueryContent>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t('backup.title'), headerBackVisible: progress === null }} />
      {renderPage()}
    </>
  );
}
