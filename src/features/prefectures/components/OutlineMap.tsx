import { type ReactElement, useState } from 'react';

import type { BaseMapProps } from '@/lib/dependencies';
import type { GeoBounds } from '@/lib/geo';
import type { Size } from '@/shared/components';

import { JAPAN_BOUNDS } from '../services/outlines';
import { projectBounds, projectCoordinate, unprojectPoint } from '../services/projection';
import { toMapPoint, toScreenPoint } from '../services/viewport';
import type { Viewport } from '../types';
import { MapFrame } from './MapFrame';
import { OutlineMarker } from './OutlineMarker';
import { ZoomableJapan } from './ZoomableJapan';

/** An interactive base map that needs no key and no network: the bundled outline of Japan. */
export function OutlineMap({
  cameraBounds,
  markers,
  onPressCoordinate,
  onPressMarker,
  onVisibleBoundsChange,
}: BaseMapProps): ReactElement {
  // A new key mounts ZoomableJapan again, which moves it to the new cameraBounds.
  const [camera, setCamera] = useState({ bounds: cameraBounds, key: 0 });
  if (camera.bounds !== cameraBounds) setCamera({ bounds: cameraBounds, key: camera.key + 1 });

  return (
    <MapFrame>
      {(size) => (
        <ZoomableJapan
          key={camera.key}
          size={size}
          overviewRect={projectBounds(JAPAN_BOUNDS)}
          initialRect={projectBounds(camera.bounds)}
          onPressPoint={onPressCoordinate && ((point) => onPressCoordinate(unprojectPoint(point)))}
          onViewportChange={(viewport) => onVisibleBoundsChange?.(getVisibleBounds(viewport, size))}
          renderOverlay={(viewport) =>
            markers.map((marker) => (
              <OutlineMarker
                key={marker.id}
                marker={marker}
                screenPoint={toScreenPoint(projectCoordinate(marker.coordinate), viewport, size)}
                onPress={onPressMarker}
              />
            ))
          }
        />
      )}
    </MapFrame>
  );
}

function getVisibleBounds(viewport: Viewport, size: Size): GeoBounds {
  const northWest = unprojectPoint(toMapPoint({ x: 0, y: 0 }, viewport, size));
  const southEast = unprojectPoint(toMapPoint({ x: size.width, y: size.height }, viewport, size));
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}
