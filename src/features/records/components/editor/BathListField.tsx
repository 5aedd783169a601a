import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId } from '@/lib/createId';
import { Chip, ChipGrid, FormField } from '@/shared/components';

import { BathRow } from './BathRow';
import { bathPresetSchema, MAX_BATH_KINDS } from '../../schema';
import type { RecordFormValues } from '../../types';

export function BathListField(): ReactElement {
  const { t } = useTranslation();
  // The default keyName, "id", would hide each bath's own id.
  const {
    fields: baths,
    append,
    remove,
  } = useFieldArray<RecordFormValues, 'baths', 'key'>({ name: 'baths', keyName: 'key' });
  const unusedPresets = bathPresetSchema.options.filter((preset) =>
    baths.every((bath) => bath.preset !== preset),
  );

  return (
    <FormField label={t('fields.baths')}>
      {baths.map((bath, index) => (
        <BathRow key={bath.key} index={index} preset={bath.preset} onRemove={() => remove(index)} />
      ))}
      {baths.length < MAX_BATH_KINDS && (
        <ChipGrid>
          {[...unusedPresets, null].map((preset) => (
            <Chip
              key={preset}
              role="button"
              icon={Plus}
              label={preset === null ? t('editor.baths.other') : t(`bathKinds.${preset}`)}
              onPress={() =>
                append(
                  { id: createId(), preset, kindLabel: preset ?? '', count: 1 },
                  { shouldFocus: preset === null },
                )
              }
            />
          ))}
        </ChipGrid>
      )}
    </FormField>
  );
}
