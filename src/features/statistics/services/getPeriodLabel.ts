import type { TFunction } from 'i18next';

export function getPeriodLabel(year: number | null, t: TFunction): string {
  return year === null ? t('statistics.allTime') : t('statistics.year', { year });
}
