import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { PERSISTED_QUERIES } from '../../src/api/query-keys';
import type { FakePhone } from '../fakes/fake-phone';
import { renderApp, restartApp } from './render-app';
import { waitUntilStored } from './rentals';

export async function findPin(name: string | RegExp) {
  return within(await screen.findByTestId('map')).findByRole('button', { name });
}

export async function openCarPark(carParkName = 'Estació del Nord') {
  await fireEventAsync.press(await findPin(new RegExp(`^${carParkName},`)));
}

/** Launches the app once so that it fills its cache, and again without a network. */
export async function renderAppOfflineWithCache(phone: FakePhone) {
  await renderApp(phone);
  await waitUntilStored(phone, PERSISTED_QUERIES.carParks);
  await waitUntilStored(phone, PERSISTED_QUERIES.riderStatus);
  await phone.networkMonitor.setIsOnline(false);
  await restartApp(phone);
}
