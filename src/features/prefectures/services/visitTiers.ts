import type { ColorName } from '@/shared/theme';

interface VisitTier {
  maxVisitCount: number;
  color: ColorName;
  rangeLabel: string;
}

const DEEPEST_TIER: VisitTier = { maxVisitCount: Infinity, color: 'visitTier4', rangeLabel: '10+' };

export const VISIT_TIERS: readonly VisitTier[] = [
  { maxVisitCount: 0, color: 'visitTier0', rangeLabel: '0' },
  { maxVisitCount: 1, color: 'visitTier1', rangeLabel: '1' },
  { maxVisitCount: 4, color: 'visitTier2', rangeLabel: '2–4' },
  { maxVisitCount: 9, color: 'visitTier3', rangeLabel: '5–9' },
  DEEPEST_TIER,
];

export function getVisitTierColor(visitCount: number): ColorName {
  return (VISIT_TIERS.find((tier) => visitCount <= tier.maxVisitCount) ?? DEEPEST_TIER).color;
}
