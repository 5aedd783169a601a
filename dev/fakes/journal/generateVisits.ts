import { createId } from '@/lib/createId';

import { createRandomSource } from '../createRandomSource';
import { generatePlaces } from '../generatePlaces';
import { PICTURE_THEMES, type PictureName } from './pictures';
import type { SeedVisit } from './types';

const PHOTOS_PER_RECORD = 5;
const VISITS_PER_FACILITY = 2;
const MAX_DAYS_AGO = 3650;
const MAX_OFFSET_DEGREES = 0.05;

/** Returns the same visits for the same `recordCount`. */
export function generateVisits(recordCount: number): SeedVisit[] {
  const { drawInteger, drawItem } = createRandomSource(1010);
  const pictureNames = Object.keys(PICTURE_THEMES) as PictureName[];
  const places = generatePlaces(Math.ceil(recordCount / VISITS_PER_FACILITY), MAX_OFFSET_DEGREES);
  const facilities = places.map(({ placeRef, name, kind, address, prefectureCode, lat, lng }) => ({
    facilityId: createId(),
    placeRef,
    name,
    kind,
    address,
    prefectureCode,
    lat,
    lng,
    tattoo: drawItem(['allowed', 'not_allowed', 'unknown'] as const),
    priceYen: 50 * drawInteger(30),
  }));

  return Array.from({ length: recordCount }, (): SeedVisit => {
    const facility = drawItem(facilities);
    const kindFields =
      facility.kind === 'onsen'
        ? {
            springChart: {
              silkiness: drawInteger(6),
              smell: drawInteger(6),
              moisture: drawInteger(6),
              ph: (20 + drawInteger(80)) / 10,
            },
          }
        : {
            baths: { main: 1, cold: 1 },
            saunaTempC: 80 + drawInteger(30),
            coldBathTempC: 14 + drawInteger(8),
          };
    return {
      ...facility,
      ...kindFields,
      daysAgo: 1 + drawInteger(MAX_DAYS_AGO),
      rating: 1 + drawInteger(5),
      notes: 'A generated visit, for trying a large journal.',
      pictures: Array.from({ length: PHOTOS_PER_RECORD }, () => drawItem(pictureNames)),
    };
  });
}
