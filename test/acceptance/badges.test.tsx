import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { evaluateBadges } from '@/features/badges';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { createTestDependencies } from '../support/createTestDependencies';
import { setPin } from '../support/editorActions';
import {
  advanceTime,
  enterText,
  flushUpdates,
  goBack,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const ANNOUNCEMENT_NAME = /new badges?:/i;
const COMPLETED_CHART = {
  silkiness: 1,
  skinFeel: 2,
  stimulation: 3,
  smell: 4,
  colour: 5,
  moisture: 0,
};

function buildPrefectureEntries(prefectureCount, fields) {
  return Array.from({ length: prefectureCount }, (_, index) =>
    buildEntry({ prefectureCode: index + 1, ...fields }),
  );
}

/** Starts the app with the badges that `entries` earn, none of them announced yet. */
async function renderWithNewBadges(entries, { url, earnedAt = new Date() } = {}) {
  const dependencies = await createTestDependencies(entries);
  await evaluateBadges(dependencies.database, earnedAt.toISOString());
  return renderApp({ dependencies, url });
}

async function saveOitaRecord(existingEntries = []) {
  const dependencies = await renderApp({ entries: existingEntries });
  await pressButton(existingEntries.length === 0 ? 'Add first visit' : 'Add visit');
  await enterText('Facility name', '竹瓦温泉');
  await setPin('33.2775, 131.5060');
  await pressButton('Save');
  return dependencies;
}

async function openBadges() {
  await openTab('more');
  await pressButton('Badges');
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

function queryAnnouncement() {
  return screen.queryByRole('button', { name: ANNOUNCEMENT_NAME });
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  useReducedMotion.mockReturnValue(false);
});

test('check 4: records in 5 prefectures earn "5 prefectures" with the current date', async () => {
  await saveOitaRecord(buildPrefectureEntries(4));
  await pressButton(ANNOUNCEMENT_NAME);
  await goBack();
  await openBadges();

  const expectedDate = new Date().toLocaleDateString('en', { dateStyle: 'medium' });
  const badge = screen.getByRole('button', { name: `5 prefectures, Earned on ${expectedDate}` });
  expect(within(badge).getByText('5 prefectures')).toBeOnTheScreen();
  expect(within(badge).getByText(expectedDate)).toBeOnTheScreen();
});

describe('the Badges screen', () => {
  test('shows nine locked badges for an empty journal', async () => {
    await renderApp({ url: '/badges' });

    expect(screen.getAllByRole('button', { name: /Not earned yet: 0 of/ })).toHaveLength(9);
  });

  test('shows the progress of a locked badge', async () => {
    await renderApp({ entries: buildPrefectureEntries(3), url: '/badges' });

    const badge = screen.getByRole('button', { name: '5 prefectures, Not earned yet: 3 of 5' });
    expect(within(badge).getByText('3 / 5')).toBeOnTheScreen();
  });

  test('lists the remaining count of the next badge', async () => {
    await renderApp({ entries: buildPrefectureEntries(3), url: '/badges' });

    const row = screen.getByRole('button', { name: 'Record visits in 5 prefectures' });
    expect(within(row).getByText('2 to go')).toBeOnTheScreen();
  });

  test('shows the requirement of a pressed badge', async () => {
    await renderApp({ url: '/badges' });

    await pressButton(/^47 prefectures/);

    expect(screen.getByText('Record visits in 47 prefectures')).toBeOnTheScreen();
  });

  test.each(['00:05', '23:55'])('shows the local date of a badge earned at %s', async (time) => {
    await renderWithNewBadges([buildEntry()], {
      url: '/badges',
      earnedAt: new Date(`2025-05-10T${time}`),
    });

    expect(
      screen.getByRole('button', { name: 'First visit, Earned on May 10, 2025' }),
    ).toBeOnTheScreen();
  });

  test('keeps a badge after the record that earned it is deleted', async () => {
    await saveOitaRecord();
    await pressButton(ANNOUNCEMENT_NAME);
    await pressButton(/^Delete/);
    await openBadges();

    expect(
      screen.getByRole('button', { name: '10 visits, Not earned yet: 0 of 10' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^First visit, Earned on/ })).toBeOnTheScreen();
  });
});

describe('the announcement of a new badge', () => {
  test('appears after the save that earns it', async () => {
    await saveOitaRecord();

    expect(queryAnnouncement()).toHaveAccessibleName('New badge: First visit');
  });

  test('is sent to the screen reader once', async () => {
    await saveOitaRecord();
    await advanceTime(3000);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['New badge: First visit'],
    ]);
  });

  test('closes when pressed', async () => {
    await renderWithNewBadges([buildEntry()]);

    await pressButton(ANNOUNCEMENT_NAME);

    expect(queryAnnouncement()).toBeNull();
  });

  test('closes after a timeout of 3 s', async () => {
    await renderWithNewBadges([buildEntry()]);

    await advanceTime(2900);
    expect(queryAnnouncement()).toBeOnTheScreen();
    await advanceTime(100);
    expect(queryAnnouncement()).toBeNull();
  });

  test('closes when isAnnounced cannot be written', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { faults } = await renderWithNewBadges([buildEntry()]);
    faults.injectFault('failure', 0);

    await pressButton(ANNOUNCEMENT_NAME);

    expect(faults.hasFaultOccurred()).toBe(true);
    expect(queryAnnouncement()).toBeNull();
    warn.mockRestore();
  });

  test('is not repeated by the next save', async () => {
    await saveOitaRecord();
    await pressButton(ANNOUNCEMENT_NAME);

    await pressButton('Visit again');
    await pressButton('Save');

    expect(queryAnnouncement()).toBeNull();
  });

  test('is not repeated after a restart', async () => {
    const dependencies = await saveOitaRecord();
    await pressButton(ANNOUNCEMENT_NAME);

    await restartApp(dependencies);

    expect(queryAnnouncement()).toBeNull();
  });

  test('appears at the next start when the process ends before it closes', async () => {
    const dependencies = await saveOitaRecord();

    await restartApp(dependencies);

    expect(queryAnnouncement()).toHaveAccessibleName('New badge: First visit');
  });

  test('hides the caption in the first frame of the animation', async () => {
    await renderWithNewBadges([buildEntry()]);

    expect(screen.getByText('First visit')).not.toBeVisible();
  });

  test('shows the caption in the first frame with reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderWithNewBadges([buildEntry()]);

    expect(screen.getByText('First visit')).toBeVisible();
  });
});

describe('the announcement of nine new badges', () => {
  const entries = [
    ...buildPrefectureEntries(47, { kind: 'sento' }),
    ...buildPrefectureEntries(3, { springChart: COMPLETED_CHART }),
  ];

  test('is one overlay', async () => {
    await renderWithNewBadges(entries);

    expect(queryAnnouncement()).toHaveAccessibleName(
      /^9 new badges: First visit, .*, 10 bathhouse visits$/,
    );
  });

  test('closes within 5 s', async () => {
    await renderWithNewBadges(entries);

    await advanceTime(5000);

    expect(queryAnnouncement()).toBeNull();
  });

  test('marks all nine as announced with one press', async () => {
    const dependencies = await renderWithNewBadges(entries);

    await pressButton(ANNOUNCEMENT_NAME);
    await restartApp(dependencies);

    expect(queryAnnouncement()).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    test('closes the announcement without navigating', async () => {
      await renderWithNewBadges([buildEntry()], { url: '/badges' });

      await pressHardwareBack();

      expect(queryAnnouncement()).toBeNull();
      expect(screen.getByText('Badges collected')).toBeOnTheScreen();
    });

    test('navigates again once the announcement has closed', async () => {
      await renderWithNewBadges([buildEntry()], { url: '/badges' });
      await pressButton(ANNOUNCEMENT_NAME);

      await pressHardwareBack();

      expect(screen.queryByText('Badges collected')).toBeNull();
    });
  });
}
