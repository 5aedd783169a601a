import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/lib/dependencies';
import { useDestructiveConfirmation } from '@/shared/hooks/useDestructiveConfirmation';

import { isLinkedFacilityRenamed, unlinkFacility } from '../services/facilityLink';
import { hasHiddenValues } from '../services/formValues';
import type { RecordFormValues } from '../types';

/** Returns a function that asks what a save leaves open, and resolves with the values to save or null. */
export function useSaveConfirmation(): (
  values: RecordFormValues,
) => Promise<RecordFormValues | null> {
  const { t } = useTranslation();
  const { dialogService } = useDependencies();
  const requestDestructiveConfirmation = useDestructiveConfirmation();

  return async (values) => {
    if (hasHiddenValues(values)) {
      const isConfirmed = await requestDestructiveConfirmation({
        title: t(`editor.hiddenFields.${values.kind}.title`),
        message: t(`editor.hiddenFields.${values.kind}.message`),
        confirmLabel: t('editor.hiddenFields.confirm'),
      });
      if (!isConfirmed) return null;
    }
    if (!isLinkedFacilityRenamed(values)) return values;

    const isOtherFacility = await dialogService.requestConfirmation({
      title: t('editor.renamed.title'),
      message: t('editor.renamed.message', { name: values.linkedName }),
      confirmLabel: t('editor.renamed.different'),
      cancelLabel: t('editor.renamed.same'),
      isDestructive: false,
    });
    return isOtherFacility ? unlinkFacility(values) : values;
  };
}
