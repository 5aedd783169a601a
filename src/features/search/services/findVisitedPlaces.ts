import type { SqlExecutor } from '@/lib/database/types';

export interface VisitedPlace {
  placeRef: string;
  latestRecordId: string;
  visitCount: number;
}

export function findVisitedPlaces(
  executor: SqlExecutor,
  placeRefs: readonly string[],
): Promise<VisitedPlace[]> {
  return executor.selectRows(
    `SELECT placeRef, count(*) AS visitCount,
       (SELECT id FROM records WHERE placeRef = visits.placeRef ORDER BY sortKey DESC LIMIT 1) AS latestRecordId
     FROM records AS visits
     WHERE placeRef IN (SELECT value FROM json_each(?))
     GROUP BY placeRef`,
    [JSON.stringify(placeRefs)],
  );
}
