import type { z } from 'zod';

import type { Photo } from '@/features/photos';

import type { albumIdSchema, photoCollectionSchema } from './schema';

export type AlbumId = z.infer<typeof albumIdSchema>;
export type PhotoCollection = z.infer<typeof photoCollectionSchema>;

export interface AlbumSummary {
  albumId: AlbumId;
  photoCount: number;
  coverFileName: string | null;
}

export interface AlbumPhoto extends Pick<
  Photo,
  'id' | 'recordId' | 'fileName' | 'width' | 'height'
> {
  recordName: string;
  visitedAt: string;
  sortKey: string;
}
