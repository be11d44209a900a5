import { buildLine, buildSection } from '../../../tests/support/builders';
import { createChartMetrics } from './chartMetrics';
import { layoutChart } from './layoutChart';
import { measureText } from './measureText';
import { balanceColumns, paginateChart } from './paginateChart';

const metrics = createChartMetrics();

function layoutSections(sections, options) {
  return layoutChart({ sections, width: 360, metrics, t: (key) => key, ...options });
}

function layoutLines(lines, width = 360) {
  return layoutSections([buildSection({ label: '', lines })], { width });
}

function formatRows(rows) {
  return rows.map(({ segments }) =>
    segments.map(({ chord, text }) => (chord ? `[${chord}]${text}` : text)).join(''),
  );
}

function layoutVerses(lineCounts) {
  const line = buildLine('Down the road', { 0: 'G' });
  return layoutSections(
    lineCounts.map((count) => buildSection({ lines: Array(count).fill(line) })),
  );
}

test('a line wraps before a word and takes its mid-word chord along', () => {
  const rows = layoutLines([buildLine('Every town remembers', { 0: 'G', 13: 'D' })], 150);
  expect(formatRows(rows)).toEqual(['[G]Every town', 're[D]members']);
});

test('a wrapped line does not end in a row with one short word', () => {
  const rows = layoutLines([buildLine('Headlights on the water, side by side', { 33: 'G' })], 300);
  expect(formatRows(rows)).toEqual(['Headlights on the water,', 'side by [G]side']);
});

test('a chord overhangs the following words without padding them', () => {
  const [{ segments }] = layoutLines([buildLine('I am on the road', { 0: 'Cmaj7', 12: 'D' })]);
  expect(segments[1].x).toBeCloseTo(measureText('I am on the ', metrics.lyric));
});

test('chords at and past the end of the text keep their order', () => {
  const rows = layoutLines([buildLine('Home', { 4: 'G', 9: 'D', 12: 'C' })]);
  expect(formatRows(rows)).toEqual(['Home[G][D][C]']);
});

test.each([
  ['a surrogate pair', 'a🎸b', 'a[G]🎸b'],
  ['a combining sequence', 'ae\u0301b', 'a[G]e\u0301b'],
])('a chord inside %s moves to its start', (_, text, expectedRow) => {
  expect(formatRows(layoutLines([buildLine(text, { 2: 'G' })]))).toEqual([expectedRow]);
});

test('a chord-only line keeps its bar lines and repeat mark between the chords', () => {
  const line = buildLine('|   |   | x2', { 2: 'G', 6: 'D' }, { chordOnly: true });
  expect(formatRows(layoutLines([line]))).toEqual(['|[G]|[D]|x2']);
});

test('tablature wraps its strings and chords together at a bar line', () => {
  const chordLine = buildLine(' '.repeat(14), { 4: 'G', 13: 'D' }, { chordOnly: true });
  const lines = [chordLine, buildLine('e|--3--3--|--2--2--|'), buildLine('B|--0--0--|--3--3--|')];
  expect(formatRows(layoutLines(lines, 130)).join(' ')).toBe(
    '[G] e|--3--3--| B|--0--0--| [D] --2--2--| --3--3--|',
  );
});

test('notes follow their heading and their line', () => {
  const lines = [buildLine('Home', {}, { note: 'let ring' })];
  const rows = layoutSections([buildSection({ repeat: 2, note: 'drums in', lines })]);
  expect(formatRows(rows)).toEqual(['Verse 1 ×2', 'drums in', 'Home', 'let ring']);
});

test('drums read the heading, first words and notes, without chords', () => {
  const sections = [buildSection({ note: 'brushes' })];
  const rows = layoutSections(sections, { metrics: createChartMetrics({ role: 'drums' }) });
  expect(formatRows(rows)).toEqual(['Verse 1', 'Down along the river road…', 'brushes']);
});

test.each([
  ['a section that fits a page is not split', [2, 6], [3, 7]],
  ['a section is split if it would leave a page nearly empty', [1, 6], [7, 2]],
  ['a section longer than a page starts under a short one', [1, 9], [7, 5]],
])('%s', (_, lineCounts, expectedRowCounts) => {
  const pages = paginateChart({ rows: layoutVerses(lineCounts), height: 300 });
  expect(pages.map(({ columns }) => columns[0].length)).toEqual(expectedRowCounts);
});

test('an empty chart has one page', () => {
  expect(paginateChart({ rows: [], height: 300 })).toHaveLength(1);
});

test.each([
  ['between sections', [4, 2, 2, 4], [8, 8]],
  ['inside a single long section', [20], [11, 10]],
  ['nowhere in a single short section', [4], [5]],
])('balanceColumns splits %s', (_, lineCounts, expectedRowCounts) => {
  const columns = balanceColumns(layoutVerses(lineCounts));
  expect(columns.map((rows) => rows.length)).toEqual(expectedRowCounts);
});
