import {
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimalInput,
} from '@/shared/utils/numberInput';

import { springTypePresetSchema } from '../schema';
import type { SpringChart, SpringChartFormValues } from '../types';

const UNSET_SCORES = {
  silkiness: null,
  skinFeel: null,
  stimulation: null,
  smell: null,
  colour: null,
  moisture: null,
};

export const UNSET_CHART: Omit<SpringChart, 'recordId'> = {
  ...UNSET_SCORES,
  springType: null,
  ph: null,
  sourceTempC: null,
  flowLpm: null,
  waterAdded: 'unknown',
  heated: 'unknown',
  recirculated: 'unknown',
  disinfected: 'unknown',
};

export function toChartFormValues(
  storedChart: SpringChart | null,
  decimalSeparator: DecimalSeparator,
): SpringChartFormValues {
  const chart = storedChart ?? UNSET_CHART;
  const preset = springTypePresetSchema.safeParse(chart.springType).data;
  const customText = preset === undefined ? (chart.springType ?? '') : '';
  return {
    ...chart,
    springTypeChoice: preset ?? (customText === '' ? null : 'custom'),
    springType: customText,
    ph: formatDecimalInput(chart.ph, decimalSeparator),
    sourceTempC: formatDecimalInput(chart.sourceTempC, decimalSeparator),
    flowLpm: formatDecimalInput(chart.flowLpm, decimalSeparator),
  };
}

/** Returns the unvalidated chart, in which unparsable text is NaN, or null when nothing is set. */
export function fromChartFormValues(
  { springTypeChoice, ...values }: SpringChartFormValues,
  recordId: string,
  decimalSeparator: DecimalSeparator,
): SpringChart | null {
  const chart: SpringChart = {
    ...values,
    recordId,
    springType: springTypeChoice === 'custom' ? values.springType.trim() || null : springTypeChoice,
    ph: parseDecimalInput(values.ph),
    sourceTempC: parseDecimalInput(values.sourceTempC),
    flowLpm: parseDecimalInput(values.flowLpm, [decimalSeparator]),
  };
  const isUnset = Object.entries(UNSET_CHART).every(
    ([field, unsetValue]) => chart[field as keyof SpringChart] === unsetValue,
  );
  return isUnset ? null : chart;
}

/** Keeps the analysis values, which describe the spring, and drops the scores of one visit. */
export function clearAxisScores(chart: SpringChart): SpringChart {
  return { ...chart, ...UNSET_SCORES };
}
