import { findResortNames } from './findResortNames';
import type { Municipality } from './municipalities';
import type { OsmTags } from './overpass';
import type { FacilityKind } from '../../../src/lib/facilityKind';
import type { Coordinate } from '../../../src/lib/geo';
import { normalizeSearchText } from '../../../src/shared/utils/normalizeSearchText';

// "thermal" is in neither list: mappers in Japan put it on both kinds.
const ONSEN_TYPES = ['onsen', 'hotspring', 'hotsprings', '温泉', '天然温泉'];
const SENTO_TYPES = ['sento', 'sentou', 'supersento', '銭湯', 'すーぱー銭湯', '沸かし湯'];

const ARTIFICIAL_SPRING_PATTERN = /人工温泉|トロン|光明石|余熱/;
const NATURAL_SPRING_PATTERN = /天然.*泉|源泉|[掛か]け?流し/;
const SHORT_ONSEN_NAME_PATTERN = /^\S{1,5}温泉$/;
const ONSEN_PATTERN = /温泉|おんせん|鉱泉|onsen|hot spring/i;
const SENTO_PATTERN = /銭湯|サウナ|健康ランド|岩盤浴|sento|sauna/i;
const RESORT_PATTERN =
  /湯元|(^| )元湯|外湯|総湯|湯治|共同[浴湯]|[露野]天|むし湯|砂むし|家族(湯|風呂)|旅館|荘|の宿|道の駅|高原/;
const TRADITIONAL_SENTO_PATTERN =
  /(?<![の乃之ノ])湯$|^(松|竹|梅|鶴|亀|玉|富士|千代)[の乃之ノ]湯$|(?<!大)浴場$/;

const OSAKA_PREFECTURE_CODE = 27;
/** With the cities of Osaka Prefecture: where ordinary bathhouses are named "… 温泉". */
const ONSEN_NAMING_CITIES = ['京都市', '神戸市', '尼崎市', '西宮市', '伊丹市', '名古屋市'];
/** Saitama, Chiba, Tokyo, Kanagawa, Aichi and Osaka. */
const METROPOLITAN_PREFECTURE_CODES = [11, 12, 13, 14, 23, 27];

/** Returns the values of `bath:type` without case or separators: "Hot_Spring" is "hotspring". */
export function readBathTypes(tags: OsmTags): string[] {
  return normalizeSearchText(tags['bath:type'] ?? '')
    .replace(/[_-]/g, '')
    .split(/[;,]/)
    .filter(Boolean);
}

export function findTaggedKind(tags: OsmTags): FacilityKind | undefined {
  const bathTypes = readBathTypes(tags);
  if (bathTypes.some((bathType) => ONSEN_TYPES.includes(bathType))) return 'onsen';
  if (bathTypes.some((bathType) => SENTO_TYPES.includes(bathType))) return 'sento';
  return tags.natural === 'hot_spring' ? 'onsen' : undefined;
}

/** The name rule. docs/place-search.md lists these steps in the same order. */
export function inferKindFromName(
  name: string,
  municipality: Municipality,
  position: Coordinate,
): FacilityKind {
  const { prefectureCode, divisions } = municipality;
  const isInResort = findResortNames(position).length > 0;
  const isCity = divisions.some((division) => /[市区]$/.test(division));
  const namesSentoAsOnsen =
    (isCity && prefectureCode === OSAKA_PREFECTURE_CODE) ||
    divisions.some((division) => ONSEN_NAMING_CITIES.includes(division));
  const isMetropolitan =
    (isCity && METROPOLITAN_PREFECTURE_CODES.includes(prefectureCode)) ||
    divisions.some((division) => division.endsWith('区'));

  if (NATURAL_SPRING_PATTERN.test(name)) return 'onsen';
  if (ARTIFICIAL_SPRING_PATTERN.test(name)) return 'sento';
  if (namesSentoAsOnsen && !isInResort && SHORT_ONSEN_NAME_PATTERN.test(name)) return 'sento';
  if (ONSEN_PATTERN.test(name)) return 'onsen';
  if (SENTO_PATTERN.test(name)) return 'sento';
  if (isInResort || RESORT_PATTERN.test(name)) return 'onsen';
  if (isCity && TRADITIONAL_SENTO_PATTERN.test(name)) return 'sento';
  return isMetropolitan || namesSentoAsOnsen ? 'sento' : 'onsen';
}
