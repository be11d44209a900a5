import { buildLine } from '../../../tests/support/builders';
import { insertChord, moveChord, removeChord, replaceChord, stepChord } from './chordEdits';
import { EMPTY_CHORD_LINE, formatChordLine, replaceChordLine } from './chordOnlyLine';

const LINE = buildLine('Down the road', { 0: 'G', 9: 'D' });
const CHORD_LINE = replaceChordLine(EMPTY_CHORD_LINE, 'G | D');

test('insertChord keeps the chords sorted by offset', () => {
  expect(insertChord(LINE, 5, 'C')).toEqual(buildLine('Down the road', { 0: 'G', 5: 'C', 9: 'D' }));
});

test('insertChord appends to a chord-only line', () => {
  expect(formatChordLine(insertChord(CHORD_LINE, 0, 'Em'))).toBe('G | D Em');
});

test('replaceChord keeps the offset', () => {
  expect(replaceChord(LINE, 1, 'D7')).toEqual(buildLine('Down the road', { 0: 'G', 9: 'D7' }));
});

test('removeChord leaves the other chords', () => {
  expect(removeChord(LINE, 0)).toEqual(buildLine('Down the road', { 9: 'D' }));
});

test('moveChord past another chord returns the new index', () => {
  expect(moveChord(LINE, 0, 11)).toEqual({
    line: buildLine('Down the road', { 9: 'D', 11: 'G' }),
    chordIndex: 1,
  });
});

test('moveChord clamps the position to the line length', () => {
  expect(moveChord(LINE, 1, 99).line.chords[1]).toEqual({ offset: 13, chord: 'D' });
});

test.each([
  ['right', 0, 1, 2],
  ['left', 2, -1, 0],
])('stepChord moves %s over a whole emoji', (_, offset, direction, expectedOffset) => {
  const { line } = stepChord(buildLine('🎸 go', { [offset]: 'G' }), 0, direction);
  expect(line.chords[0].offset).toBe(expectedOffset);
});

test('stepChord moves over a bar line in a chord-only line', () => {
  expect(formatChordLine(stepChord(CHORD_LINE, 0, 1).line)).toBe('| G D');
});

test.each([
  ['the start of a lyric line', LINE, 0, -1],
  ['the end of a chord-only line', CHORD_LINE, 1, 1],
])('stepChord returns the same line at %s', (_, line, chordIndex, direction) => {
  expect(stepChord(line, chordIndex, direction).line).toBe(line);
});
