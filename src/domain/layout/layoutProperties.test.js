import fc from 'fast-check';
import { buildLine } from '../../../tests/support/builders';
import { createChartMetrics, SECTION_INDENT } from './chartMetrics';
import { layoutChart } from './layoutChart';
import { measureText } from './measureText';
import { findPageIndex, paginateChart } from './paginateChart';
import { getColumnHeight } from './rows';

const WORDS = [
  'I',
  'road',
  'remembers',
  'ışığı',
  'e\u0301te\u0301',
  '🎸🎸',
  '|',
  '',
  'W'.repeat(30),
];
const CHORDS = ['G', 'D/F#', 'Bbmaj7', 'N.C.', 'F#m7b5add11/C#'];

const textArbitrary = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 10 })
  .map((words) => words.join(' '));
const lineArbitrary = textArbitrary.chain((text) =>
  fc.record({
    text: fc.constant(text),
    chordOnly: fc.boolean(),
    chords: fc
      .array(fc.record({ offset: fc.nat(text.length + 2), chord: fc.constantFrom(...CHORDS) }))
      .map((chords) => chords.toSorted((first, second) => first.offset - second.offset)),
    note: fc.option(textArbitrary, { nil: undefined, freq: 2 }),
  }),
);
const sectionArbitrary = fc.record({
  type: fc.constant('verse'),
  label: fc.constantFrom(null, '', 'The long instrumental passage before the last chorus'),
  repeat: fc.integer({ min: 1, max: 8 }),
  note: fc.option(textArbitrary, { nil: undefined, freq: 2 }),
  lines: fc
    .tuple(fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }), fc.nat(6))
    .map(([lines, barCount]) => [...lines, buildLine(`e|${'--12--3--|'.repeat(barCount)}`)]),
});
const viewportArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 900 }),
  height: fc.integer({ min: 320, max: 1000 }),
  fontSize: fc.integer({ min: 14, max: 51 }),
  columnCount: fc.constantFrom(1, 2),
  role: fc.constantFrom('vocals', 'guitar', 'bass', 'keys'),
  isStage: fc.boolean(),
});

function buildChart(sections, viewport) {
  const metrics = createChartMetrics(viewport);
  const rows = layoutChart({ sections, width: viewport.width, metrics, t: () => 'Verse' });
  return { ...viewport, sections, metrics, rows, pages: paginateChart({ ...viewport, rows }) };
}

/** Calls `checkChart` with random charts, each laid out for two random viewports. */
function assertProperty(checkChart) {
  const sectionsArbitrary = fc.array(sectionArbitrary, { minLength: 1, maxLength: 4 });
  const property = fc.property(
    sectionsArbitrary,
    viewportArbitrary,
    viewportArbitrary,
    (sections, ...viewports) => {
      checkChart(...viewports.map((viewport) => buildChart(sections, viewport)));
    },
  );
  fc.assert(property, { seed: 5, numRuns: 150 });
}

function listLines({ sections }) {
  return sections.flatMap((section) => section.lines);
}

function listLineSegments({ rows }) {
  return rows.filter((row) => row.lineIndex !== null).flatMap((row) => row.segments);
}

function joinVisibleCharacters(items) {
  return items.map(({ text }) => text.replaceAll(' ', '')).join('');
}

function joinChords(items) {
  return items.map(({ chord }) => chord ?? '').join('');
}

test('every character appears once and in order', () => {
  assertProperty((chart) => {
    expect(joinVisibleCharacters(listLineSegments(chart))).toBe(
      joinVisibleCharacters(listLines(chart)),
    );
  });
});

test('every chord appears once and in order', () => {
  assertProperty((chart) => {
    const chords = listLines(chart).flatMap((line) => line.chords);
    expect(joinChords(listLineSegments(chart))).toBe(joinChords(chords));
  });
});

test('no segment starts inside a visible character', () => {
  assertProperty((chart) => {
    const texts = listLineSegments(chart).map(({ text }) => text);
    expect(texts.filter((text) => /^[\u0301\udc00-\udfff]/.test(text))).toEqual([]);
  });
});

test('no row break parts a chord from its character', () => {
  assertProperty(({ rows }) => {
    const partedRows = rows.filter((row, index) => {
      const previousSegment = rows[index - 1]?.segments.at(-1);
      const startsWithBareText = row.kind === 'lyric' && row.segments[0].chord === null;
      const isWrapped = startsWithBareText && row.startOffset > 0;
      return isWrapped && previousSegment.startOffset === row.startOffset;
    });
    expect(partedRows).toEqual([]);
  });
});

test('no chords overlap', () => {
  assertProperty(({ rows }) => {
    const overlappingSegments = rows.flatMap(({ segments }) =>
      segments.filter(({ x, chordWidth }, index) => x + chordWidth > segments[index + 1]?.x),
    );
    expect(overlappingSegments).toEqual([]);
  });
});

test('no row overflows its column', () => {
  assertProperty(({ rows, metrics, width }) => {
    const rightEdges = rows.flatMap(({ kind, segments }) =>
      segments.map(({ x, text, chordWidth }) => {
        return x + Math.max(chordWidth, measureText(text, metrics[kind] ?? metrics.lyric));
      }),
    );
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(width - SECTION_INDENT);
  });
});

test('the pages hold every row once and in order', () => {
  assertProperty(({ rows, pages }) => {
    const rowIndexes = pages.flatMap((page) => page.columns.flat()).map((row) => rows.indexOf(row));
    expect(rowIndexes).toEqual([...rows.keys()]);
  });
});

test('no column overflows its page', () => {
  assertProperty(({ pages, height }) => {
    const heights = pages.flatMap((page) => page.columns).map(getColumnHeight);
    expect(Math.max(...heights)).toBeLessThanOrEqual(height);
  });
});

test('no heading ends a column', () => {
  assertProperty(({ pages }) => {
    const lastKinds = pages.flatMap((page) => page.columns).map((rows) => rows.at(-1).kind);
    expect(lastKinds).not.toContain('heading');
  });
});

test("each page's anchor finds that page", () => {
  assertProperty(({ pages }) => {
    expect(pages.map(({ anchor }) => findPageIndex(pages, anchor))).toEqual([...pages.keys()]);
  });
});

test("after a resize, a page's anchor finds a page with the line that was at its top", () => {
  assertProperty((chart, { pages: resizedPages }) => {
    const lostPages = chart.pages.filter(({ anchor, columns: [[{ sectionIndex, lineIndex }]] }) => {
      const rows = resizedPages[findPageIndex(resizedPages, anchor)].columns.flat();
      return !rows.some((row) => row.sectionIndex === sectionIndex && row.lineIndex === lineIndex);
    });
    expect(lostPages).toHaveLength(0);
  });
});
