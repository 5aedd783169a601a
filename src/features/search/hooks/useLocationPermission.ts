import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { type LocationPermission, useDependencies } from '@/lib/dependencies';

interface LocationPermissionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  requestPermission: () => void;
}

/** Reads the permission, without prompting, on focus and on return from the system settings. */
export function useLocationPermission(): LocationPermissionState {
  const { locationProvider } = useDependencies();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void => {
        locationProvider.getPermission().then(setPermission, () => setPermission('undetermined'));
      };
      readPermission();
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && readPermission(),
      );
      return () => subscription.remove();
    }, [locationProvider]),
  );

  function requestPermission(): void {
    locationProvider.requestPermission().then(setPermission, () => setPermission('denied'));
  }

  return { permission, requestPermission };
}
