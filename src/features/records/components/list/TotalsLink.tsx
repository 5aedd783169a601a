import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/shared/components';
import { MIN_TOUCH_SIZE, useColors } from '@/shared/theme';

import type { JournalTotals } from '../../services/recordQueries';

export function TotalsLink({ totals }: { totals: JournalTotals }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const parts = [
    t('common.visitCount', { count: totals.recordCount }),
    t('common.prefectureCount', { count: totals.prefectureCount }),
  ];
  return (
    <Touchable
      accessibilityHint={t('records.openStatistics')}
      onPress={() => router.navigate('/statistics')}
      style={styles.link}
    >
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {parts.join(' · ')}
      </AppText>
      <ChevronRight size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  text: { flexShrink: 1 },
});
