import { buildLine } from '../../../tests/support/builders';
import { createChartMetrics } from '../layout/chartMetrics';
import { layoutLine } from '../layout/layoutLine';
import { EMPTY_CHORD_LINE, replaceChordLine } from './chordOnlyLine';
import { getDropTarget, listWordTargets } from './lineTargets';

const metrics = createChartMetrics({
  chordRowHeight: 30,
  lyricRowHeight: 30,
  reservesChordRow: true,
});
const WRAPPED_LINE = buildLine('Every town remembers June', { 0: 'G', 13: 'D' });
const CHORD_LINE = replaceChordLine(EMPTY_CHORD_LINE, 'G | D');

const layoutRows = (line) => layoutLine({ line, width: 150, metrics });

test('each word is one target on its row, also with a chord inside it', () => {
  const targets = listWordTargets(WRAPPED_LINE, layoutRows(WRAPPED_LINE), metrics);
  expect(targets).toMatchObject([
    { word: 'Every', startOffset: 0, y: 0 },
    { word: 'town', startOffset: 6, y: 0 },
    { word: 'remembers', startOffset: 11, y: 60, parts: [{ text: 're' }, { text: 'members' }] },
    { word: 'June', startOffset: 21, y: 60 },
  ]);
});

test.each([
  ['at the start of a wrapped row', WRAPPED_LINE, { x: 1, y: 90 }, { position: 11, rowY: 60 }],
  ['beyond a lyric line', WRAPPED_LINE, { x: 900, y: 900 }, { position: 25, rowY: 60 }],
  ['beyond a chord-only line', CHORD_LINE, { x: 900, y: 900 }, { position: 2, rowY: 0 }],
  ['before a chord-only line', CHORD_LINE, { x: -9, y: -9 }, { position: 0, rowY: 0 }],
])('a drop %s lands on the nearest position', (_, line, point, expectedTarget) => {
  const rows = layoutRows(line);
  expect(getDropTarget({ line, rows, metrics, chordIndex: 0, ...point })).toMatchObject(
    expectedTarget,
  );
});
