import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { openEditor, saveAndReadEntry } from '../support/editorActions';
import { emitEvent, enterText, pressButton } from '../support/renderApp';
import { setTimeZone } from '../support/setTimeZone';

function setClock(timeZone, timestamp) {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(timestamp) });
}

async function pickDate(date) {
  await pressButton(/^Visit date:/);
  await emitEvent(screen.getByTestId('date-picker'), 'select', date);
}

test('a new record at 00:30 in Tokyo has the local date', async () => {
  setClock('Asia/Tokyo', '2026-01-15T00:30:00+09:00');
  const dependencies = await openEditor();
  await enterText('Facility name', '竹瓦温泉');

  expect((await saveAndReadEntry(dependencies)).record.visitedAt).toBe('2026-01-15');
});

describe('a visit of 15 January, opened in Los Angeles on the 14th', () => {
  beforeEach(() => setClock('America/Los_Angeles', '2026-01-15T07:00:00+09:00'));

  test('shows the 15th', async () => {
    await openEditor(buildEntry({ visitedAt: '2026-01-15' }));

    expect(screen.getByLabelText('Visit date: Thu, January 15, 2026')).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    const dependencies = await openEditor(buildEntry({ visitedAt: '2026-01-15' }));
    await enterText('Notes', 'Edited');

    expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
      visitedAt: '2026-01-15',
      notes: 'Edited',
    });
  });
});

test('a date picked in New York is unchanged after three saves', async () => {
  setClock('America/New_York', '2026-06-20T23:00:00-04:00');
  const dependencies = await openEditor(buildEntry());
  await pickDate('2026-06-15');
  for (let count = 0; count < 2; count += 1) {
    await pressButton('Save');
    await pressButton('Edit');
  }

  expect((await saveAndReadEntry(dependencies)).record.visitedAt).toBe('2026-06-15');
});

test('a future date blocks the save with a message', async () => {
  setClock('Asia/Tokyo', '2026-01-15T12:00:00+09:00');
  await openEditor(buildEntry());
  await pickDate('2026-01-16');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
});
