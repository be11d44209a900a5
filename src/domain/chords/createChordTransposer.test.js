import fc from 'fast-check';
import { createChordTransposer } from './createChordTransposer';
import { MAJOR_KEYS, MINOR_KEYS, transposeKey } from './keys';
import { transposeChord } from './transposeChord';

test.each([
  ['C/E', 'C', 2, 'D/F#'],
  ['C', 'G', -2, 'Bb'],
  ['F', 'Am', 5, 'Bb'],
  ['E/G#', 'Am', 5, 'A/C#'],
  ['B/D#', 'G', 5, 'E/G#'],
  ['G#dim7', 'G', 5, 'C#dim7'],
  ['Ab', 'C', 1, 'A'],
  ['A#', 'F', 0, 'A#'],
  ['H7', 'Em', 2, 'H7'],
])('auto spelling moves %s in %s by %i to %s', (chord, key, semitones, expected) => {
  expect(createChordTransposer({ key, semitones, spelling: 'auto' })(chord)).toBe(expected);
});

test.each([
  ['G', -1, 'Gb', 'D', 'Db'],
  ['G', -1, 'F#', 'D', 'C#'],
  ['F#', 0, 'Gb', 'C#', 'Db'],
  ['F', 0, 'Dm', 'A#', 'A#'],
])(
  '%s moved by %i to targetKey %s spells %s as %s',
  (key, semitones, targetKey, chord, expected) => {
    expect(createChordTransposer({ key, semitones, targetKey })(chord)).toBe(expected);
  },
);

test('a forced spelling applies at a shift of 0', () => {
  expect(createChordTransposer({ key: 'F', semitones: 0, spelling: 'flats' })('A#')).toBe('Bb');
});

test('transposing by n and then by -n restores each pitch', () => {
  const scenarios = fc.record({
    chord: fc.stringMatching(/^[A-G][#b]?(m|7|m7b5|dim|sus4|6\/9)?(\/[A-G][#b]?)?$/),
    key: fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS, 'Gb', 'A#'),
    semitones: fc.integer({ min: -24, max: 24 }),
    spelling: fc.constantFrom('auto', 'sharps', 'flats'),
  });
  const property = fc.property(scenarios, ({ chord, key, semitones, spelling }) => {
    const movedChord = createChordTransposer({ key, semitones, spelling })(chord);
    const options = { key: transposeKey(key, semitones), semitones: -semitones, spelling };
    const restoredChord = createChordTransposer(options)(movedChord);
    expect(transposeChord(restoredChord, 0, 'sharps')).toBe(transposeChord(chord, 0, 'sharps'));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
