import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { buildSegmentPath, getAngleDegrees, type Point } from '../geometry';
import { LINE_WIDTH, palette } from '../palette';
import { Positioned } from '../Positioned';

/** Joint positions that every torso is drawn around. "near" is the side closer to the viewer. */
const SHOULDERS = { near: [-14, 9], far: [14, 9] } as const;

const SHOULDER_RADIUS = 6;
const ELBOW_RADIUS = 4.7;
const WRIST_RADIUS = 3.1;

/** Hands extend along the positive x axis from the wrist. */
const HAND_PATHS = {
  open: {
    outline:
      'M-1 -3.1 C2 -3.6 3 -7.4 5.6 -7.8 C7.6 -7.6 6 -4.6 5 -3.4 C9 -3.8 12.5 -3.4 12.5 -0.4 C12.5 3.6 7 4.8 3 4 L-1 3.1',
    fingers: 'M8.6 -1.1 H12.6 M8.2 1.5 H12',
  },
  closed: {
    outline: 'M-1 -3.1 C2 -5.4 8 -5.8 9 -2.6 C10.2 1 9 4.6 5.4 4.6 Q2 4.6 -1 3.1',
    fingers: 'M6.2 -1.6 H9.4 M6.2 1.3 H9.4',
  },
  pointing: {
    outline:
      'M-1 -3.1 Q2 -5 6 -4.4 H14 C15.8 -4.2 15.8 -2 14 -1.9 H8.6 C9.6 2 8.4 4.6 5 4.6 Q2 4.6 -1 3.1',
    fingers: 'M5.6 -1.2 H9 M5.6 1.6 H9',
  },
};

export interface ArmProps {
  side: keyof typeof SHOULDERS;
  elbow: Point;
  wrist: Point;
  hand?: keyof typeof HAND_PATHS;
  isThumbFlipped?: boolean;
  /** Drawn over the upper arm, with the origin at the shoulder and the x axis toward the elbow. */
  children?: ReactNode;
}

export function Arm({
  side,
  elbow,
  wrist,
  hand = 'open',
  isThumbFlipped = false,
  children,
}: ArmProps): ReactElement {
  const shoulder = SHOULDERS[side];
  const handTransform = `translate(${wrist.join(' ')}) rotate(${getAngleDegrees(elbow, wrist)}) scale(1 ${isThumbFlipped ? -1 : 1})`;
  const silhouette = (
    <>
      <Path d={buildSegmentPath(shoulder, elbow, SHOULDER_RADIUS, ELBOW_RADIUS)} />
      <Path d={buildSegmentPath(elbow, wrist, ELBOW_RADIUS, WRIST_RADIUS)} />
      <Path d={HAND_PATHS[hand].outline} transform={handTransform} />
    </>
  );

  // The fill pass covers the inner half of the stroke pass, which leaves one outline around the union.
  return (
    <>
      <G strokeWidth={2 * LINE_WIDTH} strokeLinecap="butt">
        {silhouette}
      </G>
      <G fill={palette.skin} stroke="none">
        <Circle cx={shoulder[0]} cy={shoulder[1]} r={SHOULDER_RADIUS} />
        {silhouette}
      </G>
      <Path d={HAND_PATHS[hand].fingers} transform={handTransform} strokeWidth={0.7} />
      <Positioned
        x={shoulder[0]}
        y={shoulder[1]}
        rotationDegrees={getAngleDegrees(shoulder, elbow)}
      >
        {children}
      </Positioned>
    </>
  );
}

/** Render it as a child of Arm. */
export function ShortSleeve({ color }: { color: string }): ReactElement {
  return (
    <>
      <Circle r={6.4} fill={color} stroke="none" />
      <Path d="M0 -7 L16 -7.6 V7.6 L0 7" fill={color} />
    </>
  );
}

/** A rose with leaves above an armband; render it as a child of Arm. */
export function ArmTattoo(): ReactElement {
  return (
    <G strokeWidth={0.7}>
      <Path
        d="M4 0 Q-1 1 -2 -3 Q3 -4 4 0Z M10 0 Q13 -5 16 -3 Q15 1 10 0Z M10 0 Q16 0 16 4 Q11 4 10 0Z"
        fill={palette.leafDark}
      />
      <Circle cx={6.5} r={4.2} fill={palette.rust} />
      <Path d="M6.5 0 a1 1 0 0 1 1.6 1 a2.2 2.2 0 1 1 0.4 -2.6" />
      <Path
        d="M19 -4.5 l2 1.5 l-2 1.5 l2 1.5 l-2 1.5 l2 1.5 l-2 1.5"
        stroke={palette.indigo}
        strokeWidth={1.4}
      />
    </G>
  );
}
