import { getJournalTotals, listRecords } from './recordQueries';
import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import { createTestDependencies } from '../../../../test/support/createTestDependencies';

async function listNames(entryFields, filter = {}) {
  const { database } = await createTestDependencies(entryFields.map(buildEntry));
  return (await listRecords(database, filter, null)).map((record) => record.name);
}

test.each([
  ['たん', ['ひょうたん温泉']],
  ['ヒョウタン', ['ひょうたん温泉']],
  ['ﾋｮｳﾀﾝ', ['ひょうたん温泉']],
  ['dogo', ['Dōgo Onsen']],
  ['ＤＯＧＯ　onsen ', ['Dōgo Onsen']],
  ['%', ['源泉100%の湯']],
  ['_', []],
  ["' OR 1 --", []],
])('the name filter %j finds %j', async (nameText, expectedNames) => {
  const names = ['ひょうたん温泉', 'Dōgo Onsen', '源泉100%の湯', 'だんだんの湯'];

  expect(
    await listNames(
      names.map((name) => ({ name })),
      { nameText },
    ),
  ).toEqual(expectedNames);
});

test('orders by visitedAt and then by createdAt, descending', async () => {
  const names = await listNames([
    { name: 'morning', visitedAt: '2025-05-10', createdAt: '2025-05-10T01:00:00.000Z' },
    { name: 'entered late', visitedAt: '2025-05-09', createdAt: '2025-06-01T00:00:00.000Z' },
    { name: 'evening', visitedAt: '2025-05-10', createdAt: '2025-05-10T11:00:00.000Z' },
  ]);

  expect(names).toEqual(['evening', 'morning', 'entered late']);
});

test('paging returns each record once when all timestamps are equal', async () => {
  const entries = Array.from({ length: 60 }, () => buildEntry());
  const { database } = await createTestDependencies(entries);

  const firstPage = await listRecords(database, {}, null);
  const secondPage = await listRecords(database, {}, firstPage.at(-1).sortKey);

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
    entries.map(({ record }) => record.id).sort(),
  );
});

test('a record without a prefecture counts in the total and in no prefecture', async () => {
  const { database } = await createTestDependencies(
    [44, 44, null].map((prefectureCode) => buildEntry({ prefectureCode })),
  );

  expect(await getJournalTotals(database)).toEqual({
    recordCount: 3,
    prefectureCount: 1,
    prefectureVisitCounts: { 44: 2 },
  });
});
