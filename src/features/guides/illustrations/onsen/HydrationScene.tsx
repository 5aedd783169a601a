import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Head } from '../figure/Head';
import { Yukata, YukataArm } from '../figure/yukata';
import { palette } from '../palette';
import { TextureLine, Tube } from '../parts/lines';
import { Background, Band, FloorShadow, ShojiDoor } from '../parts/rooms';
import { ProhibitionSign } from '../parts/signs';
import { Positioned } from '../Positioned';

export function HydrationScene(): ReactElement {
  return (
    <>
      <Background color={palette.plaster} />
      <ShojiDoor x={-8} />
      <Band y={172} color={palette.tatami} />
      <Path
        d="M60 173 L30 220 M250 173 L285 220"
        stroke={palette.leafDark}
        strokeWidth={3}
        strokeLinecap="butt"
      />

      <FloorShadow x={112} y={203} width={116} />
      <Positioned x={102} y={98} scale={1.3}>
        <Positioned x={36} y={-6} rotationDegrees={-14}>
          <Path d="M-7.5 -12 H7.5 L6 8 H-6Z" fill={palette.white} />
          <Path d="M-7 -7.5 L7 -4.5 L6 8 H-6Z" fill={palette.water} />
        </Positioned>
        <YukataArm pose="farRaised" color={palette.waterDark} />
        <Yukata posture="kneeling" color={palette.waterDark} sashColor={palette.rust} />
        <Head hairStyle="bun" />
        <YukataArm pose="nearAtWaist" color={palette.waterDark} />
      </Positioned>

      <LowTableWithPitcher />
      <ProhibitionSign x={258} y={56} scale={1.3}>
        <BeerMug />
      </ProhibitionSign>
    </>
  );
}

function LowTableWithPitcher(): ReactElement {
  return (
    <Positioned x={240} y={164}>
      <Path d="M-46 6 V36 H-38 L-35 6Z M46 6 V36 H38 L35 6Z" fill={palette.woodDark} />
      <Rect x={-58} width={116} height={8} rx={3} fill={palette.woodDark} />
      <Tube d="M-6 -34 C10 -36 10 -14 -4 -12" color={palette.white} width={2.5} />
      <Path d="M-34 -42 H-7 L-3 -5 Q-3 0 -8 0 H-28 Q-33 0 -33 -5 L-29 -34Z" fill={palette.white} />
      <Path d="M-30 -27 H-5.4 L-3 -5 Q-3 0 -8 0 H-28 Q-33 0 -33 -5Z" fill={palette.water} />
      <Path d="M-25 -21 l-1.5 14" stroke={palette.white} strokeWidth={2} />
    </Positioned>
  );
}

function BeerMug(): ReactElement {
  return (
    <>
      <Tube d="M7 -5 H12 Q15 -5 15 -2 V5 Q15 8 12 8 H7" color={palette.white} width={2} />
      <Rect x={-12} y={-11} width={20} height={27} rx={3} fill={palette.yellow} />
      <TextureLine d="M-7 0 V11 M-2 0 V11 M3 0 V11" />
      <Path
        d="M-11 -7 a4.5 4.5 0 0 1 1 -9 a6 6 0 0 1 9 -1 a5 5 0 0 1 7 2 a4 4 0 0 1 1 8Z"
        fill={palette.white}
      />
    </>
  );
}
