import { isChordToken, parseChord } from './parseChord';

test.each([
  ['G', 'G', '', null],
  ['F#m7/C#', 'F#', 'm7', 'C#'],
  ['C6/9/E', 'C', '6/9', 'E'],
  ['Ab5', 'Ab', '5', null],
  ['(G7)', 'G', '7', null],
  ['B♭Δ7', 'Bb', 'Δ7', null],
  ['E7(b9,#11)', 'E', '7(b9,#11)', null],
  ['Cmmaj7', 'C', 'mmaj7', null],
  ['D-7', 'D', '-7', null],
])('parseChord splits %s', (chord, root, suffix, bass) => {
  expect(parseChord(chord)).toMatchObject({ root, suffix, bass });
});

test.each(['', 'Go', 'Do', 'Ah', 'Ebb', 'Gel', 'Dem', 'Ama', 'Add', 'Chorus', 'H7', 'am', 'N.C.'])(
  'parseChord rejects "%s"',
  (word) => {
    expect(parseChord(word)).toBeNull();
  },
);

test.each(['N.C.', 'NC', '(N.C.)', 'G*'])('isChordToken accepts %s', (token) => {
  expect(isChordToken(token)).toBe(true);
});
