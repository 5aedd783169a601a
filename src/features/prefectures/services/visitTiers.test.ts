import { getVisitTierColor } from './visitTiers';

test.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [4, 2],
  [5, 3],
  [9, 3],
  [10, 4],
  [10_000, 4],
])('%d visits are tier %d', (visitCount, expectedTier) => {
  expect(getVisitTierColor(visitCount)).toBe(`visitTier${expectedTier}`);
});
