import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';

// NetInfo's JavaScript runs unmocked. The native module that jest-expo provides lacks configure.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo.configure = jest.fn();
  return jest.requireActual('@react-native-community/netinfo');
});

const { RNCNetInfo } = NativeModules;

function buildNativeState(type) {
  const isConnected = type !== 'none' && type !== 'unknown';
  const reachability = Platform.OS === 'android' ? { isInternetReachable: isConnected } : {};
  return { type, isConnected, ...reachability };
}

function emitConnectionType(type) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', buildNativeState(type));
}

async function startMonitor(type) {
  RNCNetInfo.getCurrentState.mockResolvedValue(buildNativeState(type));
  const monitor = createNetworkMonitor();
  await flushPromises();
  return monitor;
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test('makes no reachability request', async () => {
  await startMonitor('wifi');

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['wifi', false],
  ['cellular', false],
  ['unknown', false],
  ['none', true],
])('isOffline for the connection type %s is %s', async (type, expected) => {
  const monitor = await startMonitor(type);

  expect(monitor.isOffline()).toBe(expected);
});

test('isOffline is current when onChange runs', async () => {
  const monitor = await startMonitor('wifi');
  const onChange = jest.fn(monitor.isOffline);
  monitor.subscribe(onChange);

  emitConnectionType('none');

  expect(onChange).toHaveLastReturnedWith(true);
});

test('stops calling onChange after unsubscribing', async () => {
  const monitor = await startMonitor('wifi');
  const onChange = jest.fn();
  const unsubscribe = monitor.subscribe(onChange);
  onChange.mockClear();

  unsubscribe();
  emitConnectionType('none');

  expect(onChange).not.toHaveBeenCalled();
});

test('detects a change that happened in the background', async () => {
  const monitor = await startMonitor('none');
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  RNCNetInfo.getCurrentState.mockResolvedValue(buildNativeState('wifi'));

  onAppStateChange('active');
  await flushPromises();

  expect(monitor.isOffline()).toBe(false);
});
