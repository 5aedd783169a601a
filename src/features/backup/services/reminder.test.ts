import { getReminderReason } from './reminder';

const NOW = new Date('2026-03-01T00:00:00.000Z');

function getTimestamp(daysAgo) {
  return new Date(NOW.getTime() - daysAgo * 86_400_000).toISOString();
}

test.each([
  [9, null],
  [10, 'neverExported'],
])('without an export, %d records give %s', (recordCount, expectedReason) => {
  const input = { recordCount, lastChangedAt: getTimestamp(1), lastBackupAt: null };

  expect(getReminderReason(input, NOW)).toBe(expectedReason);
});

test.each([
  [30, 1, null],
  [30.5, 1, 'outdated'],
  [90, 91, null],
  [90, 90, null],
])(
  'an export %d days ago and a change %d days ago give %s',
  (backupAge, changeAge, expectedReason) => {
    const input = {
      recordCount: 1,
      lastChangedAt: getTimestamp(changeAge),
      lastBackupAt: getTimestamp(backupAge),
    };

    expect(getReminderReason(input, NOW)).toBe(expectedReason);
  },
);

test('an emptied journal gives no reminder', () => {
  const input = { recordCount: 0, lastChangedAt: getTimestamp(1), lastBackupAt: getTimestamp(90) };

  expect(getReminderReason(input, NOW)).toBeNull();
});
