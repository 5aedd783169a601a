import { findResortNames } from './findResortNames';
import { formatAddress } from './formatAddress';
import { type BathGroup, groupDuplicates } from './groupDuplicates';
import { findTaggedKind, inferKindFromName } from './kind';
import type { OsmTags } from './overpass';
import type { Bath } from './selectBaths';
import type { StoredPlace } from '../placesFile';

/** Each pattern is one subject that a mapper can document. */
const DOCUMENTATION_TAG_PATTERNS = [
  /^name:en$/,
  /^addr:/,
  /^bath:/,
  /^opening_hours$/,
  /^(fee|charge)$/,
  /^((contact:)?website|url)$/,
  /^(contact:)?phone$/,
  /^wiki(data|pedia)$/,
];

/** Returns one place for each facility, best documented first. */
export function buildPlaces(baths: Bath[], previousPlaceRefs: Set<string>): StoredPlace[] {
  return groupDuplicates(baths)
    .map((group) => {
      const tags: OsmTags = Object.assign({}, ...group.map((bath) => bath.tags));
      return {
        place: mergeGroup(group, tags, previousPlaceRefs),
        subjectCount: countDocumentedSubjects(tags),
      };
    })
    .sort((first, second) => second.subjectCount - first.subjectCount)
    .map(({ place }) => place);
}

function mergeGroup(group: BathGroup, tags: OsmTags, previousPlaceRefs: Set<string>): StoredPlace {
  // Journals store placeRef, so a published one wins over a duplicate that was mapped later.
  const { placeRef, lat, lng, municipality } =
    group.find((bath) => previousPlaceRefs.has(bath.placeRef)) ?? group[0];
  const name = findLongest(group.map((bath) => bath.name));
  const englishName = group.find((bath) => bath.englishName)?.englishName;
  const alternateNames = group
    .flatMap((bath) => [bath.name, ...bath.alternateNames])
    .concat(findResortNames({ lat, lng }))
    .filter((alternateName) => !name.includes(alternateName) && alternateName !== englishName);

  return {
    placeRef,
    name,
    englishName: englishName === name ? undefined : englishName,
    address: findLongest(group.map((bath) => formatAddress(bath.tags, municipality))),
    lat,
    lng,
    kind: findTaggedKind(tags) ?? inferKindFromName(name, municipality, { lat, lng }),
    prefectureCode: municipality.prefectureCode,
    municipality: municipality.divisions,
    alternateNames: alternateNames.length > 0 ? [...new Set(alternateNames)] : undefined,
  };
}

function countDocumentedSubjects(tags: OsmTags): number {
  const keys = Object.keys(tags);
  return DOCUMENTATION_TAG_PATTERNS.filter((pattern) => keys.some((key) => pattern.test(key)))
    .length;
}

function findLongest(texts: string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest));
}
