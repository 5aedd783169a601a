import type { FacilityKind } from '@/lib/facilityKind';

export type SearchMode = 'near' | 'region';

export type SearchCriteria =
  | { mode: 'near'; kind?: FacilityKind }
  | { mode: 'region'; kind?: FacilityKind; prefectureCode: number; city: string };
