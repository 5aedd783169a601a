import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { StandingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { type Point } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { FloorShadow, TiledBathroom } from '../parts/rooms';
import { Stool, WashStation } from '../parts/washing';
import { type Position, Positioned } from '../Positioned';

const STACKED_BUCKET_POSITIONS: readonly Point[] = [
  [222, 194],
  [256, 194],
  [290, 194],
  [239, 175],
  [273, 175],
  [256, 156],
];

export function TidyUpScene(): ReactElement {
  return (
    <>
      <TiledBathroom />
      <WashStation x={30} y={176} scale={0.85} isMirrored />

      <FloorShadow x={232} y={195} width={170} />
      {[194, 181, 168].map((y) => (
        <Stool key={y} material="plastic" x={176} y={y} />
      ))}
      {STACKED_BUCKET_POSITIONS.map(([x, y]) => (
        <UpturnedBucket key={`${x} ${y}`} x={x} y={y} />
      ))}
      <Sparkle x={228} y={128} />
      <Sparkle x={286} y={120} scale={1.3} />

      <FloorShadow x={126} y={206} width={60} />
      <Positioned x={122} y={77}>
        <BareTorso />
        <StandingLegsWithTowel />
        <Head hairStyle="bearded" tiltDegrees={9} />
        <Stool material="plastic" x={44} y={50} />
        <Arm side="far" elbow={[32, 21]} wrist={[52, 21]} hand="closed" />
        <Arm side="near" elbow={[-7, 35]} wrist={[17, 37]} />
      </Positioned>
      <Path
        d="M196 106 Q208 118 198 134 m-1 -8 l1 8 l8 -2"
        stroke={palette.rust}
        strokeWidth={2.5}
      />
    </>
  );
}

function UpturnedBucket(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-15 -3 L-13 -16 Q-12 -19 -9 -19 H9 Q12 -19 13 -16 L15 -3Z" fill={palette.yellow} />
      <Rect x={-16.5} y={-3.5} width={33} height={3.5} rx={1.5} fill={palette.yellow} />
    </Positioned>
  );
}

function Sparkle(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M0 -9 Q1 -1 7 0 Q1 1 0 9 Q-1 1 -7 0 Q-1 -1 0 -9Z"
        fill={palette.white}
        strokeWidth={THIN_LINE_WIDTH}
      />
    </Positioned>
  );
}
