import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/components';
import { parseDecimalInput } from '@/shared/utils/numberInput';

import { springChartSchema } from '../schema';
import { classifyPh, classifyTemperature } from '../services/classifyWater';
import type { SpringChartForm } from '../types';

export function AnalysisFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PhField />
      <SourceTemperatureField />
      <FormTextField<SpringChartForm>
        name="springChart.flowLpm"
        label={t('springChart.flow')}
        unitLabel={t('common.unit.litresPerMinute')}
        inputMode="decimal"
      />
    </>
  );
}

/** Returns the field's current number, or null while its text is blank or invalid. */
function useValidNumber(field: 'ph' | 'sourceTempC'): number | null {
  const text = useWatch<SpringChartForm, `springChart.${typeof field}`>({
    name: `springChart.${field}`,
  });
  return springChartSchema.shape[field].safeParse(parseDecimalInput(text)).data ?? null;
}

function PhField(): ReactElement {
  const { t } = useTranslation();
  const ph = useValidNumber('ph');
  return (
    <FormTextField<SpringChartForm>
      name="springChart.ph"
      label={t('springChart.ph')}
      hint={ph === null ? undefined : t(`springChart.phClasses.${classifyPh(ph)}`)}
      inputMode="decimal"
    />
  );
}

function SourceTemperatureField(): ReactElement {
  const { t } = useTranslation();
  const sourceTempC = useValidNumber('sourceTempC');
  return (
    <FormTextField<SpringChartForm>
      name="springChart.sourceTempC"
      label={t('springChart.sourceTemp')}
      unitLabel={t('common.unit.celsius')}
      hint={
        sourceTempC === null
          ? undefined
          : t(`springChart.temperatureClasses.${classifyTemperature(sourceTempC)}`)
      }
      inputMode="decimal"
    />
  );
}
