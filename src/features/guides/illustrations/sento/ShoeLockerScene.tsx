import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ReachingWoman } from '../figure/ReachingWoman';
import { palette } from '../palette';
import { FloorShadow, PlasterRoom } from '../parts/rooms';
import { CurtainedDoorway } from '../parts/signs';
import { LockerBank } from '../parts/storage';
import { type Position, Positioned } from '../Positioned';

export function ShoeLockerScene(): ReactElement {
  return (
    <>
      <PlasterRoom />
      <CurtainedDoorway x={52} y={172} character="ゆ" color={palette.indigo} />
      <LockerBank
        x={178}
        y={26}
        columnCount={3}
        rowCount={4}
        doorWidth={44}
        doorHeight={37}
        keyColor={palette.white}
      />
      <Rect x={178} y={63} width={44} height={37} fill={palette.slate} />
      <Path d="M222 63 L244 70 V109 L222 100Z" fill={palette.woodLight} />

      <FloorShadow x={130} y={205} width={60} />
      <Positioned x={126} y={76}>
        <ReachingWoman elbow={[30, 29]} wrist={[51, 24]}>
          <Sneaker x={70} y={11} />
          <Sneaker x={62} y={19} />
        </ReachingWoman>
      </Positioned>
    </>
  );
}

function Sneaker(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-17 -3 L-16 -16 Q-10 -11 -4 -17 Q4 -11 11 -10 Q18 -9 18 -3Z" fill={palette.rust} />
      <Path
        d="M-2 -13 l-2 3 M2 -11 l-2 3 M6 -9.5 l-1.5 2.5"
        stroke={palette.white}
        strokeWidth={1.2}
      />
      <Rect x={-18} y={-4} width={37} height={4} rx={2} fill={palette.white} />
    </Positioned>
  );
}
