import type { Position } from '@garbi/shared';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationPermission, LocationProvider } from '../location-provider';
import { toPermissionStatus } from './to-permission-status';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  mayShowUserSettingsDialog: false,
};

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function toLocationPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'approximate' : toPermissionStatus(response);
}

export const nativeLocationProvider: LocationProvider = {
  async getPermission() {
    return toLocationPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      // Shows Android's dialog that switches location on. It rejects when the rider declines.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return toLocationPermission(await Location.requestForegroundPermissionsAsync());
  },

  async getCurrentPosition() {
    return toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },

  async getLastPosition(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).catch(() => null);
    return location && toPosition(location);
  },

  watchPosition(listener) {
    // The request rejects without permission, which `getPermission` reports to the rider.
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toPosition(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
