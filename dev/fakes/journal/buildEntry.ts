import type { Photo } from '@/features/photos';
import type { JournalEntry, VisitRecord } from '@/features/records';
import type { SpringChart } from '@/features/springChart';
import { UNSET_CHART } from '@/features/springChart/services/chartFormValues';
import { createId } from '@/lib/createId';

import { PICTURE_SIZE } from './pictures';

export interface EntryFields extends Partial<VisitRecord> {
  springChart?: Partial<SpringChart>;
  /** Counts by kindLabel. */
  baths?: Record<string, number>;
  photos?: Partial<Photo>[];
}

/** Returns a valid entry in which everything that `fields` omits is unset. */
export function buildEntry({
  springChart,
  baths = {},
  photos = [],
  ...fields
}: EntryFields = {}): JournalEntry {
  const { id: recordId = createId(), visitedAt = '2025-05-10' } = fields;
  const createdAt = `${visitedAt}T10:00:00.000Z`;
  return {
    record: {
      id: recordId,
      facilityId: createId(),
      kind: 'onsen',
      name: '竹瓦温泉',
      visitedAt,
      lat: null,
      lng: null,
      placeRef: null,
      prefectureCode: null,
      address: null,
      rating: null,
      tattoo: 'unknown',
      priceYen: null,
      notes: '',
      tripMemo: null,
      innName: null,
      innMemo: null,
      saunaTempC: null,
      coldBathTempC: null,
      outdoorCooling: null,
      cleanliness: null,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    },
    springChart: springChart ? { ...UNSET_CHART, ...springChart, recordId } : null,
    baths: Object.entries(baths).map(([kindLabel, count]) => ({
      id: createId(),
      recordId,
      kindLabel,
      count,
    })),
    photos: photos.map((photo, order) => ({
      id: createId(),
      recordId,
      fileName: `${createId()}.jpg`,
      theme: 'facility',
      favourite: false,
      ...PICTURE_SIZE,
      takenAt: null,
      order,
      ...photo,
    })),
  };
}
