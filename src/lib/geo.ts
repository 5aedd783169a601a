import { z } from 'zod';

export const PREFECTURE_COUNT = 47;

/** JIS X 0401 code: 1 is Hokkaido and 47 is Okinawa. */
export const prefectureCodeSchema = z.int().min(1).max(PREFECTURE_COUNT);

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Coordinate = z.infer<typeof coordinateSchema>;

/** A rectangle in degrees. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
