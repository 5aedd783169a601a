import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { type Point } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { type Position, Positioned } from '../Positioned';

/** The origin is at the bottom of the rising steam. */
export function Steam(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M-6 0 c-7 -9 7 -14 0 -25 M6 -4 c-7 -9 7 -16 0 -28"
        stroke={palette.white}
        strokeWidth={3}
      />
    </Positioned>
  );
}

export function Droplets({ points }: { points: readonly Point[] }): ReactElement {
  const path = points.map(([x, y]) => `M${x} ${y} c-6 8 6 8 0 0Z`).join(' ');
  return <Path d={path} fill={palette.waterDark} stroke={palette.waterDark} />;
}

export function Foam(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <G fill={palette.white} strokeWidth={1.2}>
        <Path d="M-17 7 a6 6 0 0 1 -1 -11 a7.5 7.5 0 0 1 12 -6 a8 8 0 0 1 14 1 a7 7 0 0 1 10 7 a5 5 0 0 1 -6 7 a8 8 0 0 1 -11 0 a7 7 0 0 1 -10 1 a6 6 0 0 1 -8 1Z" />
        <Circle cx={-27} cy={-14} r={3} />
        <Circle cx={24} cy={-17} r={3.6} />
        <Circle cx={14} cy={-23} r={2} />
      </G>
    </Positioned>
  );
}

/** Poured water; `d` is the outline of the stream. */
export function WaterStream({ d }: { d: string }): ReactElement {
  return <Path d={d} fill={palette.water} stroke={palette.indigo} strokeWidth={THIN_LINE_WIDTH} />;
}

export function Ripples({ points }: { points: readonly Point[] }): ReactElement {
  const path = points.map(([x, y]) => `M${x} ${y} q5 3 10 0 q5 3 10 0`).join(' ');
  return <Path d={path} stroke={palette.white} />;
}
