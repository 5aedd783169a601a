import { z } from 'zod';

import { badgeAwardSchema } from '@/features/badges';
import { journalEntrySchema } from '@/features/records';
import { settingsSchema } from '@/features/settings';
import { timestampSchema } from '@/shared/utils/schemas';

export const SCHEMA_VERSION = 1;
export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

/** The only part of data.json that every version has in common; manifestSchema checks it strictly. */
export const versionHeaderSchema = z.object({
  manifest: z.object({ schemaVersion: z.coerce.number() }),
});

export const manifestSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  counts: z.object({ records: z.int().min(0), photos: z.int().min(0) }),
});

/** Checks only the key by which rows are grouped. Unlike z.looseObject, it copies no row. */
function createRowsSchema<Key extends string>(key: Key): z.ZodType<Record<Key, string>[]> {
  return z.array(z.custom<Record<Key, string>>((row) => typeof Object(row)[key] === 'string'));
}

/** The top level of data.json. Its rows are validated after grouping, by backupEntrySchema. */
export const dataFileSchema = z.object({
  manifest: manifestSchema,
  records: createRowsSchema('id'),
  springCharts: createRowsSchema('recordId'),
  baths: createRowsSchema('recordId'),
  photos: createRowsSchema('recordId'),
  badgeAwards: z.array(badgeAwardSchema),
  settings: settingsSchema,
});

/** Adds the rules that the editor's form guarantees by construction. */
export const backupEntrySchema = journalEntrySchema
  .refine(({ record }) => (record.lat === null) === (record.lng === null), {
    path: ['record', 'lat'],
    error: 'lat and lng must both be set or both be null',
  })
  .refine(({ record, springChart }) => springChart === null || record.kind === 'onsen', {
    path: ['springChart'],
    error: 'springChart requires kind "onsen"',
  })
  .refine(({ photos }) => new Set(photos.map((photo) => photo.order)).size === photos.length, {
    path: ['photos', 'order'],
    error: 'order must be unique within a record',
  });
