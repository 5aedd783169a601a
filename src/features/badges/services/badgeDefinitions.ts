import type { BadgeDefinition, BadgeStatus } from '../types';

/** In display order. Badges of one metric are in ascending threshold order. */
export const BADGE_DEFINITIONS: readonly BadgeDefinition[] = [
  { id: 'first_record', metric: 'recordCount', threshold: 1 },
  { id: 'records_10', metric: 'recordCount', threshold: 10 },
  { id: 'records_50', metric: 'recordCount', threshold: 50 },
  { id: 'prefectures_5', metric: 'prefectureCount', threshold: 5 },
  { id: 'prefectures_10', metric: 'prefectureCount', threshold: 10 },
  { id: 'prefectures_20', metric: 'prefectureCount', threshold: 20 },
  { id: 'prefectures_47', metric: 'prefectureCount', threshold: 47 },
  { id: 'first_chart', metric: 'completedChartCount', threshold: 1 },
  { id: 'bathhouses_10', metric: 'bathhouseCount', threshold: 10 },
];

/** Returns the first locked badge of each metric. */
export function selectNextBadges(badges: readonly BadgeStatus[]): BadgeStatus[] {
  const lockedBadges = badges.filter((badge) => badge.earnedAt === null);
  return lockedBadges.filter(
    (badge) => badge === lockedBadges.find(({ metric }) => metric === badge.metric),
  );
}
