import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useJournalQuery, usePagedJournalQuery } from '@/lib/journalQueries';

import { listAlbumSummaries, listPhotos } from '../services/albumQueries';
import type { AlbumPhoto, AlbumSummary, PhotoCollection } from '../types';

export function useAlbumSummaries(): UseQueryResult<AlbumSummary[]> {
  return useJournalQuery(['albums'], listAlbumSummaries);
}

/** The grid and the viewer share this query, so the viewer opens on pages that are already loaded. */
export function usePhotos(collection: PhotoCollection): PagedQuery<AlbumPhoto> {
  return usePagedJournalQuery(['photos', collection], (executor, cursor) =>
    listPhotos(executor, collection, cursor),
  );
}
