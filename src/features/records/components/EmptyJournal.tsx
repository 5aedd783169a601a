import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';

export function EmptyJournal(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      drawing="bucket"
      title={t('records.empty.title')}
      message={t('records.empty.message')}
    >
      <Button
        icon={Plus}
        label={t('records.empty.action')}
        onPress={() => router.navigate('/records/new')}
      />
    </EmptyState>
  );
}
