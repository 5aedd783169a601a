import { createId } from '@/lib/createId';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

import type { RecordFormValues } from '../types';

/** True when the name was replaced, which may be a correction or may mean another facility. */
export function isLinkedFacilityRenamed({ name, linkedName }: RecordFormValues): boolean {
  return (
    linkedName !== null && !normalizeSearchText(name).includes(normalizeSearchText(linkedName))
  );
}

export function unlinkFacility(values: RecordFormValues): RecordFormValues {
  return { ...values, facilityId: createId(), placeRef: null, linkedName: null };
}
