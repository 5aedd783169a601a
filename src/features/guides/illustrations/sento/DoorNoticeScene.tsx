import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Arm, ArmTattoo } from '../figure/Arm';
import { Head } from '../figure/Head';
import { TrouserLegs } from '../figure/legs';
import { BareTorso, TankTop } from '../figure/torsos';
import { palette } from '../palette';
import { Tube } from '../parts/lines';
import { Cloud, PineTree } from '../parts/nature';
import { Background, Band, Grid } from '../parts/rooms';
import { Glyph, TattooSymbol } from '../parts/signs';
import { Positioned } from '../Positioned';

export function DoorNoticeScene(): ReactElement {
  return (
    <>
      <Background color={palette.sky} />
      <Cloud x={56} y={30} />
      <Path d="M284 -2 H300 L301 24 H283Z" fill={palette.rust} />
      <PineTree x={16} y={140} scale={0.8} isMirrored />
      <Band y={140} color={palette.woodLight} />
      <Grid x={0} y={140} width={124} height={40} cellWidth={10} cellHeight={40} />
      <Band y={180} color={palette.stone} />
      <Facade />

      <Rect x={136} y={76} width={56} height={72} rx={2} fill={palette.white} />
      <TattooSymbol x={164} y={102} scale={0.85} />
      <Path d="M146 131 h36 M146 139 h24" stroke={palette.slate} strokeWidth={2.5} />

      <Positioned x={74} y={116} scale={1.2}>
        <TrouserLegs />
        <BareTorso />
        <Head hairStyle="bearded" tiltDegrees={-3} />
        <Arm side="far" elbow={[30, 29]} wrist={[44, 11]} hand="pointing" />
        <Arm side="near" elbow={[-23, 35]} wrist={[-26, 57]}>
          <ArmTattoo />
        </Arm>
        <TankTop color={palette.yellow} />
      </Positioned>
    </>
  );
}

function Facade(): ReactElement {
  return (
    <>
      <Rect x={124} y={44} width={200} height={136} fill={palette.plaster} />
      <Rect x={124} y={156} width={200} height={24} fill={palette.wood} />
      <Path d="M104 56 Q124 44 132 20 H324 V56Z" fill={palette.stoneDark} />
      <Grid x={126} y={20} width={200} height={36} cellWidth={10} cellHeight={36} />
      <Rect x={204} y={64} width={96} height={116} fill={palette.woodDark} />
      <Path d="M210 70 h40 v86 h-40Z M254 70 h40 v86 h-40Z" fill={palette.white} />
      <Grid x={210} y={70} width={84} height={86} cellWidth={10.5} cellHeight={86} />
      <Path d="M200 66 Q252 6 304 66Z" fill={palette.wood} />
      <Tube d="M188 63 C222 66 224 32 252 32 S282 66 316 63" color={palette.slate} width={8} />
      <Path
        d="M206 68 H298 V124 H277 L276 100 L275 124 H229 L228 100 L227 124 H206Z"
        fill={palette.indigo}
      />
      <Glyph character="ゆ" x={252} y={98} scale={1.5} color={palette.white} />
    </>
  );
}
