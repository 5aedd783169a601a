import type { SqlExecutor } from '@/lib/database/types';
import type { FacilityKind } from '@/lib/facilityKind';
import type { Coordinate } from '@/lib/geo';

/** The records at one coordinate. */
export interface RecordPin extends Coordinate {
  recordCount: number;
  /** Null when the records differ in it, as is `name`. */
  kind: FacilityKind | null;
  name: string | null;
}

export function listPins(executor: SqlExecutor): Promise<RecordPin[]> {
  return executor.selectRows(
    `SELECT lat, lng, count(*) AS recordCount,
       iif(min(kind) = max(kind), min(kind), NULL) AS kind,
       iif(min(name) = max(name), min(name), NULL) AS name
     FROM records WHERE lat IS NOT NULL GROUP BY lat, lng`,
  );
}

export function countRecords(pins: readonly RecordPin[]): number {
  return pins.reduce((sum, pin) => sum + pin.recordCount, 0);
}
