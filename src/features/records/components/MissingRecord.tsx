import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      drawing="search"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    >
      <Button
        variant="outlined"
        label={t('detail.backToRecords')}
        onPress={() => router.dismissTo('/')}
      />
    </EmptyState>
  );
}
