import { z } from 'zod';

import { type FacilityKind, facilityKindSchema } from '../facilityKind';
import { coordinateSchema, prefectureCodeSchema } from '../geo';

export const MAX_RESULT_COUNT = 50;
export const NEAR_RADIUS_KM = 50;
export const MAX_CITY_LENGTH = 100;
export const SEARCH_CACHE_TTL_MS = 10 * 60_000;

export const SEARCH_PATHS = { near: '/v1/places/near', region: '/v1/places/region' } as const;

export const placeSchema = z.object({
  placeRef: z.string().min(1),
  name: z.string().min(1),
  englishName: z.string().optional(),
  address: z.string(),
  ...coordinateSchema.shape,
  kind: facilityKindSchema,
  distanceM: z.number().nonnegative().optional(),
});

export type Place = z.infer<typeof placeSchema>;

export const searchResponseSchema = z.object({
  places: z.array(placeSchema).max(MAX_RESULT_COUNT),
});

// z.coerce.number() would read an empty parameter as 0.
const numberParameterSchema = z.string('Required').trim().min(1, 'Required').transform(Number);

const kindParameterSchema = z
  .string()
  .transform((kind) => kind || undefined)
  .pipe(facilityKindSchema.optional())
  .optional();

export const nearQuerySchema = z.object({
  lat: numberParameterSchema.pipe(coordinateSchema.shape.lat),
  lng: numberParameterSchema.pipe(coordinateSchema.shape.lng),
  kind: kindParameterSchema,
});

export type NearQuery = z.infer<typeof nearQuerySchema>;

export const regionQuerySchema = z.object({
  prefectureCode: numberParameterSchema.pipe(prefectureCodeSchema),
  city: z.string().max(MAX_CITY_LENGTH).optional(),
  kind: kindParameterSchema,
});

export type RegionQuery = z.infer<typeof regionQuerySchema>;

/** An undefined `kind` matches both kinds. Failures reject with `PlaceSearchError`. */
export interface PlaceSearch {
  searchRegion(prefectureCode: number, city?: string, kind?: FacilityKind): Promise<Place[]>;
  searchNear(lat: number, lng: number, kind?: FacilityKind): Promise<Place[]>;
}
