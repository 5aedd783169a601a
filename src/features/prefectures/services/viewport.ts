import type { Size } from '@/shared/components';

import type { Point, Rect, Viewport } from '../types';
import { UNITS_PER_DEGREE } from './projection';

/** About 60 m per screen point; the outline has no finer detail. */
const MAX_SCALE = 4;

/** MAX_SCALE as a web map zoom level, at which the world is 256 × 2^zoom points wide. */
export const MAX_OUTLINE_ZOOM = Math.floor(Math.log2((360 * UNITS_PER_DEGREE * MAX_SCALE) / 256));

export function fitViewport(rect: Rect, size: Size): Viewport {
  return {
    x: rect.x + rect.width / 2,
    y: rect.y + rect.height / 2,
    scale: Math.min(size.width / rect.width, size.height / rect.height, MAX_SCALE),
  };
}

export function toMapPoint(screenPoint: Point, viewport: Viewport, size: Size): Point {
  'worklet';
  return {
    x: viewport.x + (screenPoint.x - size.width / 2) / viewport.scale,
    y: viewport.y + (screenPoint.y - size.height / 2) / viewport.scale,
  };
}

export function toScreenPoint(mapPoint: Point, viewport: Viewport, size: Size): Point {
  return {
    x: (mapPoint.x - viewport.x) * viewport.scale + size.width / 2,
    y: (mapPoint.y - viewport.y) * viewport.scale + size.height / 2,
  };
}

/** Multiplies the scale by `factor`, within its limits, and keeps `focalPoint` still on screen. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  size: Size,
  minScale: number,
): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(minScale, viewport.scale * factor));
  const before = toMapPoint(focalPoint, viewport, size);
  const after = toMapPoint(focalPoint, { ...viewport, scale }, size);
  return { x: viewport.x + before.x - after.x, y: viewport.y + before.y - after.y, scale };
}

/** Limits `viewport` so that it shows nothing outside the area that `overview` shows. */
export function clampViewport(viewport: Viewport, overview: Viewport, size: Size): Viewport {
  'worklet';
  if (viewport.scale <= overview.scale) return overview;
  const hiddenUnitsPerPoint = 1 / overview.scale - 1 / viewport.scale;
  const maxOffsetX = (size.width / 2) * hiddenUnitsPerPoint;
  const maxOffsetY = (size.height / 2) * hiddenUnitsPerPoint;
  return {
    x: Math.min(overview.x + maxOffsetX, Math.max(overview.x - maxOffsetX, viewport.x)),
    y: Math.min(overview.y + maxOffsetY, Math.max(overview.y - maxOffsetY, viewport.y)),
    scale: viewport.scale,
  };
}

type LayerTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Returns the transform under which a layer drawn for `source` appears as if drawn for `target`. */
export function getLayerTransform(source: Viewport, target: Viewport): LayerTransform {
  'worklet';
  return [
    { translateX: (source.x - target.x) * target.scale },
    { translateY: (source.y - target.y) * target.scale },
    { scale: target.scale / source.scale },
  ];
}

export function getUnionRect(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}
