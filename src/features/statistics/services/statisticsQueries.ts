import { getJournalTotals } from '@/features/records';
import type { SqlExecutor } from '@/lib/database/types';

import type { FacilitySummary, Statistics } from '../types';

// The queries read the date from sortKey, which starts with visitedAt, so that indexes cover them.

const RANKING_LENGTH = 3;

const RANKINGS = {
  mostVisited: { condition: 'visitCount > 1', order: 'visitCount DESC' },
  bestRated: { condition: 'ratingCount > 0', order: 'averageRating DESC, ratingCount DESC' },
};

/** Returns the years that have a visit, latest first. */
export async function listVisitYears(executor: SqlExecutor): Promise<number[]> {
  const rows = await executor.selectRows<{ year: string }>(
    'SELECT DISTINCT substr(sortKey, 1, 4) AS year FROM records ORDER BY year DESC',
  );
  return rows.map((row) => Number(row.year));
}

export async function getStatistics(
  executor: SqlExecutor,
  year: number | null,
): Promise<Statistics> {
  const datePattern = year === null ? '*' : `${year}-*`;
  const [sums] = await executor.selectRows<Pick<Statistics, 'facilityCount' | 'spendingYen'>>(
    'SELECT count(DISTINCT facilityId) AS facilityCount, sum(priceYen) AS spendingYen FROM records WHERE sortKey GLOB ?',
    [datePattern],
  );
  return {
    ...(await getJournalTotals(executor, datePattern)),
    year,
    facilityCount: sums?.facilityCount ?? 0,
    spendingYen: sums?.spendingYen ?? null,
    monthlyVisitCounts: await countVisitsByMonth(executor, datePattern),
    mostVisited: await rankFacilities(executor, datePattern, 'mostVisited'),
    bestRated: await rankFacilities(executor, datePattern, 'bestRated'),
  };
}

async function countVisitsByMonth(executor: SqlExecutor, datePattern: string): Promise<number[]> {
  const rows = await executor.selectRows<{ month: number; visitCount: number }>(
    `SELECT CAST(substr(sortKey, 6, 2) AS INTEGER) AS month, count(*) AS visitCount
     FROM records WHERE sortKey GLOB ? GROUP BY month`,
    [datePattern],
  );
  return Array.from(
    { length: 12 },
    (_, index) => rows.find((row) => row.month === index + 1)?.visitCount ?? 0,
  );
}

function rankFacilities(
  executor: SqlExecutor,
  datePattern: string,
  ranking: keyof typeof RANKINGS,
): Promise<FacilitySummary[]> {
  const { condition, order } = RANKINGS[ranking];
  return executor.selectRows(
    `SELECT id AS latestRecordId, name, prefectureCode, visitCount, averageRating
     FROM (
       SELECT max(sortKey) AS latestSortKey, count(*) AS visitCount,
         count(rating) AS ratingCount, avg(rating) AS averageRating
       FROM records WHERE sortKey GLOB ? GROUP BY facilityId HAVING ${condition}
       ORDER BY ${order}, latestSortKey DESC LIMIT ${RANKING_LENGTH}
     ) JOIN records ON sortKey = latestSortKey
     ORDER BY ${order}, latestSortKey DESC`,
    [datePattern],
  );
}
