import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { createRange } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';
import { type Position, Positioned } from '../Positioned';
import { TextureLine } from './lines';

/** 44 wide, with the origin at the center of the base. */
export function Basket({
  clothesColor,
  ...position
}: Position & { clothesColor?: string }): ReactElement {
  return (
    <Positioned {...position}>
      {clothesColor !== undefined && (
        <>
          <Rect x={-17} y={-26} width={34} height={9} rx={4} fill={clothesColor} />
          <Rect x={-14} y={-32} width={28} height={6} rx={3} fill={palette.white} />
        </>
      )}
      <Path d="M-21 -18 L-18 -3 Q-17 0 -14 0 H14 Q17 0 18 -3 L21 -18Z" fill={palette.woodLight} />
      <TextureLine d="M-19 -11 H19 M-18 -5.5 H18 M-12 -17 l1 17 M-4 -17 V0 M4 -17 V0 M12 -17 l-1 17" />
      <Rect x={-22} y={-20} width={44} height={4} rx={2} fill={palette.wood} />
    </Positioned>
  );
}

interface LockerBankProps extends Position {
  columnCount: number;
  rowCount: number;
  doorWidth: number;
  doorHeight: number;
  keyColor: string;
}

/** The origin is the top left corner of the first door. */
export function LockerBank({
  columnCount,
  rowCount,
  doorWidth,
  doorHeight,
  keyColor,
  ...position
}: LockerBankProps): ReactElement {
  const width = columnCount * doorWidth;
  const height = rowCount * doorHeight;
  const doorOrigins = createRange(0, width, doorWidth).flatMap((x) =>
    createRange(0, height, doorHeight).map((y) => `M${x} ${y}`),
  );
  const repeatOnDoors = (relativePath: string): string =>
    doorOrigins.map((origin) => `${origin} ${relativePath}`).join(' ');

  return (
    <Positioned {...position}>
      <Rect x={-4} y={-4} width={width + 8} height={height + 10} fill={palette.woodDark} />
      <Path d={repeatOnDoors(`h${doorWidth} v${doorHeight} h${-doorWidth}Z`)} fill={palette.wood} />
      <G strokeWidth={THIN_LINE_WIDTH}>
        <Path d={repeatOnDoors(`m7 ${doorHeight / 2 - 9} h7 v10 h-7Z`)} fill={keyColor} />
        <Path d={repeatOnDoors(`m5 ${doorHeight / 2} h11 v7 h-11Z`)} fill={palette.stone} />
      </G>
    </Positioned>
  );
}
