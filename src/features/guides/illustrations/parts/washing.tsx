import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palette, THIN_LINE_WIDTH } from '../palette';
import { type Position, Positioned } from '../Positioned';
import { TextureLine, Tube } from './lines';
import { Grid } from './rooms';

const MATERIAL_COLORS = { wood: palette.wood, plastic: palette.yellow };

interface WashingItemProps extends Position {
  material: keyof typeof MATERIAL_COLORS;
}

/** 18 high, with the origin at the center of the base. */
export function Bucket({ material, ...position }: WashingItemProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-16 -17 L-13 -1 Q0 3 13 -1 L16 -17Z" fill={MATERIAL_COLORS[material]} />
      {material === 'wood' && (
        <>
          <TextureLine d="M-8 -14 l1 14 M0 -13 V1 M8 -14 l-1 14" />
          <Path d="M-14 -6.5 Q0 -2.5 14 -6.5" strokeWidth={THIN_LINE_WIDTH} />
        </>
      )}
      <Ellipse cy={-17} rx={16} ry={4} fill={palette.water} />
    </Positioned>
  );
}

/** 27 high, with the origin at the center of the base. */
export function Stool({ material, ...position }: WashingItemProps): ReactElement {
  return (
    <Positioned {...position}>
      {material === 'wood' ? (
        <G fill={palette.woodDark}>
          <Path d="M-16 -22 L-20 0 H-13 L-11 -10 H11 L13 0 H20 L16 -22Z" />
          <Rect x={-22} y={-27} width={44} height={6} rx={2} />
        </G>
      ) : (
        <Path
          d="M-22 0 L-19 -22 Q-18 -27 -13 -27 H13 Q18 -27 19 -22 L22 0 H13 C12 -19 -12 -19 -13 0Z"
          fill={palette.leafDark}
        />
      )}
    </Positioned>
  );
}

/** A mirror, two taps and a ledge with bottles. The origin is where the ledge meets the floor. */
export function WashStation(position: Position): ReactElement {
  return (
    <Positioned {...position}>
      <Rect x={-27} y={-130} width={54} height={62} rx={5} fill={palette.sky} />
      <Path d="M-17 -104 l16 -16 M-15 -95 l10 -10" stroke={palette.white} strokeWidth={2.5} />
      <Tube d="M-15 -54 H15 M0 -54 V-43" color={palette.stone} width={4.5} />
      <Circle cx={-16} cy={-54} r={5.5} fill={palette.rust} />
      <Circle cx={16} cy={-54} r={5.5} fill={palette.indigo} />
      <Rect x={-48} y={-20} width={104} height={20} rx={2} fill={palette.stoneDark} />
      <Path d="M32 -38 v-6 h-5 M46 -38 v-6 h-5" />
      <Rect x={27} y={-39} width={10} height={19} rx={3} fill={palette.white} />
      <Rect x={41} y={-39} width={10} height={19} rx={3} fill={palette.peach} />
    </Positioned>
  );
}

/** A half-open sliding door with the changing room behind it. The origin is its bottom left corner. */
export function ChangingRoomDoor({
  frameColor,
  ...position
}: Position & { frameColor: string }): ReactElement {
  return (
    <Positioned {...position}>
      <Rect y={-156} width={120} height={156} fill={frameColor} />
      <Rect x={6} y={-150} width={48} height={112} fill={palette.white} />
      <Grid x={6} y={-150} width={48} height={112} cellWidth={16} cellHeight={28} />
      <Rect x={60} y={-150} width={54} height={150} fill={palette.plaster} />
      <Rect x={60} y={-26} width={54} height={26} fill={palette.woodLight} />
    </Positioned>
  );
}

export function BathMat({ color, ...position }: Position & { color: string }): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-40 -9 H40 L50 9 H-44Z" fill={color} />
      <Path d="M-36 -4 H37 M-38 4 H42" stroke={palette.white} strokeWidth={THIN_LINE_WIDTH} />
    </Positioned>
  );
}
