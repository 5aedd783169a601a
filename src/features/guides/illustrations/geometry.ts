export type Point = readonly [x: number, y: number];

export const SCENE_WIDTH = 320;
export const SCENE_HEIGHT = 220;

/** Clockwise angle from the positive x axis, as SVG's rotate() takes it. */
export function getAngleDegrees([startX, startY]: Point, [endX, endY]: Point): number {
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

/** Path of a tapered limb segment: rounded at `end`, and open at `start` so that no seam is stroked. */
export function buildSegmentPath(
  [startX, startY]: Point,
  [endX, endY]: Point,
  startRadius: number,
  endRadius: number,
): string {
  const length = Math.hypot(endX - startX, endY - startY);
  const normalX = (endY - startY) / length;
  const normalY = (startX - endX) / length;
  const offsetPoint = (x: number, y: number, distance: number): string =>
    `${(x + normalX * distance).toFixed(2)} ${(y + normalY * distance).toFixed(2)}`;

  return [
    `M${offsetPoint(startX, startY, startRadius)}`,
    `L${offsetPoint(endX, endY, endRadius)}`,
    `A${endRadius} ${endRadius} 0 0 1 ${offsetPoint(endX, endY, -endRadius)}`,
    `L${offsetPoint(startX, startY, -startRadius)}`,
  ].join(' ');
}

/** Values from `start` (inclusive) to `end` (exclusive), `step` apart. */
export function createRange(start: number, end: number, step: number): number[] {
  const length = Math.ceil((end - start) / step);
  return Array.from({ length }, (_, index) => start + index * step);
}
