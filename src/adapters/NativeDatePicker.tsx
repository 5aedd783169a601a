import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/lib/dependencies';
import { Button, Sheet } from '@/shared/components';
import { formatDate, languageSchema } from '@/shared/i18n';
import { useColors } from '@/shared/theme';
import { toCalendarDate, toLocalNoon } from '@/shared/utils/calendarDate';

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

/** A date saved in Tokyo can be tomorrow in Los Angeles, and both pickers would clamp it. */
function getLatestSelectableDate({ value, maximumDate }: DatePickerProps): Date {
  return toLocalNoon(value > maximumDate ? value : maximumDate);
}

function AndroidDatePicker(props: DatePickerProps): null {
  const { value, confirmLabel, cancelLabel, onSelect, onDismiss } = props;
  const selectDate = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
  const dismissPicker = useEffectEvent(() => onDismiss());
  const getDialogOptions = useEffectEvent(() => ({
    value: toLocalNoon(value),
    maximumDate: getLatestSelectableDate(props),
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));

  // Opening the dialog again would reset the date that the user is choosing.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** The calendar emits no event for the date that is already selected, so a button confirms it. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { value, language, confirmLabel, cancelLabel, onSelect, onDismiss } = props;
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(value);
  const title = formatDate(selectedDate, languageSchema.parse(language), 'full');
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        accentColor={colors.onsen}
        value={toLocalNoon(selectedDate)}
        maximumDate={getLatestSelectableDate(props)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button label={confirmLabel} onPress={() => onSelect(selectedDate)} />
      <Button variant="text" label={cancelLabel} onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
