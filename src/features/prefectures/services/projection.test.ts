import { assert, double, property } from 'fast-check';

import { projectCoordinate, unprojectPoint } from './projection';

test('unprojectPoint inverts projectCoordinate', () => {
  assert(
    property(
      double({ min: -80, max: 80, noNaN: true }),
      double({ min: -180, max: 180, noNaN: true }),
      (lat, lng) => {
        expect(unprojectPoint(projectCoordinate({ lat, lng }))).toEqual({
          lat: expect.closeTo(lat, 8),
          lng: expect.closeTo(lng, 8),
        });
      },
    ),
  );
});
