import { findExclusionReason } from './findExclusionReason';

it.each([
  [{ 'disused:amenity': 'public_bath' }, 'closed'],
  [{ abandoned: 'yes' }, 'closed'],
  [{ opening_hours: 'closed' }, 'closed'],
  [{ access: 'private' }, 'private'],
  [{ 'bath:type': 'foot_bath' }, 'foot or hand bath'],
  [{ 'bath:type': 'Footbath; hand bath' }, 'foot or hand bath'],
  [{ amenity: 'restaurant' }, 'not a bath'],
  [{ 'disused:amenity': 'school' }, undefined],
  [{ opening_hours: 'We off' }, undefined],
  [{ access: 'customers' }, undefined],
  [{ 'bath:type': 'onsen;foot_bath' }, undefined],
  [{ amenity: 'shower' }, undefined],
  [{ amenity: 'cafe', leisure: 'sauna' }, undefined],
])('returns for the tags %j the reason %s', (tags, expectedReason) => {
  expect(findExclusionReason({ amenity: 'public_bath', ...tags }, '月見湯')).toBe(expectedReason);
});

it.each([
  ['', 'unnamed'],
  ['露天風呂', 'generic name'],
  ['月見湯(廃業)', 'closed'],
  ['月見湯(跡)', 'closed'],
  ['旧月見湯', 'closed'],
  ['月見ホテル宿泊客専用大浴場', 'private'],
  ['月見の足湯', 'foot or hand bath'],
  ['月見の手湯', 'foot or hand bath'],
  ['Tsukimi Foot Bath', 'foot or hand bath'],
  ['月見温泉スタンド', 'not a bath'],
  ['城跡の湯', undefined],
  ['旧軽井沢の湯', undefined],
  ['女性専用サウナ月見', undefined],
  ['山手湯', undefined],
  ['足柄温泉', undefined],
  ['Higashiyu', undefined],
])('returns for the name "%s" the reason %s', (name, expectedReason) => {
  expect(findExclusionReason({ amenity: 'public_bath', name }, name)).toBe(expectedReason);
});
