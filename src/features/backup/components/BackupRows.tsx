import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';

import { useLastExportLabel } from '../hooks/useLastExportLabel';

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const lastExportLabel = useLastExportLabel();
  return (
    <>
      <ListRow
        icon={Archive}
        title={t('backup.title')}
        detail={lastExportLabel}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        onPress={() => router.navigate('/restore')}
      />
    </>
  );
}
