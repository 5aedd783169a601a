import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import type { Size } from '@/shared/components';
import { useColors } from '@/shared/theme';

import { INSET_MAP_RECT, INSET_OFFSET, INSET_RECT } from '../services/insetLayout';
import { loadOutlines } from '../services/outlines';
import { fitViewport, toMapPoint } from '../services/viewport';
import { getVisitTierColor } from '../services/visitTiers';
import type { PrefectureVisitCounts, Viewport } from '../types';

const BORDER_WIDTH_POINTS = 0.6;
const INSET_CORNER_RADIUS = 200;

interface JapanSvgProps {
  size: Size;
  /** Defaults to the whole of the inset layout. */
  viewport?: Viewport;
  visitCounts?: PrefectureVisitCounts;
  hasInset?: boolean;
  hasBorders?: boolean;
}

export function JapanSvg({
  size,
  viewport = fitViewport(INSET_MAP_RECT, size),
  visitCounts,
  hasInset = false,
  hasBorders = true,
}: JapanSvgProps): ReactElement {
  const colors = useColors();
  const topLeft = toMapPoint({ x: 0, y: 0 }, viewport, size);
  const viewBox = [topLeft.x, topLeft.y, size.width / viewport.scale, size.height / viewport.scale];
  return (
    <Svg {...size} viewBox={viewBox.join(' ')} aria-hidden>
      <G
        stroke={hasBorders ? colors.coastline : 'none'}
        strokeWidth={BORDER_WIDTH_POINTS / viewport.scale}
        strokeLinejoin="round"
      >
        <PrefecturePaths part="mainPath" visitCounts={visitCounts} />
        {hasInset && (
          <Rect {...INSET_RECT} rx={INSET_CORNER_RADIUS} fill="none" strokeOpacity={0.6} />
        )}
        <G transform={hasInset ? `translate(${INSET_OFFSET.x} ${INSET_OFFSET.y})` : undefined}>
          <PrefecturePaths part="nanseiPath" visitCounts={visitCounts} />
        </G>
      </G>
    </Svg>
  );
}

interface PrefecturePathsProps extends Pick<JapanSvgProps, 'visitCounts'> {
  part: 'mainPath' | 'nanseiPath';
}

function PrefecturePaths({ part, visitCounts }: PrefecturePathsProps): ReactElement {
  const colors = useColors();
  return (
    <>
      {loadOutlines()
        .filter((outline) => outline[part] !== '')
        .map((outline) => (
          <Path
            key={outline.code}
            testID={`prefecture-${outline.code}`}
            d={outline[part]}
            fill={colors[getVisitTierColor(visitCounts?.[outline.code] ?? 0)]}
          />
        ))}
    </>
  );
}
