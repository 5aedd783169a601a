export { SpringChartDetails } from './components/SpringChartDetails';
export { SpringChartEditor } from './components/SpringChartEditor';
export { springChartFormSchema, springChartSchema } from './schema';
export {
  clearAxisScores,
  fromChartFormValues,
  toChartFormValues,
} from './services/chartFormValues';
export { describeChartFormValues } from './services/describeChartFormValues';
export type { SpringChart } from './types';
