import type { Coordinate } from '../../../src/lib/geo';
import { createNearSearch } from '../search/createNearSearch';

const RESORT_RADIUS_KM = 1.5;

/**
 * Well-known resorts that are not municipalities. Travellers search for Kinosaki, but its baths
 * have names such as 一の湯 and an address in 豊岡市. Model-written; positions are approximate.
 */
const RESORTS = [
  { name: '定山渓', reading: 'じょうざんけい', lat: 42.966, lng: 141.165 },
  { name: '湯の川', reading: 'ゆのかわ', lat: 41.778, lng: 140.785 },
  { name: '層雲峡', reading: 'そううんきょう', lat: 43.724, lng: 142.948 },
  { name: '川湯', reading: 'かわゆ', lat: 43.637, lng: 144.436 },
  { name: '浅虫', reading: 'あさむし', lat: 40.891, lng: 140.862 },
  { name: '鳴子', reading: 'なるこ', lat: 38.743, lng: 140.717 },
  { name: '秋保', reading: 'あきう', lat: 38.226, lng: 140.724 },
  { name: '遠刈田', reading: 'とおがった', lat: 38.124, lng: 140.577 },
  { name: '乳頭', reading: 'にゅうとう', lat: 39.801, lng: 140.795 },
  { name: '蔵王', reading: 'ざおう', lat: 38.167, lng: 140.396 },
  { name: '銀山', reading: 'ぎんざん', lat: 38.57, lng: 140.531 },
  { name: '飯坂', reading: 'いいざか', lat: 37.833, lng: 140.452 },
  { name: '鬼怒川', reading: 'きぬがわ', lat: 36.828, lng: 139.718 },
  { name: '伊香保', reading: 'いかほ', lat: 36.498, lng: 138.917 },
  { name: '四万', reading: 'しま', lat: 36.685, lng: 138.775 },
  { name: '渋', reading: 'しぶ', lat: 36.734, lng: 138.432 },
  { name: '湯田中', reading: 'ゆだなか', lat: 36.742, lng: 138.417 },
  { name: '別所', reading: 'べっしょ', lat: 36.351, lng: 138.158 },
  { name: '白骨', reading: 'しらほね', lat: 36.152, lng: 137.628 },
  { name: '平湯', reading: 'ひらゆ', lat: 36.192, lng: 137.553 },
  { name: '修善寺', reading: 'しゅぜんじ', lat: 34.971, lng: 138.928 },
  { name: '宇奈月', reading: 'うなづき', lat: 36.816, lng: 137.583 },
  { name: '和倉', reading: 'わくら', lat: 37.088, lng: 136.917 },
  { name: '山代', reading: 'やましろ', lat: 36.289, lng: 136.362 },
  { name: '山中', reading: 'やまなか', lat: 36.247, lng: 136.373 },
  { name: '片山津', reading: 'かたやまづ', lat: 36.346, lng: 136.368 },
  { name: '有馬', reading: 'ありま', lat: 34.797, lng: 135.248 },
  { name: '城崎', reading: 'きのさき', lat: 35.626, lng: 134.809 },
  { name: '湯村', reading: 'ゆむら', lat: 35.556, lng: 134.488 },
  { name: '湯の峰', reading: 'ゆのみね', lat: 33.829, lng: 135.758 },
  { name: '皆生', reading: 'かいけ', lat: 35.456, lng: 133.362 },
  { name: '玉造', reading: 'たまつくり', lat: 35.417, lng: 133.009 },
  { name: '温泉津', reading: 'ゆのつ', lat: 35.096, lng: 132.348 },
  { name: '湯原', reading: 'ゆばら', lat: 35.202, lng: 133.732 },
  { name: '道後', reading: 'どうご', lat: 33.852, lng: 132.786 },
  { name: '小浜', reading: 'おばま', lat: 32.727, lng: 130.207 },
  { name: '黒川', reading: 'くろかわ', lat: 33.078, lng: 131.142 },
  { name: '杖立', reading: 'つえたて', lat: 33.183, lng: 131.034 },
  { name: '鉄輪', reading: 'かんなわ', lat: 33.316, lng: 131.477 },
  { name: '明礬', reading: 'みょうばん', lat: 33.319, lng: 131.453 },
  { name: '由布院', reading: 'ゆふいん', lat: 33.265, lng: 131.36 },
  { name: '湯布院', reading: 'ゆふいん', lat: 33.265, lng: 131.36 },
  { name: '長湯', reading: 'ながゆ', lat: 33.069, lng: 131.38 },
];

const findResortsNear = createNearSearch(RESORTS);

/** Returns the name and the reading of each resort that contains `position`. */
export function findResortNames(position: Coordinate): string[] {
  return findResortsNear(position, RESORT_RADIUS_KM).flatMap(({ name, reading }) => [
    name,
    reading,
  ]);
}
