import { assert, integer, property } from 'fast-check';

import { formatCoordinate, parseCoordinateInput } from './coordinateInput';

test.each([
  '33.2775, 131.5060',
  '33.2775,131.506',
  ' 33.2775 131.506 ',
  '(33.2775, 131.506)',
  '３３．２７７５、１３１．５０６',
  '33,2775, 131,506',
  '33.2775° N, 131.5060° E',
  'N33.2775 E131.506',
  '33。2775、131。506',
  '33°16’39”N 131°30’21.6”E',
  '北緯33度16分39秒 東経131度30分21.6秒',
  `33°16'39.0"N 131°30'21.6"E`,
])('reads %j', (text) => {
  expect(parseCoordinateInput(text)).toEqual({
    lat: expect.closeTo(33.2775, 5),
    lng: expect.closeTo(131.506, 5),
  });
});

test('reads S and W as negative', () => {
  expect(parseCoordinateInput('33.5 S, 70.5 W')).toEqual({ lat: -33.5, lng: -70.5 });
});

test.each(['', '33.2775', '33,27', '131.506, 33.2775', '33, 181', 'Beppu', "33°75'N 131°30'E"])(
  'rejects %j',
  (text) => {
    expect(parseCoordinateInput(text)).toBeNull();
  },
);

test('parsing a formatted coordinate returns that coordinate', () => {
  assert(
    property(
      integer({ min: -90e5, max: 90e5 }),
      integer({ min: -180e5, max: 180e5 }),
      (latUnits, lngUnits) => {
        const coordinate = { lat: latUnits / 1e5, lng: lngUnits / 1e5 };
        expect(parseCoordinateInput(formatCoordinate(coordinate))).toEqual(coordinate);
      },
    ),
  );
});
