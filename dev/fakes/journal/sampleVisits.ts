import { findPrefectureCode } from '@/features/prefectures';
import { createId } from '@/lib/createId';
import { groupBy } from '@/shared/utils/groupBy';

import samplePlacesFile from '../samplePlaces.json';
import sampleVisitsFile from './sampleVisits.json';
import type { SeedVisit } from './types';

/** In the file, a later row with the same name is another visit and inherits the first row's facts. */
export function listSampleVisits(): SeedVisit[] {
  const visitsByName = groupBy(sampleVisitsFile.visits as SeedVisit[], (visit) => visit.name);
  return [...visitsByName].flatMap(([name, visits]) => {
    const { lat, lng } = visits[0] as SeedVisit;
    const facility = {
      ...visits[0],
      facilityId: createId(),
      placeRef: samplePlacesFile.places.find((place) => place.name === name)?.placeRef ?? null,
      prefectureCode: lat && lng ? findPrefectureCode({ lat, lng }) : null,
      notes: '',
      pictures: [],
    };
    return visits.map((visit) => ({ ...facility, ...visit }));
  });
}
