import { FakeLocationProvider } from '../../../test/fakes/fake-location-provider';
import { locateRider } from './locate-rider';

const ENTRANCE = { lat: 41.394, lon: 2.1823 };

function createUndergroundProvider(lastFixAgeMs: number) {
  const provider = new FakeLocationProvider();
  provider.position = null;
  provider.lastFix = { position: ENTRANCE, ageMs: lastFixAgeMs };
  return provider;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('prefers the current position to a recent one', async () => {
  const provider = new FakeLocationProvider();
  provider.lastFix = { position: ENTRANCE, ageMs: 0 };

  expect(await locateRider(provider)).toEqual(provider.position);
});

it('keeps waiting for the current position before 10 s', async () => {
  const onLocated = jest.fn();
  void locateRider(createUndergroundProvider(0)).then(onLocated);

  await jest.advanceTimersByTimeAsync(9999);

  expect(onLocated).not.toHaveBeenCalled();
});

it('returns a position under 5 minutes old after 10 s', async () => {
  const position = locateRider(createUndergroundProvider(299_000));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toEqual(ENTRANCE);
});

it('returns null after 10 s when the last position is over 5 minutes old', async () => {
  const position = locateRider(createUndergroundProvider(301_000));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});

it('returns a recent position at once when the request fails', async () => {
  const provider = createUndergroundProvider(0);
  jest.spyOn(provider, 'getCurrentPosition').mockRejectedValue(new Error('Location is unavailable'));

  expect(await locateRider(provider)).toEqual(ENTRANCE);
});
