import type { SqlExecutor } from '@/lib/database/types';

import type { BadgeAward, BadgeId, BadgeMetric, BadgeStatus } from '../types';
import { BADGE_DEFINITIONS } from './badgeDefinitions';

/** The filtered counts stop here, so that a save need not scan a large journal. */
const MAX_THRESHOLD = Math.max(...BADGE_DEFINITIONS.map((badge) => badge.threshold));

// A sum is null when any operand is, so a chart is completed when the sum of its axes is not.
const SELECT_METRICS = `
  SELECT
    (SELECT count(*) FROM records) AS recordCount,
    (SELECT count(DISTINCT prefectureCode) FROM records) AS prefectureCount,
    (SELECT count(*) FROM (SELECT 1 FROM records WHERE kind = 'sento' LIMIT ${MAX_THRESHOLD})
    ) AS bathhouseCount,
    (SELECT count(*) FROM (
      SELECT 1 FROM springCharts
      WHERE silkiness + skinFeel + stimulation + smell + colour + moisture IS NOT NULL
      LIMIT ${MAX_THRESHOLD})
    ) AS completedChartCount
`;

export function listBadgeAwards(executor: SqlExecutor): Promise<BadgeAward[]> {
  return executor.selectRows('SELECT badgeId, earnedAt FROM badgeAwards ORDER BY rowid');
}

export async function listBadgeStatuses(executor: SqlExecutor): Promise<BadgeStatus[]> {
  const [metrics] = await executor.selectRows<Record<BadgeMetric, number>>(SELECT_METRICS);
  const awards = await listBadgeAwards(executor);
  return BADGE_DEFINITIONS.map((badge) => ({
    ...badge,
    progress: Math.min(metrics?.[badge.metric] ?? 0, badge.threshold),
    earnedAt: awards.find((award) => award.badgeId === badge.id)?.earnedAt ?? null,
  }));
}

/** Awards every badge whose threshold is reached. It never revokes one. */
export async function evaluateBadges(executor: SqlExecutor, earnedAt: string): Promise<void> {
  for (const badge of await listBadgeStatuses(executor)) {
    if (badge.earnedAt === null && badge.progress === badge.threshold) {
      await insertMissingAward(executor, { badgeId: badge.id, earnedAt }, false);
    }
  }
}

/** Adds awards from a backup as already announced. An existing award keeps its date. */
export async function addRestoredBadgeAwards(
  executor: SqlExecutor,
  awards: readonly BadgeAward[],
): Promise<void> {
  for (const award of awards) await insertMissingAward(executor, award, true);
}

export function deleteAllBadgeAwards(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM badgeAwards');
}

export async function listUnannouncedBadges(executor: SqlExecutor): Promise<BadgeStatus[]> {
  const rows = await executor.selectRows<{ badgeId: BadgeId }>(
    'SELECT badgeId FROM badgeAwards WHERE isAnnounced = 0',
  );
  // This runs after every journal mutation, so the usual case must not count the records.
  if (rows.length === 0) return [];
  const badges = await listBadgeStatuses(executor);
  return badges.filter((badge) => rows.some((row) => row.badgeId === badge.id));
}

export function markBadgesAnnounced(executor: SqlExecutor, badgeIds: BadgeId[]): Promise<void> {
  const placeholders = badgeIds.map(() => '?').join(', ');
  return executor.runStatement(
    `UPDATE badgeAwards SET isAnnounced = 1 WHERE badgeId IN (${placeholders})`,
    badgeIds,
  );
}

function insertMissingAward(
  executor: SqlExecutor,
  award: BadgeAward,
  isAnnounced: boolean,
): Promise<void> {
  return executor.runStatement(
    'INSERT OR IGNORE INTO badgeAwards (badgeId, earnedAt, isAnnounced) VALUES (?, ?, ?)',
    [award.badgeId, award.earnedAt, Number(isAnnounced)],
  );
}
