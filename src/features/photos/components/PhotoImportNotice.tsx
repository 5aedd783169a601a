import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, PermissionNotice } from '@/shared/components';

import type { PhotoImportFailure } from '../hooks/usePhotoImport';

export function PhotoImportNotice({ failure }: { failure: PhotoImportFailure }): ReactElement {
  const { t } = useTranslation();
  switch (failure.reason) {
    case 'libraryDenied':
    case 'cameraDenied':
      return <PermissionNotice message={t(`photos.errors.${failure.reason}`)} />;
    case 'unreadable':
      return (
        <Notice isError message={t('photos.errors.unreadable', { count: failure.failedCount })} />
      );
    default:
      return <Notice isError message={t(`photos.errors.${failure.reason}`)} />;
  }
}
