import { getBeatAt, getMeter } from './meter';

test.each([
  ['4/4', 4, 600],
  ['2/2', 2, 600],
  ['6/8', 6, 200],
  ['7/8', 7, 300],
  ['9/8', 9, 300],
])('%s at 100 BPM has %s beats of %s ms', (timeSig, beatCount, beatDurationMs) => {
  expect(getMeter(100, timeSig)).toEqual({ beatCount, beatDurationMs });
});

test('the beat after an hour follows from the elapsed time alone', () => {
  expect(getBeatAt(getMeter(100, '4/4'), 3_600_700)).toEqual({ beatIndex: 1, remainingMs: 500 });
});
