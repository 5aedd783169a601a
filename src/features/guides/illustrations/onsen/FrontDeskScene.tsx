import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Arm, ArmTattoo } from '../figure/Arm';
import { Head } from '../figure/Head';
import { TrouserLegs } from '../figure/legs';
import { BareTorso, TankTop } from '../figure/torsos';
import { Yukata, YukataArm } from '../figure/yukata';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { Background, Grid } from '../parts/rooms';
import { Glyph, TattooSymbol } from '../parts/signs';
import { Positioned } from '../Positioned';

export function FrontDeskScene(): ReactElement {
  return (
    <>
      <Background color={palette.plaster} />
      <Rect x={212} y={-2} width={110} height={180} fill={palette.woodLight} />
      <Grid x={212} y={0} width={110} height={180} cellWidth={9} cellHeight={180} />

      <Positioned x={258} y={106} scale={1.25} isMirrored>
        <CoverSticker />
        <YukataArm pose="farRaised" color={palette.leafDark} />
        <Yukata
          posture="standing"
          color={palette.leafDark}
          sashColor={palette.yellow}
          isCollarMirrored
        />
        <Head hairStyle="bun" hairColor={palette.hairGray} expression="happy" tiltDegrees={4} />
        <YukataArm pose="nearAtWaist" color={palette.leafDark} />
      </Positioned>
      <Counter />

      <Positioned x={62} y={108} scale={1.45}>
        <TrouserLegs />
        <BareTorso />
        <Head hairStyle="bearded" hairColor={palette.hairBrown} />
        <Arm side="far" elbow={[27, 32]} wrist={[46, 21]} />
        <Arm side="near" elbow={[-23, 35]} wrist={[-26, 57]}>
          <ArmTattoo />
        </Arm>
        <TankTop color={palette.white} />
      </Positioned>

      <Path
        d="M116 12 H186 Q198 12 198 24 V62 Q198 74 186 74 H124 L100 88 L108 72 Q104 69 104 62 V24 Q104 12 116 12Z"
        fill={palette.white}
      />
      <TattooSymbol x={139} y={44} />
      <Glyph character="?" x={180} y={43} scale={1.1} />
    </>
  );
}

function CoverSticker(): ReactElement {
  return (
    <Positioned x={42} y={-10} rotationDegrees={8}>
      <Path d="M-12 -11 H5 L12 -4 V9 H-12Z" fill={palette.peach} />
      <Path d="M5 -11 V-4 H12Z" fill={palette.white} strokeWidth={THIN_LINE_WIDTH} />
    </Positioned>
  );
}

function Counter(): ReactElement {
  return (
    <>
      <Rect x={146} y={176} width={180} height={48} fill={palette.wood} />
      <Grid x={146} y={176} width={180} height={48} cellWidth={15} cellHeight={48} />
      <Rect x={138} y={168} width={190} height={10} rx={3} fill={palette.woodDark} />
      <Path
        d="M158 165 a10 10 0 0 1 20 0Z M168 155 v-3 m-3 0 h6 M156 167 h24"
        fill={palette.yellow}
      />
    </>
  );
}
