import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ProgressBar } from '@/shared/components';

import type { Progress } from '../types';

export function OperationProgress({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ProgressBar label={t(`backup.progress.${progress.step}`)} fraction={progress.fraction} />
      <AppText variant="caption" color="textSecondary">
        {t('backup.progress.keepOpen')}
      </AppText>
    </View>
  );
}
