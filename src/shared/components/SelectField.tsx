import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useColors } from '../theme';
import { AppText } from './AppText';
import { FormField, useFieldStyles } from './FormField';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

interface SelectFieldProps {
  label: string;
  /** Null shows "Not set". */
  valueLabel: string | null;
  onPress: () => void;
  icon?: IconComponent;
  errorMessage?: string;
}

/** A field that opens a picker. */
export function SelectField({
  label,
  valueLabel,
  onPress,
  icon: Icon = ChevronDown,
  errorMessage,
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const colors = useColors();
  const text = valueLabel ?? t('common.notSet');
  return (
    <FormField label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, errorMessage !== undefined && styles.invalidBox]}
      >
        <AppText style={[styles.text, valueLabel === null && { color: colors.textSecondary }]}>
          {text}
        </AppText>
        <Icon size={18} color={colors.textSecondary} />
      </Touchable>
    </FormField>
  );
}
