import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { useColorScheme, View } from 'react-native';
import MapView from 'react-native-maps';

import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(),
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const KYUSHU_BOUNDS = { west: 129, south: 31, east: 132, north: 35 };
const KYUSHU_REGION = { latitude: 33, longitude: 130.5, latitudeDelta: 4, longitudeDelta: 3 };
const KANTO_BOUNDS = { west: 138, south: 35, east: 141, north: 37 };
const KANTO_REGION = { latitude: 36, longitude: 139.5, latitudeDelta: 2, longitudeDelta: 3 };
const BEPPU = { latitude: 33.28, longitude: 131.5 };

const fitToCoordinates = jest.fn();

function MockMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates }));
  return <View testID="map" {...props} />;
}

function buildMap(props = {}) {
  return <GoogleMap cameraBounds={KYUSHU_BOUNDS} markers={[]} isInteractive {...props} />;
}

function buildMarker(id) {
  return { id, coordinate: { lat: 33, lng: 131 }, color: 'red', count: 1, accessibilityLabel: id };
}

function getMap() {
  return screen.getByTestId('map', { includeHiddenElements: true });
}

function renderReadyMap(props) {
  render(buildMap(props));
  fireEvent(getMap(), 'mapReady');
  fitToCoordinates.mockClear();
}

beforeEach(() => {
  fitToCoordinates.mockClear();
  jest.mocked(MapView).mockImplementation(MockMapView);
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('camera', () => {
  test("opens Google's map on cameraBounds", () => {
    render(buildMap());

    expect(getMap().props).toMatchObject({ provider: 'google', initialRegion: KYUSHU_REGION });
  });

  test('fits changed cameraBounds', () => {
    renderReadyMap();

    screen.rerender(buildMap({ cameraBounds: KANTO_BOUNDS }));

    const expectedCorners = [
      { latitude: 35, longitude: 138 },
      { latitude: 37, longitude: 141 },
    ];
    expect(fitToCoordinates).toHaveBeenCalledWith(expectedCorners, { animated: true });
  });

  test('fits a new cameraBounds object with equal values', () => {
    renderReadyMap();

    screen.rerender(buildMap({ cameraBounds: { ...KYUSHU_BOUNDS } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('stays still while cameraBounds is the same object', () => {
    renderReadyMap();

    screen.rerender(buildMap({ markers: [buildMarker('a')] }));

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('defers a change until the map is ready', () => {
    render(buildMap());
    screen.rerender(buildMap({ cameraBounds: KANTO_BOUNDS }));
    expect(fitToCoordinates).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('reports the visible bounds when it comes to rest', () => {
    const onVisibleBoundsChange = jest.fn();
    renderReadyMap({ onVisibleBoundsChange });

    fireEvent(getMap(), 'regionChangeComplete', KANTO_REGION, { isGesture: true });

    expect(onVisibleBoundsChange).toHaveBeenCalledWith(KANTO_BOUNDS);
  });
});

describe('presses', () => {
  test.each([
    ['press', { action: 'press' }],
    ['poiClick', { placeId: 'id', name: '竹瓦温泉' }],
  ])('reports a %s event as a coordinate', (eventName, details) => {
    const onPressCoordinate = jest.fn();
    renderReadyMap({ onPressCoordinate });

    fireEvent(getMap(), eventName, { nativeEvent: { coordinate: BEPPU, ...details } });

    expect(onPressCoordinate).toHaveBeenCalledWith({ lat: 33.28, lng: 131.5 });
  });

  test('reports a marker press that bubbles to the map as a marker press only', () => {
    const callbacks = { onPressMarker: jest.fn(), onPressCoordinate: jest.fn() };
    renderReadyMap({ markers: [buildMarker('a')], ...callbacks });
    const event = { nativeEvent: { action: 'marker-press', coordinate: BEPPU } };

    fireEvent.press(screen.getByLabelText('a'), event);
    fireEvent.press(getMap(), event);

    expect(callbacks.onPressMarker.mock.calls).toEqual([['a']]);
    expect(callbacks.onPressCoordinate).not.toHaveBeenCalled();
  });

  test('ignores touches when isInteractive is false', () => {
    render(buildMap({ isInteractive: false }));

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('when Android reattaches the map', () => {
  test('mounts one new map', () => {
    renderReadyMap();
    const firstMap = getMap();

    fireEvent(firstMap, 'mapReady');
    const secondMap = getMap();
    fireEvent(secondMap, 'mapReady');

    expect(firstMap).not.toBeOnTheScreen();
    expect(secondMap).toBeOnTheScreen();
  });

  test('keeps the camera where the user left it', () => {
    renderReadyMap();
    fireEvent(getMap(), 'regionChangeComplete', KANTO_REGION);

    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'mapReady');

    expect(getMap()).toHaveProp('initialRegion', KANTO_REGION);
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('uses cameraBounds that changed while it was detached', () => {
    renderReadyMap();
    fireEvent(getMap(), 'regionChangeComplete', KYUSHU_REGION);
    screen.rerender(buildMap({ cameraBounds: KANTO_BOUNDS }));

    fireEvent(getMap(), 'mapReady');

    expect(getMap()).toHaveProp('initialRegion', KANTO_REGION);
  });
});

test('orders markers by id', () => {
  renderReadyMap({ markers: ['c', 'a', 'b'].map(buildMarker) });

  const labels = screen.getAllByLabelText(/./).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['a', 'b', 'c']);
});

test('reports loaded tiles, which a ready map does not imply', () => {
  const onTilesLoaded = jest.fn();
  renderReadyMap({ onTilesLoaded });
  expect(onTilesLoaded).not.toHaveBeenCalled();

  fireEvent(getMap(), 'mapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});

test('mounts a dark map when the colour scheme changes', () => {
  renderReadyMap();
  const lightMap = getMap();

  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(buildMap());

  expect(lightMap).not.toBeOnTheScreen();
  expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
});
