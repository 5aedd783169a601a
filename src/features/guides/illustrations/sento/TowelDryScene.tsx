import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { StandingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { TiledBathroom } from '../parts/rooms';
import { LockerBank } from '../parts/storage';
import { BathMat, Bucket, ChangingRoomDoor, Stool } from '../parts/washing';
import { Droplets } from '../parts/water';
import { Positioned } from '../Positioned';

export function TowelDryScene(): ReactElement {
  return (
    <>
      <TiledBathroom />
      <ChangingRoomDoor x={134} y={172} frameColor={palette.stoneDark} isMirrored />
      <LockerBank
        x={23}
        y={51}
        scale={0.72}
        columnCount={2}
        rowCount={3}
        doorWidth={33.5}
        doorHeight={42}
        keyColor={palette.rust}
      />
      <BathMat x={58} y={187} color={palette.rust} isMirrored />
      <Stool material="plastic" x={288} y={186} />
      <Bucket material="plastic" x={288} y={158} />

      <Ellipse cx={198} cy={207} rx={40} ry={6} fill={palette.water} stroke="none" />
      <Positioned x={202} y={77} isMirrored>
        <BareTorso />
        <StandingLegsWithTowel />
        <Arm side="far" elbow={[36, -3]} wrist={[26, -21]} />
        <Head hairStyle="bearded" expression="happy">
          <Path
            d="M-25 18 C-28 -14 -20 -27 0 -27 C20 -27 26 -14 25 14 L17 15 Q19 -4 13 -13 Q0 -17 -10 -11 Q-15 2 -13 20Z"
            fill={palette.white}
          />
          <Path d="M-23.5 13 L-15 14.5 M19 10 L23.5 9.5" stroke={palette.waterDark} />
        </Head>
        <Arm side="near" elbow={[-36, -3]} wrist={[-25, -22]} isThumbFlipped />
        <Path d="M-31 -39 q3 -7 9 -10 M31 -39 q-3 -7 -9 -10" strokeWidth={THIN_LINE_WIDTH} />
        <Droplets
          points={[
            [44, -36],
            [-44, -34],
            [32, 26],
            [-30, 36],
            [-29, 92],
            [29, 100],
          ]}
        />
      </Positioned>
    </>
  );
}
