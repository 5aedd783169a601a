import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { KneelingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { TextureLine } from '../parts/lines';
import { InnBathroom } from '../parts/rooms';
import { Bucket } from '../parts/washing';
import { Droplets, Ripples, Steam, WaterStream } from '../parts/water';
import { Positioned } from '../Positioned';

export function RinseScene(): ReactElement {
  return (
    <>
      <InnBathroom />
      <CypressTub />

      <Ellipse cx={134} cy={203} rx={46} ry={7} fill={palette.water} stroke="none" />
      <Positioned x={76} y={85} scale={1.22}>
        <BareTorso />
        <KneelingLegsWithTowel />
        <Head hairStyle="bearded" hairColor={palette.hairBrown} tiltDegrees={9} />
        <Arm side="near" elbow={[-24, 34]} wrist={[-26, 56]} />
        <Bucket material="wood" x={76} y={10} rotationDegrees={-62} />
        <WaterStream d="M57 -2 C44 4 36 26 34 46 Q44 45 48 52 C49 34 54 18 64 12" />
        <Path d="M52 11 Q44 24 42 40" stroke={palette.white} />
        <Arm side="far" elbow={[38, 0]} wrist={[56, -13]} hand="closed" />
        <Droplets
          points={[
            [28, 33],
            [56, 44],
            [54, 62],
            [59, 76],
          ]}
        />
      </Positioned>
    </>
  );
}

function CypressTub(): ReactElement {
  return (
    <>
      <Path d="M196 118 H324 V148 H180Z" fill={palette.wood} />
      <Path d="M201 124 H324 V143 H191Z" fill={palette.water} />
      <Rect x={180} y={148} width={144} height={40} fill={palette.wood} />
      <TextureLine d="M180 161 H320 M180 175 H320" />
      <WaterStream d="M284 98 Q272 104 271 134 H281 Q281 112 288 105Z" />
      <Path d="M284 95 L324 88 V102 L286 107Z" fill={palette.woodDark} />
      <Ripples
        points={[
          [212, 133],
          [266, 135],
        ]}
      />
      <Steam x={222} y={110} scale={1.2} />
      <Steam x={256} y={92} />
    </>
  );
}
