import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Chip, ChipGrid, SelectField, Sheet } from '@/shared/components';

import { getPrefectureName, REGIONS } from '../services/prefectureNames';

interface PrefectureFieldProps {
  value: number | null;
  onChange: (prefectureCode: number | null) => void;
}

export function PrefectureField({ value, onChange }: PrefectureFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderOption(code: number | null): ReactElement {
    return (
      <Chip
        key={code}
        role="radio"
        label={code === null ? t('common.notSet') : getPrefectureName(code, t)}
        isSelected={code === value}
        onPress={() => {
          setIsPickerOpen(false);
          onChange(code);
        }}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('prefectures.label')}
        valueLabel={value === null ? null : getPrefectureName(value, t)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={t('prefectures.label')} onClose={() => setIsPickerOpen(false)}>
          {value !== null && <ChipGrid>{renderOption(null)}</ChipGrid>}
          {REGIONS.map((region) => (
            <View key={region.key}>
              <AppText role="heading" variant="label" color="textSecondary">
                {t(`prefectures.regions.${region.key}`)}
              </AppText>
              <ChipGrid>{region.prefectureCodes.map(renderOption)}</ChipGrid>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
