import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { Insurance, SupportMessage } from '@garbi/shared';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp } from '../support/render-app';

async function completeTrip(rider: RemoteRider, insurance?: Insurance) {
  return rider.finishTrip(await rider.startTrip(insurance));
}

describe('Trip summary', () => {
  it('breaks the total down into riding, cover and VAT', async () => {
    const { rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider, 'full');

    await renderApp(phone, `/trips/${trip.id}`);

    expect(await screen.findByText('Riding · 12 min × €0.45')).toBeOnTheScreen();
    expect(screen.getByText('Full cover · 12 min × €0.10')).toBeOnTheScreen();
    expect(screen.getByText('Includes €1.15 of VAT at 21%')).toBeOnTheScreen();
  });

  it('names the year of a trip from an earlier year', async () => {
    const { rider, phone } = await createSignedInRider();
    await completeTrip(rider);
    await renderApp(phone, '/history');
    await screen.findByText('January 2027');
    await phone.networkMonitor.setIsOnline(false);
    phone.device.timeMs = Date.parse('2028-02-01');

    await pressButton(/^Sagrada Família, From Estació del Nord/);

    expect(await screen.findByText('12 min · 8 January 2027')).toBeOnTheScreen();
  });

  it('updates the payment status when the bank confirms', async () => {
    const { server, rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider);
    await renderApp(phone, `/trips/${trip.id}`);
    await screen.findByText('Pending');

    await server.advanceClock({ seconds: 10 });

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it('shows the charge as under review after a dispute', async () => {
    const { rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider);
    await renderApp(phone, `/trips/${trip.id}`);

    await pressButton('Report a problem with this trip');
    await pressButton(/^Dispute the charge/);
    await fillField('Your message', 'The charger was broken.');
    await pressButton('Send dispute');

    expect(await screen.findByText(/We’re reviewing this charge/)).toBeOnTheScreen();
  });

  it('attaches the trip to a question', async () => {
    const { rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider);
    await renderApp(phone, `/trips/${trip.id}`);

    await pressButton('Report a problem with this trip');
    await pressButton(/^Ask a question/);
    await fillField('Your message', 'I left my gloves.');
    await pressButton('Send message');

    await screen.findByText(/Message sent/);
    expect(await rider.sendRequest<SupportMessage[]>('GET', '/support-messages')).toMatchObject([
      { body: 'I left my gloves.', tripId: trip.id },
    ]);
  });
});

describe('History', () => {
  it('shows a trip that finished since the last visit', async () => {
    const { rider, phone } = await createSignedInRider();
    await renderApp(phone, '/history');
    await pressButton('Find a motorbike');
    await completeTrip(rider);

    await pressControl('tab', 'History');

    expect(await screen.findByText('1 trip · €5.40')).toBeOnTheScreen();
  });

  it('opens a listed trip while offline', async () => {
    const { rider, phone } = await createSignedInRider();
    await completeTrip(rider);
    await renderApp(phone, '/history');
    await screen.findByText('January 2027');
    await phone.networkMonitor.setIsOnline(false);

    await pressButton(/^Sagrada Família, From Estació del Nord/);

    expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
  });
});
