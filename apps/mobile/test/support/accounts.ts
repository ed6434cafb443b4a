import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import type { Me } from '@garbi/shared';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillField, pressButton } from './interactions';
import { createPhone } from './render-app';
import { startServer } from './test-server';

export const NEW_RIDER = { verification: 'none', mandateStatus: 'none' };

export async function createSignedOutPhone() {
  const server = await startServer();
  return { server, phone: createPhone(server) };
}

export function getMe(rider: RemoteRider) {
  return rider.sendRequest<Me>('GET', '/me');
}

export async function submitEmail(email: string) {
  await fillField('Email', email);
  await pressButton('Send me a sign-in link');
}

/** Returns the app path of the latest sign-in link that `email` received. */
export async function readLinkPath(server: RemoteTestServer, email: string) {
  const [latestEmail] = await server.listEmails(email);
  return `/auth/verify?${latestEmail!.text.match(/token=[\w-]+/)![0]}`;
}

export async function createLinkPath(server: RemoteTestServer, email: string) {
  await server.sendRequest('POST', '/auth/link', { email, language: 'en' });
  return readLinkPath(server, email);
}

/** Opens a link while the app is running. */
export function openLink(path: string) {
  return act(async () => router.navigate(path));
}

export function findMapTab() {
  return screen.findByRole('tab', { name: 'Map', selected: true });
}
