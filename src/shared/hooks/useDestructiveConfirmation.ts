import { useTranslation } from 'react-i18next';

import { type ConfirmationRequest, useDependencies } from '@/lib/dependencies';

type DestructiveRequest = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'>;

/** Returns a function that asks, in a native dialog, before something that cannot be undone. */
export function useDestructiveConfirmation(): (request: DestructiveRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogService } = useDependencies();
  return (request) =>
    dialogService.requestConfirmation({
      ...request,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
