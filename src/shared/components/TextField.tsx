import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../theme';
import { AppText } from './AppText';
import { FormField, useFieldStyles } from './FormField';

// maxLength is omitted because it breaks Japanese, Chinese and Korean composition on iOS.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  unitLabel?: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unitLabel,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          errorMessage !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          // iOS adds a button above a number pad, which has no return key, and labels it in English.
          inputAccessoryViewButtonLabel={inputProps.inputMode && t('common.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.text, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unitLabel !== undefined && <AppText color="textSecondary">{unitLabel}</AppText>}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});
