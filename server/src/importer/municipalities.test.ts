import { boundariesSchema, createMunicipalityFinder } from './municipalities';
import { BEPPU, BEPPU_POSITION, buildTopology } from '../../test/fixtures';

function createFinder(firstProperties = {}) {
  const topology = buildTopology([firstProperties, { N03_004: '由布市', N03_007: '44213' }]);
  return createMunicipalityFinder(boundariesSchema.parse(topology));
}

it('returns the municipality that contains the position', () => {
  expect(createFinder()(BEPPU_POSITION)).toEqual(BEPPU);
});

it('returns the nearest municipality for a position off the coast', () => {
  expect(createFinder()({ lat: 33.25, lng: 131.29 })?.divisions).toEqual(['由布市']);
});

it('returns undefined more than 20 km from every boundary', () => {
  expect(createFinder()({ lat: 33.25, lng: 131.73 })).toBeUndefined();
});

it.each([
  [131.402, '由布市'],
  [131.45, '別府市'],
])('resolves a tagged neighbouring city at lng %f to %s', (lng, expectedCity) => {
  expect(createFinder()({ lat: 33.25, lng }, '由布市')?.divisions).toEqual([expectedCity]);
});

it.each([
  [{ N03_003: '玖珠郡', N03_004: '九重町' }, ['玖珠郡', '九重町']],
  [{ N03_003: '神戸市', N03_004: '北区' }, ['神戸市', '北区']],
  [{ N03_003: '八丈支庁', N03_004: '八丈町' }, ['八丈町']],
])('reads the divisions of %j', (properties, expectedDivisions) => {
  expect(createFinder(properties)(BEPPU_POSITION)?.divisions).toEqual(expectedDivisions);
});

it('assigns land without a municipality code to the nearest municipality', () => {
  const findMunicipality = createFinder({ N03_004: '所属未定地', N03_007: null });

  expect(findMunicipality(BEPPU_POSITION)?.divisions).toEqual(['由布市']);
});
