import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';

import { createNativeDependencies } from './createNativeDependencies';
import { GoogleMap } from './GoogleMap';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));

test('provides the map when this platform has a key', () => {
  Constants.expoConfig = { extra: { hasMapKey: { [Platform.OS]: true } } };

  expect(createNativeDependencies().BaseMap).toBe(GoogleMap);
});

test.each([
  [
    'only the other platform has a key',
    { hasMapKey: { ios: true, android: true, [Platform.OS]: false } },
  ],
  ['the configuration has no hasMapKey', {}],
])('provides no map when %s', (_condition, extra) => {
  Constants.expoConfig = { extra };

  expect(createNativeDependencies().BaseMap).toBeNull();
});

test('reports a native open failure through database.open', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('Could not open database'));
  const { database } = createNativeDependencies();

  await expect(database.open()).rejects.toThrow('Could not open database');
});

test("opens the app's system settings", async () => {
  await createNativeDependencies().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
