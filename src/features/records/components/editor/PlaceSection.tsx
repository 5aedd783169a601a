import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findPrefectureCode, MiniMap, PinPicker, PrefectureField } from '@/features/prefectures';
import type { Coordinate } from '@/lib/geo';
import { Button, ButtonRow, Section } from '@/shared/components';

import { RecordTextField } from './boundFields';
import { useRecordField } from '../../hooks/useRecordForm';
import type { RecordFormValues } from '../../types';

export function PlaceSection(): ReactElement {
  const { t } = useTranslation();
  const kind = useWatch<RecordFormValues, 'kind'>({ name: 'kind' });
  const { value: pin, onChange: setPin } = useRecordField('pin').field;
  const { value: prefectureCode, onChange: setPrefectureCode } =
    useRecordField('prefectureCode').field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changePin(newPin: Coordinate | null): void {
    setIsPickerOpen(false);
    setPin(newPin);
    setPrefectureCode(newPin && findPrefectureCode(newPin));
  }

  return (
    <Section title={t('fields.place')}>
      {pin && <MiniMap coordinate={pin} kind={kind} prefectureCode={prefectureCode} />}
      <ButtonRow>
        <Button
          variant="outlined"
          icon={MapPin}
          label={pin ? t('editor.movePin') : t('editor.setPin')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
        {pin && (
          <Button
            variant="outlined"
            label={t('editor.removePin')}
            onPress={() => changePin(null)}
          />
        )}
      </ButtonRow>
      <PrefectureField value={prefectureCode} onChange={setPrefectureCode} />
      <RecordTextField name="address" label={t('fields.address')} />
      {isPickerOpen && (
        <PinPicker
          initialCoordinate={pin}
          initialPrefectureCode={prefectureCode}
          kind={kind}
          onConfirm={changePin}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
