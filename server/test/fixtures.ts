import type { Coordinate } from '../../src/lib/geo';
import type { Municipality } from '../src/importer/municipalities';
import type { StoredPlace } from '../src/placesFile';

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const BEPPU_POSITION: Coordinate = { lat: 33.28, lng: 131.45 };

export const BEPPU: Municipality = {
  prefectureCode: 44,
  prefectureName: '大分県',
  divisions: ['別府市'],
};

export function getPositionNorthOfBeppu(distanceM: number): Coordinate {
  return { ...BEPPU_POSITION, lat: BEPPU_POSITION.lat + distanceM / METERS_PER_LATITUDE_DEGREE };
}

export function buildPlace(overrides: Partial<StoredPlace> = {}): StoredPlace {
  return {
    placeRef: 'osm:node/1',
    name: '竹瓦温泉',
    address: '大分県別府市',
    ...BEPPU_POSITION,
    kind: 'onsen',
    prefectureCode: 44,
    municipality: ['別府市'],
    ...overrides,
  };
}

/** Returns TopoJSON of adjacent 0.1° squares. The first holds BEPPU_POSITION; the rest lie west. */
export function buildTopology(propertiesList: Record<string, string | null>[]): object {
  const arcs = propertiesList.map((_, index) => {
    const west = 131.4 - index * 0.1;
    const east = west + 0.1;
    return [
      [west, 33.2],
      [west, 33.3],
      [east, 33.3],
      [east, 33.2],
      [west, 33.2],
    ];
  });
  const geometries = propertiesList.map((properties, index) => ({
    type: 'Polygon',
    arcs: [[index]],
    properties: { N03_001: '大分県', N03_004: '別府市', N03_007: '44202', ...properties },
  }));
  return { type: 'Topology', arcs, objects: { n03: { type: 'GeometryCollection', geometries } } };
}
