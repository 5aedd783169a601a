import { badgeAwardSchema } from '../schema';
import { BADGE_DEFINITIONS, selectNextBadges } from './badgeDefinitions';

const ALL_BADGE_IDS = badgeAwardSchema.shape.badgeId.options;

function selectNextBadgeIds(earnedBadgeIds) {
  const badges = BADGE_DEFINITIONS.map((badge) => ({
    ...badge,
    progress: 0,
    earnedAt: earnedBadgeIds.includes(badge.id) ? '2025-05-10T10:00:00.000Z' : null,
  }));
  return selectNextBadges(badges).map((badge) => badge.id);
}

test('defines each badgeId of the schema once', () => {
  expect(BADGE_DEFINITIONS.map((badge) => badge.id)).toEqual(ALL_BADGE_IDS);
});

describe('selectNextBadges', () => {
  test('returns the lowest locked threshold of each metric', () => {
    expect(selectNextBadgeIds(['first_record', 'prefectures_5', 'prefectures_10'])).toEqual([
      'records_10',
      'prefectures_20',
      'first_chart',
      'bathhouses_10',
    ]);
  });

  test('returns no badge when all are earned', () => {
    expect(selectNextBadgeIds(ALL_BADGE_IDS)).toEqual([]);
  });
});
