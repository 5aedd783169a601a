import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPrefectureName } from '@/features/prefectures';
import { AppText, ListRow, RowSection } from '@/shared/components';

import type { FacilitySummary } from '../types';

interface FacilityRankingProps {
  title: string;
  facilities: FacilitySummary[];
  getDetail: (facility: FacilitySummary) => string;
}

export function FacilityRanking({
  title,
  facilities,
  getDetail,
}: FacilityRankingProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (facilities.length === 0) return null;

  return (
    <RowSection title={title}>
      {facilities.map((facility, index) => (
        <ListRow
          key={facility.latestRecordId}
          leading={
            <AppText variant="numeral" color="textSecondary" style={styles.rank}>
              {index + 1}
            </AppText>
          }
          title={facility.name}
          subtitle={
            facility.prefectureCode === null
              ? undefined
              : getPrefectureName(facility.prefectureCode, t)
          }
          detail={getDetail(facility)}
          onPress={() =>
            router.navigate({ pathname: '/records/[id]', params: { id: facility.latestRecordId } })
          }
        />
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20, fontSize: 20, lineHeight: 28 },
});
