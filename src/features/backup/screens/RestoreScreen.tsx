import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/shared/components';

import { BackupPage } from '../components/BackupPage';
import { FailurePage } from '../components/FailurePage';
import { RestoredPage } from '../components/RestoredPage';
import { RestorePreviewPage } from '../components/RestorePreviewPage';
import { useRestoreFlow } from '../hooks/useRestoreFlow';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { chooseFile, startRestore, progress, error, backup, result } = useRestoreFlow();

  function renderPage(): ReactElement {
    if (error) {
      return (
        <FailurePage
          title={t('backup.restore.failed')}
          error={error}
          retryLabel={t('backup.restore.chooseFile')}
          onRetry={chooseFile}
        />
      );
    }
    if (result) return <RestoredPage result={result} />;
    if (backup) {
      return (
        <RestorePreviewPage
          backup={backup}
          progress={progress}
          onRestore={(mode) => startRestore({ backup, mode })}
        />
      );
    }
    return (
      <BackupPage
        drawing="bundleRestore"
        title={t('backup.restore.heading')}
        message={t('backup.restore.message')}
        progress={progress}
        actions={<Button label={t('backup.restore.chooseFile')} onPress={chooseFile} />}
      >
        <Notice message={t('backup.restore.fileHint')} />
      </BackupPage>
    );
  }

  return (
    <>
      <Stack.Screen
        options={{ title: t('backup.restore.title'), headerBackVisible: progress === null }}
      />
      {renderPage()}
    </>
  );
}
