import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinate, GeoBounds } from '@/lib/geo';

import type { RecordPin } from './listPins';

const MAX_MARKER_COUNT = 200;
const CLUSTER_RADIUS_POINTS = 44;
const TILE_SIZE_POINTS = 256;

/** Pins that still overlap at this zoom level, about 40 m apart, always share one marker. */
export const MAX_CLUSTER_ZOOM = 17;

type PinSummary = Pick<RecordPin, 'recordCount' | 'kind' | 'name'>;

export interface PinCluster extends PinSummary {
  /** Changes with the count and the kind. */
  id: string;
  coordinate: Coordinate;
  listPins: () => RecordPin[];
}

type ZoomLevelIndex = Supercluster<RecordPin, PinSummary>;

interface PinIndex {
  /** Returns at most MAX_MARKER_COUNT clusters for a map that is `widthPoints` wide. */
  listClusters: (bounds: GeoBounds, widthPoints: number) => PinCluster[];
}

/** Clusters each zoom level when it is first shown; all levels at once would delay the opening. */
export function createPinIndex(pins: readonly RecordPin[]): PinIndex {
  const features = pins.map(toFeature);
  const zoomLevelIndexes: ZoomLevelIndex[] = [];

  function listClusters(
    { west, south, east, north }: GeoBounds,
    widthPoints: number,
  ): PinCluster[] {
    const lngSpan = east > west ? east - west : east - west + 360;
    const visibleZoom = Math.round(Math.log2((360 / lngSpan) * (widthPoints / TILE_SIZE_POINTS)));

    // Level 0 has room for far fewer than MAX_MARKER_COUNT clusters, so the loop ends there at the latest.
    for (let zoom = Math.max(0, Math.min(visibleZoom, MAX_CLUSTER_ZOOM)); ; zoom -= 1) {
      const index = (zoomLevelIndexes[zoom] ??= clusterZoomLevel(features, zoom));
      const clusters = index.getClusters([west, south, east, north], zoom);
      if (clusters.length <= MAX_MARKER_COUNT)
        return clusters.map((cluster) => toPinCluster(index, cluster));
    }
  }

  return { listClusters };
}

/** True when zooming in as far as `maxZoom` shows `pins` as more than one marker. */
export function canSeparatePins(pins: readonly RecordPin[], maxZoom: number): boolean {
  return (
    clusterZoomLevel(pins.map(toFeature), maxZoom).getClusters([-180, -90, 180, 90], maxZoom)
      .length > 1
  );
}

function toFeature(pin: RecordPin): PointFeature<RecordPin> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    properties: pin,
  };
}

function clusterZoomLevel(features: PointFeature<RecordPin>[], zoom: number): ZoomLevelIndex {
  return new Supercluster<RecordPin, PinSummary>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    minZoom: zoom,
    maxZoom: zoom,
    map: ({ recordCount, kind, name }) => ({ recordCount, kind, name }),
    reduce: (summary, { recordCount, kind, name }) => {
      summary.recordCount += recordCount;
      if (summary.kind !== kind) summary.kind = null;
      if (summary.name !== name) summary.name = null;
    },
  }).load(features);
}

function toPinCluster(
  index: ZoomLevelIndex,
  { geometry, properties }: ReturnType<ZoomLevelIndex['getClusters']>[number],
): PinCluster {
  const [lng = 0, lat = 0] = geometry.coordinates;
  const { recordCount, kind, name } = properties;
  return {
    id: [lat, lng, recordCount, kind].join(),
    coordinate: { lat, lng },
    recordCount,
    kind,
    name,
    listPins: () =>
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties],
  };
}
