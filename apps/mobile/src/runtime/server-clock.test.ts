import { createStore } from 'zustand';
import { ServerClock } from './server-clock';

const REQUEST_TIME = '2027-01-08T09:00:00.000Z';

function createClock(deviceTime: string) {
  const device = { timeMs: Date.parse(deviceTime), getTimeMs: () => device.timeMs };
  const preferences = createStore(() => ({ serverClockOffsetMs: 0 }));
  return { device, clock: new ServerClock(device, preferences) };
}

it.each(['2027-01-08T08:50:00Z', '2027-01-08T09:10:00Z'])('corrects a device clock at %s', (deviceTime) => {
  const { clock } = createClock(deviceTime);

  clock.setServerTime(REQUEST_TIME, clock.getNow());

  expect(clock.getNow().toISOString()).toBe(REQUEST_TIME);
});

it('is not set back by a response that waited 5 minutes for the suspended app', () => {
  const { device, clock } = createClock(REQUEST_TIME);
  const requestedAt = clock.getNow();
  device.timeMs += 300_000;

  clock.setServerTime(REQUEST_TIME, requestedAt);

  expect(clock.getNow().toISOString()).toBe('2027-01-08T09:05:00.000Z');
});
