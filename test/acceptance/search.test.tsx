import { act, screen } from '@testing-library/react-native';

import { createTestDependencies } from '../support/createTestDependencies';
import { saveAndReadEntry } from '../support/editorActions';
import {
  advanceTime,
  emitEvent,
  enterText,
  flushUpdates,
  goBack,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

const OFFLINE_MESSAGE = 'Search needs a connection; your journal still works';
const CACHE_TTL_MS = 10 * 60_000;

async function openSearch({
  location = { permission: 'granted' },
  searchMode = 'ok',
  isOffline = false,
  places,
} = {}) {
  const dependencies = await createTestDependencies();
  Object.assign(dependencies.locationProvider.state, location);
  dependencies.placeSearch.setMode(searchMode);
  dependencies.networkMonitor.setOffline(isOffline);
  if (places) dependencies.placeSearch.searchNear = async () => places;
  return renderApp({ dependencies, url: '/search' });
}

function buildPlace(fields) {
  return {
    placeRef: 'node/1',
    name: '湯',
    address: '大分県別府市',
    kind: 'onsen',
    lat: 33.28,
    lng: 131.5,
    ...fields,
  };
}

function listRows() {
  return screen.queryAllByTestId('place-row');
}

async function startRecordAt(name) {
  await emitEvent(screen.getByText(name), 'press');
  await pressButton('Create record here');
}

async function reopenSearch() {
  await openTab('index');
  await openTab('search');
}

describe('check 5: with location allowed and online', () => {
  test('Near me lists names, addresses, kinds and distances', async () => {
    await openSearch();

    expect(screen.getByRole('button', { name: /^竹瓦温泉/ })).toHaveTextContent(
      /大分県別府市.*Hot spring570 m$/,
    );
  });

  test('Create record here prefills the name, the address and the pin', async () => {
    await openSearch();
    await startRecordAt('竹瓦温泉');

    expect(screen.getByLabelText('Facility name')).toHaveDisplayValue('竹瓦温泉');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(/^大分県別府市/);
    expect(screen.getByRole('img', { name: 'Pin at 33.27750, 131.50600' })).toBeOnTheScreen();
  });
});

test('check 6: with location denied, a banner is shown and Region is active', async () => {
  await openSearch({ location: { permission: 'denied' } });

  expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Region' })).toBeSelected();
});

describe('check 7: in airplane mode', () => {
  test.each(['granted', 'undetermined'])(
    'Search shows the offline message when location is %s',
    async (permission) => {
      await openSearch({ isOffline: true, location: { permission } });

      expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    },
  );

  test('a visit is saved and counted on the prefecture map', async () => {
    await openSearch({ isOffline: true });
    await openTab('index');
    await pressButton('Add first visit');
    await enterText('Facility name', '竹瓦温泉');
    await pressButton('Prefecture: Not set');
    await pressButton('Oita', 'radio');
    await pressButton('Save');
    await goBack();
    await openTab('map');

    expect(screen.getByLabelText('1 of 47 prefectures visited')).toBeOnTheScreen();
  });

  test('the search runs when the connection returns', async () => {
    const { networkMonitor } = await openSearch({ isOffline: true });
    act(() => networkMonitor.setOffline(false));
    await flushUpdates();

    expect(screen.getByText('竹瓦温泉')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('is requested only when Near me is chosen', async () => {
    const { locationProvider } = await openSearch({ location: { permission: 'undetermined' } });
    expect(locationProvider.state.promptCount).toBe(0);

    await pressButton('Near me', 'tab');

    expect(locationProvider.state.promptCount).toBe(1);
  });

  test('services that are off are named', async () => {
    await openSearch({ location: { permission: 'granted', hasServicesEnabled: false } });

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  test.each([
    ['is reported', null, 'Your location could not be found'],
    ['is replaced by a recent one', { lat: 33.2775, lng: 131.506 }, '竹瓦温泉'],
  ])('that never arrives %s', async (_outcome, lastKnownPosition, expectedText) => {
    await openSearch({
      location: { permission: 'granted', currentPosition: null, lastKnownPosition },
    });
    await advanceTime(10_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('Region narrows a prefecture by city', async () => {
  await openSearch({ location: { permission: 'undetermined' } });
  await pressButton('Prefecture: Not set');
  await pressButton('Hyogo', 'radio');
  await enterText('City or name', 'Kōbe');
  await advanceTime(400);

  expect(listRows()).toEqual(screen.getAllByRole('button', { name: /神戸市/ }));
});

test('the kind filter shows only that kind', async () => {
  await openSearch({
    location: { permission: 'granted', currentPosition: { lat: 34.8, lng: 135.4 } },
  });
  await pressButton('Bathhouse', 'radio');

  expect(listRows()).toEqual(screen.getAllByRole('button', { name: /Bathhouse/ }));
});

test.each([
  ['empty', 'No baths found'],
  ['offline', OFFLINE_MESSAGE],
  ['refuse', 'Search is not working right now'],
])('search mode %s shows %j', async (searchMode, expectedText) => {
  await openSearch({ searchMode });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a slow search', () => {
  test('is still loading just before 10 s', async () => {
    await openSearch({ searchMode: 'slow' });
    await advanceTime(9900);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('times out after 10 s and succeeds on a retry', async () => {
    const { placeSearch } = await openSearch({ searchMode: 'slow' });
    await advanceTime(10_000);
    expect(screen.getByText('Search took too long')).toBeOnTheScreen();

    placeSearch.setMode('ok');
    await pressButton('Try again');

    expect(screen.getByText('竹瓦温泉')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  test.each([
    [CACHE_TTL_MS - 1000, 1],
    [CACHE_TTL_MS, 2],
  ])(
    'after %d ms, the same search makes request number %d',
    async (elapsedMs, expectedRequestCount) => {
      const { placeSearch } = await openSearch();
      await advanceTime(elapsedMs);
      await reopenSearch();

      expect(placeSearch.getRequestCount()).toBe(expectedRequestCount);
    },
  );

  test('is untouched by a refusal', async () => {
    const { placeSearch } = await openSearch();
    placeSearch.setMode('refuse');
    await pressButton('Bathhouse', 'radio');
    await pressButton('All', 'radio');

    expect(screen.getByText('竹瓦温泉')).toBeOnTheScreen();
  });
});

test('50 results come with advice on narrowing them', async () => {
  await openSearch({
    places: Array.from({ length: 50 }, (_, index) => buildPlace({ placeRef: `node/${index}` })),
  });

  expect(screen.getByText(/^These are the nearest 50/)).toBeOnTheScreen();
});

test.each(['源泉100%の湯', 'Spa & Sauna #1?', 'A+B/C=%41'])(
  'the name %j reaches the record unchanged',
  async (name) => {
    const dependencies = await openSearch({ places: [buildPlace({ name })] });
    await startRecordAt(name);

    expect((await saveAndReadEntry(dependencies)).record).toMatchObject({
      name,
      placeRef: 'node/1',
    });
  },
);

test('a visited place is marked and opens its existing record', async () => {
  const dependencies = await openSearch();
  await startRecordAt('竹瓦温泉');
  const { record } = await saveAndReadEntry(dependencies);
  await goBack();

  await emitEvent(screen.getByText('Visited 1 time'), 'press');
  await pressButton('Open existing record');

  expect(screen).toHavePathname(`/records/${record.id}`);
});
