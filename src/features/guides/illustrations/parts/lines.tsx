import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { LINE_WIDTH, THIN_LINE_WIDTH } from '../palette';

/** A faint line for folds, grain and grout. */
export function TextureLine({ d }: { d: string }): ReactElement {
  return <Path d={d} fill="none" strokeWidth={THIN_LINE_WIDTH} strokeOpacity={0.35} />;
}

interface TubeProps {
  d: string;
  color: string;
  width: number;
}

/** An outlined band of constant width along `d`, such as a pipe, a hose or a branch. */
export function Tube({ d, color, width }: TubeProps): ReactElement {
  return (
    <>
      <Path d={d} strokeWidth={width + 2 * LINE_WIDTH} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </>
  );
}
