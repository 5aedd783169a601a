import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { type Position, Positioned } from '../Positioned';
import { TextureLine, Tube } from './lines';

/** The origin is at the center of the base. */
export function Rock({
  color = palette.stone,
  ...position
}: Position & { color?: string }): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M-24 0 Q-28 -8 -20 -16 L-8 -23 Q2 -26 12 -21 Q26 -13 25 -1 Q0 4 -24 0Z"
        fill={color}
      />
      <TextureLine d="M8 -16 l6 5 l1 6" />
    </Positioned>
  );
}

const PINE_FOLIAGE_PATH =
  'M-24 0 C-30 -6 -21 -13 -14 -10 C-11 -20 6 -20 10 -11 C19 -15 30 -6 24 0Z';

/** The origin is at the foot of the trunk. */
export function PineTree(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Tube
        d="M0 0 C-8 -26 14 -42 4 -80 M4 -42 Q18 -44 28 -52 M0 -26 Q-10 -28 -18 -38"
        color={palette.woodDark}
        width={5}
      />
      <G fill={palette.leafDark}>
        <Path d={PINE_FOLIAGE_PATH} transform="translate(3 -76)" />
        <Path d={PINE_FOLIAGE_PATH} transform="translate(33 -50)" />
        <Path d={PINE_FOLIAGE_PATH} transform="translate(-22 -37)" />
      </G>
    </Positioned>
  );
}

/** Two full-width ridges that rise about 70 above `baseY`. */
export function Hills({ baseY }: { baseY: number }): ReactElement {
  return (
    <G transform={`translate(0 ${baseY})`} stroke="none">
      <Path
        d="M0 0 V-40 Q30 -72 62 -56 T130 -46 Q176 -40 212 -66 Q232 -80 256 -60 T320 -46 V0Z"
        fill={palette.mountain}
      />
      <Path d="M0 0 V-24 Q44 -50 100 -28 T210 -26 T320 -30 V0Z" fill={palette.leaf} />
    </G>
  );
}

export function Cloud(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-20 0 H14 M-6 7 H26" stroke={palette.white} strokeWidth={8} />
    </Positioned>
  );
}
