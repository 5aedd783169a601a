import { screen } from '@testing-library/react-native';

import { listJournalEntries } from '@/features/records';
import { createId } from '@/lib/createId';
import { getToday } from '@/shared/utils/calendarDate';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { chooseFileFromMore } from '../support/backupActions';
import { buildArchive } from '../support/backupArchives';
import { openDetail, saveAndReadEntry } from '../support/editorActions';
import {
  advanceTime,
  enterText,
  goBack,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const FACTS = {
  name: '竹瓦温泉',
  lat: 33.2775,
  lng: 131.506,
  prefectureCode: 44,
  address: '別府市',
  placeRef: 'node/1',
  tattoo: 'allowed',
  priceYen: 300,
};
const ANALYSIS = { springType: 'chloride', ph: 7.3, sourceTempC: 53.8, flowLpm: 40, heated: 'no' };

const onsenEntry = buildEntry({
  ...FACTS,
  rating: 5,
  notes: 'Very hot',
  tripMemo: 'By ferry',
  springChart: { ...ANALYSIS, silkiness: 4 },
  photos: [{}],
});

function buildVisits(count) {
  const facilityId = createId();
  return Array.from({ length: count }, (_, index) =>
    buildEntry({ facilityId, visitedAt: `2025-0${index + 1}-01` }),
  );
}

async function repeatVisit(entry) {
  const dependencies = await openDetail(entry);
  await pressButton('Visit again');
  return { dependencies, newEntry: await saveAndReadEntry(dependencies) };
}

describe('Visit again and Save', () => {
  test("copy a hot spring's facts to a visit of today", async () => {
    const { newEntry } = await repeatVisit(onsenEntry);

    expect(newEntry).toMatchObject({
      record: { ...FACTS, visitedAt: getToday(), facilityId: onsenEntry.record.facilityId },
      springChart: ANALYSIS,
    });
  });

  test("copy a bathhouse's baths and temperatures", async () => {
    const { newEntry } = await repeatVisit(
      buildEntry({ kind: 'sento', saunaTempC: 98, coldBathTempC: 17, baths: { jet: 2 } }),
    );

    expect(newEntry).toMatchObject({
      record: { visitedAt: getToday(), saunaTempC: 98, coldBathTempC: 17 },
      baths: [{ kindLabel: 'jet', count: 2 }],
    });
  });

  test("omit that day's rating, scores, notes and photos", async () => {
    const { newEntry } = await repeatVisit(onsenEntry);

    expect(newEntry).toMatchObject({
      record: { rating: null, notes: '', tripMemo: null },
      springChart: { silkiness: null },
      photos: [],
    });
  });

  test('leave the earlier visit unchanged', async () => {
    const { dependencies } = await repeatVisit(onsenEntry);

    expect((await listJournalEntries(dependencies.database))[0]).toEqual(onsenEntry);
  });

  test('open the new visit', async () => {
    await repeatVisit(onsenEntry);

    expect(screen.getByText('Visit 2 of 2')).toBeOnTheScreen();
  });
});

test.each(['Visit again', 'Create record here'])(
  '%s on a visited search result continues its history',
  async (action) => {
    await renderApp({ url: '/search' });
    await pressButton('Near me', 'tab');
    await pressButton(/^竹瓦温泉/);
    await pressButton('Create record here');
    await pressButton('Save');
    await goBack();

    await pressButton(/^竹瓦温泉/);
    await pressButton(action);
    await pressButton('Save');

    expect(screen.getByText('Visit 2 of 2')).toBeOnTheScreen();
  },
);

test.each([
  ['Same place', false, 'Visit 2 of 2'],
  ['Different place', true, 'First visit'],
])(
  'answering %s after renaming a repeated visit decides its history',
  async (_answer, isConfirmed, expectedText) => {
    const { dialogService } = await openDetail(onsenEntry);
    dialogService.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton('Visit again');
    await enterText('Facility name', '不老泉');
    await pressButton('Save');
    await pressButton(/new badge/i);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('facility history', () => {
  test('numbers a visit by its date', async () => {
    const [first, second, third] = buildVisits(3);
    await renderApp({ entries: [second, third, first], url: `/records/${second.record.id}` });

    expect(screen.getByText('Visit 2 of 3')).toBeOnTheScreen();
  });

  test('links to another visit', async () => {
    const entries = buildVisits(2);
    await renderApp({ entries, url: `/records/${entries[1].record.id}` });
    await pressButton('Jan 1, 2025');

    expect(screen).toHavePathname(`/records/${entries[0].record.id}`);
  });

  test('lists all visits of a long history', async () => {
    const entries = buildVisits(5);
    await renderApp({ entries, url: `/records/${entries[0].record.id}` });
    await pressButton('All visits');

    expect(screen.getAllByTestId('record-card')).toHaveLength(5);
  });

  test.each(['Replace all', 'Merge'])(
    'survives a backup and %s, apart from a namesake',
    async (mode) => {
      const entries = [...buildVisits(3), buildEntry()];
      const archive = await buildArchive(entries);
      const dependencies = await renderApp();
      await chooseFileFromMore(dependencies, archive);
      await pressButton(mode);
      await advanceTime(5000);

      await restartApp(dependencies, `/records/${entries[1].record.id}`);

      expect(screen.getByText('Visit 2 of 3')).toBeOnTheScreen();
    },
  );

  test('keeps two facilities with the same name separate', async () => {
    await renderApp({ entries: [buildEntry({ name: '大湯' })], url: '/records/new' });
    await enterText('Facility name', '大湯');
    await pressButton('Save');

    expect(screen.queryByText('Other visits here')).toBeNull();
  });
});

test('the Tattoos OK filter combines with the kind and the name', async () => {
  await renderApp({
    entries: [
      buildEntry({ name: '梅の湯 match', kind: 'sento', tattoo: 'allowed' }),
      buildEntry({ name: '梅の湯 unknown', kind: 'sento', tattoo: 'unknown' }),
      buildEntry({ name: '梅の湯 onsen', kind: 'onsen', tattoo: 'allowed' }),
      buildEntry({ name: '松の湯', kind: 'sento', tattoo: 'allowed' }),
    ],
  });
  await pressButton('Tattoos OK', 'checkbox');
  await pressButton('Bathhouse', 'radio');
  await enterText('Filter by name', '梅');

  expect(screen.getByTestId('record-card')).toHaveTextContent(/^梅の湯 match/);
});
