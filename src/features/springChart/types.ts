import type { z } from 'zod';

import type { CHART_AXES, springChartFormSchema, springChartSchema, TREATMENTS } from './schema';

export type SpringChart = z.infer<typeof springChartSchema>;
export type SpringChartFormValues = z.infer<typeof springChartFormSchema>;
export type ChartAxis = (typeof CHART_AXES)[number];
export type Treatment = (typeof TREATMENTS)[number];
export type TreatmentState = SpringChart[Treatment];

/** The part of the enclosing form that the chart editor reads and writes. */
export interface SpringChartForm {
  springChart: SpringChartFormValues;
}
