import {
  addEventListener,
  configure,
  NetInfoStateType,
  refresh,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/lib/dependencies';

/** Call once: configuring NetInfo again removes its listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server from iOS.
  configure({ reachabilityShouldRun: () => false });

  // Listeners run in the order of subscription, so this one runs before any onChange.
  // isConnected is not used, because it is also false for the connection type "unknown".
  let isOffline = false;
  addEventListener(({ type }) => {
    isOffline = type === NetInfoStateType.none;
  });

  // iOS does not deliver changes that happen while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refresh();
  });

  return {
    isOffline: () => isOffline,
    subscribe: (onChange) => addEventListener(() => onChange()),
  };
}
