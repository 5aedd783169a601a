import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { ReachingWoman } from '../figure/ReachingWoman';
import { palette } from '../palette';
import { Background, Band, Grid } from '../parts/rooms';
import { NoPhotographySigns, Phone } from '../parts/signs';
import { LockerBank } from '../parts/storage';
import { Positioned } from '../Positioned';

export function PhoneLockerScene(): ReactElement {
  return (
    <>
      <Background color={palette.plaster} />
      <Band y={156} color={palette.woodLight} />
      <Grid x={0} y={156} width={186} height={64} cellWidth={15} cellHeight={64} />
      <NoPhotographySigns x={68} y={38} scale={0.88} />
      <LockerBank
        x={186}
        y={20}
        columnCount={2}
        rowCount={3}
        doorWidth={68}
        doorHeight={70}
        keyColor={palette.rust}
      />
      <OpenLocker />

      <Positioned x={124} y={128} scale={1.35}>
        <ReachingWoman elbow={[35, 25]} wrist={[54, 13]}>
          <Phone x={63} y={-4} scale={0.66} rotationDegrees={18} />
        </ReachingWoman>
      </Positioned>
    </>
  );
}

function OpenLocker(): ReactElement {
  return (
    <Positioned x={186} y={90}>
      <Rect width={68} height={70} fill={palette.woodDark} />
      <Path d="M42 38 C42 20 58 20 58 38" strokeWidth={2} />
      <Path d="M37 38 H63 L65 70 H35Z" fill={palette.white} />
      <Path d="M68 0 L100 9 V84 L68 70Z" fill={palette.woodLight} />
      <Ellipse cx={91} cy={56} rx={5} ry={9} stroke={palette.rust} strokeWidth={2.5} />
      <Rect x={87} y={36} width={8} height={12} rx={2} fill={palette.stone} />
    </Positioned>
  );
}
