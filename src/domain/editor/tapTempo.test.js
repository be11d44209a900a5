import { getTappedBpm, recordTap } from './tapTempo';

test.each([
  ['one tap gives no tempo', [0], null],
  ['uneven taps give their mean', [0, 480, 1020, 1500], 120],
  ['a long pause starts a new series', [0, 500, 9000, 10_000], 60],
  ['a double tap stays within the limit', [0, 40], 300],
])('%s', (_, timesMs, expectedBpm) => {
  expect(getTappedBpm(timesMs.reduce(recordTap, []))).toBe(expectedBpm);
});
