import type { GeometryCollection, Topology } from 'topojson-specification';

import type { GeoBounds } from '../../lib/geo';

export interface BoundaryProperties {
  code: number;
}

/** One geometry for each polygon, so a prefecture with islands has several. */
export type BoundaryTopology = Topology<{ polygons: GeometryCollection<BoundaryProperties> }>;

/** Paths are in map units; see projectCoordinate. */
export interface PrefectureOutline {
  code: number;
  mainPath: string;
  /** The part in the Nansei Islands, which the prefecture map moves into an inset. */
  nanseiPath: string;
  /** Encloses the largest polygon only, so Tokyo's excludes its distant islands. */
  bounds: GeoBounds;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** `x` and `y` are the centre in map units; `scale` is screen points per map unit. */
export interface Viewport extends Point {
  scale: number;
}

/** Visit counts by prefecture code; a prefecture without visits is absent. */
export type PrefectureVisitCounts = Readonly<Record<number, number>>;
