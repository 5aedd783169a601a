import type { ReactElement } from 'react';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { SeatedLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { FloorShadow, InnBathroom } from '../parts/rooms';
import { Bucket, Stool, WashStation } from '../parts/washing';
import { Foam } from '../parts/water';
import { Positioned } from '../Positioned';

export function ShampooScene(): ReactElement {
  return (
    <>
      <InnBathroom />
      <WashStation x={238} y={180} scale={1.12} />
      <Bucket material="wood" x={226} y={206} scale={1.2} />

      <FloorShadow x={124} y={205} width={112} />
      <Positioned x={100} y={87} scale={1.22}>
        <Stool material="wood" x={0} y={96} />
        <BareTorso />
        <SeatedLegsWithTowel />
        <Arm side="far" elbow={[36, -3]} wrist={[24, -22]} />
        <Head hairStyle="bearded" hairColor={palette.hairBrown} expression="relaxed">
          <Foam x={0} y={-21} />
        </Head>
        <Arm side="near" elbow={[-36, -3]} wrist={[-24, -22]} isThumbFlipped />
      </Positioned>
    </>
  );
}
