import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { lightColors } from '@/shared/theme';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';
import { createTestDependencies, listPhotoFiles } from '../support/createTestDependencies';
import { openDetail } from '../support/editorActions';
import {
  advanceTime,
  emitEvent,
  emitLayout,
  flushUpdates,
  goBack,
  openTab,
  pressButton,
  pressButtonTwice,
  renderApp,
} from '../support/renderApp';

const BEPPU = { lat: 33.2775, lng: 131.506, prefectureCode: 44 };
const TOKYO = { lat: 35.7078, lng: 139.6477, prefectureCode: 13 };

const beppuEntry = buildEntry({ ...BEPPU, name: '竹瓦温泉', photos: [{ theme: 'food' }] });
const tokyoEntry = buildEntry({ ...TOKYO, name: '小杉湯', kind: 'sento' });

async function openPins(entries = [beppuEntry, tokyoEntry], configure = () => {}) {
  const dependencies = await createTestDependencies(entries);
  configure(dependencies);
  await renderApp({ dependencies, url: '/map' });
  await pressButton('Pins', 'tab');
  return dependencies;
}

function listMarkerLabels() {
  return screen.queryAllByTestId('map-marker').map((marker) => marker.props.accessibilityLabel);
}

describe('check 12: a deleted record', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await openPins();
    await openTab('albums');
    await openTab('index');
    await emitEvent(screen.getByText('竹瓦温泉'), 'press');
    await pressButton('Delete');
  });

  test('disappears from the list', () => {
    expect(screen.getByTestId('record-card')).toHaveTextContent(/^小杉湯/);
  });

  test('disappears from the pins', async () => {
    await openTab('map');

    expect(listMarkerLabels()).toEqual(['小杉湯, 1 visit']);
  });

  test('disappears from the albums', async () => {
    await openTab('albums');

    expect(screen.getByRole('button', { name: 'Bath food' })).toHaveTextContent(/0 photos/);
  });

  test('disappears from the prefecture counts', async () => {
    await openTab('map');
    await pressButton('Prefectures', 'tab');
    await pressButton('Show list');

    expect(screen.getByRole('button', { name: 'Oita' })).toHaveTextContent(/0 visits/);
  });

  test.each(['committed', 'thumbnail'])('leaves no %s file', (directory) => {
    expect(listPhotoFiles(dependencies, directory)).toEqual([]);
  });
});

test('a declined deletion keeps the record', async () => {
  const { dialogService } = await openDetail(beppuEntry);
  dialogService.requestConfirmation.mockResolvedValue(false);
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: '竹瓦温泉' })).toBeOnTheScreen();
});

test('a double tap on Delete opens one dialog', async () => {
  const { dialogService } = await openDetail(beppuEntry);
  await pressButtonTwice('Delete');

  expect(dialogService.requestConfirmation).toHaveBeenCalledTimes(1);
});

describe('Prefectures', () => {
  test('a tap on a prefecture shows its count and its records', async () => {
    await renderApp({ entries: [beppuEntry, tokyoEntry], url: '/map' });
    await emitLayout('map-frame');

    act(() =>
      fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 73, y: 433 }]),
    );
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Oita' })).toBeOnTheScreen();
    expect(screen.getByText('1 visit')).toBeOnTheScreen();
    expect(screen.getByTestId('record-card')).toHaveTextContent(/^竹瓦温泉/);
  });

  test('an unvisited prefecture leads to its baths in Search', async () => {
    await renderApp({ url: '/map' });
    await pressButton('Show list');
    await pressButton('Oita');
    await pressButton('Find baths here');

    expect(screen.getAllByTestId('place-row')[0]).toHaveTextContent(/大分県/);
  });
});

describe('Pins', () => {
  test('are coloured by kind', async () => {
    await openPins();

    expect(screen.getByLabelText('竹瓦温泉, 1 visit')).toHaveStyle({
      backgroundColor: lightColors.onsen,
    });
    expect(screen.getByLabelText('小杉湯, 1 visit')).toHaveStyle({
      backgroundColor: lightColors.sento,
    });
  });

  test('open a callout and then Detail', async () => {
    await openPins();
    await emitEvent(screen.getByLabelText('小杉湯, 1 visit'), 'press');
    await emitEvent(within(screen.getByTestId('pin-callout')).getByTestId('record-card'), 'press');

    expect(screen).toHavePathname(`/records/${tokyoEntry.record.id}`);
  });

  test.each([
    ['share a coordinate', 0],
    ['are a metre apart', 0.00001],
  ])('list every record in the callout when they %s', async (_case, latOffset) => {
    await openPins([beppuEntry, buildEntry({ ...BEPPU, lat: BEPPU.lat + latOffset })]);
    await emitEvent(screen.getByTestId('map-marker'), 'press');

    expect(within(screen.getByTestId('pin-callout')).getAllByTestId('record-card')).toHaveLength(2);
  });

  test('add a repeated visit to the open callout', async () => {
    await openPins([tokyoEntry]);
    await emitEvent(screen.getByTestId('map-marker'), 'press');
    await emitEvent(screen.getByTestId('record-card'), 'press');
    await pressButton('Visit again');
    await pressButton('Save');
    await goBack();

    expect(screen.getByTestId('pin-callout')).toHaveTextContent(/^2 visits/);
  });

  test('split when their cluster is pressed', async () => {
    await openPins([beppuEntry, tokyoEntry, buildEntry({ lat: 33.31, lng: 131.48, name: '鉄輪' })]);
    await emitEvent(screen.getByLabelText('2 visits'), 'press');
    const map = screen.getByTestId('base-map');
    await emitEvent(map, 'visibleBoundsChange', map.props.cameraBounds);

    expect(listMarkerLabels().sort()).toEqual(['竹瓦温泉, 1 visit', '鉄輪, 1 visit']);
  });

  test('stay on the street map once its tiles have loaded', async () => {
    await openPins();
    await emitEvent(screen.getByTestId('base-map'), 'tilesLoaded');
    await advanceTime(10_000);

    expect(screen.getByTestId('base-map')).toBeOnTheScreen();
  });

  describe.each([
    [
      'offline',
      (dependencies) => dependencies.networkMonitor.setOffline(true),
      /needs a connection/,
    ],
    ['without a key', (dependencies) => (dependencies.BaseMap = null), /is unavailable/],
    ['when tiles never load', () => {}, /is unavailable/],
  ])('%s', (_condition, configure, expectedNotice) => {
    beforeEach(async () => {
      await openPins(undefined, configure);
      await advanceTime(10_000);
    });

    test('show a notice', () => {
      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    });

    test('are drawn on the bundled outline', async () => {
      await emitLayout('map-frame');

      expect(screen.getByRole('button', { name: '小杉湯, 1 visit' })).toBeOnTheScreen();
    });

    test('still open as a list', async () => {
      await pressButton('Show list');

      expect(screen.getAllByTestId('record-card')).toHaveLength(2);
    });
  });
});
