import {
  addRestoredBadgeAwards,
  evaluateBadges,
  listBadgeAwards,
  listUnannouncedBadges,
  markBadgesAnnounced,
} from '@/features/badges/services/badgeAwards';
import { deleteRecord, saveRecord } from '@/features/records/services/recordWrites';

import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import { createTestDependencies } from '../../../../test/support/createTestDependencies';
import { forEachFaultStep } from '../../../../test/support/forEachFaultStep';

const EARNED_AT = '2025-05-10T10:00:00.000Z';
const LATER_TIMESTAMP = '2025-06-01T10:00:00.000Z';
const FIRST_RECORD_AWARD = { badgeId: 'first_record', earnedAt: EARNED_AT };
const ZERO_AXES = { silkiness: 0, skinFeel: 0, stimulation: 0, smell: 0, colour: 0, moisture: 0 };

const buildPlainEntry = () => buildEntry();
const buildPrefectureEntry = (index) => buildEntry({ prefectureCode: index + 1 });
const buildChartEntry = () => buildEntry({ springChart: ZERO_AXES });
const buildBathhouseEntry = () => buildEntry({ kind: 'sento' });

function buildEntries(entryCount, buildEntryAtIndex) {
  return Array.from({ length: entryCount }, (_, index) => buildEntryAtIndex(index));
}

async function createEvaluatedJournal(entries) {
  const dependencies = await createTestDependencies(entries);
  await evaluateBadges(dependencies.database, EARNED_AT);
  return dependencies;
}

async function listEarnedBadgeIds(entries) {
  const { database } = await createEvaluatedJournal(entries);
  return (await listBadgeAwards(database)).map((award) => award.badgeId);
}

describe.each([
  ['first_record', 1, buildPlainEntry],
  ['records_10', 10, buildPlainEntry],
  ['records_50', 50, buildPlainEntry],
  ['prefectures_5', 5, buildPrefectureEntry],
  ['prefectures_10', 10, buildPrefectureEntry],
  ['prefectures_20', 20, buildPrefectureEntry],
  ['prefectures_47', 47, buildPrefectureEntry],
  ['first_chart', 1, buildChartEntry],
  ['bathhouses_10', 10, buildBathhouseEntry],
])('%s', (badgeId, threshold, buildEntryAtIndex) => {
  test(`is earned at ${threshold}`, async () => {
    expect(await listEarnedBadgeIds(buildEntries(threshold, buildEntryAtIndex))).toContain(badgeId);
  });

  test(`is locked at ${threshold - 1}`, async () => {
    expect(await listEarnedBadgeIds(buildEntries(threshold - 1, buildEntryAtIndex))).not.toContain(
      badgeId,
    );
  });
});

describe('metrics', () => {
  test.each([
    ['a repeated prefectureCode', 1],
    ['a null prefectureCode', null],
  ])('prefectureCount ignores %s', async (_, prefectureCode) => {
    const entries = [...buildEntries(4, buildPrefectureEntry), buildEntry({ prefectureCode })];

    expect(await listEarnedBadgeIds(entries)).not.toContain('prefectures_5');
  });

  test('bathhouseCount ignores hot springs', async () => {
    const entries = [...buildEntries(9, buildBathhouseEntry), buildEntry({ kind: 'onsen' })];

    expect(await listEarnedBadgeIds(entries)).not.toContain('bathhouses_10');
  });

  test.each(Object.keys(ZERO_AXES))(
    'completedChartCount ignores a chart without %s',
    async (axis) => {
      const entry = buildEntry({ springChart: { ...ZERO_AXES, [axis]: null } });

      expect(await listEarnedBadgeIds([entry])).not.toContain('first_chart');
    },
  );
});

describe('an award', () => {
  test('is not revoked when its record is deleted', async () => {
    const entry = buildEntry();
    const dependencies = await createEvaluatedJournal([entry]);

    await deleteRecord(dependencies, entry.record.id);

    expect(await listBadgeAwards(dependencies.database)).toEqual([FIRST_RECORD_AWARD]);
  });

  test('keeps its earnedAt through a later evaluation', async () => {
    const { database } = await createEvaluatedJournal([buildEntry()]);

    await evaluateBadges(database, LATER_TIMESTAMP);

    expect(await listBadgeAwards(database)).toEqual([FIRST_RECORD_AWARD]);
  });

  test('keeps its earnedAt when a backup holds the same badge', async () => {
    const { database } = await createEvaluatedJournal([buildEntry()]);

    await addRestoredBadgeAwards(database, [
      { badgeId: 'first_record', earnedAt: LATER_TIMESTAMP },
    ]);

    expect(await listBadgeAwards(database)).toEqual([FIRST_RECORD_AWARD]);
  });

  test.each(['failure', 'processEnd'])(
    'commits or rolls back with its record, given a %s at any step of the save',
    async (mode) => {
      const observedRecordCounts = new Set();

      await forEachFaultStep({
        mode,
        createDependencies: createTestDependencies,
        runOperation: (dependencies) => saveRecord(dependencies, buildEntry()),
        verifyOutcome: async ({ database }) => {
          const records = await database.selectRows('SELECT id FROM records');
          observedRecordCounts.add(records.length);
          expect(await listBadgeAwards(database)).toHaveLength(records.length);
        },
      });

      expect(observedRecordCounts).toEqual(new Set([0, 1]));
    },
  );
});

describe('listUnannouncedBadges', () => {
  test('omits only the badges that are marked as announced', async () => {
    const { database } = await createEvaluatedJournal([buildChartEntry()]);

    await markBadgesAnnounced(database, ['first_record']);

    expect(await listUnannouncedBadges(database)).toMatchObject([{ id: 'first_chart' }]);
  });

  test('omits awards from a backup', async () => {
    const { database } = await createTestDependencies();

    await addRestoredBadgeAwards(database, [FIRST_RECORD_AWARD]);

    expect(await listUnannouncedBadges(database)).toEqual([]);
  });
});
