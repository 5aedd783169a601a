import {
  type FieldErrors,
  type FieldPath,
  set,
  useController,
  type UseControllerReturn,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateFormValues } from '../services/validateFormValues';
import type { RecordFormValues } from '../types';

export type RecordForm = UseFormReturn<RecordFormValues>;

export function useRecordForm(initialValues: RecordFormValues): RecordForm {
  const { t } = useTranslation();
  return useForm<RecordFormValues>({
    defaultValues: initialValues,
    mode: 'onTouched',
    // The library would focus in registration order, which differs from the order on screen.
    shouldFocusError: false,
    resolver: (values) => {
      const messages = validateFormValues(values, initialValues.visitedAt, t);
      if (messages.size === 0) return { values, errors: {} };

      const errors: FieldErrors<RecordFormValues> = {};
      for (const [fieldName, message] of messages)
        set(errors, fieldName, { type: 'validate', message });
      return { values: {}, errors };
    },
  });
}

export function useRecordField<Name extends FieldPath<RecordFormValues>>(
  name: Name,
): UseControllerReturn<RecordFormValues, Name> {
  return useController<RecordFormValues, Name>({ name });
}
