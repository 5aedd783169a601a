import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JapanSvg } from '@/features/prefectures';
import { PREFECTURE_COUNT } from '@/lib/geo';
import { MeasuredView, Metric, ScrollScreen, Section } from '@/shared/components';
import { formatNumber, useLanguage } from '@/shared/i18n';
import { createThemedStyles, radii, spacing } from '@/shared/theme';

import type { Statistics } from '../types';
import { FacilityRanking } from './FacilityRanking';
import { MonthlyChart } from './MonthlyChart';

export function StatisticsReport({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const totals = [
    { label: t('statistics.visits'), value: statistics.recordCount },
    { label: t('statistics.facilities'), value: statistics.facilityCount },
    {
      label: t('statistics.prefectures'),
      value: statistics.prefectureCount,
      unitLabel: `/ ${PREFECTURE_COUNT}`,
    },
    {
      label: t('statistics.spending'),
      value: statistics.spendingYen,
      unitLabel: t('common.unit.yen'),
    },
  ];

  return (
    <ScrollScreen>
      <MeasuredView style={styles.map}>
        {(size) => <JapanSvg size={size} visitCounts={statistics.prefectureVisitCounts} hasInset />}
      </MeasuredView>
      <View style={styles.totals}>
        {totals.map(({ label, value, unitLabel }) => (
          <View key={label} testID="statistics-total" style={styles.total}>
            <Metric
              label={label}
              value={value === null ? '–' : formatNumber(value, language)}
              unitLabel={unitLabel}
            />
          </View>
        ))}
      </View>
      <Section title={t('statistics.byMonth')}>
        <MonthlyChart visitCounts={statistics.monthlyVisitCounts} />
      </Section>
      <FacilityRanking
        title={t('statistics.mostVisited')}
        facilities={statistics.mostVisited}
        getDetail={({ visitCount }) => t('common.visitCount', { count: visitCount })}
      />
      <FacilityRanking
        title={t('statistics.bestRated')}
        facilities={statistics.bestRated}
        getDetail={({ averageRating }) =>
          t('statistics.averageRating', { rating: Number(averageRating?.toFixed(1)) })
        }
      />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 280,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.sea,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginTop: spacing.page },
  total: { minWidth: '50%' },
}));
