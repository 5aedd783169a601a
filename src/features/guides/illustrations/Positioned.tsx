import type { PropsWithChildren, ReactElement } from 'react';
import { G } from 'react-native-svg';

export interface Position {
  x: number;
  y: number;
  scale?: number;
  rotationDegrees?: number;
  isMirrored?: boolean;
}

/** Moves the origin of `children` to (x, y), then rotates, scales and mirrors around it. */
export function Positioned({
  x,
  y,
  scale = 1,
  rotationDegrees = 0,
  isMirrored = false,
  children,
}: PropsWithChildren<Position>): ReactElement {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scaleX} ${scale})`}>
      {children}
    </G>
  );
}
