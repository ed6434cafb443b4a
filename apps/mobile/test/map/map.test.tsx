import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BARCELONA_CENTER } from '../../src/features/map/fit-camera';
import { navigateToMap } from '../../src/navigation/navigate';
import { CarParkMarker } from '../../src/ui/CarParkMarker';
import { FakeMapView } from '../fakes/FakeMapView';
import { findPin, renderAppOfflineWithCache } from '../support/car-parks';
import { pressButton } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp, setAppState } from '../support/render-app';
import {
  advanceClocks,
  createRiderWithReservation,
  createRiderWithTrip,
  waitUntilStored,
} from '../support/rentals';
import { spyOnPositionWatch } from './spy-on-position-watch';

// Counts the renders of the real component.
jest.mock('../../src/ui/CarParkMarker', () => ({
  CarParkMarker: jest.fn(jest.requireActual('../../src/ui/CarParkMarker').CarParkMarker),
}));

function getMapCamera() {
  return screen.getByTestId('map').props.camera;
}

async function findListRows() {
  return within(await screen.findByTestId('car-park-list')).findAllByRole('button');
}

/** Waits for the resumed screen that has the button `buttonName`, and returns to the map. */
async function leaveResumedScreen(buttonName: string) {
  await screen.findByRole('button', { name: buttonName });
  await act(async () => navigateToMap());
}

it('leads from an unknown link to the map', async () => {
  const { phone } = await createSignedInRider();
  await renderApp(phone, '/unknown/link');

  await pressButton('Go to the start');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

describe('pins', () => {
  it('renders the cached pins before any response arrives', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone);
    await waitUntilStored(phone, 'Estació del Nord');
    phone.httpClient.interceptors.request.use(() => new Promise(() => {}));

    await restartApp(phone);

    expect(await findPin('Estació del Nord, 3 motorbikes')).toBeOnTheScreen();
  });

  it('says "1 moto" and "2 motos" without Intl.PluralRules', async () => {
    const { phone } = await createSignedInRider({ language: 'es' });
    phone.device.languageTags = ['es-ES'];

    await renderApp(phone);

    expect(await findPin('Glòries, 1 moto')).toBeOnTheScreen();
    expect(await findPin('Joanic, 2 motos')).toBeOnTheScreen();
  });

  it('renders no pin when the rider moves', async () => {
    const { phone } = await createSignedInRider();
    const moveRider = spyOnPositionWatch(phone);
    await renderAppOfflineWithCache(phone);
    await screen.findByLabelText('Your position');
    jest.mocked(CarParkMarker).mockClear();

    await moveRider({ ...DEFAULT_PHONE_POSITION, lat: DEFAULT_PHONE_POSITION.lat + 0.0001 });

    expect(CarParkMarker).toHaveBeenCalledTimes(0);
  });

  it('splits a cluster into its pins when it is pressed', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone);
    await findPin(/^Aeroport T1/);
    await fireEventAsync(screen.getByTestId('map'), 'gesture');
    await fireEventAsync(screen.getByTestId('map'), 'moveEnd', { center: BARCELONA_CENTER, zoom: 10 });

    await pressButton('Zoom in on 2 car parks, 11 motorbikes');

    expect(await findPin('Aeroport T1, 7 motorbikes')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('orders the car parks by distance from the rider', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone);
    await screen.findByLabelText('Your position');

    await pressButton('Show the list');

    const [firstRow, secondRow] = await findListRows();
    expect(firstRow).toHaveAccessibleName('Estació del Nord, 560 m · Open 24 hours, 3 motorbikes');
    expect(secondRow).toHaveAccessibleName(/^Passeig de Gràcia, 1 km/);
  });

  it('opens by default for a screen reader user', async () => {
    const { phone } = await createSignedInRider();
    phone.device.isScreenReaderEnabled.mockResolvedValue(true);

    await renderApp(phone);

    expect(await screen.findByRole('heading', { name: 'Car parks' })).toBeOnTheScreen();
  });

  it('opens beside the pins when the tiles fail', async () => {
    const { phone } = await createSignedInRider();
    await renderApp(phone);

    await fireEventAsync(await screen.findByTestId('map'), 'tileAvailabilityChange', false);

    expect(await screen.findByText('The street map didn’t load.')).toBeOnTheScreen();
    expect(await findListRows()).not.toHaveLength(0);
    expect(await findPin(/^Estació del Nord/)).toBeOnTheScreen();
  });

  it('requests the car parks when it is pulled down', async () => {
    const { phone } = await createSignedInRider();
    phone.MapView = null;
    await renderApp(phone);
    await findListRows();
    phone.sentRequests = [];

    await fireEventAsync(screen.getByTestId('car-park-list'), 'refresh');

    expect(phone.sentRequests).toContain('GET /car-parks');
  });

  it('replaces the offline message with the pins once a phone without a cache connects', async () => {
    const { phone } = await createSignedInRider();
    phone.networkMonitor.isOnline = false;
    await renderApp(phone);
    await screen.findByRole('heading', { name: 'You’re offline' });

    await phone.networkMonitor.setIsOnline(true);

    expect(await findPin(/^Estació del Nord/)).toBeOnTheScreen();
    expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centres on Barcelona when location is denied', async () => {
    const { phone } = await createSignedInRider();
    phone.locationProvider.permission = 'denied';

    await renderApp(phone);
    await findPin(/^Estació del Nord/);

    expect(getMapCamera().center).toEqual(BARCELONA_CENTER);
  });

  it('centres on the rider after they accept the explanation', async () => {
    const { phone } = await createSignedInRider();
    phone.locationProvider.permission = 'undetermined';
    await renderApp(phone);
    await pressButton('Show where I am');

    await pressButton('Allow location');

    await waitFor(() => expect(getMapCamera().center).toEqual(phone.locationProvider.position));
  });

  it('moves the rider to the last fix on returning to the map underground', async () => {
    const { phone } = await createSignedInRider();
    const entrancePosition = { lat: 41.405, lon: 2.171 };
    await renderApp(phone);
    await pressButton('Show where I am');
    await pressButton('Where are you going?');
    phone.locationProvider.position = null;
    phone.locationProvider.lastFix = { position: entrancePosition, ageMs: 0 };

    await pressButton('Back');

    await waitFor(() => expect(getMapCamera().center).toEqual(entrancePosition));
  });

  it('offers the prompt on Android and Settings on iOS when location is switched off', async () => {
    const { phone } = await createSignedInRider();
    phone.locationProvider.permission = 'services_off';
    const expectedLabel = Platform.select({ android: 'Allow location', ios: 'Open Settings' });
    await renderApp(phone);

    await pressButton('Show where I am');

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('banner', () => {
  it('counts a reservation down without rendering the map', async () => {
    const { phone } = await createRiderWithReservation();
    const MapView = jest.fn(FakeMapView);
    phone.MapView = MapView;
    await renderAppOfflineWithCache(phone);
    await leaveResumedScreen('Start trip');
    await findPin(/^Estació del Nord/);
    await screen.findByRole('button', { name: '4821 MKL is held for you, Estació del Nord · 1 min walk' });
    MapView.mockClear();

    phone.device.timeMs += 5000;

    expect(await screen.findByText('14:55')).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });

  it('leads to the car park of a reservation that expires while the rider is on the map', async () => {
    const { server, phone } = await createRiderWithReservation();
    await renderApp(phone);
    await leaveResumedScreen('Start trip');
    await advanceClocks(server, phone, { minutes: 15 });

    await pressButton('Your reservation has expired, Reserve again at Estació del Nord');

    expect(await screen.findByRole('button', { name: 'Reserve 4821 MKL' })).toBeOnTheScreen();
  });

  it('leads back to the trip in progress', async () => {
    const { phone } = await createRiderWithTrip();
    await renderApp(phone);
    await leaveResumedScreen('End trip');

    await pressButton(/^Trip in progress, 4821 MKL/);

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });
});

describe('polling', () => {
  /** Renders the map, and returns a function that runs the intervals that are set, as if their time had passed. */
  async function renderAppWithIntervalControl() {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const { phone } = await createSignedInRider();
    await renderApp(phone);
    await findPin(/^Estació del Nord/);
    phone.sentRequests = [];

    function runPollIntervals() {
      const pollCalls = setIntervalSpy.mock.calls.filter(([, delayMs = 0]) => delayMs >= 1000);
      return act(async () => pollCalls.forEach(([callback]) => callback()));
    }
    return { phone, runPollIntervals };
  }

  afterEach(() => jest.mocked(setInterval).mockRestore());

  it('polls the car parks in the foreground', async () => {
    const { phone, runPollIntervals } = await renderAppWithIntervalControl();

    await runPollIntervals();

    expect(phone.sentRequests).toContain('GET /car-parks');
  });

  it('sends no request in the background', async () => {
    const { phone, runPollIntervals } = await renderAppWithIntervalControl();
    await setAppState('background');

    await runPollIntervals();

    expect(phone.sentRequests).toEqual([]);
  });
});
