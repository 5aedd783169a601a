import { act, render, screen } from '@testing-library/react-native';

import { GoogleMapMarker } from './GoogleMapMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));
jest.useFakeTimers();

function renderMarker(count) {
  const coordinate = { lat: 33, lng: 131 };
  const marker = { id: 'a', coordinate, color: '#A8481F', count, accessibilityLabel: 'Beppu' };
  render(<GoogleMapMarker marker={marker} />);
  return screen.getByLabelText('Beppu');
}

test('draws a count of 1 as a native pin', () => {
  const marker = renderMarker(1);

  expect(marker).toBeEmptyElement();
  expect(marker.props).toMatchObject({
    coordinate: { latitude: 33, longitude: 131 },
    pinColor: '#A8481F',
    tracksViewChanges: false,
  });
});

test('draws a greater count as text centred on the coordinate', () => {
  const marker = renderMarker(12);

  expect(marker).toHaveTextContent('12');
  expect(marker).toHaveProp('anchor', { x: 0.5, y: 0.5 });
});

test('tracks the view of a cluster only briefly after mounting', () => {
  const marker = renderMarker(12);
  expect(marker).toHaveProp('tracksViewChanges', true);

  act(() => jest.runOnlyPendingTimers());

  expect(marker).toHaveProp('tracksViewChanges', false);
});
