import { distance } from 'geokdbush';

import { isGenericName, JAPANESE_PATTERN } from './names';
import type { Bath } from './selectBaths';
import { createNearSearch } from '../search/createNearSearch';
import { createSearchKey } from '../search/searchKeys';

const MAX_SAME_NAME_DISTANCE_KM = 0.2;
const MAX_SIMILAR_NAME_DISTANCE_KM = 0.06;

/** 総湯 is part of 古総湯, which is another bath across the square. */
const MIN_CONTAINED_NAME_LENGTH = 3;

export type BathGroup = [Bath, ...Bath[]];

/** Groups the elements that describe one facility, such as a node and its building. */
export function groupDuplicates(baths: Bath[]): BathGroup[] {
  const findNeighbors = createNearSearch(baths);
  const groupsByBath = new Map<Bath, BathGroup>();

  for (const bath of baths) {
    const group = findNeighbors(bath, MAX_SAME_NAME_DISTANCE_KM)
      .map((neighbor) => groupsByBath.get(neighbor))
      .find((candidate) => candidate && belongsToGroup(bath, candidate));
    group?.push(bath);
    groupsByBath.set(bath, group ?? [bath]);
  }
  return [...new Set(groupsByBath.values())];
}

/** Similarity must hold for every member, or an element named after a resort would join its baths. */
function belongsToGroup(bath: Bath, group: BathGroup): boolean {
  return (
    group.some((member) => createNameKey(member.name) === createNameKey(bath.name)) ||
    group.every((member) => areSimilar(member, bath))
  );
}

function areSimilar(first: Bath, second: Bath): boolean {
  return (
    distance(first.lng, first.lat, second.lng, second.lat) <= MAX_SIMILAR_NAME_DISTANCE_KM &&
    (containsOwnName(first, second) || containsOwnName(second, first))
  );
}

/** In a Japanese name the last word is the bath's own, and earlier words are the resort or type. */
function containsOwnName(container: Bath, bath: Bath): boolean {
  const ownName = JAPANESE_PATTERN.test(bath.name) ? bath.name.replace(/.* /, '') : bath.name;
  const key = createNameKey(isGenericName(ownName) ? bath.name : ownName);
  return (
    key.length >= MIN_CONTAINED_NAME_LENGTH &&
    [container.name, ...container.alternateNames].some((name) => createNameKey(name).includes(key))
  );
}

function createNameKey(name: string): string {
  return createSearchKey(name)
    .replace(/[乃之]/g, 'の')
    .replace(/湯/g, 'ゆ');
}
