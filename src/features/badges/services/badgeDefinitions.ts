import type { BadgeDefinition } from '../types';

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
