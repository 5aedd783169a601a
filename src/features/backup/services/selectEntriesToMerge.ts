import type { JournalEntry, VisitRecord } from '@/features/records';
import { createId } from '@/lib/createId';
import type { SqlExecutor } from '@/lib/database/types';

type LocalRecord = Pick<VisitRecord, 'id' | 'facilityId' | 'placeRef'>;

// A draft's ids count as used, or saving the draft later would violate a primary key.
const SELECT_USED_IDS = `
  SELECT id FROM baths
  UNION ALL SELECT id FROM photos
  UNION ALL SELECT node.value FROM drafts, json_tree(formValues) AS node WHERE node.key = 'id'
`;

/** Returns the entries whose record is not in the journal, adjusted so that they fit into it. */
export async function selectEntriesToMerge(
  executor: SqlExecutor,
  entries: readonly JournalEntry[],
): Promise<JournalEntry[]> {
  const localRecords = await executor.selectRows<LocalRecord>(
    'SELECT id, facilityId, placeRef FROM records',
  );
  const localRecordIds = new Set(localRecords.map((record) => record.id));
  const usedIdRows = await executor.selectRows<{ id: string }>(SELECT_USED_IDS);
  const usedIds = new Set(usedIdRows.map((row) => row.id));
  const resolveFacilityId = createFacilityIdResolver(localRecords, entries);

  function replaceUsedId<Row extends { id: string }>(row: Row): Row {
    return usedIds.has(row.id) ? { ...row, id: createId() } : row;
  }

  return entries
    .filter(({ record }) => !localRecordIds.has(record.id))
    .map(({ record, springChart, baths, photos }) => ({
      record: { ...record, facilityId: resolveFacilityId(record) },
      springChart,
      baths: baths.map(replaceUsedId),
      photos: photos.map(replaceUsedId),
    }));
}

/**
 * An incoming visit joins the local facility that has its placeRef. The other incoming visits to its
 * facility follow it, so that a visit without a placeRef is not left behind.
 */
function createFacilityIdResolver(
  localRecords: readonly LocalRecord[],
  entries: readonly JournalEntry[],
): (record: VisitRecord) => string {
  const idsByPlaceRef = new Map(
    localRecords
      .filter((record) => record.placeRef !== null)
      .map((record) => [record.placeRef, record.facilityId]),
  );
  const idsByIncomingId = new Map<string, string>();
  for (const { record } of entries) {
    const localId = idsByPlaceRef.get(record.placeRef);
    if (localId !== undefined) idsByIncomingId.set(record.facilityId, localId);
  }
  return ({ placeRef, facilityId }) =>
    idsByPlaceRef.get(placeRef) ?? idsByIncomingId.get(facilityId) ?? facilityId;
}
