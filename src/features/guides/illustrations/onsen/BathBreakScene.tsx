import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head, HeadTowel } from '../figure/Head';
import { SeatedLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { createRange } from '../geometry';
import { palette } from '../palette';
import { Tube } from '../parts/lines';
import { Band, InnBathroom } from '../parts/rooms';
import { Droplets, Ripples, Steam } from '../parts/water';
import { Positioned } from '../Positioned';

export function BathBreakScene(): ReactElement {
  return (
    <>
      <InnBathroom />
      <Band y={132} color={palette.stone} />
      <Band y={152} color={palette.stoneDark} />
      <Band y={174} color={palette.water} />
      <TenMinuteClock />
      <Tube
        d="M164 142 V104 Q164 92 175 97 L208 116 Q214 120 214 128 V194"
        color={palette.white}
        width={4}
      />

      <Positioned x={96} y={76} scale={1.2}>
        <BareTorso />
        <SeatedLegsWithTowel />
        <Head hairStyle="balding" hairColor={palette.hairGray} tiltDegrees={-7}>
          <HeadTowel />
        </Head>
        <Arm side="far" elbow={[31, 29]} wrist={[53, 28]} hand="closed" />
        <Arm side="near" elbow={[-25, 31]} wrist={[-32, 50]} />
        <Droplets
          points={[
            [-25, -30],
            [-29, -18],
          ]}
        />
      </Positioned>

      <Rect y={181} width={320} height={40} fill={palette.water} fillOpacity={0.85} stroke="none" />
      <Path d="M120 180 C116 187 166 187 160 180 M205 181 q9 5 18 0" stroke={palette.white} />
      <Ripples
        points={[
          [30, 194],
          [90, 206],
          [176, 204],
          [262, 198],
        ]}
      />
      <Steam x={32} y={172} />
      <Steam x={274} y={176} />
    </>
  );
}

function TenMinuteClock(): ReactElement {
  return (
    <Positioned x={246} y={60}>
      <Circle r={38} fill={palette.woodDark} />
      <Circle r={33} fill={palette.white} />
      <Path d="M0 0 V-32 A32 32 0 0 1 27.7 -16Z" fill={palette.peach} stroke="none" />
      {createRange(0, 360, 30).map((angle) => (
        <Path key={angle} d="M0 -29 v4" transform={`rotate(${angle})`} />
      ))}
      <Path d="M0 -17 V0 L19 -11" strokeWidth={2.5} />
      <Circle r={2} fill={palette.ink} />
    </Positioned>
  );
}
