import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/lib/dependencies';
import type { FacilityKind } from '@/lib/facilityKind';
import { type Coordinate, getEnclosingBounds } from '@/lib/geo';
import type { Size } from '@/shared/components';
import { createThemedStyles, radii } from '@/shared/theme';

import { JapanSvg } from './JapanSvg';
import { MapFrame } from './MapFrame';
import { OutlineMarker } from './OutlineMarker';
import { usePinMarkers } from '../hooks/usePinMarkers';
import { useTileMap } from '../hooks/useTileMap';
import { getPrefectureBounds } from '../services/outlines';
import { projectBounds, projectCoordinate } from '../services/projection';
import { containsPoint, fitViewport, getUnionRect, toScreenPoint } from '../services/viewport';

const STREET_SPAN_DEGREES = 0.008;
const ISLAND_SPAN_DEGREES = 1;

interface MiniMapProps {
  coordinate: Coordinate;
  kind: FacilityKind;
  /** Outlined when there are no tiles. */
  prefectureCode: number | null;
}

export function MiniMap({ coordinate, kind, prefectureCode }: MiniMapProps): ReactElement {
  const { TileMap, handleTilesLoaded } = useTileMap();
  const markers = usePinMarkers(coordinate, kind);
  return (
    <View
      accessible
      role="img"
      aria-label={markers[0]?.accessibilityLabel}
      style={useStyles().frame}
    >
      {TileMap ? (
        <TileMap
          cameraBounds={getEnclosingBounds([coordinate], STREET_SPAN_DEGREES)}
          markers={markers}
          isInteractive={false}
          onTilesLoaded={handleTilesLoaded}
        />
      ) : (
        <MapFrame>
          {(size) => (
            <PrefectureOutline
              size={size}
              coordinate={coordinate}
              markers={markers}
              prefectureCode={prefectureCode}
            />
          )}
        </MapFrame>
      )}
    </View>
  );
}

interface PrefectureOutlineProps extends Omit<MiniMapProps, 'kind'> {
  size: Size;
  markers: MapMarker[];
}

function PrefectureOutline({
  size,
  coordinate,
  markers,
  prefectureCode,
}: PrefectureOutlineProps): ReactElement {
  const point = projectCoordinate(coordinate);
  const prefectureRect = projectBounds(getPrefectureBounds(prefectureCode));
  const surroundingRect = projectBounds(getEnclosingBounds([coordinate], ISLAND_SPAN_DEGREES));
  const viewport = fitViewport(
    containsPoint(prefectureRect, point)
      ? prefectureRect
      : getUnionRect(prefectureRect, surroundingRect),
    size,
  );
  return (
    <>
      <JapanSvg
        size={size}
        viewport={viewport}
        visitCounts={prefectureCode === null ? undefined : { [prefectureCode]: 1 }}
      />
      {markers.map((marker) => (
        <OutlineMarker
          key={marker.id}
          marker={marker}
          screenPoint={toScreenPoint(point, viewport, size)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: 160, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.sea },
}));
