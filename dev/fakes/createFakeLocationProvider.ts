import type { LocationPermission, LocationProvider } from '@/lib/dependencies';
import type { Coordinate } from '@/lib/geo';

const BEPPU_STATION: Coordinate = { lat: 33.27937, lng: 131.50035 };

interface LocationState {
  permission: LocationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: LocationPermission;
  promptCount: number;
  hasServicesEnabled: boolean;
  /** Null stands for a position that never arrives. */
  currentPosition: Coordinate | null;
  lastKnownPosition: Coordinate | null;
}

export function createFakeLocationProvider(
  permission: LocationPermission,
): LocationProvider & { state: LocationState } {
  const state: LocationState = {
    permission,
    promptAnswer: 'granted',
    promptCount: 0,
    hasServicesEnabled: true,
    currentPosition: BEPPU_STATION,
    lastKnownPosition: null,
  };
  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    hasServicesEnabled: async () => state.hasServicesEnabled,
    getCurrentPosition: async () => {
      if (state.permission !== 'granted')
        throw new Error(`Location permission is ${state.permission}`);
      return state.currentPosition ?? new Promise(() => {});
    },
    getLastKnownPosition: async () => state.lastKnownPosition,
  };
}
