import type { ReactElement, ReactNode } from 'react';

import { palette } from '../palette';
import { Arm, type ArmProps, ShortSleeve } from './Arm';
import { Head } from './Head';
import { TrouserLegs } from './legs';
import { ShirtTorso } from './torsos';

interface ReachingWomanProps extends Pick<ArmProps, 'elbow' | 'wrist' | 'hand'> {
  /** The item that she holds, drawn behind the extended hand. */
  children: ReactNode;
}

/** A standing figure in street clothes. `elbow`, `wrist` and `hand` pose the far arm. */
export function ReachingWoman({ children, ...farArm }: ReachingWomanProps): ReactElement {
  return (
    <>
      <TrouserLegs />
      <ShirtTorso color={palette.leaf} />
      <Head hairStyle="bob" hairColor={palette.hairBrown} tiltDegrees={3} />
      {children}
      <Arm side="far" {...farArm}>
        <ShortSleeve color={palette.leaf} />
      </Arm>
      <Arm side="near" elbow={[-21, 35]} wrist={[-22, 57]}>
        <ShortSleeve color={palette.leaf} />
      </Arm>
    </>
  );
}
