import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { palette } from '../palette';
import { TextureLine } from '../parts/lines';

const STANDING_LEG_PATH =
  'M-17 58 C-18 76 -15 86 -14.5 96 C-17 105 -14 115 -13.5 122 C-15 127 -15 130 -11 130 H1 C4 130 3.5 127 0 126 Q-5 124 -5.5 120 C-5 112 -2 104 -2.5 96 C-1 86 0 74 0.5 58Z';

/** A thigh along the x axis and an upright shin. */
const BENT_LEG_PATH =
  'M-4 49 L31 47 C38 47 41 51 40 58 C39 68 36 78 35.5 85 Q37 89 43 91.5 C47 93 47 96 43 96 H30 C25 96 26 91 27 86 C26 78 23 71 26 63 Q12 68 -4 68Z';

function StandingLegs(): ReactElement {
  return (
    <G fill={palette.skin}>
      <Path d={STANDING_LEG_PATH} transform="translate(17.5 -1)" />
      <Path d={STANDING_LEG_PATH} />
    </G>
  );
}

/** The soles are at y = 130. Render it after the torso. */
export function StandingLegsWithTowel(): ReactElement {
  return (
    <>
      <StandingLegs />
      <Path
        d="M-17.5 47 Q0 51 18.5 47 Q21 64 20.5 83 Q0 87 -19.5 83 Q-20 64 -17.5 47Z"
        fill={palette.white}
      />
      <Path d="M-18 78 Q0 82 19 78" stroke={palette.waterDark} />
      <TextureLine d="M-10 50 Q-6 66 -7 84 M-8 53 Q4 58 14 55" />
    </>
  );
}

/** The soles are at y = 130. Render it before the torso. */
export function TrouserLegs(): ReactElement {
  return (
    <>
      <StandingLegs />
      <Path
        d="M-17 54 C-20 76 -17 100 -16.5 118 H-3 L0 76 L1.5 117 H16 C18 100 20 76 18 54Z"
        fill={palette.slate}
      />
    </>
  );
}

function LapTowel(): ReactElement {
  return (
    <>
      <Path
        d="M-16.5 44 Q0 48 17 43.5 L25 43 Q21 55 21 67 Q4 70 -10 69 C-21 68 -20 55 -16.5 44Z"
        fill={palette.white}
      />
      <Path d="M20 45 Q16.5 56 16.5 66" stroke={palette.waterDark} />
      <TextureLine d="M-11 51 Q-3 56 7 54" />
    </>
  );
}

/** The seat is at y = 69 and the soles at y = 96. Render it after the torso. */
export function SeatedLegsWithTowel(): ReactElement {
  return (
    <>
      <Path d={BENT_LEG_PATH} fill={palette.skin} transform="translate(13 -3)" />
      <Path d={BENT_LEG_PATH} fill={palette.skin} />
      <LapTowel />
    </>
  );
}

/** Down on one knee, with the floor at y = 96. Render it after the torso. */
export function KneelingLegsWithTowel(): ReactElement {
  return (
    <>
      <Path d={BENT_LEG_PATH} fill={palette.skin} transform="translate(8 -1)" />
      <Path
        d="M-16 60 Q-12 76 -6 85 C-14 82 -24 86 -31 88 C-35 85 -38 86 -40 89 L-47 94 C-49 96 -47 98 -44 97.5 L-31 96 Q-14 98 2 98 C9 98 11 93 10 87 L7 60Z"
        fill={palette.skin}
      />
      <Path
        d="M-16.5 45 Q0 49 17.5 45 L28 45 Q28 58 25 67 Q6 77 -13 77 C-21 66 -20 55 -16.5 45Z"
        fill={palette.white}
      />
      <Path d="M-14 72.5 Q6 72.5 24.5 62.5" stroke={palette.waterDark} />
      <TextureLine d="M-11 52 Q-1 57 11 54" />
    </>
  );
}
