import { z } from 'zod';

import { prefectureCodeSchema } from '../../src/lib/geo';
import { placeSchema } from '../../src/lib/placeSearch/contract';

export const PLACES_FILE_VERSION = 1;

const storedPlaceSchema = placeSchema.omit({ distanceM: true }).extend({
  prefectureCode: prefectureCodeSchema,
  /** The divisions below the prefecture, largest first: ["神戸市", "北区"] or ["別府市"]. */
  municipality: z.array(z.string().min(1)).min(1),
  /** Readings, translations, former names and the resort. They are searched but not returned. */
  alternateNames: z.array(z.string()).optional(),
});

export type StoredPlace = z.infer<typeof storedPlaceSchema>;

/** The order of `places` is the order of region results. */
export const placesFileSchema = z.object({
  version: z.literal(PLACES_FILE_VERSION),
  attribution: z.string(),
  places: z.array(storedPlaceSchema).min(1),
});

export type PlacesFile = z.infer<typeof placesFileSchema>;
