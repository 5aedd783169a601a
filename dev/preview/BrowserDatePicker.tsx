import type { DatePickerProps } from '@/lib/dependencies';
import { Button, Sheet } from '@/shared/components';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserDatePicker({
  value,
  maximumDate,
  confirmLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <Sheet title={t('fields.visitedAt')} onClose={onDismiss}>
      <input
        type="date"
        aria-label={t('fields.visitedAt')}
        value={date}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
      <Button label={confirmLabel} isDisabled={date === ''} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
