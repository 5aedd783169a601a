import type { z } from 'zod';

import type { badgeAwardSchema } from './schema';

export type BadgeAward = z.infer<typeof badgeAwardSchema>;
export type BadgeId = BadgeAward['badgeId'];

export type BadgeMetric =
  'recordCount' | 'prefectureCount' | 'completedChartCount' | 'bathhouseCount';

export interface BadgeDefinition {
  id: BadgeId;
  metric: BadgeMetric;
  threshold: number;
}

export interface BadgeStatus extends BadgeDefinition {
  /** The metric's current value, at most `threshold`. */
  progress: number;
  earnedAt: string | null;
}
