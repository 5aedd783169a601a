import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, QueryContent } from '@/shared/components';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';
import { formatTimestampDate, useLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { BackupPage } from './BackupPage';
import { CountSummary } from './CountSummary';
import { useJournalComparison } from '../hooks/backupQueryHooks';
import type { JournalComparison } from '../services/backupQueries';
import type { ExtractedBackup, Progress, RestoreMode } from '../types';

interface RestorePreviewPageProps {
  backup: ExtractedBackup;
  progress: Progress | null;
  onRestore: (mode: RestoreMode) => void;
}

export function RestorePreviewPage({
  backup,
  progress,
  onRestore,
}: RestorePreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const date = formatTimestampDate(backup.manifest.exportedAt, useLanguage());
  const comparisonQuery = useJournalComparison(backup);

  return (
    <BackupPage
      drawing="bundleRestore"
      title={t('backup.restore.backupDate', { date })}
      progress={progress}
      actions={<Button variant="text" label={t('common.cancel')} onPress={() => router.back()} />}
    >
      <CountSummary counts={backup.manifest.counts} />
      <QueryContent query={comparisonQuery}>
        {(comparison) => (
          <ModeChoices
            comparison={comparison}
            isDisabled={progress !== null}
            onRestore={onRestore}
          />
        )}
      </QueryContent>
    </BackupPage>
  );
}

interface ModeChoicesProps {
  comparison: JournalComparison;
  isDisabled: boolean;
  onRestore: (mode: RestoreMode) => void;
}

function ModeChoices({ comparison, isDisabled, onRestore }: ModeChoicesProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useDestructiveConfirmation();
  const { localRecordCount, lostRecordCount, newRecordCount } = comparison;
  const isJournalEmpty = localRecordCount === 0;

  async function requestReplace(): Promise<void> {
    if (isJournalEmpty) return onRestore('replace');
    const isConfirmed = await requestConfirmation({
      title: t('backup.restore.replace.confirmTitle', { count: localRecordCount }),
      message: t('backup.restore.replace.confirmMessage'),
      confirmLabel: t('backup.restore.replace.action'),
    });
    if (isConfirmed) onRestore('replace');
  }

  return (
    <>
      <View style={styles.choice}>
        <Button
          variant={isJournalEmpty ? 'outlined' : 'filled'}
          label={t('backup.restore.merge.action')}
          isDisabled={isDisabled}
          onPress={() => onRestore('merge')}
        />
        <AppText variant="caption" color="textSecondary">
          {newRecordCount === 0
            ? t('backup.restore.merge.nothingNew')
            : t('backup.restore.merge.description', { count: newRecordCount })}
        </AppText>
      </View>
      <View style={styles.choice}>
        <Button
          variant={isJournalEmpty ? 'filled' : 'outlined'}
          label={t('backup.restore.replace.action')}
          isDisabled={isDisabled}
          onPress={requestReplace}
        />
        <AppText variant="caption" color="textSecondary">
          {isJournalEmpty
            ? t('backup.restore.replace.nothingRemoved')
            : t('backup.restore.replace.description', { count: localRecordCount })}
        </AppText>
        {lostRecordCount > 0 && (
          <AppText variant="label" color="error">
            {t('backup.restore.replace.lossWarning', { count: lostRecordCount })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, marginTop: spacing.sm },
});
