import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Arm, ShortSleeve } from '../figure/Arm';
import { Head } from '../figure/Head';
import { TrouserLegs } from '../figure/legs';
import { ShirtTorso } from '../figure/torsos';
import { createRange } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { TextureLine, Tube } from '../parts/lines';
import { PlasterRoom } from '../parts/rooms';
import { type Position, Positioned } from '../Positioned';

const FRIDGE_SHELVES = [
  { y: 52, milkColor: palette.white },
  { y: 86, milkColor: palette.wood },
  { y: 120, milkColor: palette.peach },
];

export function MilkScene(): ReactElement {
  return (
    <>
      <PlasterRoom />
      <Fridge />
      <ElectricFan />

      <Positioned x={134} y={92} scale={1.4}>
        <TrouserLegs />
        <ShirtTorso color={palette.yellow} />
        <Arm side="near" elbow={[-33, 29]} wrist={[-22, 46]} hand="closed">
          <ShortSleeve color={palette.yellow} />
        </Arm>
        <Head hairStyle="bearded" expression="relaxed" tiltDegrees={-16} />
        <MilkBottle x={35} y={-21} rotationDegrees={-112} scale={1.2} color={palette.white} />
        <Arm side="far" elbow={[39, 14]} wrist={[31, -7]}>
          <ShortSleeve color={palette.yellow} />
        </Arm>
        <Path d="M-5 -2 L-11 0 L-12 30 H-3Z M6 -2 L12 0 L13 27 H4Z" fill={palette.white} />
        <Path d="M-10.5 25 h6 M5.5 22 h6" stroke={palette.waterDark} />
      </Positioned>
    </>
  );
}

function MilkBottle({ color, ...position }: Position & { color: string }): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M-4 -23 Q-3 -19 -6 -15 V-2 Q-6 0 -4 0 H4 Q6 0 6 -2 V-15 Q3 -19 4 -23Z"
        fill={color}
        strokeWidth={1.2}
      />
      <Rect x={-4.5} y={-25} width={9} height={3} rx={1.5} fill={palette.white} strokeWidth={1.2} />
      <Circle cy={-9} r={2.5} fill={palette.rust} stroke="none" />
    </Positioned>
  );
}

function Fridge(): ReactElement {
  return (
    <Positioned x={214} y={36}>
      <Rect width={90} height={148} rx={5} fill={palette.white} />
      <Path d="M0 14 V5 Q0 0 5 0 H85 Q90 0 90 5 V14Z" fill={palette.rust} />
      <Rect x={7} y={20} width={76} height={104} rx={2} fill={palette.water} />
      {FRIDGE_SHELVES.map(({ y, milkColor }) => (
        <G key={y}>
          {createRange(19.5, 80, 17).map((x) => (
            <MilkBottle key={x} x={x} y={y} color={milkColor} />
          ))}
          <Path d={`M7 ${y} H83`} />
        </G>
      ))}
      <TextureLine d="M14 132 H76 M14 136 H76 M14 140 H76" />
    </Positioned>
  );
}

function ElectricFan(): ReactElement {
  return (
    <Positioned x={40} y={104}>
      <Tube d="M0 0 V76" color={palette.white} width={4} />
      <Path d="M-18 82 Q-18 74 0 74 T18 82Z" fill={palette.leafDark} />
      <Circle r={25} fill={palette.white} />
      {[0, 120, 240].map((angle) => (
        <Path
          key={angle}
          d="M0 0 C-20 -22 16 -30 0 0Z"
          fill={palette.water}
          transform={`rotate(${angle})`}
          strokeWidth={THIN_LINE_WIDTH}
        />
      ))}
      <TextureLine d="M-25 0 H25 M0 -25 V25 M-18 -18 L18 18 M18 -18 L-18 18" />
      <Circle r={4} fill={palette.leafDark} />
    </Positioned>
  );
}
