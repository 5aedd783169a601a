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

export function containsCoordinate(
  { west, south, east, north }: GeoBounds,
  { lat, lng }: Coordinate,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Leaves room for a marker at the edge. */
const BOUNDS_MARGIN_FACTOR = 1.3;

/** Returns bounds around `coordinates`, with a margin and at least `minSpanDegrees` on each side. */
export function getEnclosingBounds(
  coordinates: readonly Coordinate[],
  minSpanDegrees: number,
): GeoBounds {
  const [west, east] = getPaddedRange(
    coordinates.map(({ lng }) => lng),
    minSpanDegrees,
    180,
  );
  const [south, north] = getPaddedRange(
    coordinates.map(({ lat }) => lat),
    minSpanDegrees,
    90,
  );
  return { west, south, east, north };
}

function getPaddedRange(values: number[], minSpan: number, limit: number): [number, number] {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const halfSpan = Math.max((max - min) * BOUNDS_MARGIN_FACTOR, minSpan) / 2;
  const center = (min + max) / 2;
  return [Math.max(-limit, center - halfSpan), Math.min(limit, center + halfSpan)];
}
