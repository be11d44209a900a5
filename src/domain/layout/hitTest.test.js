import { buildLine } from '../../../tests/support/builders';
import { createChartMetrics } from './chartMetrics';
import { getCaretPosition, getOffsetAtPoint, getWordAtOffset } from './hitTest';
import { layoutLine } from './layoutLine';

const metrics = createChartMetrics({
  chordPadding: 7,
  chordRowHeight: 28,
  lyricRowHeight: 22,
  reservesChordRow: true,
});

function buildLayout(line = buildLine('Down along the river road', { 0: 'Gmaj7', 2: 'C' })) {
  return { line, metrics, rows: layoutLine({ line, width: 190, metrics }) };
}

test('reservesChordRow gives a row without chords the same height', () => {
  expect(buildLayout().rows.map((row) => row.height)).toEqual([50, 50]);
});

test("a point just right of any offset's caret hits that offset", () => {
  const layout = buildLayout();
  const offsets = [...Array(26).keys()];
  const hitOffsets = offsets.map((offset) => {
    const { x, y } = getCaretPosition({ ...layout, offset });
    return getOffsetAtPoint({ ...layout, x: x + 1, y });
  });
  expect(hitOffsets).toEqual(offsets);
});

test('the caret of a wrapped word is at the start of the next row', () => {
  const caret = getCaretPosition({ ...buildLayout(), offset: 15 });
  expect(caret).toEqual({ x: 0, y: 78, height: 22, rowIndex: 1 });
});

test.each([
  ['above and left of the line', -50, -50, 0],
  ['right of a wrapped row', 500, 10, 14],
  ['below and right of the line', 500, 500, 25],
])('a point %s hits the nearest offset', (_, x, y, expectedOffset) => {
  expect(getOffsetAtPoint({ ...buildLayout(), x, y })).toBe(expectedOffset);
});

test('a point on the right half of an emoji hits its start', () => {
  expect(getOffsetAtPoint({ ...buildLayout(buildLine('🎸 solo')), x: 20, y: 0 })).toBe(0);
});

test.each([
  [6, { word: 'road', startOffset: 4, endOffset: 8 }],
  [3, null],
  [8, null],
])('the word at offset %s of "the road" is %j', (offset, expectedWord) => {
  expect(getWordAtOffset('the road', offset)).toEqual(expectedWord);
});
