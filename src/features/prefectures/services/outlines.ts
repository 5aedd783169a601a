import type { GeoBounds } from '@/lib/geo';

import type { PrefectureOutline } from '../types';

/** From Yonaguni to eastern Hokkaido. */
export const JAPAN_BOUNDS: GeoBounds = { west: 122.5, south: 23.5, east: 146.5, north: 46 };

export function loadOutlines(): PrefectureOutline[] {
  return require('../assets/outlines.json');
}

/** Returns the bounds of the prefecture's main land, or of Japan when `prefectureCode` is null. */
export function getPrefectureBounds(prefectureCode: number | null): GeoBounds {
  return loadOutlines().find(({ code }) => code === prefectureCode)?.bounds ?? JAPAN_BOUNDS;
}
