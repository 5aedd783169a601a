import { distance } from 'geokdbush';

import type { Coordinate } from '../../../src/lib/geo';
import { placeSchema } from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

/**
 * Encoding 50 places as UTF-8 JSON costs more than finding them, so each is encoded once. The bytes
 * are kept as a latin1 string (one character a byte), which concatenates faster than buffers do.
 */
const encodedFieldsByPlace = new WeakMap<StoredPlace, string>();

/** Returns `{ places }` as UTF-8 JSON. With an `origin`, each place has `distanceM`. */
export function serializePlaces(places: StoredPlace[], origin?: Coordinate): Buffer<ArrayBuffer> {
  const objects = places.map((place) => {
    if (!origin) return `{${encodeFields(place)}}`;
    const distanceKm = distance(origin.lng, origin.lat, place.lng, place.lat);
    return `{${encodeFields(place)},"distanceM":${Math.round(distanceKm * 1000)}}`;
  });
  return Buffer.from(`{"places":[${objects.join(',')}]}`, 'latin1');
}

/** Returns the JSON of a place's public fields, without the braces. */
function encodeFields(place: StoredPlace): string {
  let fields = encodedFieldsByPlace.get(place);
  if (fields === undefined) {
    fields = Buffer.from(JSON.stringify(placeSchema.parse(place)).slice(1, -1)).toString('latin1');
    encodedFieldsByPlace.set(place, fields);
  }
  return fields;
}
