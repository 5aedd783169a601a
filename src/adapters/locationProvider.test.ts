import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const POSITION = { coords: { latitude: 33.28, longitude: 131.5, accuracy: 65 }, timestamp: 0 };

beforeEach(() => jest.clearAllMocks());

test.each(['granted', 'denied', 'undetermined'])('reads %s without prompting', async (status) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status });

  expect(await locationProvider.getPermission()).toBe(status);
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['granted', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
  ['granted', { android: { accuracy: 'coarse' } }],
  ['denied', { canAskAgain: false }],
])('requestPermission resolves %s with %j', async (status, details) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ status, ...details });

  expect(await locationProvider.requestPermission()).toBe(status);
});

test('reports disabled location services', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationProvider.hasServicesEnabled()).toBe(false);
});

test('returns the current position at balanced accuracy', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await locationProvider.getCurrentPosition()).toEqual({ lat: 33.28, lng: 131.5 });
  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 3 });
});

test('returns a last known position within maxAgeMs', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await locationProvider.getLastKnownPosition(60_000)).toEqual({ lat: 33.28, lng: 131.5 });
  expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
});

test('returns null without a last known position', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await locationProvider.getLastKnownPosition(60_000)).toBeNull();
});
