import { z } from 'zod';

import { type FacilityKind, facilityKindSchema } from '../facilityKind';
import { coordinateSchema } from '../geo';

export const MAX_RESULT_COUNT = 50;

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

/** An undefined `kind` matches both kinds. */
export interface PlaceSearch {
  searchRegion(prefectureCode: number, city?: string, kind?: FacilityKind): Promise<Place[]>;
  searchNear(lat: number, lng: number, kind?: FacilityKind): Promise<Place[]>;
}
