import { useRouter } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FactRow, Notice } from '@/shared/components';

import { BackupPage } from './BackupPage';
import { CountSummary } from './CountSummary';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { BYTES_PER_MEGABYTE } from '../services/limits';
import type { ExportedBackup } from '../types';

interface ExportedPageProps {
  backup: ExportedBackup;
  isSharing: boolean;
  hasShareFailed: boolean;
  onShare: () => void;
}

export function ExportedPage({
  backup,
  isSharing,
  hasShareFailed,
  onShare,
}: ExportedPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { archiveBytes, archiveName, incompleteRecords, manifest } = backup;
  // Rounded up to one decimal, so that a small file does not read as 0 MB.
  const megabytes = Math.ceil((archiveBytes / BYTES_PER_MEGABYTE) * 10) / 10;

  return (
    <BackupPage
      drawing="bundleFinished"
      title={t('backup.export.ready')}
      message={archiveName}
      actions={
        <>
          <Button
            icon={Share}
            label={t('backup.export.share')}
            isBusy={isSharing}
            onPress={onShare}
          />
          <Button variant="text" label={t('common.done')} onPress={() => router.back()} />
        </>
      }
    >
      {hasShareFailed && <Notice isError message={t('backup.export.shareFailed')} />}
      {incompleteRecords.length > 0 && <MissingPhotosNotice records={incompleteRecords} />}
      <Notice message={t('backup.export.storageAdvice')} />
      <CountSummary counts={manifest.counts}>
        <FactRow label={t('backup.export.fileSize')}>
          {t('backup.export.megabytes', { size: megabytes })}
        </FactRow>
      </CountSummary>
    </BackupPage>
  );
}
