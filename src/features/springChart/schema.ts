import { z } from 'zod';

import { idSchema } from '@/shared/utils/schemas';

export const CHART_AXES = [
  'silkiness',
  'skinFeel',
  'stimulation',
  'smell',
  'colour',
  'moisture',
] as const;

export const MAX_AXIS_SCORE = 5;

export const TREATMENTS = ['waterAdded', 'heated', 'recirculated', 'disinfected'] as const;

/** The ten therapeutic types of the 2014 guideline, and a legal hot spring that has none of them. */
export const springTypePresetSchema = z.enum([
  'simple',
  'chloride',
  'bicarbonate',
  'sulfate',
  'carbon_dioxide',
  'iron',
  'acidic',
  'iodine',
  'sulfur',
  'radioactive',
  'no_therapeutic_type',
]);

export const treatmentStateSchema = z.enum(['yes', 'no', 'unknown']);

const axisScoreSchema = z.int().min(0).max(MAX_AXIS_SCORE).nullable();

export const springChartSchema = z.object({
  recordId: idSchema,
  silkiness: axisScoreSchema,
  skinFeel: axisScoreSchema,
  stimulation: axisScoreSchema,
  smell: axisScoreSchema,
  colour: axisScoreSchema,
  moisture: axisScoreSchema,
  /** A preset key, or free text. */
  springType: z.string().max(200).nullable(),
  ph: z.number().min(0).max(14).nullable(),
  sourceTempC: z.number().min(0).max(100).nullable(),
  flowLpm: z.number().min(0).nullable(),
  waterAdded: treatmentStateSchema,
  heated: treatmentStateSchema,
  recirculated: treatmentStateSchema,
  disinfected: treatmentStateSchema,
});

/** The chart while it is edited: numbers are the text as typed. */
export const springChartFormSchema = springChartSchema.omit({ recordId: true }).extend({
  springTypeChoice: z.enum([...springTypePresetSchema.options, 'custom']).nullable(),
  /** Used when springTypeChoice is 'custom'. */
  springType: z.string(),
  ph: z.string(),
  sourceTempC: z.string(),
  flowLpm: z.string(),
});
