import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { requireContext } from 'expo-router/internal/testing';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import { createUnopenedDependencies } from '../support/createTestDependencies';
import { flushUpdates, openTab } from '../support/renderApp';

// The real entry point and the real adapters; only the native libraries beneath them are mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'yuato' } },
}));
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: async () => [] }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
// require.context exists only in Metro.
jest.doMock('@/routeContext', () => ({ routeContext: requireContext(`${process.cwd()}/src/app`) }));

async function startProductionEntry() {
  const { driver } = await createUnopenedDependencies();
  openDatabaseAsync.mockImplementation(driver.openConnection);
  jest.requireActual('../../index');
  const [App] = registerRootComponent.mock.lastCall;

  jest.useFakeTimers();
  render(<App />);
  await flushUpdates();
}

test('holds the splash screen until the database is open', async () => {
  await startProductionEntry();

  const callOrder = [preventAutoHideAsync, openDatabaseAsync, hide].map(
    (mock) => mock.mock.invocationCallOrder[0],
  );
  expect(callOrder[0]).toBeLessThan(callOrder[1]);
  expect(callOrder[1]).toBeLessThan(callOrder[2]);
});

test.each([
  ['index', 'No visits yet'],
  ['search', 'Where to next?'],
  ['map', 'Prefectures'],
  ['albums', 'Bath food'],
  ['more', 'Language'],
])('shows the %s tab', async (routeName, expectedText) => {
  await startProductionEntry();
  await openTab(routeName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
