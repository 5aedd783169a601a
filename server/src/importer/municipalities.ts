import CheapRuler from 'cheap-ruler';
import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';
import { z } from 'zod';

import type { Coordinate } from '../../../src/lib/geo';

/** Simplified boundaries cut off shores and omit small islands. */
const MAX_OFFSHORE_DISTANCE_KM = 20;
const BORDER_TOLERANCE_KM = 0.5;

export interface Municipality {
  prefectureCode: number;
  prefectureName: string;
  /** The county or designated city, if any, then the municipality or ward. */
  divisions: string[];
}

/** `taggedCity` decides close to a border, where the simplified line can be on the wrong side. */
export type MunicipalityFinder = (
  position: Coordinate,
  taggedCity?: string,
) => Municipality | undefined;

/** The attributes of MLIT's N03 data: prefecture, county or city, municipality, JIS code. */
const propertiesSchema = z.object({
  N03_001: z.string(),
  N03_003: z.string().nullish(),
  N03_004: z.string().nullish(),
  N03_007: z
    .string()
    .regex(/^\d{5}$/)
    .nullish(),
});

type Boundary = Feature<Polygon | MultiPolygon, Municipality>;
type N03Features = FeatureCollection<
  Polygon | MultiPolygon | null,
  z.infer<typeof propertiesSchema>
>;

const collectionSchema = z.object({
  type: z.literal('GeometryCollection'),
  geometries: z
    .array(
      z.looseObject({
        type: z.enum(['Polygon', 'MultiPolygon']).nullable(),
        properties: propertiesSchema,
      }),
    )
    .min(1),
});

export const boundariesSchema = z
  .looseObject({
    type: z.literal('Topology'),
    arcs: z.array(z.unknown()),
    objects: z.record(z.string(), collectionSchema),
  })
  .transform((topology) => decodeBoundaries(topology as unknown as Topology))
  .refine((boundaries) => boundaries.length > 0, 'No geometry has N03_004 and N03_007');

function decodeBoundaries(topology: Topology): Boundary[] {
  return Object.values(topology.objects)
    .flatMap((object) => (feature(topology, object as GeometryCollection) as N03Features).features)
    .flatMap(({ geometry, properties }): Boundary[] => {
      // Land that belongs to no municipality has no code.
      if (!geometry || !properties.N03_007 || !properties.N03_004) return [];
      // On Tokyo's islands N03_003 is a subprefecture (支庁), which addresses omit.
      const parentDivision = properties.N03_003 ?? '';
      const municipality = {
        prefectureCode: Number(properties.N03_007.slice(0, 2)),
        prefectureName: properties.N03_001,
        divisions: /[市郡]$/.test(parentDivision)
          ? [parentDivision, properties.N03_004]
          : [properties.N03_004],
      };
      return [{ type: 'Feature', geometry, properties: municipality }];
    });
}

export function createMunicipalityFinder(boundaries: Boundary[]): MunicipalityFinder {
  // which-polygon returns only `properties`, and the offshore search needs the geometry too.
  const queryBoundaries = whichPolygon({
    type: 'FeatureCollection',
    features: boundaries.map((boundary) => ({ ...boundary, properties: boundary })),
  });

  return ({ lat, lng }, taggedCity) => {
    const point: [number, number] = [lng, lat];
    const ruler = new CheapRuler(lat);

    const taggedBoundary =
      taggedCity &&
      queryBoundaries
        .bbox(ruler.bufferPoint(point, BORDER_TOLERANCE_KM))
        .find(({ properties }) => properties.divisions.at(-1) === taggedCity);
    const boundary = taggedBoundary || queryBoundaries(point);
    if (boundary) return boundary.properties;

    const [nearest] = queryBoundaries
      .bbox(ruler.bufferPoint(point, MAX_OFFSHORE_DISTANCE_KM))
      .flatMap(({ geometry, properties }) =>
        listRings(geometry).map((ring) => ({
          municipality: properties,
          distanceKm: ruler.distance(point, ruler.pointOnLine(ring, point).point),
        })),
      )
      .filter(({ distanceKm }) => distanceKm <= MAX_OFFSHORE_DISTANCE_KM)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    return nearest?.municipality;
  };
}

function listRings(geometry: Polygon | MultiPolygon): [number, number][][] {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings as [number, number][][];
}
