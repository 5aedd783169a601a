import { z } from 'zod';

export const facilityKindSchema = z.enum(['onsen', 'sento']);

export type FacilityKind = z.infer<typeof facilityKindSchema>;
