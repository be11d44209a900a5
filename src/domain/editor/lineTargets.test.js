import { buildLine } from '../../../tests/support/builders';
import { createChartMetrics } from '../layout/chartMetrics';
import { EMPTY_CHORD_LINE, replaceChordLine } from './chordOnlyLine';
import { getDropTarget } from './dropTarget';
import { layoutLineTargets } from './lineTargets';

const metrics = {
  ...createChartMetrics({
    chordPadding: 6,
    chordRowHeight: 30,
    lyricRowHeight: 30,
    reservesChordRow: true,
  }),
  touchTargetSize: 44,
};
const WRAPPED_LINE = buildLine('Every town remembers June', { 0: 'G', 13: 'D' });
const CHORD_LINE = replaceChordLine(EMPTY_CHORD_LINE, 'G | D');

const layoutTargets = (line) => layoutLineTargets({ line, width: 150, metrics });

function dropChord(line, chordIndex, translation) {
  const { rows, chords } = layoutTargets(line);
  return getDropTarget({ line, rows, metrics, segment: chords[chordIndex], translation });
}

test('each word is one target on its row, also with a chord inside it', () => {
  expect(layoutTargets(WRAPPED_LINE).words).toMatchObject([
    { word: 'Every', startOffset: 0, y: 0 },
    { word: 'town', startOffset: 6, y: 0 },
    { word: 'remembers', startOffset: 11, y: 60, parts: [{ text: 're' }, { text: 'members' }] },
    { word: 'June', startOffset: 21, y: 60 },
  ]);
});

test.each([
  ['lyric', WRAPPED_LINE],
  ['chord-only', replaceChordLine(EMPTY_CHORD_LINE, 'F E F')],
])('the smallest chord frame of a %s line is 44 pt', (_, line) => {
  const sizes = layoutTargets(line).chords.flatMap(({ frame }) => [frame.width, frame.height]);
  expect(Math.min(...sizes)).toBeCloseTo(44, 0);
});

test.each([
  ['at the start of a wrapped row', WRAPPED_LINE, { x: -9, y: 60 }, { position: 11, rowY: 60 }],
  ['beyond a lyric line', WRAPPED_LINE, { x: 900, y: 900 }, { position: 25, rowY: 60 }],
  ['beyond a chord-only line', CHORD_LINE, { x: 900, y: 900 }, { position: 2, rowY: 0 }],
  ['before a chord-only line', CHORD_LINE, { x: -90, y: -90 }, { position: 0, rowY: 0 }],
])('a drop %s lands on the nearest position', (_, line, translation, expectedTarget) => {
  expect(dropChord(line, 0, translation)).toMatchObject(expectedTarget);
});

test.each([
  ['lyric', WRAPPED_LINE, 13],
  ['chord-only', CHORD_LINE, 2],
])('a drop 1 pt to the left keeps the position in a %s line', (_, line, expectedPosition) => {
  expect(dropChord(line, 1, { x: -1, y: 0 }).position).toBe(expectedPosition);
});
