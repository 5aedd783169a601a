import { PAGE_SIZE } from '@/lib/database/paging';
import type { SqlExecutor, SqlValue } from '@/lib/database/types';

import { albumIdSchema } from '../schema';
import type { AlbumPhoto, AlbumSummary, PhotoCollection } from '../types';

function toCondition(collection: PhotoCollection): { sql: string; parameters: SqlValue[] } {
  if ('recordId' in collection) return { sql: 'recordId = ?', parameters: [collection.recordId] };
  if (collection.albumId === 'favourites') return { sql: 'favourite = 1', parameters: [] };
  return { sql: 'theme = ?', parameters: [collection.albumId] };
}

export async function listAlbumSummaries(executor: SqlExecutor): Promise<AlbumSummary[]> {
  const results = await Promise.all(
    albumIdSchema.options.map((albumId) => {
      const { sql, parameters } = toCondition({ albumId });
      return executor.selectRows<AlbumSummary>(
        `SELECT ? AS albumId,
           (SELECT count(*) FROM photos WHERE ${sql}) AS photoCount,
           (SELECT fileName FROM photos WHERE ${sql} ORDER BY sortKey DESC LIMIT 1) AS coverFileName`,
        [albumId, ...parameters, ...parameters],
      );
    }),
  );
  return results.flat();
}

/** Returns one page: the newest visit first, and each visit's photos in their order. */
export function listPhotos(
  executor: SqlExecutor,
  collection: PhotoCollection,
  cursor: string | null,
): Promise<AlbumPhoto[]> {
  const { sql, parameters } = toCondition(collection);
  return executor.selectRows(
    `SELECT photos.id, recordId, fileName, width, height, photos.sortKey, name AS recordName, visitedAt
     FROM photos JOIN records ON records.id = recordId
     WHERE ${sql} ${cursor === null ? '' : 'AND photos.sortKey < ?'}
     ORDER BY photos.sortKey DESC LIMIT ${PAGE_SIZE}`,
    cursor === null ? parameters : [...parameters, cursor],
  );
}
