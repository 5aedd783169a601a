import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Arm, ShortSleeve } from '../figure/Arm';
import { Head } from '../figure/Head';
import { ReachingWoman } from '../figure/ReachingWoman';
import { ShirtTorso } from '../figure/torsos';
import { palette } from '../palette';
import { FloorShadow, Grid, PlasterRoom } from '../parts/rooms';
import { CurtainedDoorway, Glyph } from '../parts/signs';
import { Positioned } from '../Positioned';

export function PaymentScene(): ReactElement {
  return (
    <>
      <PlasterRoom />
      <CurtainedDoorway x={42} y={172} character="女" color={palette.rust} scale={0.92} />
      <CurtainedDoorway x={278} y={172} character="男" color={palette.indigo} scale={0.92} />

      <Positioned x={206} y={86} isMirrored>
        <ShirtTorso color={palette.peach} />
        <Path d="M-6 3 V18 M7 3 V18" stroke={palette.indigo} strokeWidth={3} />
        <Path d="M-11 18 H12 L15 56 H-14Z" fill={palette.indigo} />
        <Head hairStyle="bun" hairColor={palette.hairGray} expression="happy" tiltDegrees={4} />
        <Arm side="far" elbow={[22, 34]} wrist={[42, 36]}>
          <ShortSleeve color={palette.peach} />
        </Arm>
        <Arm side="near" elbow={[-21, 35]} wrist={[-18, 57]}>
          <ShortSleeve color={palette.peach} />
        </Arm>
      </Positioned>
      <Counter />

      <FloorShadow x={112} y={207} width={60} />
      <Positioned x={108} y={78}>
        <ReachingWoman elbow={[23, 34]} wrist={[42, 24]} hand="closed">
          <Circle cx={55} cy={15} r={8} fill={palette.yellow} />
          <Glyph character="¥" x={55} y={15} scale={0.42} />
        </ReachingWoman>
      </Positioned>
    </>
  );
}

function Counter(): ReactElement {
  return (
    <Positioned x={150} y={138}>
      <Rect width={92} height={56} fill={palette.wood} />
      <Grid x={0} y={0} width={92} height={56} cellWidth={11.5} cellHeight={56} />
      <Rect x={-6} y={-7} width={104} height={8} rx={2} fill={palette.woodDark} />
      <Rect x={29} y={11} width={34} height={34} rx={3} fill={palette.white} />
      <Glyph character="¥" x={46} y={28} />
    </Positioned>
  );
}
