import { assert, double, integer, property } from 'fast-check';

import { createPinIndex } from './createPinIndex';

const pins = Array.from({ length: 10_000 }, (_, index) => ({
  name: String(index),
  recordCount: 1,
  kind: 'onsen',
  lat: 31 + Math.floor(index / 100) * 0.12,
  lng: 130 + (index % 100) * 0.12,
}));
const pinIndex = createPinIndex(pins);

test('10,000 pins give at most 200 markers in any view', () => {
  assert(
    property(
      double({ min: 0.01, max: 30, noNaN: true }),
      integer({ min: 320, max: 1400 }),
      (span, widthPoints) => {
        const bounds = {
          west: 136 - span,
          east: 136 + span,
          south: 37 - span * 1.5,
          north: 37 + span * 1.5,
        };
        expect(pinIndex.listClusters(bounds, widthPoints).length).toBeLessThanOrEqual(200);
      },
    ),
  );
});

test.each([
  ['Japan', { west: 125, east: 147, south: 25, north: 47 }],
  ['the antimeridian', { west: 120, east: -160, south: 0, north: 60 }],
])('the clusters in a view across %s hold every pin once', (_name, bounds) => {
  const names = pinIndex
    .listClusters(bounds, 390)
    .flatMap((cluster) => cluster.listPins().map((pin) => pin.name));

  expect(names.sort()).toEqual(pins.map((pin) => pin.name).sort());
});
