import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow, Metric, MetricRow, RatingStars, Section } from '@/shared/components';
import { formatNumber, useLanguage } from '@/shared/i18n';

import type { VisitRecord } from '../../types';

export function FacilityDetails({ record }: { record: VisitRecord }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { outdoorCooling, cleanliness } = record;
  const metrics = (['saunaTempC', 'coldBathTempC'] as const).flatMap((field) => {
    const value = record[field];
    if (value === null) return [];
    return (
      <Metric
        key={field}
        label={t(`fields.${field}`)}
        value={formatNumber(value, language)}
        unitLabel={t('common.unit.celsius')}
      />
    );
  });
  const hasFacts = outdoorCooling !== null || cleanliness !== null;
  if (metrics.length === 0 && !hasFacts) return null;

  return (
    <Section title={t('detail.facilities')}>
      {metrics.length > 0 && <MetricRow>{metrics}</MetricRow>}
      {hasFacts && (
        <View>
          {outdoorCooling !== null && (
            <FactRow label={t('fields.outdoorCooling')}>
              {outdoorCooling ? t('common.yes') : t('common.no')}
            </FactRow>
          )}
          {cleanliness !== null && (
            <FactRow label={t('fields.cleanliness')}>
              <RatingStars value={cleanliness} size={16} />
            </FactRow>
          )}
        </View>
      )}
    </Section>
  );
}
