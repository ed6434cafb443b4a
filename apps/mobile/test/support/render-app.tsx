import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { AppRoot } from '../../src/AppRoot';
import { FakePhone } from '../fakes/fake-phone';
import { startServer } from './test-server';

const routes = getMockContext(`${__dirname}/../../app`);

/** Launches the real route tree on `phone`. `initialUrl` is the path of a link that launches the app. */
export async function renderApp(phone: FakePhone, initialUrl = '/') {
  await renderAsync(<AppRoot services={phone} routes={routes} initialUrl={initialUrl} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await setAppState('active');
}

/** Ends the app and launches it again. Only what `phone` has stored survives. */
export async function restartApp(phone: FakePhone, initialUrl = '/') {
  await screen.unmountAsync();
  await renderApp(phone, initialUrl);
}

export async function setAppState(state: AppStateStatus) {
  const listeners = jest.mocked(AppState).addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export function createPhone(server: RemoteTestServer) {
  return new FakePhone(server.url);
}

/** Starts a server, and returns it with a new rider and a phone on which that rider is signed in. */
export async function createSignedInRider(riderOverrides: object = {}) {
  const server = await startServer();
  const rider = await server.createRider(riderOverrides);
  const phone = createPhone(server);
  await phone.storeSession(rider.sessionToken);
  return { server, rider, phone };
}
