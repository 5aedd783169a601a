import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';

import type { IncompleteRecord } from '../types';

const MAX_LISTED_RECORD_COUNT = 10;

export function MissingPhotosNotice({ records }: { records: IncompleteRecord[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const photoCount = records.reduce((sum, { missingPhotoCount }) => sum + missingPhotoCount, 0);
  const recordLabels = records.slice(0, MAX_LISTED_RECORD_COUNT).map(({ record }) =>
    t('backup.export.recordLabel', {
      name: record.name,
      date: formatDate(record.visitedAt, language),
    }),
  );
  const lines = [t('backup.export.missingPhotos', { count: photoCount }), ...recordLabels];
  const unlistedCount = records.length - recordLabels.length;
  if (unlistedCount > 0) lines.push(t('backup.export.moreRecords', { count: unlistedCount }));

  return <Notice isError message={lines.join('\n')} />;
}
