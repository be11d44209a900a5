import { createTtlCache } from './ttlCache.js';

jest.useFakeTimers();

test.each([
  [999, 'River Road'],
  [1000, undefined],
])('after %i ms a value with a ttlMs of 1000 is %j', (elapsedMs, expected) => {
  const cache = createTtlCache(1000);
  cache.setValue('song', 'River Road');

  jest.advanceTimersByTime(elapsedMs);

  expect(cache.getValue('song')).toBe(expected);
});
