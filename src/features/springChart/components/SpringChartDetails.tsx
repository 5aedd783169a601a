import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FactRow, Metric, MetricRow, Section } from '@/shared/components';
import { formatNumber, useLanguage } from '@/shared/i18n';

import { CHART_AXES, springTypePresetSchema, TREATMENTS } from '../schema';
import { classifyPh, classifyTemperature } from '../services/classifyWater';
import type { SpringChart } from '../types';
import { FreeFlowingLabel } from './FreeFlowingLabel';
import { RadarChart } from './RadarChart';

interface ChartProps {
  chart: SpringChart;
}

export function SpringChartDetails({ chart }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const treatmentStates = TREATMENTS.map((treatment) => chart[treatment]);
  return (
    <Section title={t('springChart.title')}>
      {chart.springType !== null && <SpringType springType={chart.springType} />}
      <AnalysisValues chart={chart} />
      <RadarChart scores={CHART_AXES.map((axis) => chart[axis])} />
      <FreeFlowingLabel treatmentStates={treatmentStates} />
      {treatmentStates.some((state) => state !== 'unknown') && (
        <View>
          {TREATMENTS.map((treatment) => (
            <FactRow key={treatment} label={t(`springChart.treatments.${treatment}`)}>
              {t(`common.${chart[treatment]}`)}
            </FactRow>
          ))}
        </View>
      )}
    </Section>
  );
}

function SpringType({ springType }: { springType: string }): ReactElement {
  const { t } = useTranslation();
  const preset = springTypePresetSchema.safeParse(springType).data;
  return (
    <View>
      <AppText variant="bodyStrong" color="onsen">
        {preset ? t(`springChart.types.${preset}.name`) : springType}
      </AppText>
      {preset && (
        <AppText variant="caption" color="textSecondary">
          {t(`springChart.types.${preset}.feel`)}
        </AppText>
      )}
    </View>
  );
}

function AnalysisValues({ chart: { ph, sourceTempC, flowLpm } }: ChartProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (ph === null && sourceTempC === null && flowLpm === null) return null;

  return (
    <MetricRow>
      {ph !== null && (
        <Metric
          label={t('springChart.ph')}
          value={formatNumber(ph, language)}
          detail={t(`springChart.phClasses.${classifyPh(ph)}`)}
        />
      )}
      {sourceTempC !== null && (
        <Metric
          label={t('springChart.sourceTemp')}
          value={formatNumber(sourceTempC, language)}
          unitLabel={t('common.unit.celsius')}
          detail={t(`springChart.temperatureClasses.${classifyTemperature(sourceTempC)}`)}
        />
      )}
      {flowLpm !== null && (
        <Metric
          label={t('springChart.flow')}
          value={formatNumber(flowLpm, language)}
          unitLabel={t('common.unit.litresPerMinute')}
        />
      )}
    </MetricRow>
  );
}
