import { buildLine } from '../../../tests/support/builders';
import {
  convertToChordLine,
  convertToLyricLine,
  EMPTY_CHORD_LINE,
  replaceChordLine,
} from './chordOnlyLine';

test('typed bar lines and repeat marks stay in the text', () => {
  expect(replaceChordLine(EMPTY_CHORD_LINE, '|G|Em| x2')).toEqual(
    buildLine('|   |    | x2', { 2: 'G', 6: 'Em' }, { chordOnly: true }),
  );
});

test('an unparseable chord of the line stays a chord when the line is retyped', () => {
  const line = buildLine('   ', { 0: 'Hm7' }, { chordOnly: true });
  expect(replaceChordLine(line, 'G Hm7').chords[1]).toEqual({ offset: 2, chord: 'Hm7' });
});

test('convertToChordLine keeps the chords and the note', () => {
  expect(
    convertToChordLine(buildLine('Down the road', { 0: 'G', 9: 'D' }, { note: 'x2' })),
  ).toEqual(buildLine('   ', { 0: 'G', 2: 'D' }, { chordOnly: true, note: 'x2' }));
});

test('convertToLyricLine spreads the chords over the words', () => {
  const line = replaceChordLine(EMPTY_CHORD_LINE, '| G | D |');
  expect(convertToLyricLine(line, 'Down the river road')).toEqual(
    buildLine('Down the river road', { 0: 'G', 9: 'D' }),
  );
});

test.each(['G D/f# em', 'G-D/F#-Em', 'G, D/F#, Em'])(
  'the typed line "%s" has three chords',
  (typedText) => {
    const { chords } = replaceChordLine(EMPTY_CHORD_LINE, typedText);
    expect(chords.map(({ chord }) => chord)).toEqual(['G', 'D/F#', 'Em']);
  },
);
