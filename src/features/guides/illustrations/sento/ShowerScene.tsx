import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { SeatedLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { Tube } from '../parts/lines';
import { TiledBathroom } from '../parts/rooms';
import { Bucket, Stool, WashStation } from '../parts/washing';
import { Foam } from '../parts/water';
import { Positioned } from '../Positioned';

export function ShowerScene(): ReactElement {
  return (
    <>
      <TiledBathroom />
      <WashStation x={240} y={180} scale={1.12} />
      <Bucket material="plastic" x={226} y={208} scale={1.2} />

      <Ellipse cx={122} cy={205} rx={62} ry={7} fill={palette.water} stroke="none" />
      <Positioned x={104} y={90} scale={1.2}>
        <Stool material="plastic" x={0} y={96} />
        <BareTorso />
        <SeatedLegsWithTowel />
        <Head hairStyle="bearded" expression="relaxed" tiltDegrees={-6} />
        <HandShower />
        <Arm side="far" elbow={[39, 14]} wrist={[54, -4]} hand="closed" />
        <Foam x={5} y={23} scale={0.6} />
        <Arm side="near" elbow={[-24, 33]} wrist={[-5, 32]} />
        <Foam x={38} y={44} scale={0.6} rotationDegrees={8} />
      </Positioned>
    </>
  );
}

function HandShower(): ReactElement {
  return (
    <>
      <Tube d="M61 2 C66 54 113 58 113.3 36" color={palette.stone} width={2} />
      <Tube d="M61 2 L55 -24 Q54 -30 49 -29" color={palette.white} width={4} />
      <Path d="M43 -36 C54 -38 57 -24 48 -20Z" fill={palette.white} />
      <Path
        d="M39 -34 L21 -33 M40 -30 L20 -21 M41 -26 L17 -8 M43 -21 L22 0"
        stroke={palette.waterDark}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
    </>
  );
}
