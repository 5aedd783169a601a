import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head, HeadTowel } from '../figure/Head';
import { SeatedLegsWithTowel, StandingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { Grid, TiledBathroom } from '../parts/rooms';
import { Glyph } from '../parts/signs';
import { Bucket } from '../parts/washing';
import { Droplets, Ripples, WaterStream } from '../parts/water';
import { Positioned } from '../Positioned';

export function ColdPlungeScene(): ReactElement {
  return (
    <>
      <TiledBathroom />
      <Sauna />
      <ColdTub />

      <Ellipse cx={170} cy={207} rx={40} ry={6} fill={palette.water} stroke="none" />
      <Positioned x={160} y={82} scale={0.96}>
        <BareTorso />
        <StandingLegsWithTowel />
        <Head hairStyle="bearded" expression="relaxed" tiltDegrees={-12} />
        <Arm side="near" elbow={[-22, 35]} wrist={[-24, 57]} />
        <Bucket material="plastic" x={56} y={-22} rotationDegrees={-62} />
        <Arm side="far" elbow={[40, 11]} wrist={[54, -8]} />
        <WaterStream d="M37 -34 C22 -26 14 -2 2 22 Q4 32 9 24 Q11 38 16 26 C22 4 30 -14 44 -20" />
        <Path d="M31 -21 Q21 -8 14 12" stroke={palette.white} />
        <Droplets
          points={[
            [26, 26],
            [30, 48],
            [27, 92],
            [-27, 96],
          ]}
        />
      </Positioned>
    </>
  );
}

function Sauna(): ReactElement {
  return (
    <>
      <Rect x={-2} y={-2} width={112} height={188} fill={palette.wood} />
      <Grid x={0} y={0} width={110} height={186} cellWidth={110} cellHeight={15.5} />
      <Path d="M-2 156 H52 V163 H46 V180 H39 V163 H-2Z" fill={palette.woodDark} />
      <Positioned x={34} y={100} scale={0.82}>
        <BareTorso />
        <SeatedLegsWithTowel />
        <Head hairStyle="balding" hairColor={palette.hairGray} expression="relaxed" tiltDegrees={6}>
          <HeadTowel />
        </Head>
        <Arm side="far" elbow={[23, 33]} wrist={[41, 42]} hand="closed" />
        <Arm side="near" elbow={[-23, 35]} wrist={[-27, 57]} />
        <Droplets
          points={[
            [26, -34],
            [30, -18],
            [-27, -24],
          ]}
        />
      </Positioned>
      <Path
        d="M80 76 c-7 -9 7 -14 0 -25 M92 82 c-7 -9 7 -16 0 -28"
        stroke={palette.rust}
        strokeWidth={2.5}
      />
      <Path d="M106 -2 H114 V186 H-2 V179 H106Z" fill={palette.woodDark} />
    </>
  );
}

function ColdTub(): ReactElement {
  return (
    <>
      <Rect x={254} y={66} width={44} height={44} rx={4} fill={palette.white} />
      <Glyph character="水" x={276} y={88} scale={1.2} color={palette.indigo} />
      <Path d="M236 128 H324 V156 H222Z" fill={palette.white} />
      <Path d="M240 133 H324 V151 H231Z" fill={palette.waterDark} />
      <Rect x={222} y={156} width={102} height={32} fill={palette.mountain} />
      <Grid x={222} y={156} width={102} height={32} cellWidth={16} cellHeight={16} />
      <Ripples
        points={[
          [248, 142],
          [288, 139],
        ]}
      />
      <Path
        d="M200 122 Q214 106 232 118 m-3 -8 l3 8 l-8 1"
        stroke={palette.rust}
        strokeWidth={2.5}
      />
    </>
  );
}
