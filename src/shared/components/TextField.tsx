import { type ReactElement, type Ref, useState } from 'react';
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
