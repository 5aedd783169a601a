import { useTranslation } from 'react-i18next';

import { formatTimestampDate, useLanguage } from '@/shared/i18n';

import type { BadgeStatus } from '../types';

interface BadgeText {
  name: string;
  requirement: string;
  /** The earned date, or the progress as "3 / 5". */
  shortStatus: string;
  /** The same in words, which also suits a screen reader. */
  longStatus: string;
}

/** Returns a function that describes a badge in the app's language. */
export function useBadgeText(): (badge: BadgeStatus) => BadgeText {
  const { t } = useTranslation();
  const language = useLanguage();

  return function getBadgeText({ id, metric, threshold, progress, earnedAt }) {
    const textKey = id === 'first_record' ? 'firstRecord' : metric;
    const date = earnedAt && formatTimestampDate(earnedAt, language);
    const counts = { progress, total: threshold };
    return {
      name: t(`badges.${textKey}.name`, { threshold }),
      requirement: t(`badges.${textKey}.requirement`, { threshold }),
      shortStatus: date ?? t('badges.progress', counts),
      longStatus: date === null ? t('badges.locked', counts) : t('badges.earnedOn', { date }),
    };
  };
}
