import { afterEach, expect, it, vi } from 'vitest';
import { CACHE_TTL_MS, CachedValue } from './cached-value';

function createLoadCounter() {
  let loadCount = 0;
  return new CachedValue(async () => ++loadCount);
}

afterEach(() => {
  vi.useRealTimers();
});

it('shares one load between concurrent readers', async () => {
  const loadCounter = createLoadCounter();

  expect(await Promise.all([loadCounter.get(), loadCounter.get()])).toEqual([1, 1]);
});

it('loads again after its time to live', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const loadCounter = createLoadCounter();
  await loadCounter.get();

  vi.advanceTimersByTime(CACHE_TTL_MS);

  expect(await loadCounter.get()).toBe(2);
});

it('discards a load that was running when it was cleared', async () => {
  const loadCounter = createLoadCounter();
  const runningLoad = loadCounter.get();

  loadCounter.clear();
  await runningLoad;

  expect(await loadCounter.get()).toBe(2);
});

it('does not cache a failure', async () => {
  const cachedValue = new CachedValue(
    vi.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue('value'),
  );
  await cachedValue.get().catch(() => undefined);

  expect(await cachedValue.get()).toBe('value');
});
