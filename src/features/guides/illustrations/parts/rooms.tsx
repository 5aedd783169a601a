import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { createRange, SCENE_HEIGHT, SCENE_WIDTH } from '../geometry';
import { palette, THIN_LINE_WIDTH } from '../palette';

export function Background({ color }: { color: string }): ReactElement {
  return <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={color} stroke="none" />;
}

interface BandProps {
  y: number;
  color: string;
  height?: number;
}

/** A full-width stripe whose side outlines fall outside the scene. */
export function Band({ y, color, height = SCENE_HEIGHT }: BandProps): ReactElement {
  return <Rect x={-2} y={y} width={SCENE_WIDTH + 4} height={height} fill={color} />;
}

interface GridProps {
  x: number;
  y: number;
  width: number;
  height: number;
  cellWidth: number;
  cellHeight: number;
}

export function Grid({ x, y, width, height, cellWidth, cellHeight }: GridProps): ReactElement {
  const columns = createRange(x + cellWidth, x + width, cellWidth).map(
    (lineX) => `M${lineX} ${y} v${height}`,
  );
  const rows = createRange(y + cellHeight, y + height, cellHeight).map(
    (lineY) => `M${x} ${lineY} h${width}`,
  );
  return (
    <Path d={[...columns, ...rows].join(' ')} strokeWidth={THIN_LINE_WIDTH} strokeOpacity={0.14} />
  );
}

const FLOOR_Y = 172;
const WALL_AREA = { x: 0, y: 0, width: SCENE_WIDTH, height: FLOOR_Y };

function TiledFloor({ color }: { color: string }): ReactElement {
  const joints = createRange(0, SCENE_WIDTH + 1, 40).map(
    (x) => `M${x} ${FLOOR_Y} L${1.4 * x - 64} ${SCENE_HEIGHT}`,
  );
  return (
    <>
      <Band y={FLOOR_Y} color={color} />
      <Path
        d={`M0 186 H320 M0 204 H320 ${joints.join(' ')}`}
        strokeWidth={THIN_LINE_WIDTH}
        strokeOpacity={0.14}
      />
    </>
  );
}

export function PlasterRoom(): ReactElement {
  return (
    <>
      <Background color={palette.plaster} />
      <Band y={FLOOR_Y} color={palette.woodLight} />
      <Grid
        x={0}
        y={FLOOR_Y}
        width={SCENE_WIDTH}
        height={48}
        cellWidth={SCENE_WIDTH}
        cellHeight={16}
      />
    </>
  );
}

export function InnBathroom(): ReactElement {
  return (
    <>
      <Background color={palette.sage} />
      <Grid {...WALL_AREA} cellWidth={40} cellHeight={FLOOR_Y} />
      <Band y={-2} height={12} color={palette.wood} />
      <TiledFloor color={palette.stone} />
    </>
  );
}

export function TiledBathroom(): ReactElement {
  return (
    <>
      <Background color={palette.tile} />
      <Grid {...WALL_AREA} cellWidth={21.5} cellHeight={21.5} />
      <TiledFloor color={palette.tileDark} />
    </>
  );
}

export function FloorShadow({
  x,
  y,
  width,
}: {
  x: number;
  y: number;
  width: number;
}): ReactElement {
  return (
    <Ellipse
      cx={x}
      cy={y}
      rx={width / 2}
      ry={4.5}
      fill={palette.ink}
      fillOpacity={0.12}
      stroke="none"
    />
  );
}

/** A paper sliding door that reaches from the top edge to the floor. */
export function ShojiDoor({ x }: { x: number }): ReactElement {
  return (
    <>
      <Rect x={x} y={-2} width={68} height={FLOOR_Y + 2} fill={palette.wood} />
      <Rect x={x + 4} y={-2} width={60} height={144} fill={palette.white} />
      <Grid x={x + 4} y={-2} width={60} height={144} cellWidth={20} cellHeight={24} />
    </>
  );
}
