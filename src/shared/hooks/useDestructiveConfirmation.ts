import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmationRequest, useDependencies } from '@/lib/dependencies';

type DestructiveRequest = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'>;

/** Returns a function that asks, in a native dialog, before something that cannot be undone. */
export function useDestructiveConfirmation(): (request: DestructiveRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogService } = useDependencies();
  // A second tap can arrive before the dialog covers the button, and would queue a second dialog.
  const isOpenRef = useRef(false);

  return async (request) => {
    if (isOpenRef.current) return false;
    isOpenRef.current = true;
    const isConfirmed = await dialogService.requestConfirmation({
      ...request,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    isOpenRef.current = false;
    return isConfirmed;
  };
}
