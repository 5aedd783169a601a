import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Head } from '../figure/Head';
import { Yukata, YukataArm } from '../figure/yukata';
import { palette } from '../palette';
import { Hills } from '../parts/nature';
import { Background, Band, FloorShadow, ShojiDoor } from '../parts/rooms';
import { Steam } from '../parts/water';
import { type Position, Positioned } from '../Positioned';

export function RestScene(): ReactElement {
  return (
    <>
      <Background color={palette.peach} />
      <Circle cx={160} cy={96} r={26} fill={palette.white} stroke="none" />
      <Hills baseY={160} />
      <Band y={156} color={palette.wood} />
      <ShojiDoor x={-24} />
      <ShojiDoor x={276} />
      <Band y={172} color={palette.tatami} />

      <FloorShadow x={82} y={204} width={100} />
      <Positioned x={72} y={111} scale={1.15}>
        <Teacup x={46} y={25} />
        <YukataArm pose="farAtWaist" color={palette.waterDark} />
        <Yukata posture="kneeling" color={palette.waterDark} sashColor={palette.rust} />
        <Head hairStyle="bun" expression="happy" tiltDegrees={-4} />
        <YukataArm pose="nearAtWaist" color={palette.waterDark} />
      </Positioned>

      <FloorShadow x={240} y={204} width={104} />
      <Positioned x={250} y={107} scale={1.2} isMirrored>
        <Teacup x={35} y={0} />
        <YukataArm pose="farRaised" color={palette.indigo} />
        <Yukata
          posture="kneeling"
          color={palette.indigo}
          sashColor={palette.wood}
          isCollarMirrored
        />
        <Head hairStyle="bearded" hairColor={palette.hairBrown} expression="relaxed" />
        <YukataArm pose="nearAtWaist" color={palette.indigo} />
      </Positioned>

      <Teapot />
    </>
  );
}

function Teacup(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-7 -14 V-5 Q-7 0 -3 0 H3 Q7 0 7 -5 V-14Z" fill={palette.white} />
      <Ellipse cy={-14} rx={7} ry={2.2} fill={palette.leaf} strokeWidth={1.2} />
      <Steam x={0} y={-19} scale={0.42} />
    </Positioned>
  );
}

function Teapot(): ReactElement {
  return (
    <Positioned x={160} y={200}>
      <Rect x={-24} width={48} height={5} rx={2.5} fill={palette.woodDark} />
      <Path d="M-9 -18 C-11 -35 11 -35 9 -18" />
      <Path d="M-11 -12 L-21 -18 Q-19 -5 -10 -3Z" fill={palette.rust} />
      <Path d="M-8 0 C-17 -5 -14 -20 0 -20 C14 -20 17 -5 8 0Z" fill={palette.rust} />
      <Path d="M-7 -17 Q0 -14 7 -17 M0 -20 v-2" />
    </Positioned>
  );
}
