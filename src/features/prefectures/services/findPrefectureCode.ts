import CheapRuler from 'cheap-ruler';
import type { Polygon } from 'geojson';
import { feature } from 'topojson-client';
import whichPolygon from 'which-polygon';

import type { Coordinate } from '../../../lib/geo';
import type { BoundaryTopology } from '../types';

/** Covers reclaimed land, islets that the boundaries omit, and pins just off the coast. */
const COASTAL_TOLERANCE_KM = 5;

type Position = [lng: number, lat: number];

interface IndexedPolygon {
  code: number;
  rings: Position[][];
}

let polygonIndex: whichPolygon.Query<IndexedPolygon> | undefined;

/** Returns the JIS prefecture code at `coordinate`, or null outside Japan. */
export function findPrefectureCode(coordinate: Coordinate): number | null {
  return findNearestPrefectureCode(coordinate, COASTAL_TOLERANCE_KM);
}

/** Returns the containing prefecture, else the one with the nearest boundary within `maxDistanceKm`. */
export function findNearestPrefectureCode(
  { lat, lng }: Coordinate,
  maxDistanceKm: number,
): number | null {
  polygonIndex ??= buildPolygonIndex();
  const position: Position = [lng, lat];
  const containingPolygon = polygonIndex(position);
  if (containingPolygon) return containingPolygon.code;

  const ruler = new CheapRuler(lat, 'kilometers');
  let nearestCode: number | null = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const { code, rings } of polygonIndex.bbox(ruler.bufferPoint(position, maxDistanceKm))) {
    for (const ring of rings) {
      const distanceKm = ruler.distance(position, ruler.pointOnLine(ring, position).point);
      if (distanceKm <= nearestDistanceKm) {
        nearestCode = code;
        nearestDistanceKm = distanceKm;
      }
    }
  }
  return nearestCode;
}

function buildPolygonIndex(): whichPolygon.Query<IndexedPolygon> {
  const boundaries: BoundaryTopology = require('../assets/boundaries.json');
  const collection = feature(boundaries, boundaries.objects.polygons);
  return whichPolygon({
    ...collection,
    features: collection.features.map((polygon) => ({
      ...polygon,
      properties: {
        code: polygon.properties.code,
        rings: (polygon.geometry as Polygon).coordinates as Position[][],
      },
    })),
  });
}
