import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette, THIN_LINE_WIDTH } from '../palette';
import { type Position, Positioned } from '../Positioned';
import { Tube } from './lines';

/** Crosses out `children`, which fit in a radius of 22 around the origin. */
export function ProhibitionSign({
  children,
  ...position
}: PropsWithChildren<Position>): ReactElement {
  return (
    <Positioned {...position}>
      <Circle r={27} fill={palette.white} stroke="none" />
      {children}
      <G stroke={palette.prohibition}>
        <Circle r={27} strokeWidth={4} />
        <Path d="M-19 -19 L19 19" strokeWidth={3} />
      </G>
    </Positioned>
  );
}

export function Phone(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-10} y={-18} width={20} height={36} rx={4} fill={palette.ink} />
      <Rect x={-8} y={-14} width={16} height={26} rx={1} fill={palette.sky} stroke="none" />
      <Path d="M-2.5 15.2 h5" stroke={palette.white} />
    </Positioned>
  );
}

/** Two signs side by side, centered on the origin. */
export function NoPhotographySigns(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <ProhibitionSign x={-32} y={0}>
        <Phone x={0} y={0} />
      </ProhibitionSign>
      <ProhibitionSign x={32} y={0}>
        <Path
          d="M-14 -9 H-8 L-5 -14 H5 L8 -9 H14 Q17 -9 17 -6 V9 Q17 12 14 12 H-14 Q-17 12 -17 9 V-6 Q-17 -9 -14 -9Z"
          fill={palette.ink}
        />
        <Circle cy={1} r={7} fill={palette.waterDark} stroke={palette.white} strokeWidth={2} />
      </ProhibitionSign>
    </Positioned>
  );
}

/** A flexed arm with a heart tattoo, about 50 wide and centered on the origin. */
export function TattooSymbol(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M-25 1 C-16 -7 1 -7 8 4 L10 -11 C4 -8 -1 -12 1 -18 C3 -25 14 -25 17 -19 C22 -8 27 8 23 17 C14 25 -12 24 -25 20Z"
        fill={palette.skin}
      />
      <Path
        d="M-20 14 L3 5 m-4 -1 l4 1 l-2 3.5 M5 -12 l1 -4 M9 -11 l1 -4"
        strokeWidth={THIN_LINE_WIDTH}
      />
      <Path
        d="M-9 17 C-21 9 -14 -1 -9 5 C-4 -1 3 9 -9 17Z"
        fill={palette.rust}
        strokeWidth={THIN_LINE_WIDTH}
      />
    </Positioned>
  );
}

/** Stroke paths in a 24 × 24 box centered on the origin, so that no system font is involved. */
const GLYPH_PATHS = {
  男: 'M-7.5 -11 H7.5 V-1.5 H-7.5Z M-7.5 -6.2 H7.5 M0 -11 V-1.5 M-10 3 H9 Q9 9 7 11.5 L3.5 11 M-0.5 -1 Q-1 9 -10 11.5',
  女: 'M-11 -5 H11 M-1.5 -12 Q-3.5 -3 -7 3 Q3 6 9.5 11.5 M5.5 -5 Q4 9 -10 11.5',
  ゆ: 'M-8 -8 Q-10 0 -8.5 6 C-7 -8 10 -10 10 -1 C10 7 1 7 -2.5 2.5 M1 -12 C4 -2 3 8 -3 12',
  水: 'M0 -12 V10 Q0 12 -4 11 M-11 -4.5 H-4 Q-6 4 -11 8 M9 -7 L3 -1.5 M0.5 -6 Q4 4 11 8',
  '¥': 'M-7 -10 L0 0 L7 -10 M0 0 V11 M-6 0.5 H6 M-6 5.5 H6',
  '?': 'M-6 -6 C-6 -14 7 -14 7 -6 C7 -1 0 -1 0 5 M0 11 v0.2',
};

interface GlyphProps extends Position {
  character: keyof typeof GLYPH_PATHS;
  color?: string;
}

export function Glyph({ character, color = palette.ink, ...position }: GlyphProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d={GLYPH_PATHS[character]} stroke={color} strokeWidth={2.3} />
    </Positioned>
  );
}

/** 84 wide and 152 high, with the origin at the center of the threshold. `color` dyes the curtain. */
export function CurtainedDoorway({ character, color, ...position }: GlyphProps): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-42} y={-152} width={84} height={152} fill={palette.wood} />
      <Rect x={-36} y={-146} width={72} height={146} fill={palette.slate} />
      <Rect x={-36} y={-20} width={72} height={20} fill={palette.tatami} />
      <Tube d="M-44 -139 H44" color={palette.woodLight} width={2.5} />
      <Path
        d="M-36 -142 H36 L38 -66 H14 L12.5 -84 L11 -66 H-11 L-12.5 -84 L-14 -66 H-38Z"
        fill={color}
      />
      <Glyph character={character} x={0} y={-113} scale={1.6} color={palette.white} />
    </Positioned>
  );
}
