import { screen, waitFor } from '@testing-library/react-native';
import { getMe } from '../support/accounts';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp } from '../support/render-app';
import { createRiderWithTrip } from '../support/rentals';

async function openProfile() {
  const { server, rider, phone } = await createSignedInRider();
  await renderApp(phone, '/profile');
  await screen.findByText('Laia Serra');
  return { server, rider, phone };
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Yes, delete it');
}

describe('Profile', () => {
  it('saves a new phone number in E.164', async () => {
    const { rider } = await openProfile();

    await pressButton('Personal details');
    await fillField('Phone number', '+44 (0)7400 123456');
    await pressButton('Save phone number');

    await screen.findByText('Phone number saved.');
    expect((await getMe(rider)).user.phone).toBe('+447400123456');
  });

  it('saves a language chosen offline on reconnect', async () => {
    const { rider, phone } = await openProfile();
    await phone.networkMonitor.setIsOnline(false);
    await pressControl('radio', 'Español');

    await phone.networkMonitor.setIsOnline(true);

    await waitFor(async () => expect((await getMe(rider)).user.language).toBe('es'));
  });

  it('shares the exported data as a JSON file', async () => {
    const { rider, phone } = await openProfile();

    await pressButton('Export my data');

    await waitFor(() =>
      expect(phone.device.shareJsonFile).toHaveBeenCalledWith(
        'garbi-2027-01-08.json',
        expect.stringContaining(rider.user.email),
      ),
    );
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    const { rider } = await openProfile();

    await signOut();

    await waitFor(() => expect(getMe(rider)).rejects.toThrow('unauthenticated'));
  });

  it('works offline', async () => {
    const { phone } = await openProfile();
    await phone.networkMonitor.setIsOnline(false);

    await signOut();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    await waitFor(() => expect(phone.sessionStore.token).toBeNull());
  });

  it('warns that a trip keeps running', async () => {
    const { phone } = await createRiderWithTrip();
    await renderApp(phone, '/profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/Your trip keeps running/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('ends on Welcome with a confirmation', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone, '/profile/delete');

    await confirmDeletion();

    expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
  });

  it('is not offered during a trip', async () => {
    const { phone } = await createRiderWithTrip();

    await renderApp(phone, '/profile/delete');

    await screen.findByRole('button', { name: 'Go to my trip' });
    expect(screen.queryByRole('button', { name: 'Delete account' })).not.toBeOnTheScreen();
  });

  it('leads to Payment setup while a declined payment is unpaid', async () => {
    const { server, rider, phone, trip } = await createRiderWithTrip();
    await rider.finishTrip(trip);
    await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);
    await renderApp(phone, '/profile/delete');

    await confirmDeletion();
    await pressButton('Set up direct debit');

    expect(await screen.findByText('Your bank declined a payment')).toBeOnTheScreen();
  });
});

describe('support', () => {
  it('keeps a typed message when the form is closed', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone, '/support');
    await pressButton(/^Write to us/);
    await fillField('Your message', 'Can I ride to Sitges?');

    await pressButton('Back');
    await pressButton(/^Write to us/);

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Can I ride to Sitges?');
  });

  it('deletes the draft of a sent message', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone, '/support/messages');
    await pressButton('Write to us');
    await fillField('Your message', 'Can I ride to Sitges?');

    await pressButton('Send message');

    await screen.findByText('Awaiting reply');
    expect(phone.storage.getStoredText()).not.toContain('Sitges');
  });

  it('marks a reply as read once it is shown', async () => {
    const { server, rider, phone } = await createSignedInRider();
    await rider.sendRequest('POST', '/support-messages', { body: 'Can I ride to Sitges?' });
    await server.sendRequest('POST', `/dev/riders/${rider.user.id}/reply`, {
      reply: 'Only as far as the airport.',
    });
    await renderApp(phone, '/support');

    await pressButton('Your messages, 1 new reply');

    await screen.findByText('Only as far as the airport.');
    await waitFor(async () => expect((await getMe(rider)).unreadReplyCount).toBe(0));
  });
});
