import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RatingStars, RowSection } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';

import { useFacilityHistory } from '../../hooks/recordQueryHooks';
import type { VisitRecord } from '../../types';
import { RecordListSheet } from '../list/RecordListSheet';

const MAX_INLINE_VISITS = 3;

export function FacilityHistorySection({ record }: { record: VisitRecord }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const history = useFacilityHistory(record).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (history === undefined || history.otherVisits.length === 0) return null;

  return (
    <RowSection title={t('detail.otherVisits')}>
      {history.otherVisits.slice(0, MAX_INLINE_VISITS).map(({ id, visitedAt, rating }) => (
        <ListRow
          key={id}
          title={formatDate(visitedAt, language)}
          trailing={rating !== null && <RatingStars value={rating} />}
          onPress={() => router.navigate({ pathname: '/records/[id]', params: { id } })}
        />
      ))}
      {history.otherVisits.length > MAX_INLINE_VISITS && (
        <ListRow
          title={t('detail.allVisits')}
          detail={t('common.visitCount', { count: history.visitCount })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <RecordListSheet
          title={record.name}
          visitCount={history.visitCount}
          filter={{ facilityId: record.facilityId }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </RowSection>
  );
}
