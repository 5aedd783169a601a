import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/lib/dependencies';
import { facilityKindSchema } from '@/lib/facilityKind';
import {
  FormTextField,
  KIND_ICONS,
  RatingField,
  SegmentedControl,
  SegmentedField,
  SelectField,
} from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { getToday } from '@/shared/utils/calendarDate';

import { useRecordField } from '../../hooks/useRecordForm';
import { tattooPolicySchema } from '../../schema';
import type { RecordFormValues } from '../../types';

// Each control subscribes to its own field of the form, so that a change renders nothing else.

export const RecordTextField = FormTextField<RecordFormValues>;

export function KindField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useRecordField('kind').field;
  return (
    <SegmentedControl
      label={t('fields.kind')}
      options={facilityKindSchema.options.map((kind) => ({
        value: kind,
        label: t(`common.kind.${kind}`),
        icon: KIND_ICONS[kind],
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function VisitDateField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useDependencies();
  const {
    field: { value, onChange },
    fieldState,
  } = useRecordField('visitedAt');
  // Set on each opening, since the editor can stay open past midnight. Null hides the picker.
  const [maximumDate, setMaximumDate] = useState<string | null>(null);
  return (
    <>
      <SelectField
        label={t('fields.visitedAt')}
        valueLabel={formatDate(value, language, 'full')}
        icon={Calendar}
        errorMessage={fieldState.error?.message}
        onPress={() => setMaximumDate(getToday())}
      />
      {maximumDate !== null && (
        <DatePicker
          value={value}
          maximumDate={maximumDate}
          language={language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onSelect={(date) => {
            setMaximumDate(null);
            onChange(date);
          }}
          onDismiss={() => setMaximumDate(null)}
        />
      )}
    </>
  );
}

export function ScoreField({ name }: { name: 'rating' | 'cleanliness' }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useRecordField(name).field;
  return <RatingField label={t(`fields.${name}`)} value={value} onChange={onChange} />;
}

export function TattooField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useRecordField('tattoo').field;
  return (
    <SegmentedField
      label={t('fields.tattoo')}
      options={tattooPolicySchema.options.map((policy) => ({
        value: policy,
        label: t(`fields.tattooOptions.${policy}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function OutdoorCoolingField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useRecordField('outdoorCooling').field;
  return (
    <SegmentedField
      label={t('fields.outdoorCooling')}
      options={[
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
        { value: null, label: t('common.unknown') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
