import { z } from 'zod';

import { draftPhotoSchema, MAX_PHOTOS_PER_RECORD, photoSchema } from '@/features/photos';
import { springChartFormSchema, springChartSchema } from '@/features/springChart';
import { facilityKindSchema } from '@/lib/facilityKind';
import { coordinateSchema, prefectureCodeSchema } from '@/lib/geo';
import { idSchema, timestampSchema } from '@/shared/utils/schemas';

export const MAX_BATH_KINDS = 50;
export const MAX_BATH_COUNT = 99;

const nameSchema = z.string().trim().min(1).max(100);
const lineSchema = z.string().max(500);
const memoSchema = z.string().max(20_000);
const scoreSchema = z.int().min(1).max(5);

export const tattooPolicySchema = z.enum(['allowed', 'not_allowed', 'unknown']);

export const visitRecordSchema = z.object({
  id: idSchema,
  /** Shared by the visits to one facility. Names never group records: 大湯 exists in many towns. */
  facilityId: idSchema,
  kind: facilityKindSchema,
  name: nameSchema,
  /** A calendar date. It may be in the future here: today in Tokyo is tomorrow in Los Angeles. */
  visitedAt: z.iso.date(),
  lat: coordinateSchema.shape.lat.nullable(),
  lng: coordinateSchema.shape.lng.nullable(),
  placeRef: lineSchema.nullable(),
  prefectureCode: prefectureCodeSchema.nullable(),
  address: lineSchema.nullable(),
  rating: scoreSchema.nullable(),
  tattoo: tattooPolicySchema,
  priceYen: z.int().min(0).max(100_000).nullable(),
  notes: memoSchema,
  tripMemo: memoSchema.nullable(),
  innName: lineSchema.nullable(),
  innMemo: memoSchema.nullable(),
  saunaTempC: z.number().min(40).max(130).nullable(),
  coldBathTempC: z.number().min(0).max(30).nullable(),
  outdoorCooling: z.boolean().nullable(),
  cleanliness: scoreSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const bathPresetSchema = z.enum([
  'main',
  'hot',
  'lukewarm',
  'cold',
  'open_air',
  'jet',
  'bubble',
  'electric',
  'herbal',
  'carbonated',
  'microbubble',
  'reclining',
  'pot',
  'cascade',
]);

export const bathSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  /** A preset key, or free text. */
  kindLabel: nameSchema,
  count: z.int().min(1).max(MAX_BATH_COUNT),
});

/** A record with everything that belongs to it; it is read and written as a whole. */
export const journalEntrySchema = z.object({
  record: visitRecordSchema,
  springChart: springChartSchema.nullable(),
  baths: z.array(bathSchema).max(MAX_BATH_KINDS),
  photos: z.array(photoSchema).max(MAX_PHOTOS_PER_RECORD),
});

/** What the editor hands to saveRecord, which sets the timestamps. */
export const entryInputSchema = journalEntrySchema.extend({
  record: visitRecordSchema.omit({ createdAt: true, updatedAt: true }),
});

/** The editor's state, and the format of a draft. It holds both kinds' fields, and text as typed. */
export const recordFormSchema = visitRecordSchema
  .omit({ lat: true, lng: true, createdAt: true, updatedAt: true })
  .extend({
    name: z.string(),
    pin: coordinateSchema.nullable(),
    address: z.string(),
    priceYen: z.string(),
    notes: z.string(),
    tripMemo: z.string(),
    innName: z.string(),
    innMemo: z.string(),
    saunaTempC: z.string(),
    coldBathTempC: z.string(),
    springChart: springChartFormSchema,
    baths: z.array(
      bathSchema
        .omit({ recordId: true })
        .extend({ preset: bathPresetSchema.nullable(), kindLabel: z.string() }),
    ),
    photos: z.array(draftPhotoSchema),
    /** The name of the search result or earlier visit that this record is linked to, if any. */
    linkedName: z.string().nullable(),
    /** Kept with the text, so that a draft reads the same after a change of language. */
    decimalSeparator: z.enum(['.', ',']),
  });

/** The route parameters with which Search prefills a new record. */
export const placeParametersSchema = z.object({
  placeRef: lineSchema,
  name: z.string(),
  address: z.string().default(''),
  kind: facilityKindSchema,
  lat: z.coerce.number().pipe(coordinateSchema.shape.lat),
  lng: z.coerce.number().pipe(coordinateSchema.shape.lng),
});
