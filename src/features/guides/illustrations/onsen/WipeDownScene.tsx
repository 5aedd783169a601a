import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { StandingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { TextureLine } from '../parts/lines';
import { InnBathroom } from '../parts/rooms';
import { Basket } from '../parts/storage';
import { BathMat, ChangingRoomDoor } from '../parts/washing';
import { Droplets, Steam } from '../parts/water';
import { Positioned } from '../Positioned';

export function WipeDownScene(): ReactElement {
  return (
    <>
      <InnBathroom />
      <Path d="M-2 130 H52 L64 154 H-2Z" fill={palette.wood} />
      <Path d="M-2 135 H48 L55 149 H-2Z" fill={palette.water} />
      <Rect x={-2} y={154} width={66} height={32} fill={palette.wood} />
      <Steam x={26} y={126} />
      <ChangingRoomDoor x={188} y={172} frameColor={palette.woodDark} />
      <Path d="M248 74 h54 v5 h-54Z M248 120 h54 v5 h-54Z" fill={palette.wood} />
      <Basket x={275} y={74} scale={0.85} clothesColor={palette.rust} />
      <Basket x={275} y={120} scale={0.85} clothesColor={palette.waterDark} />
      <BathMat x={264} y={187} color={palette.indigo} />

      <Ellipse cx={126} cy={206} rx={38} ry={6} fill={palette.water} stroke="none" />
      <Positioned x={122} y={76}>
        <StretchedTowel />
        <BareTorso />
        <StandingLegsWithTowel />
        <Head
          hairStyle="bearded"
          hairColor={palette.hairBrown}
          expression="happy"
          tiltDegrees={5}
        />
        <Arm side="far" elbow={[36, 20]} wrist={[44, 36]} hand="closed" />
        <Arm side="near" elbow={[-37, 15]} wrist={[-39, -7]} hand="closed" />
        <Droplets
          points={[
            [32, -14],
            [44, 0],
            [-30, 40],
            [-29, 88],
            [29, 98],
          ]}
        />
      </Positioned>
    </>
  );
}

function StretchedTowel(): ReactElement {
  return (
    <>
      <G fill={palette.white}>
        <Path d="M-38 -17 Q4 0 47 34 L44 46 Q-10 44 -42 -8Z" />
        <Path d="M-40 -16 C-54 -18 -58 0 -63 16 L-47 20 Q-46 2 -40 -8Z" />
        <Path d="M48 37 Q58 46 61 70 L43 73 Q46 56 43 44Z" />
      </G>
      <Path d="M-60 11.5 l12.5 3 M45.5 67.5 l13 -2" stroke={palette.waterDark} />
      <TextureLine d="M-32 -8 l10 8 M22 33 l14 5" />
    </>
  );
}
