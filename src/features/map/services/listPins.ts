import type { SqlExecutor } from '@/lib/database/types';
import type { FacilityKind } from '@/lib/facilityKind';
import type { Coordinate } from '@/lib/geo';

export interface RecordPin extends Coordinate {
  id: string;
  kind: FacilityKind;
  name: string;
}

export function listPins(executor: SqlExecutor): Promise<RecordPin[]> {
  return executor.selectRows(
    'SELECT id, kind, name, lat, lng FROM records WHERE lat IS NOT NULL AND lng IS NOT NULL',
  );
}
