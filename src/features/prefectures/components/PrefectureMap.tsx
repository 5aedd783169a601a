import type { ReactElement } from 'react';

import { findTappedPrefectureCode, INSET_MAP_RECT } from '../services/insetLayout';
import type { Point, PrefectureVisitCounts, Viewport } from '../types';
import { MapFrame } from './MapFrame';
import { ZoomableJapan } from './ZoomableJapan';

interface PrefectureMapProps {
  visitCounts: PrefectureVisitCounts;
  onPressPrefecture: (prefectureCode: number) => void;
}

export function PrefectureMap({
  visitCounts,
  onPressPrefecture,
}: PrefectureMapProps): ReactElement {
  function handlePressPoint(point: Point, viewport: Viewport): void {
    const prefectureCode = findTappedPrefectureCode(point, viewport);
    if (prefectureCode !== null) onPressPrefecture(prefectureCode);
  }

  return (
    <MapFrame>
      {(size) => (
        <ZoomableJapan
          size={size}
          overviewRect={INSET_MAP_RECT}
          initialRect={INSET_MAP_RECT}
          visitCounts={visitCounts}
          hasInset
          onPressPoint={handlePressPoint}
        />
      )}
    </MapFrame>
  );
}
