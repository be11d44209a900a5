import { getDiatonicChords, getKeyShift, transposeKey } from './keys';

test.each([
  ['G', 3, 'auto', 'Bb'],
  ['G', 3, 'sharps', 'A#'],
  ['Em', 2, 'auto', 'F#m'],
  ['Em', 2, 'flats', 'Gbm'],
  ['Gb', 12, 'auto', 'Gb'],
])('transposeKey moves %s by %i with %s spelling to %s', (key, semitones, spelling, expected) => {
  expect(transposeKey(key, semitones, spelling)).toBe(expected);
});

test.each([
  ['G', 'A', 2],
  ['G', 'F', -2],
  ['G', 'Em', 0],
  ['Am', 'D', 2],
])('getKeyShift from %s to %s is %i', (fromKey, toKey, expected) => {
  expect(getKeyShift(fromKey, toKey)).toBe(expected);
});

test.each([
  ['F', ['F', 'Gm', 'Am', 'Bb', 'C', 'Dm', 'Edim']],
  ['Bm', ['Bm', 'C#dim', 'D', 'Em', 'F#m', 'G', 'A']],
])('getDiatonicChords lists the triads of %s', (key, expected) => {
  expect(getDiatonicChords(key)).toEqual(expected);
});
