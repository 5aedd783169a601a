import fc from 'fast-check';

import { buildPlaces } from './buildPlaces';
import type { OsmElement } from './overpass';
import { selectBaths } from './selectBaths';
import { BEPPU, getPositionNorthOfBeppu } from '../../test/fixtures';

function buildElement(id: number, name: string, distanceM = 0, tags = {}): OsmElement {
  return {
    placeRef: `osm:node/${id}`,
    position: getPositionNorthOfBeppu(distanceM),
    tags: { amenity: 'public_bath', name, ...tags },
  };
}

function convertElements(elements: OsmElement[]) {
  return buildPlaces(selectBaths(elements, () => BEPPU).baths, new Set());
}

it.each([
  ['月見の湯', '月見の湯', 150],
  ['青葉温泉;月見の湯', '青葉温泉月見乃湯', 150],
  ['青葉温泉;月見の湯', '月見の湯', 40],
  ['青葉温泉;月見の湯', '町営浴場;月見の湯', 40],
  ['月見の湯(男湯)', '月見の湯(女湯)', 40],
])('merges %s and %s at %i m', (firstName, secondName, distanceM) => {
  const elements = [buildElement(1, firstName), buildElement(2, secondName, distanceM)];

  expect(convertElements(elements)).toHaveLength(1);
});

it.each([
  ['月見の湯', '月見の湯', 250],
  ['青葉温泉;月見の湯', '月見の湯', 100],
  ['青葉温泉;月見の湯', '青葉温泉;花見の湯', 10],
  ['総湯', '古総湯', 10],
  ['月見荘;露天風呂', '花見荘;露天風呂', 10],
])('keeps %s and %s at %i m apart', (firstName, secondName, distanceM) => {
  const elements = [buildElement(1, firstName), buildElement(2, secondName, distanceM)];

  expect(convertElements(elements)).toHaveLength(2);
});

it('does not merge two baths through an element named after their resort', () => {
  const names = ['青葉温泉', '青葉温泉;月見の湯', '青葉温泉;花見の湯'];

  expect(convertElements(names.map((name, index) => buildElement(index, name)))).toHaveLength(2);
});

it('combines the information of duplicates', () => {
  const places = convertElements([
    buildElement(1, '月見の湯', 0, { 'name:en': 'Tsukimi no Yu', 'bath:type': 'sento' }),
    buildElement(2, '青葉温泉;月見の湯', 10, { 'addr:quarter': '元町' }),
  ]);

  expect(places).toMatchObject([
    {
      name: '青葉温泉 月見の湯',
      englishName: 'Tsukimi no Yu',
      address: '大分県別府市元町',
      kind: 'sento',
    },
  ]);
});

it('omits an englishName that equals name', () => {
  expect(convertElements([buildElement(1, 'Tsukimi Spa')])[0].englishName).toBeUndefined();
});

it('adds the resort to alternateNames', () => {
  const element = { ...buildElement(1, '月見の湯'), position: { lat: 33.316, lng: 131.478 } };

  expect(convertElements([element])[0].alternateNames).toEqual(['鉄輪', 'かんなわ']);
});

it('puts the best documented place first', () => {
  const places = convertElements([
    buildElement(1, '月見の湯'),
    buildElement(2, '花見の湯', 0, { opening_hours: '10:00-22:00' }),
  ]);

  expect(places.map((place) => place.name)).toEqual(['花見の湯', '月見の湯']);
});

it('returns the same places for any order of the elements', () => {
  const elements = [
    buildElement(9, '月見の湯'),
    buildElement(10, '月見乃湯', 20),
    buildElement(11, '花見の湯'),
    buildElement(12, '雪見の湯'),
  ];

  fc.assert(
    fc.property(fc.shuffledSubarray(elements, { minLength: elements.length }), (shuffled) => {
      expect(convertElements(shuffled)).toEqual(convertElements(elements));
    }),
    { seed: 1010, numRuns: 20 },
  );
});
