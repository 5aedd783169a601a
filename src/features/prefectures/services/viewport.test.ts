import { clampViewport, toMapPoint, zoomViewport } from './viewport';

const size = { width: 400, height: 600 };
const overview = { x: 1000, y: 1000, scale: 0.1 };
const focalPoint = { x: 30, y: 500 };

test('zooming keeps the map point under the focal point', () => {
  const zoomed = zoomViewport(overview, 4, focalPoint, size, overview.scale);

  expect(toMapPoint(focalPoint, zoomed, size)).toEqual(toMapPoint(focalPoint, overview, size));
});

test('zooming out stops at the minimum scale', () => {
  expect(zoomViewport(overview, 0.5, focalPoint, size, overview.scale)).toEqual(overview);
});

test('panning stops at the edge of the overview', () => {
  const clamped = clampViewport({ x: -9999, y: -9999, scale: 0.4 }, overview, size);

  expect(toMapPoint({ x: 0, y: 0 }, clamped, size)).toEqual(
    toMapPoint({ x: 0, y: 0 }, overview, size),
  );
});
