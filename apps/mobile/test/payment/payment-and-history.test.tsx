import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import type { Insurance, SupportMessage } from '@garbi/shared';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createNodeHttpClient } from '../support/node-http-client';
import { createSignedInRider, renderApp } from '../support/render-app';

async function completeTrip(rider: RemoteRider, insurance?: Insurance) {
  return rider.finishTrip(await rider.startTrip(insurance));
}

function findWebView() {
  return screen.findByTestId('mandate-web-view');
}

async function postMandateForm() {
  const { url } = (await findWebView()).props;
  await createNodeHttpClient().post(url, 'accountHolder=Laia+Serra&iban=DE89370400440532013000');
}

async function signMandate() {
  await postMandateForm();
  await fireEventAsync(await findWebView(), 'signed');
}

function waitForBank(server: RemoteTestServer) {
  return server.advanceClock({ seconds: 10 });
}

describe('Payment setup', () => {
  it('returns a declined rider to the chosen motorbike, which they can then reserve', async () => {
    const { server, rider, phone } = await createSignedInRider({ mandateStatus: 'failed' });
    const carPark = await rider.getCarPark('Estació del Nord');
    const { plate } = carPark.vehicles[1]!;
    await renderApp(phone, `/?carParkId=${carPark.id}`);
    await pressControl('radio', new RegExp(plate));
    await pressButton(`Reserve ${plate}`);

    await pressButton('Set up direct debit');
    await signMandate();
    await waitForBank(server);
    await pressButton('Done');
    await pressButton(`Reserve ${plate}`);

    expect(await screen.findByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  it('shows the amount outstanding after a decline', async () => {
    const { server, rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider);
    await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);

    await renderApp(phone, '/payment');

    expect(
      await screen.findByRole('button', { name: 'Outstanding, Trip on 8 Jan, €5.40' }),
    ).toBeOnTheScreen();
  });

  it('keeps the current account active while its replacement is pending', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone, '/payment');

    await pressButton('Change bank account');
    await signMandate();

    expect(await screen.findByText(/^DE.*3000$/)).toBeOnTheScreen();
    expect(screen.getByText('Your direct debit is active')).toBeOnTheScreen();
  });

  it('says that nothing changed when the page is closed unsigned', async () => {
    const { phone } = await createSignedInRider({ mandateStatus: 'none' });
    await renderApp(phone, '/payment');
    await pressButton('Set up direct debit');
    await findWebView();

    await pressButton('Back');

    expect(await screen.findByText(/You didn’t sign the mandate/)).toBeOnTheScreen();
  });

  it('recognises a signature when the page is closed before its confirmation loads', async () => {
    const { phone } = await createSignedInRider({ mandateStatus: 'none' });
    await renderApp(phone, '/payment');
    await pressButton('Set up direct debit');
    await postMandateForm();

    await pressButton('Back');

    await screen.findByText('We’re activating your direct debit');
    expect(screen.queryByText(/You didn’t sign the mandate/)).not.toBeOnTheScreen();
  });

  it('retries with a new URL after the page fails to load', async () => {
    const { phone } = await createSignedInRider({ mandateStatus: 'none' });
    await renderApp(phone, '/payment');
    await pressButton('Set up direct debit');
    const failedUrl = (await findWebView()).props.url;
    await fireEventAsync(await findWebView(), 'loadError');

    await pressButton('Try again');

    expect((await findWebView()).props.url).not.toBe(failedUrl);
  });
});

describe('Trip summary', () => {
  it('breaks the total down into riding, cover and VAT', async () => {
    const { rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider, 'full');

    await renderApp(phone, `/trips/${trip.id}`);

    expect(await screen.findByText('Riding · 12 min × €0.45')).toBeOnTheScreen();
    expect(screen.getByText('Full cover · 12 min × €0.10')).toBeOnTheScreen();
    expect(screen.getByText('Includes €1.15 of VAT at 21%')).toBeOnTheScreen();
  });

  it('updates the payment status when the bank confirms', async () => {
    const { server, rider, phone } = await createSignedInRider();
    const trip = await completeTrip(rider);
    await renderApp(phone, `/trips/${trip.id}`);
    await screen.findByText('Pending');

    await waitForBank(server);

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
