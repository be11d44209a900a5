import { isSessionExpired, isSessionReplaceable } from './liveSession.js';

test.each([
  [1_799_999, false],
  [1_800_000, true],
])('isSessionReplaceable after %i idle ms is %s', (idleMs, expected) => {
  expect(isSessionReplaceable({ updatedAtMs: 1000, nowMs: 1000 + idleMs })).toBe(expected);
});

test.each([
  [43_199_999, false],
  [43_200_000, true],
])('isSessionExpired after %i idle ms is %s', (idleMs, expected) => {
  expect(isSessionExpired({ updatedAtMs: 1000, nowMs: 1000 + idleMs })).toBe(expected);
});
