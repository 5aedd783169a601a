import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { palette } from '../palette';
import { TextureLine } from '../parts/lines';

export function BareTorso(): ReactElement {
  return (
    <>
      <Path
        d="M-5 -8 V-2 Q-6 1 -14 2.25 A6.75 6.75 0 0 0 -18.5 14 Q-16.8 17 -16.5 22 C-15.5 32 -15 42 -17 56 H17 C18.5 42 16 32 16.5 22 Q16.8 17 18.5 14 A6.75 6.75 0 0 0 14 2.25 Q7 1 6 -2 V-8Z"
        fill={palette.skin}
      />
      <TextureLine d="M-7 6 l6 1.2 M5 7.2 l5 -1.2 M4 41 v1.6" />
    </>
  );
}

/** The body of a T-shirt; each Arm takes a ShortSleeve of the same color. */
export function ShirtTorso({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M-5 -8 V8 H6 V-8Z" fill={palette.skin} />
      <Path
        d="M-6.5 -0.5 L-14 2 A7 7 0 0 0 -21 9 L-17 22 L-18.5 56 Q0 60 19 56 L17 22 L21 9 A7 7 0 0 0 14 2 L7.5 -0.5 C6 8 -4 8 -6.5 -0.5Z"
        fill={color}
      />
      <TextureLine d="M-10 50 q6 2 11 1" />
    </>
  );
}

/** Render it over a BareTorso and its arms. */
export function TankTop({ color }: { color: string }): ReactElement {
  return (
    <Path
      d="M-6 -0.5 L-10 1.2 C-7 10 -8 19 -13.5 26 Q-17 40 -17.5 56 Q0 60 18.5 56 L17 22 C10 18 8 10 11 1.2 L7 -0.5 C6 15 -5 15 -6 -0.5Z"
      fill={color}
    />
  );
}

/** Shoulders above a waterline at y = 13. */
export function SubmergedTorso(): ReactElement {
  return (
    <>
      <Path d="M-22 12 Q0 18 23 12 L0 4Z" fill={palette.skin} stroke="none" />
      <Path d="M-22 12.4 C-21 1 -8 3 -5 -2 V-8 H6 V-2 C9 3 22 1 23 12.4" fill={palette.skin} />
      <Path
        d="M-28 11 C-30 18 30 18 29 11 M-37 15 q5 5 18 6.5 M38 15 q-6 6 -26 7"
        stroke={palette.white}
      />
    </>
  );
}
