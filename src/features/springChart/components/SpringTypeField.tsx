import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Chip, ChipGrid, FormField, FormTextField } from '@/shared/components';

import { springChartFormSchema } from '../schema';
import type { SpringChartForm } from '../types';

const CHOICES = springChartFormSchema.shape.springTypeChoice.unwrap().options;

export function SpringTypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<SpringChartForm, 'springChart.springTypeChoice'>({
    name: 'springChart.springTypeChoice',
  }).field;

  return (
    <FormField label={t('springChart.springType')}>
      <ChipGrid>
        {CHOICES.map((choice) => (
          <Chip
            key={choice}
            role="checkbox"
            label={t(`springChart.types.${choice}.name`)}
            isSelected={choice === value}
            onPress={() => onChange(choice === value ? null : choice)}
          />
        ))}
      </ChipGrid>
      {value === 'custom' && (
        <FormTextField<SpringChartForm>
          name="springChart.springType"
          label={t('springChart.customType')}
        />
      )}
      {value !== 'custom' && value !== null && (
        <AppText variant="caption">{t(`springChart.types.${value}.feel`)}</AppText>
      )}
    </FormField>
  );
}
