import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { FakePhone } from '../fakes/fake-phone';
import {
  createLinkPath,
  createSignedOutPhone,
  findMapTab,
  getMe,
  NEW_RIDER,
  openLink,
  submitEmail,
} from '../support/accounts';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp } from '../support/render-app';
import { createRiderWithReservation, waitUntilStored } from '../support/rentals';

// The preset's mock of `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

function findWelcomeButton() {
  return screen.findByRole('button', { name: 'Send me a sign-in link' });
}

function dropNextResponse({ httpClient }: FakePhone) {
  const interceptorId = httpClient.interceptors.response.use(({ config }) => {
    httpClient.interceptors.response.eject(interceptorId);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}

async function createRiderWithLink(riderOverrides?: object) {
  const { server, phone } = await createSignedOutPhone();
  const rider = await server.createRider(riderOverrides);
  return { server, phone, rider, linkPath: await createLinkPath(server, rider.user.email) };
}

describe('Welcome', () => {
  it('sends nothing for an invalid address', async () => {
    const { phone } = await createSignedOutPhone();
    await renderApp(phone);

    await submitEmail('laia@example');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(phone.sentRequests).toEqual([]);
  });

  it('sends another link once the resend timer has run out', async () => {
    const { server, phone } = await createSignedOutPhone();
    await renderApp(phone);
    await submitEmail(' Laia@Example.com ');
    await screen.findByRole('button', { name: 'Send it again', disabled: true });

    phone.device.timeMs += 30_000;
    await pressButton('Send it again');

    await screen.findByText('We’ve sent you a new link.');
    expect(await server.listEmails('laia@example.com')).toHaveLength(2);
  });
});

describe('sign-in link', () => {
  it('is verified once when it cold-starts the app', async () => {
    const { phone, linkPath } = await createRiderWithLink();

    await renderApp(phone, linkPath);

    expect(await findMapTab()).toBeOnTheScreen();
    expect(phone.sentRequests.filter((request) => request === 'POST /auth/verify')).toHaveLength(1);
  });

  it('signs in on a retry after the first response is lost', async () => {
    const { phone, linkPath } = await createRiderWithLink();
    dropNextResponse(phone);
    await renderApp(phone, linkPath);

    await pressButton('Try again');

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('leads to a new link once it has expired', async () => {
    const { server, phone, linkPath } = await createRiderWithLink();
    await server.advanceClock({ minutes: 15 });
    await renderApp(phone, linkPath);
    await screen.findByText('This link has expired');

    await pressButton('Get a new link');

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('keeps the session when Android replays it', async () => {
    const { phone, linkPath } = await createRiderWithLink();
    await renderApp(phone, linkPath);
    await findMapTab();
    const sessionToken = phone.sessionStore.token;

    await restartApp(phone, linkPath);

    expect(await findMapTab()).toBeOnTheScreen();
    expect(phone.sessionStore.token).toBe(sessionToken);
  });

  it('keeps the draft when the signed-in rider opens another link of their own', async () => {
    const { server, rider, phone } = await createSignedInRider(NEW_RIDER);
    await renderApp(phone);
    await fillField('Full name', 'Núria Soler');

    await openLink(await createLinkPath(server, rider.user.email));

    await screen.findByText(`You’re now signed in as ${rider.user.email}.`);
    expect(await screen.findByDisplayValue('Núria Soler')).toBeOnTheScreen();
  });

  it('leaves no data, draft or reminder of the first rider when a second rider signs in', async () => {
    const { server, phone, reservation } = await createRiderWithReservation();
    const secondRider = await server.createRider({ fullName: 'Marc Puig' });
    await renderApp(phone, '/support/new');
    await fillField('Your message', 'I left my gloves');
    await waitUntilStored(phone, reservation.id);
    await waitFor(() => expect(phone.notifier.scheduledNotifications.size).toBe(1));

    await openLink(await createLinkPath(server, secondRider.user.email));
    await pressControl('tab', 'Profile');

    expect(await screen.findByText('Marc Puig')).toBeOnTheScreen();
    expect(phone.storage.getStoredText()).not.toContain(reservation.id);
    expect(phone.storage.getStoredText()).not.toContain('gloves');
    expect(phone.notifier.scheduledNotifications.size).toBe(0);
  });

  it('applies the account language on a phone with no chosen language', async () => {
    const { phone, linkPath } = await createRiderWithLink({ language: 'es' });

    await renderApp(phone, linkPath);

    expect(await screen.findByRole('tab', { name: 'Historial' })).toBeOnTheScreen();
  });

  it('saves the language chosen on Welcome to the account', async () => {
    const { phone, rider, linkPath } = await createRiderWithLink({ language: 'es' });
    await renderApp(phone);
    await pressControl('radio', 'Català');

    await openLink(linkPath);

    await waitFor(async () => expect((await getMe(rider)).user.language).toBe('ca'));
  });
});

describe('stored session', () => {
  it('is ignored when its token survived a reinstall', async () => {
    const { phone } = await createSignedInRider();
    phone.storage.items.clear();

    await renderApp(phone);

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('leads to Welcome when secure storage cannot be read', async () => {
    const { phone } = await createSignedInRider();
    jest.spyOn(phone.sessionStore, 'readToken').mockRejectedValue(new Error('Could not decrypt the value'));

    await renderApp(phone);

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('leads to Welcome when the unencrypted storage fails', async () => {
    const { phone } = await createSignedInRider();
    jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Database is corrupt'));
    jest.spyOn(phone.storage, 'removeItem').mockRejectedValue(new Error('Database is corrupt'));
    // React Query logs the failure outside production.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await renderApp(phone);

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });

  it('is explained on Welcome once the API has revoked it', async () => {
    const { rider, phone } = await createSignedInRider();
    await rider.sendRequest('DELETE', '/auth/session');

    await renderApp(phone);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});
