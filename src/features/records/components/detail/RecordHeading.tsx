import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPrefectureName } from '@/features/prefectures';
import { AppText, KindLabel, RatingStars } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { useFacilityHistory } from '../../hooks/recordQueryHooks';
import type { VisitRecord } from '../../types';

export function RecordHeading({ record }: { record: VisitRecord }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const history = useFacilityHistory(record).data;
  const facts = [
    record.prefectureCode !== null && getPrefectureName(record.prefectureCode, t),
    record.priceYen !== null &&
      (record.priceYen === 0
        ? t('detail.free')
        : t('common.yenAmount', { amount: record.priceYen })),
    t(`detail.tattoo.${record.tattoo}`),
  ];

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <KindLabel kind={record.kind} />
        <AppText variant="caption" color="textSecondary">
          {formatDate(record.visitedAt, language, 'full')}
        </AppText>
      </View>
      <AppText role="heading" variant="largeTitle" selectable>
        {record.name}
      </AppText>
      <View style={[styles.row, styles.ratingRow]}>
        {record.rating !== null && <RatingStars value={record.rating} size={20} />}
        {history && (
          <AppText variant="label">
            {history.visitCount > 1
              ? t('detail.visitNumber', {
                  visitNumber: history.visitNumber,
                  visitCount: history.visitCount,
                })
              : t('detail.firstVisit')}
          </AppText>
        )}
      </View>
      <AppText color="textSecondary">{facts.filter(Boolean).join(' · ')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  ratingRow: { minHeight: 20 },
});
