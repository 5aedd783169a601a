import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Head } from '../figure/Head';
import { Yukata, YukataArm } from '../figure/yukata';
import { palette } from '../palette';
import { FloorShadow, PlasterRoom } from '../parts/rooms';
import { CurtainedDoorway } from '../parts/signs';
import { type Position, Positioned } from '../Positioned';

export function CurtainsScene(): ReactElement {
  return (
    <>
      <PlasterRoom />
      <CurtainedDoorway x={60} y={172} character="男" color={palette.indigo} />
      <CurtainedDoorway x={256} y={172} character="女" color={palette.rust} />
      <Slipper x={48} y={192} />
      <Slipper x={66} y={192} />
      <Slipper x={248} y={192} />
      <Slipper x={266} y={192} />

      <FloorShadow x={164} y={205} width={60} />
      <Positioned x={161} y={76}>
        <YukataArm pose="farExtended" color={palette.waterDark} />
        <Yukata posture="standing" color={palette.waterDark} sashColor={palette.rust} />
        <Head hairStyle="bun" tiltDegrees={-4} />
        <Path d="M3 34 H18 L19 66 H3Z" fill={palette.white} />
        <Path d="M4.5 61 H17.5" stroke={palette.waterDark} />
        <YukataArm pose="nearAtWaist" color={palette.waterDark} />
      </Positioned>
    </>
  );
}

function Slipper(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-6} y={-12} width={12} height={24} rx={6} fill={palette.white} />
      <Path d="M-7 1 Q0 -3 7 1 C8 16 -8 16 -7 1Z" fill={palette.leafDark} />
    </Positioned>
  );
}
