import * as Location from 'expo-location';

import type { LocationProvider } from '@/lib/dependencies';

import { toCoordinate } from './geoConversions';

export const locationProvider: LocationProvider = {
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  hasServicesEnabled() {
    return Location.hasServicesEnabledAsync();
  },

  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return toCoordinate(position.coords);
  },

  async getLastKnownPosition(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? toCoordinate(position.coords) : null;
  },
};
