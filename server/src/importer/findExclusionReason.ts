import { readBathTypes } from './kind';
import { isGenericName } from './names';
import type { OsmTags } from './overpass';

export type ExclusionReason =
  'closed' | 'not a bath' | 'unnamed' | 'generic name' | 'private' | 'foot or hand bath';

const LIFECYCLE_TAG_PATTERN =
  /^(disused|abandoned|demolished|razed|removed|was):(amenity|leisure)$/;
// 旧 means "former", but 旧軽井沢 is a district.
const CLOSED_NAME_PATTERN =
  /廃業|廃止|閉業|閉館|閉店|閉鎖|休業|休館|休止|跡地?[)）]?$|^旧(?!軽井沢)/;

const PRIVATE_ACCESS_VALUES = ['private', 'no', 'members', 'residents'];
const PRIVATE_NAME_PATTERN = /(宿泊[客者]?|[住区町村]民|地元|組合員|会員|関係者)専用|隊員浴場/;

const PARTIAL_BATH_TYPE_PATTERN = /^(foot|hand|finger|ashiyu|teyu|足湯|手湯)/;
// 手湯 after another kanji ends the name of a full bath, such as 山手湯.
const PARTIAL_BATH_NAME_PATTERN =
  /足湯|あし湯|あんよ|指湯|手足|(^|泉|\P{Script=Han})手湯|\b(foot|hand) ?(bath|onsen|spa)|\bashi-?yu/iu;

/** A 温泉スタンド dispenses spring water to take home. */
const WATER_DISPENSER_PATTERN = /温泉スタンド/;

export function findExclusionReason(tags: OsmTags, name: string): ExclusionReason | undefined {
  if (isClosed(tags, name)) return 'closed';
  if (!isBath(tags, name)) return 'not a bath';
  if (name === '') return 'unnamed';
  if (isPrivate(tags, name)) return 'private';
  if (isFootOrHandBath(tags, name)) return 'foot or hand bath';
  return isGenericName(name) ? 'generic name' : undefined;
}

function isClosed(tags: OsmTags, name: string): boolean {
  const hasLifecycleTag = Object.entries(tags).some(
    ([key, value]) => LIFECYCLE_TAG_PATTERN.test(key) && ['public_bath', 'sauna'].includes(value),
  );
  return (
    hasLifecycleTag ||
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    tags.opening_hours === 'closed' ||
    tags.opening_hours === 'off' ||
    CLOSED_NAME_PATTERN.test(tags.name ?? name)
  );
}

function isBath(tags: OsmTags, name: string): boolean {
  const hasBathTag =
    tags.amenity === 'public_bath' ||
    tags.leisure === 'sauna' ||
    (tags.amenity === 'shower' && name.includes('湯'));
  return hasBathTag && !WATER_DISPENSER_PATTERN.test(name);
}

function isPrivate(tags: OsmTags, name: string): boolean {
  return PRIVATE_ACCESS_VALUES.includes(tags.access ?? '') || PRIVATE_NAME_PATTERN.test(name);
}

function isFootOrHandBath(tags: OsmTags, name: string): boolean {
  const bathTypes = readBathTypes(tags);
  const hasOnlyPartialBaths =
    bathTypes.length > 0 && bathTypes.every((type) => PARTIAL_BATH_TYPE_PATTERN.test(type));
  return hasOnlyPartialBaths || PARTIAL_BATH_NAME_PATTERN.test(`${name} ${tags['name:en'] ?? ''}`);
}
