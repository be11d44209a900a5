import { getGuitarFingering } from './guitarFingering';
import { getKeyboardVoicing } from './keyboardVoicing';

const ROOTS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];
const OPEN_STRING_MIDI_NOTES = [40, 45, 50, 55, 59, 64];

function listPitchClasses({ frets }) {
  return frets.flatMap((fret, index) =>
    fret < 0 ? [] : (OPEN_STRING_MIDI_NOTES[index] + fret) % 12,
  );
}

test.each([
  ['G', [3, 2, 0, 0, 0, 3]],
  ['Bm', [-1, 2, 4, 4, 3, 2]],
  ['Gm', [3, 5, 5, 3, 3, 3]],
  ['Cmaj7', [-1, 3, 2, 0, 0, 0]],
  ['D4', [-1, -1, 0, 2, 3, 3]],
  ['D/F#', [2, -1, 0, 2, 3, 2]],
  ['Am7/G', [3, 0, 2, 0, 1, 0]],
  ['C5', [-1, 3, 5, 5, -1, -1]],
])('the guitar fingering of %s is the usual one', (chord, expectedFrets) => {
  expect(getGuitarFingering(chord).frets).toEqual(expectedFrets);
});

test('a barre chord reports its base fret and the strings under the barre', () => {
  expect(getGuitarFingering('C#m')).toMatchObject({
    baseFret: 4,
    barres: [{ fret: 4, firstStringIndex: 1, lastStringIndex: 5 }],
  });
});

test.each([
  ['', [0, 4, 7]],
  ['m', [0, 3, 7]],
  ['5', [0, 7]],
  ['7', [0, 4, 7, 10]],
  ['m7', [0, 3, 7, 10]],
  ['maj7', [0, 4, 7, 11]],
  ['sus4', [0, 5, 7]],
  ['dim7', [0, 3, 6, 9]],
  ['m7b5', [0, 3, 6, 10]],
  ['9', [0, 2, 4, 7, 10]],
])('the suffix "%s" has a fingering of chord tones on every root', (suffix, chordIntervals) => {
  ROOTS.forEach((root, rootIndex) => {
    const pitchClasses = listPitchClasses(getGuitarFingering(root + suffix));
    const intervals = pitchClasses.map((pitchClass) => (pitchClass - rootIndex + 12) % 12);
    expect(chordIntervals).toEqual(expect.arrayContaining(intervals));
  });
});

test('every first inversion has its slash bass on the lowest sounding string', () => {
  const chords = ROOTS.map((root, index) => `${root}/${ROOTS[(index + 4) % 12]}`);
  const basses = chords.map((chord) => listPitchClasses(getGuitarFingering(chord))[0]);
  expect(basses).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 0, 1, 2, 3]);
});

test.each(['N.C.', 'Go', 'C7+', 'C-5'])('%s has no diagram', (chord) => {
  expect([getGuitarFingering(chord), getKeyboardVoicing(chord)]).toEqual([null, null]);
});

test.each([
  ['Am', [9, 12, 16]],
  ['Cadd9', [0, 4, 7, 14]],
  ['D/F#', [6, 9, 14]],
  ['B9', [11, 13, 15, 18, 21]],
])('the keyboard voicing of %s starts at its bass and fits two octaves', (chord, expectedKeys) => {
  expect(getKeyboardVoicing(chord)).toEqual(expectedKeys);
});
