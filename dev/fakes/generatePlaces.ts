import { createRandomSource } from './createRandomSource';
import samplePlacesFile from './samplePlaces.json';
import { placesFileSchema, type StoredPlace } from '../../server/src/placesFile';

/** Returns numbered copies of the sample places, each moved by up to `maxOffsetDegrees`. */
export function generatePlaces(placeCount: number, maxOffsetDegrees: number): StoredPlace[] {
  const { places } = placesFileSchema.parse(samplePlacesFile);
  const { drawItem, drawOffset } = createRandomSource(placeCount + 1);
  const moveDegrees = (degrees: number): number =>
    Number((degrees + drawOffset(maxOffsetDegrees)).toFixed(5));

  return Array.from({ length: placeCount }, (_, index) => {
    const place = drawItem(places);
    return {
      ...place,
      placeRef: `generated/${index}`,
      name: `${place.name} ${index + 1}`,
      lat: moveDegrees(place.lat),
      lng: moveDegrees(place.lng),
    };
  });
}
