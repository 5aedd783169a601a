import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Head, HeadTowel } from '../figure/Head';
import { SubmergedTorso } from '../figure/torsos';
import { palette } from '../palette';
import { Cloud, Hills, PineTree, Rock } from '../parts/nature';
import { Background, Band } from '../parts/rooms';
import { ProhibitionSign } from '../parts/signs';
import { Ripples, Steam } from '../parts/water';
import { Positioned } from '../Positioned';

export function OpenAirBathScene(): ReactElement {
  return (
    <>
      <Background color={palette.sky} />
      <Cloud x={150} y={26} />
      <Hills baseY={130} />
      <PineTree x={36} y={122} />
      <Band y={130} color={palette.water} />
      <Rock x={62} y={134} color={palette.stoneDark} />
      <Rock x={16} y={140} scale={1.3} />
      <Rock x={106} y={133} scale={0.9} isMirrored />
      <Rock x={152} y={133} color={palette.stoneDark} />
      <Rock x={200} y={134} />
      <Rock x={246} y={135} color={palette.stoneDark} isMirrored />
      <Rock x={298} y={142} scale={1.4} />

      <Positioned x={148} y={154} scale={1.55}>
        <SubmergedTorso />
        <Head hairStyle="bun" expression="relaxed" tiltDegrees={-5}>
          <HeadTowel />
        </Head>
      </Positioned>

      <Steam x={74} y={178} />
      <Steam x={228} y={180} />
      <Ripples
        points={[
          [96, 204],
          [196, 202],
          [256, 164],
          [22, 164],
        ]}
      />
      <Rock x={54} y={226} />
      <Rock x={10} y={224} scale={1.4} color={palette.stoneDark} />
      <Rock x={296} y={226} scale={1.4} color={palette.stoneDark} isMirrored />

      <ProhibitionSign x={266} y={50} scale={1.25}>
        <TowelInWater />
      </ProhibitionSign>
    </>
  );
}

function TowelInWater(): ReactElement {
  return (
    <>
      <Path d="M-8 -16 H9 Q14 -16 14 -11 V-2 H2Z" fill={palette.sky} />
      <Path
        d="M-8 -16 H9 Q5 -15 5 -10 C4 0 8 8 7 18 L-11 17 C-10 6 -14 -2 -13 -11 Q-13 -16 -8 -16Z"
        fill={palette.white}
      />
      <Path d="M-11 -3 H3.5 M-10.5 0.5 H4" stroke={palette.waterDark} />
      <Path
        d="M-26 6 q6.5 -5 13 0 t13 0 t13 0 t13 0 A27 27 0 0 1 -26 6Z"
        fill={palette.waterDark}
        fillOpacity={0.75}
        stroke="none"
      />
    </>
  );
}
