import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { createNodeHttpClient } from '../support/node-http-client';
import { createSignedInRider, renderApp } from '../support/render-app';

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
    await server.advanceClock({ seconds: 10 });
    await pressButton('Done');
    await pressButton(`Reserve ${plate}`);

    expect(await screen.findByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  it('shows the amount outstanding after a decline', async () => {
    const { server, rider, phone } = await createSignedInRider();
    const trip = await rider.finishTrip(await rider.startTrip());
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
