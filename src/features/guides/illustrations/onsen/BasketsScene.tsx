import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Arm } from '../figure/Arm';
import { Head } from '../figure/Head';
import { StandingLegsWithTowel } from '../figure/legs';
import { BareTorso } from '../figure/torsos';
import { palette } from '../palette';
import { FloorShadow, PlasterRoom } from '../parts/rooms';
import { NoPhotographySigns } from '../parts/signs';
import { Basket } from '../parts/storage';
import { Positioned } from '../Positioned';

export function BasketsScene(): ReactElement {
  return (
    <>
      <PlasterRoom />
      <NoPhotographySigns x={56} y={44} scale={0.76} />
      <Shelves />
      <Bench />

      <FloorShadow x={134} y={206} width={60} />
      <Positioned x={131} y={77}>
        <BareTorso />
        <StandingLegsWithTowel />
        <Head hairStyle="bearded" hairColor={palette.hairBrown} tiltDegrees={5} />
        <Arm side="far" elbow={[29, 30]} wrist={[50, 38]} />
        <Basket x={44} y={47} clothesColor={palette.waterDark} />
        <Arm side="near" elbow={[-7, 36]} wrist={[17, 41]} />
      </Positioned>
    </>
  );
}

function Shelves(): ReactElement {
  return (
    <Positioned x={186} y={30}>
      <Rect width={123} height={150} fill={palette.wood} />
      {[5, 52, 99].map((y) => (
        <Path key={y} d={`M5 ${y} h54 v42 h-54Z m59 0 h54 v42 h-54Z`} fill={palette.woodDark} />
      ))}
      <Basket x={32} y={47} />
      <Basket x={91} y={47} clothesColor={palette.leafDark} />
      <Basket x={91} y={94} />
      <Basket x={32} y={141} clothesColor={palette.rust} />
      <Basket x={91} y={141} />
    </Positioned>
  );
}

function Bench(): ReactElement {
  return (
    <Positioned x={14} y={152}>
      <Path d="M6 6 V30 H13 V6Z M59 6 V30 H66 V6Z" fill={palette.woodDark} />
      <Rect width={72} height={7} rx={2} fill={palette.wood} />
      <Rect x={18} y={-8} width={34} height={8} rx={4} fill={palette.white} />
      <Rect x={18} y={-16} width={34} height={8} rx={4} fill={palette.water} />
    </Positioned>
  );
}
