import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palette, THIN_LINE_WIDTH } from '../palette';

const HAIR_PATHS = {
  bearded:
    'M-17 1 C-22 -9 -19 -19 -10 -20 C-3 -26 10 -24 17 -22 C20 -17 19 -11 17 -6 L14.5 -12.5 C8 -10 -1 -10 -7 -13 Q-10 -7 -11 1 C-12 -2 -16 -2 -17 1Z',
  bun: 'M-17 2 C-24 -12 -14 -23 1 -22.5 C14 -23 21 -14 17.5 -3 Q10 -7 7 -14 C3 -8 -5 -3 -11 0 C-13 -2 -16 -1 -17 2Z',
  bob: 'M-9 16 C-16 18 -22 15 -21.5 6 C-23 -14 -14 -23 1 -22.5 C14 -23 21 -14 18 -4 L14 -9 C8 -7 -2 -7 -8 -8 C-11 0 -11 8 -9 16Z',
  balding: 'M-17 1 C-21 -5 -19 -13 -13 -15 C-9 -12 -9 -5 -11 1 C-12 -2 -16 -2 -17 1Z',
};

const BEARD_PATH =
  'M-13.5 0 H-10.5 Q-9 9 -3 10.5 Q0 8.6 5.5 8.8 Q10 8.6 12 10 Q16 8 17 3 C16 13 10 18 2 18 Q-9 18 -13.5 8Z';

const CLOSED_EYE_PATHS = {
  relaxed: 'M-3.2 2 q2.7 2.8 5.4 0 M8.6 2 q2.5 2.8 5 0',
  happy: 'M-3.2 3 q2.7 -3.4 5.4 0 M8.6 3 q2.5 -3.4 5 0',
};

interface HeadProps {
  hairStyle: keyof typeof HAIR_PATHS;
  hairColor?: string;
  expression?: 'attentive' | keyof typeof CLOSED_EYE_PATHS;
  tiltDegrees?: number;
  /** Drawn over the hair, with the origin at the center of the face. */
  children?: ReactNode;
}

/** Like every figure part, faces right and has its origin at the base of the neck. */
export function Head({
  hairStyle,
  hairColor = palette.hairBlack,
  expression = 'attentive',
  tiltDegrees = 0,
  children,
}: HeadProps): ReactElement {
  return (
    <G transform={`rotate(${tiltDegrees} 0 -6) translate(0 -20) scale(0.95)`}>
      {hairStyle === 'bun' && <Circle cx={-14} cy={-21} r={8} fill={hairColor} />}
      {hairStyle === 'bob' && <Path d="M17 -8 C21 2 23 16 12 16 H8Z" fill={hairColor} />}
      <Path
        d="M-16 -4 C-16 -26 17 -26 17 -3 C18.5 10 12 18 2 18 C-8 18 -16 11 -16 -4Z"
        fill={palette.skin}
      />
      <Path d="M-12 0 C-18 -5 -22 6 -13.5 8" fill={palette.skin} />
      {hairStyle === 'bearded' ? (
        <Path d={BEARD_PATH} fill={hairColor} fillOpacity={0.35} stroke="none" />
      ) : (
        <G fill={palette.peach} stroke="none">
          <Ellipse cx={-4.5} cy={8} rx={3.4} ry={2.2} />
          <Circle cx={13} cy={7.6} r={1.9} />
        </G>
      )}
      <Path d={HAIR_PATHS[hairStyle]} fill={hairColor} />
      {expression === 'attentive' ? (
        <Path d="M-0.3 1.6 v1.2 M11 1.6 v1.2" strokeWidth={2.7} />
      ) : (
        <Path d={CLOSED_EYE_PATHS[expression]} strokeWidth={1.3} />
      )}
      <G strokeWidth={THIN_LINE_WIDTH}>
        <Path d="M-3 -3 q2.5 -1.4 5 -0.5 M9 -3.5 q2.2 -0.9 4.4 0.5 M6.2 4.4 q2.4 2.4 0 3.4" />
        <Path d="M1.6 11.2 q3.6 3.2 7.2 0" strokeWidth={1.2} />
        {hairStyle === 'balding' && (
          <Path d="M-1 -11.5 q6 -1.5 11 0 M0 -8.5 q5 -1.2 9 0" strokeOpacity={0.4} />
        )}
      </G>
      {children}
    </G>
  );
}

/** A folded towel; render it as a child of Head. */
export function HeadTowel(): ReactElement {
  return (
    <>
      <Path
        d="M-13 -15 L-15 -22 Q1 -32 16 -22 Q18 -18 14 -15 Q1 -22 -13 -15Z"
        fill={palette.white}
      />
      <Path d="M9.5 -24.4 L8.2 -18.8" stroke={palette.waterDark} />
      <Path d="M-14 -18.5 Q-3 -24.5 5 -22.5" strokeWidth={THIN_LINE_WIDTH} />
    </>
  );
}
