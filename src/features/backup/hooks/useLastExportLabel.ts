import { useTranslation } from 'react-i18next';

import { useSettings } from '@/features/settings';
import { formatTimestampDate, useLanguage } from '@/shared/i18n';

/** Returns an empty string while the settings load. */
export function useLastExportLabel(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: settings } = useSettings();
  if (settings === undefined) return '';
  return settings.lastBackupAt === null
    ? t('backup.neverExported')
    : formatTimestampDate(settings.lastBackupAt, language);
}
