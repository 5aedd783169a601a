import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to the enclosing form. A keystroke renders only this component. */
export function FormTextField<Values extends FieldValues>({
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Values>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...fieldProps}
    />
  );
}
