import type { Point, Rect, Viewport } from '../types';
import { findNearestPrefectureCode } from './findPrefectureCode';
import { KM_PER_UNIT, projectBounds, projectCoordinate, unprojectPoint } from './projection';
import { containsPoint } from './viewport';

const TAP_TOLERANCE_POINTS = 14;

/** The four main islands; the inset lies in the Sea of Japan, inside this rectangle. */
export const INSET_MAP_RECT = projectBounds({ west: 128, south: 29.9, east: 146.4, north: 45.8 });

const NANSEI_RECT = projectBounds({ west: 122.5, south: 23.6, east: 131.7, north: 30.3 });

export const INSET_RECT: Rect = { ...NANSEI_RECT, ...projectCoordinate({ lat: 44.9, lng: 128.8 }) };

export const INSET_OFFSET: Point = {
  x: INSET_RECT.x - NANSEI_RECT.x,
  y: INSET_RECT.y - NANSEI_RECT.y,
};

/** Returns the prefecture that is drawn at or beside `point` in the inset layout. */
export function findTappedPrefectureCode(point: Point, viewport: Viewport): number | null {
  const isInInset = containsPoint(INSET_RECT, point);
  // The islands' true position is drawn as open sea, except for the strip that holds Yakushima.
  if (containsPoint(NANSEI_RECT, point) && !containsPoint(INSET_MAP_RECT, point)) return null;

  const truePoint = isInInset
    ? { x: point.x - INSET_OFFSET.x, y: point.y - INSET_OFFSET.y }
    : point;
  const toleranceKm = (TAP_TOLERANCE_POINTS / viewport.scale) * KM_PER_UNIT;
  return findNearestPrefectureCode(unprojectPoint(truePoint), toleranceKm);
}
