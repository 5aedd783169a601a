import Supercluster, { type PointFeature } from 'supercluster';

import type { FacilityKind } from '@/lib/facilityKind';
import type { Coordinate, GeoBounds } from '@/lib/geo';
import { groupBy } from '@/shared/utils/groupBy';

import type { RecordPin } from './listPins';

const MAX_MARKER_COUNT = 200;
const CLUSTER_RADIUS_POINTS = 44;
const TILE_SIZE_POINTS = 256;

/** Pins that still overlap at this zoom level, about 40 m apart, share one marker for good. */
export const MAX_CLUSTER_ZOOM = 17;

export interface PinCluster {
  /** Changes with the count and the kind. */
  id: string;
  coordinate: Coordinate;
  recordCount: number;
  /** Null when the cluster has both kinds. */
  kind: FacilityKind | null;
  /** Null when the cluster covers several coordinates. */
  name: string | null;
  /** The zoom level at which it splits; Infinity when it never does. */
  getExpansionZoom: () => number;
  listPins: () => RecordPin[];
}

interface Counts {
  recordCount: number;
  onsenCount: number;
}

interface Location extends Counts {
  pins: RecordPin[];
}

interface PinIndex {
  /** Returns at most MAX_MARKER_COUNT clusters for a map that is `widthPoints` wide. */
  listClusters: (bounds: GeoBounds, widthPoints: number) => PinCluster[];
}

export function createPinIndex(pins: readonly RecordPin[]): PinIndex {
  const index = new Supercluster<Location, Counts>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ recordCount, onsenCount }) => ({ recordCount, onsenCount }),
    reduce: (total, counts) => {
      total.recordCount += counts.recordCount;
      total.onsenCount += counts.onsenCount;
    },
  });
  index.load([...groupBy(pins, ({ lat, lng }) => `${lng},${lat}`)].map(toLocationFeature));

  function toCluster({
    geometry,
    properties,
  }: ReturnType<typeof index.getClusters>[number]): PinCluster {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const { recordCount } = properties;
    const kind = getSharedKind(properties);
    const base = {
      id: [lat, lng, recordCount, kind].join(),
      coordinate: { lat, lng },
      recordCount,
      kind,
    };
    if ('pins' in properties) {
      return {
        ...base,
        name: properties.pins[0]?.name ?? null,
        getExpansionZoom: () => Infinity,
        listPins: () => properties.pins,
      };
    }
    return {
      ...base,
      name: null,
      getExpansionZoom: () => index.getClusterExpansionZoom(properties.cluster_id),
      listPins: () =>
        index.getLeaves(properties.cluster_id, Infinity).flatMap((leaf) => leaf.properties.pins),
    };
  }

  function listClusters(
    { west, south, east, north }: GeoBounds,
    widthPoints: number,
  ): PinCluster[] {
    const lngSpan = east > west ? east - west : east - west + 360;
    const visibleZoom = Math.log2((360 / lngSpan) * (widthPoints / TILE_SIZE_POINTS));

    for (let zoom = Math.min(Math.round(visibleZoom), MAX_CLUSTER_ZOOM); ; zoom -= 1) {
      const features = index.getClusters([west, south, east, north], zoom);
      if (features.length <= MAX_MARKER_COUNT) return features.map(toCluster);
    }
  }

  return { listClusters };
}

function toLocationFeature([position, pins]: [string, RecordPin[]]): PointFeature<Location> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: position.split(',').map(Number) },
    properties: {
      pins,
      recordCount: pins.length,
      onsenCount: pins.filter((pin) => pin.kind === 'onsen').length,
    },
  };
}

function getSharedKind({ recordCount, onsenCount }: Counts): FacilityKind | null {
  if (onsenCount === 0) return 'sento';
  return onsenCount === recordCount ? 'onsen' : null;
}
