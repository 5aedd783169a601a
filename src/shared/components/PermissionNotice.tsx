import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/lib/dependencies';
import { logError } from '@/lib/logError';

import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a denied permission, with a link to the system settings. */
export function PermissionNotice(
  props: Pick<ComponentProps<typeof Notice>, 'message' | 'style'>,
): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies();
  return (
    <Notice {...props}>
      <Button
        variant="text"
        label={t('common.openSettings')}
        onPress={() => openSystemSettings().catch(logError)}
      />
    </Notice>
  );
}
