import type { Coordinate, GeoBounds } from '@/lib/geo';

import type { Point, Rect } from '../types';

export const UNITS_PER_DEGREE = 400;

/** At 35° N, the middle of Japan. */
export const KM_PER_UNIT = 0.228;

const ORIGIN: Coordinate = { lat: 46, lng: 122 };
const MAX_MERCATOR_LAT = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

function toMercatorDegrees(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Mercator projection to map units, with the origin north-west of Japan and y pointing south. */
export function projectCoordinate({ lat, lng }: Coordinate): Point {
  return {
    x: (lng - ORIGIN.lng) * UNITS_PER_DEGREE,
    y: (toMercatorDegrees(ORIGIN.lat) - toMercatorDegrees(lat)) * UNITS_PER_DEGREE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const mercatorDegrees = toMercatorDegrees(ORIGIN.lat) - y / UNITS_PER_DEGREE;
  return {
    lat: Math.atan(Math.sinh(mercatorDegrees * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: ORIGIN.lng + x / UNITS_PER_DEGREE,
  };
}

export function projectBounds({ west, south, east, north }: GeoBounds): Rect {
  const topLeft = projectCoordinate({ lat: north, lng: west });
  const bottomRight = projectCoordinate({ lat: south, lng: east });
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}
