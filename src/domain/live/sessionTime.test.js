import { formatClock, getBreakClock, getSessionTimes } from './sessionTime';

test.each([
  [-500, '00:00'],
  [312_999, '05:12'],
  [3_600_000, '1:00:00'],
  [90_061_000, '25:01:01'],
])('formatClock formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test.each([
  [160_000, 15, { phase: 'remaining', clockMs: 740_000 }],
  [900_000, 15, { phase: 'remaining', clockMs: 0 }],
  [930_000, 15, { phase: 'overrun', clockMs: 30_000 }],
  [160_000, null, { phase: 'elapsed', clockMs: 160_000 }],
])('getBreakClock after %i ms of %s minutes is %j', (elapsedMs, breakMin, expectedClock) => {
  expect(getBreakClock({ elapsedMs, breakMin })).toEqual(expectedClock);
});

describe('getSessionTimes', () => {
  const session = { startedAt: 1000, updatedAt: 9000, breakStartedAt: null, breakDurationMs: 2000 };

  test('leaves breaks out of the playing time', () => {
    expect(getSessionTimes({ ...session, endedAt: 8000 })).toEqual({
      endedAt: 8000,
      playingMs: 5000,
      breakMs: 2000,
    });
  });

  test('ends a session that expired in a break at its last activity', () => {
    expect(getSessionTimes({ ...session, endedAt: null, breakStartedAt: 7000 })).toEqual({
      endedAt: 9000,
      playingMs: 4000,
      breakMs: 4000,
    });
  });
});
