import { findTaggedKind, inferKindFromName } from './kind';

const POSITION_OUTSIDE_RESORTS = { lat: 35, lng: 135 };

it.each([
  ['onsen', 'onsen'],
  ['Hot Spring', 'onsen'],
  ['sento;onsen', 'onsen'],
  ['Sentō', 'sento'],
  ['super_sento', 'sento'],
  ['スーパー銭湯', 'sento'],
  ['thermal', undefined],
])('reads bath:type=%s as %s', (bathType, expectedKind) => {
  expect(findTaggedKind({ 'bath:type': bathType })).toBe(expectedKind);
});

it.each([
  ['月見温泉', ['別府市'], 'onsen', 44],
  ['月見温泉', ['大阪市', '西成区'], 'sento', 27],
  ['月見温泉', ['京都市', '北区'], 'sento', 26],
  ['月見温泉', ['豊能郡', '能勢町'], 'onsen', 27],
  ['月見天然温泉', ['大阪市', '西成区'], 'onsen', 27],
  ['光明石温泉 月見の湯', ['別府市'], 'sento', 44],
  ['スーパー銭湯 月見の湯', ['別府市'], 'sento', 44],
  ['共同浴場 月見湯', ['福島市'], 'onsen', 7],
  ['月見湯', ['福島市'], 'sento', 7],
  ['松の湯', ['福島市'], 'sento', 7],
  ['月見湯', ['玖珠郡', '九重町'], 'onsen', 44],
  ['月見の湯', ['福島市'], 'onsen', 7],
  ['月見の湯', ['台東区'], 'sento', 13],
])('infers that %s in %j is %s', (name, divisions, expectedKind, prefectureCode) => {
  const municipality = { prefectureCode, prefectureName: '', divisions };

  expect(inferKindFromName(name, municipality, POSITION_OUTSIDE_RESORTS)).toBe(expectedKind);
});

it.each(['月見湯', '月見温泉'])('infers that %s in the Arima resort is onsen', (name) => {
  const kobe = { prefectureCode: 28, prefectureName: '兵庫県', divisions: ['神戸市', '北区'] };

  expect(inferKindFromName(name, kobe, { lat: 34.797, lng: 135.248 })).toBe('onsen');
});
