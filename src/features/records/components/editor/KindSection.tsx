import Hexagon from 'lucide-react-native/icons/hexagon';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeChartFormValues } from '@/features/springChart';
import { Section, SelectField } from '@/shared/components';

import { BathListField } from './BathListField';
import { OutdoorCoolingField, RecordTextField, ScoreField } from './boundFields';
import type { RecordFormValues } from '../../types';

interface KindSectionProps {
  onOpenChart: () => void;
}

/** Shows the selected kind's fields. The form keeps the values of the hidden ones. */
export function KindSection({ onOpenChart }: KindSectionProps): ReactElement {
  const kind = useWatch<RecordFormValues, 'kind'>({ name: 'kind' });
  return kind === 'onsen' ? <OnsenSection onOpenChart={onOpenChart} /> : <SentoSection />;
}

function OnsenSection({ onOpenChart }: KindSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('common.kind.onsen')}>
      <SpringChartButton onOpenChart={onOpenChart} />
      <RecordTextField name="tripMemo" label={t('fields.tripMemo')} multiline />
      <RecordTextField name="innName" label={t('fields.innName')} />
      <RecordTextField name="innMemo" label={t('fields.innMemo')} multiline />
    </Section>
  );
}

function SpringChartButton({ onOpenChart }: KindSectionProps): ReactElement {
  const { t } = useTranslation();
  const chartValues = useWatch<RecordFormValues, 'springChart'>({ name: 'springChart' });
  const { errors } = useFormState<RecordFormValues>({ name: 'springChart' });
  return (
    <SelectField
      label={t('springChart.title')}
      valueLabel={describeChartFormValues(chartValues, t)}
      icon={Hexagon}
      errorMessage={errors.springChart && t('editor.chartInvalid')}
      onPress={onOpenChart}
    />
  );
}

function SentoSection(): ReactElement {
  const { t } = useTranslation();
  const unitLabel = t('common.unit.celsius');
  return (
    <Section title={t('common.kind.sento')}>
      <BathListField />
      <RecordTextField
        name="saunaTempC"
        label={t('fields.saunaTempC')}
        unitLabel={unitLabel}
        inputMode="decimal"
      />
      <RecordTextField
        name="coldBathTempC"
        label={t('fields.coldBathTempC')}
        unitLabel={unitLabel}
        inputMode="decimal"
      />
      <OutdoorCoolingField />
      <ScoreField name="cleanliness" />
    </Section>
  );
}
