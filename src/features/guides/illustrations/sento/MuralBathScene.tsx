import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Head, HeadTowel } from '../figure/Head';
import { SubmergedTorso } from '../figure/torsos';
import { palette } from '../palette';
import { Cloud, PineTree } from '../parts/nature';
import { Background, Band, Grid } from '../parts/rooms';
import { Steam } from '../parts/water';
import { Positioned } from '../Positioned';

export function MuralBathScene(): ReactElement {
  return (
    <>
      <FujiMural />
      <Band y={112} color={palette.white} />
      <Grid x={0} y={112} width={320} height={32} cellWidth={16} cellHeight={16} />
      <Band y={144} color={palette.water} />
      <Thermometer />

      <Positioned x={72} y={160} scale={1.3}>
        <SubmergedTorso />
        <Head hairStyle="bearded" expression="relaxed" tiltDegrees={-5}>
          <HeadTowel />
        </Head>
      </Positioned>
      <Positioned x={212} y={160} scale={1.3} isMirrored>
        <SubmergedTorso />
        <Head hairStyle="balding" hairColor={palette.hairGray} expression="happy" tiltDegrees={-4}>
          <HeadTowel />
        </Head>
      </Positioned>
      <Steam x={142} y={180} />

      <Band y={198} color={palette.waterDark} />
      <Grid x={0} y={198} width={320} height={22} cellWidth={16} cellHeight={22} />
      <Band y={196} height={8} color={palette.white} />
    </>
  );
}

function FujiMural(): ReactElement {
  return (
    <>
      <Background color={palette.sky} />
      <Circle cx={244} cy={34} r={15} fill={palette.peach} stroke="none" />
      <Path d="M30 112 Q104 80 134 20 H160 Q190 80 264 112Z" fill={palette.indigo} />
      <Path
        d="M134 20 H160 Q168 36 180 51 L166 45 L158 57 L147 45 L136 57 L129 45 L114 51 Q126 36 134 20Z"
        fill={palette.white}
      />
      <Cloud x={78} y={36} />
      <Cloud x={212} y={68} />
      <PineTree x={22} y={114} scale={0.62} />
    </>
  );
}

function Thermometer(): ReactElement {
  return (
    <Positioned x={284} y={166}>
      <Path d="M-7 -10 V-72 A7 7 0 0 1 7 -72 V-10 A12 12 0 1 1 -7 -10Z" fill={palette.white} />
      <Path d="M0 0 V-62" stroke={palette.prohibition} strokeWidth={5} />
      <Circle r={7.5} fill={palette.prohibition} stroke="none" />
      <Path d="M7 -64 h-3 M7 -52 h-3 M7 -40 h-3 M7 -28 h-3" />
      <Path d="M-18 10 q18 13 36 0" stroke={palette.white} />
    </Positioned>
  );
}
