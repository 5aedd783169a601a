import { distance } from 'geokdbush';

import type { Coordinate } from '../../../src/lib/geo';
import { placeSchema } from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

/** Serializing 50 places costs more than finding them, so each place is serialized once. */
const membersByPlace = new WeakMap<StoredPlace, string>();

/** Returns the JSON of `{ places }`. With an `origin`, each place has `distanceM`. */
export function serializePlaces(places: StoredPlace[], origin?: Coordinate): string {
  const objects = places.map((place) => {
    const members = getJsonMembers(place);
    if (!origin) return `{${members}}`;
    const distanceM = Math.round(distance(origin.lng, origin.lat, place.lng, place.lat) * 1000);
    return `{${members},"distanceM":${distanceM}}`;
  });
  return `{"places":[${objects.join(',')}]}`;
}

/** Returns the JSON of a place's public fields, without the braces. */
function getJsonMembers(place: StoredPlace): string {
  let members = membersByPlace.get(place);
  if (members === undefined) {
    members = JSON.stringify(placeSchema.parse(place)).slice(1, -1);
    membersByPlace.set(place, members);
  }
  return members;
}
