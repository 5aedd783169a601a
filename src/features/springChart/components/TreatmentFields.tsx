import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/shared/components';

import { TREATMENTS, treatmentStateSchema } from '../schema';
import type { SpringChartForm, Treatment } from '../types';
import { FreeFlowingLabel } from './FreeFlowingLabel';

type TreatmentFieldName = `springChart.${Treatment}`;

const FIELD_NAMES = TREATMENTS.map((treatment): TreatmentFieldName => `springChart.${treatment}`);

export function TreatmentFields(): ReactElement {
  const treatmentStates = useWatch<SpringChartForm, TreatmentFieldName[]>({ name: FIELD_NAMES });
  return (
    <>
      {TREATMENTS.map((treatment) => (
        <TreatmentField key={treatment} treatment={treatment} />
      ))}
      <FreeFlowingLabel treatmentStates={treatmentStates} />
    </>
  );
}

function TreatmentField({ treatment }: { treatment: Treatment }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<SpringChartForm, TreatmentFieldName>({
    name: `springChart.${treatment}`,
  }).field;
  return (
    <SegmentedField
      label={t(`springChart.treatments.${treatment}`)}
      options={treatmentStateSchema.options.map((state) => ({
        value: state,
        label: t(`common.${state}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
