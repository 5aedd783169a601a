import type { TreatmentState } from '../types';

// Classes of the Ministry of the Environment's 鉱泉分析法指針. Each lower bound is inclusive.

type PhClass = 'acidic' | 'weaklyAcidic' | 'neutral' | 'weaklyAlkaline' | 'alkaline';
type TemperatureClass = 'cold' | 'low' | 'warm' | 'high';

export function classifyPh(ph: number): PhClass {
  if (ph < 3) return 'acidic';
  if (ph < 6) return 'weaklyAcidic';
  if (ph < 7.5) return 'neutral';
  if (ph < 8.5) return 'weaklyAlkaline';
  return 'alkaline';
}

export function classifyTemperature(sourceTempC: number): TemperatureClass {
  if (sourceTempC < 25) return 'cold';
  if (sourceTempC < 34) return 'low';
  if (sourceTempC < 42) return 'warm';
  return 'high';
}

/** 源泉かけ流し has no legal definition; this is the strictest one, and 'unknown' is not 'no'. */
export function isFreeFlowingUntreated(treatmentStates: readonly TreatmentState[]): boolean {
  return treatmentStates.every((state) => state === 'no');
}
