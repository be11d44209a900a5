import { buildLine, buildSection } from '../../../tests/support/builders';
import { createI18n } from '../i18n';
import { layoutChartPages } from './chartPages';

const { t } = createI18n('en');
const SHORT_TEXT = 'Down the road';
const MEDIUM_TEXT = 'Down along the river road we ride, side by side';
const LONG_TEXT = 'Down along the river road we ride, headlights on the water, side by side';

function layoutLines({ lineCount, text = SHORT_TEXT, headerHeight = 100 }) {
  const lines = Array(lineCount).fill(buildLine(text, { 0: 'G' }));
  return layoutChartPages({
    sections: [buildSection({ lines })],
    role: 'guitar',
    headerHeights: { firstPage: headerHeight, laterPages: 40 },
    t,
  });
}

/** Returns the number of lyric rows in each column of each page. */
function countLyricRows({ pages }) {
  return pages.map(({ columns }) =>
    columns.map((rows) => rows.filter((row) => row.kind === 'lyric').length),
  );
}

test('a chart that fits one column keeps the full width', () => {
  expect(countLyricRows(layoutLines({ lineCount: 20 }))).toEqual([[20]]);
});

test('a longer chart takes two columns of one page', () => {
  expect(countLyricRows(layoutLines({ lineCount: 30 }))).toEqual([[20, 10]]);
});

test('the type shrinks until no line wraps in a column', () => {
  expect(layoutLines({ lineCount: 30, text: MEDIUM_TEXT }).metrics.lyric.fontSize).toBe(13);
});

test('lines wrap in two columns if that saves a page', () => {
  expect(countLyricRows(layoutLines({ lineCount: 22, text: LONG_TEXT }))).toEqual([[26, 18]]);
});

test('long lines keep the full width if two columns save no page', () => {
  expect(countLyricRows(layoutLines({ lineCount: 40, text: LONG_TEXT }))).toEqual([[20], [20]]);
});

test('a tall header shortens only the first page', () => {
  const layout = layoutLines({ lineCount: 32, text: LONG_TEXT, headerHeight: 500 });
  expect(countLyricRows(layout)).toEqual([[10], [22]]);
});

test('a header taller than the page leaves a short chart in one piece', () => {
  expect(countLyricRows(layoutLines({ lineCount: 4, headerHeight: 2000 }))).toEqual([[4]]);
});
