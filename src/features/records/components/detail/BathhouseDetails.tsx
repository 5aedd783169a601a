import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FactRow, Metric, MetricRow, RatingStars, Section } from '@/shared/components';
import { formatNumber, useLanguage } from '@/shared/i18n';

import { bathPresetSchema } from '../../schema';
import type { Bath, VisitRecord } from '../../types';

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

export function BathDetails({ baths }: { baths: Bath[] }): ReactElement | null {
  const { t } = useTranslation();
  if (baths.length === 0) return null;

  const total = baths.reduce((sum, bath) => sum + bath.count, 0);
  return (
    <Section title={t('detail.baths', { total })}>
      <View>
        {baths.map(({ id, kindLabel, count }) => {
          const preset = bathPresetSchema.safeParse(kindLabel).data;
          return (
            <FactRow key={id} label={preset ? t(`bathKinds.${preset}`) : kindLabel}>
              {String(count)}
            </FactRow>
          );
        })}
      </View>
    </Section>
  );
}
