import type { TFunction } from 'i18next';

import { CHART_AXES } from '../schema';
import type { SpringChartFormValues } from '../types';

/** Returns one line for the button that opens the chart: its main values, or an invitation. */
export function describeChartFormValues(values: SpringChartFormValues, t: TFunction): string {
  const { springTypeChoice: choice } = values;
  const scoredCount = CHART_AXES.filter((axis) => values[axis] !== null).length;
  const parts = [
    choice === 'custom'
      ? values.springType.trim()
      : choice && t(`springChart.types.${choice}.name`),
    values.ph.trim() && `${t('springChart.ph')} ${values.ph.trim()}`,
    scoredCount > 0 &&
      t('springChart.scoredAxes', { scored: scoredCount, total: CHART_AXES.length }),
  ];
  return parts.filter(Boolean).join(' · ') || t('springChart.invitation');
}
