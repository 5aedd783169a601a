import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { type Point } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { Positioned } from '../Positioned';
import { Arm } from './Arm';

const SKIRTS = {
  standing: {
    outline: 'M-16 42 C-20 62 -17 96 -16 121 Q0 124 17 120 C18 96 20 62 16.5 42Z',
    fold: 'M10 48 Q12 86 8 121',
    motifs: [
      [-8, 60],
      [4, 72],
      [-9, 85],
      [3, 98],
      [-8, 111],
    ],
  },
  kneeling: {
    outline:
      'M-16 42 C-22 54 -23 66 -17 72 Q-19 80 -12 80 H36 C47 80 47 64 37 60 Q26 55 17 52 L16.5 42Z',
    fold: 'M-17 72 Q6 74 28 70',
    motifs: [
      [-10, 60],
      [6, 64],
      [21, 62],
      [36, 70],
    ],
  },
} as const;

const CHEST_MOTIF: Point = [11, 26];

function Motifs({ points }: { points: readonly Point[] }): ReactElement {
  const path = points
    .map(([x, y]) => `M${x - 2.6} ${y} h5.2 M${x - 1.3} ${y - 2.3} l2.6 4.6 m0 -4.6 l-2.6 4.6`)
    .join(' ');
  return <Path d={path} stroke={palette.white} strokeWidth={THIN_LINE_WIDTH} />;
}

interface YukataProps {
  /** The floor is at y = 130 when standing and y = 80 when kneeling. */
  posture: keyof typeof SKIRTS;
  color: string;
  sashColor: string;
  /** Set it on a mirrored figure: the collar must always close with the wearer's left side on top. */
  isCollarMirrored?: boolean;
}

export function Yukata({
  posture,
  color,
  sashColor,
  isCollarMirrored = false,
}: YukataProps): ReactElement {
  const skirt = SKIRTS[posture];
  const feetPath =
    posture === 'standing'
      ? 'M4 118 Q1 129 6 129 H18 Q22 127 17 125 Q12 123 12 118Z M-12 118 Q-15 130 -10 130 H2 Q6 128 1 126 Q-4 124 -4 118Z'
      : 'M-14 71 Q-22 69 -25 74 L-31 77.5 Q-32 80 -29 80 H-12Z';
  return (
    <>
      <Path d={feetPath} fill={palette.skin} />
      <Path d={skirt.outline} fill={color} />
      <Path d={skirt.fold} strokeWidth={THIN_LINE_WIDTH} />
      <Path
        d="M-7 -1 L-15 2.5 Q-20 5 -20 11 L-16 44 H16.5 L20 11 Q20 5 15 2.5 L8 -1Z"
        fill={color}
      />
      <Path d="M-5 -8 V2 L0.5 13 L6 2 V-8Z" fill={palette.skin} />
      <Positioned x={0.5} y={0} isMirrored={isCollarMirrored}>
        <G fill={palette.white} strokeWidth={1.2}>
          <Path d="M-5.5 -2.5 L-9.5 0 Q-7 10 -1 17 L2 12 Q-4 5 -5.5 -2.5Z" />
          <Path d="M5.5 -2.5 L9.5 0 Q5 18 -8 37 H-13 Q2 14 5.5 -2.5Z" />
        </G>
      </Positioned>
      <Motifs points={[CHEST_MOTIF, ...skirt.motifs]} />
      <Path d="M-17 35 Q0 37.5 17.5 35 V46 Q0 48.5 -17 46Z" fill={sashColor} />
    </>
  );
}

const ARM_POSES = {
  nearAtWaist: {
    arm: { side: 'near', elbow: [-18, 34], wrist: [2, 39] },
    sleeve:
      'M-13 1.8 Q-21 4 -23 13 C-26 26 -28 40 -25 50 Q-22 59 -8 57 L-4 32 L-10 28 Q-6 16 -7.5 6',
    motifs: [
      [-17, 19],
      [-16, 44],
    ],
  },
  farAtWaist: {
    arm: { side: 'far', elbow: [21, 33], wrist: [40, 29] },
    sleeve: 'M13 1.8 Q20 4 22 11 L26 25 L35 23.5 L37 48 Q36 55 27 54 Q13 52 10 40 L7 10',
    motifs: [[28, 42]],
  },
  farRaised: {
    arm: { side: 'far', elbow: [31, 27], wrist: [37, 6] },
    sleeve: 'M13 1.8 Q19 3 23 9 L28 15 L30 11 L42 15 C43 28 42 42 35 46 Q22 48 10 32 L7 10',
    motifs: [[32, 32]],
  },
  farExtended: {
    arm: { side: 'far', elbow: [35, 20], wrist: [54, 7] },
    sleeve: 'M13 1.8 Q20 3 33 11 L44 5 Q50 24 48 40 Q46 47 37 45 Q20 41 10 30 L7 10',
    motifs: [
      [26, 20],
      [39, 33],
    ],
  },
} as const;

interface YukataArmProps {
  pose: keyof typeof ARM_POSES;
  color: string;
}

/** Render a far arm before the Yukata and a near arm after it. */
export function YukataArm({ pose, color }: YukataArmProps): ReactElement {
  const { arm, sleeve, motifs } = ARM_POSES[pose];
  return (
    <>
      <Arm {...arm} />
      <Path d={sleeve} fill={color} />
      <Motifs points={motifs} />
    </>
  );
}
