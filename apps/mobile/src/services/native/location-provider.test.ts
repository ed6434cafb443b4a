import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { nativeLocationProvider } from './location-provider';

jest.mock('expo-location');

const location = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const FIX = { coords: { latitude: 41.39, longitude: 2.17 } };

beforeEach(() => {
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

it.each([
  ['granted', GRANTED],
  ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  [
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true, ios: { accuracy: 'reduced' } },
  ],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports "%s" for the response %j', async (expectedPermission, response) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeLocationProvider.getPermission()).toBe(expectedPermission);
});

it('reports that location is switched off although the app has permission', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocationProvider.getPermission()).toBe('services_off');
});

it('shows the dialog that switches location on only on Android', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  location.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

  await nativeLocationProvider.requestPermission();

  expect(location.enableNetworkProviderAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it('returns the current position as lat and lon', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ lat: 41.39, lon: 2.17 });
});

it('returns no last position when the request fails', async () => {
  location.getLastKnownPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocationProvider.getLastPosition(300_000)).toBeNull();
});

it('limits the age of the last position', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  await nativeLocationProvider.getLastPosition(300_000);

  expect(location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
});

it('removes a subscription that was stopped before it started', async () => {
  const subscription = { remove: jest.fn() };
  location.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatching = nativeLocationProvider.watchPosition(jest.fn());

  stopWatching();

  await waitFor(() => expect(subscription.remove).toHaveBeenCalled());
});
