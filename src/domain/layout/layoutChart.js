import { SECTION_INDENT } from './chartMetrics';
import { layoutLine } from './layoutLine';
import { getStaffLines, layoutTablature } from './layoutTablature';
import { BREAK_COSTS, createRow } from './rows';
import { getSectionHeading, summarizeSection } from './sectionText';
import { wrapText } from './wrapSegments';

/** Marks `rows` as one line, which pagination keeps together where it can. */
function markLine(rows, lineIndex, marginTop) {
  for (const row of rows) row.lineIndex = lineIndex;
  rows[0].breakCost = BREAK_COSTS.line;
  rows[0].marginTop = marginTop;
  return rows;
}

/** Returns the rows of a "heading" or "note", and none if `text` is empty or missing. */
function layoutCaption(kind, text, { width, metrics }) {
  if (!text) return [];
  const textStyle = metrics[kind];
  return text
    .split(/\r?\n/)
    .flatMap((paragraph) => wrapText(paragraph, textStyle, width))
    .map((segment) =>
      createRow({ kind, segments: [segment], chordHeight: 0, textHeight: textStyle.lineHeight }),
    );
}

/** Returns the blocks of `section`. A block is the rows of one heading, note, line or staff. */
function layoutSection(section, context) {
  const { width, metrics, t } = context;
  const blocks = [];
  let lineIndex = 0;
  while (lineIndex < section.lines.length) {
    const line = section.lines[lineIndex];
    const lines = getStaffLines(section.lines, lineIndex);
    if (lines.length > 0) {
      blocks.push(layoutTablature({ lines, firstLineIndex: lineIndex, width, metrics }));
      blocks.push(...lines.map(({ note }) => layoutCaption('note', note, context)));
      lineIndex += lines.length;
    } else {
      const marginTop = lineIndex > 0 ? metrics.lineGap : 0;
      blocks.push(markLine(layoutLine({ line, width, metrics }), lineIndex, marginTop));
      blocks.push(layoutCaption('note', line.note, context));
      lineIndex += 1;
    }
  }
  if (blocks.length > 0) blocks[0][0].breakCost = BREAK_COSTS.relatedRow;
  return [
    layoutCaption('heading', getSectionHeading(section, t), context),
    layoutCaption('note', section.note, context),
    ...blocks,
  ];
}

function layoutSectionSummary(section, context) {
  const { width, metrics, t } = context;
  const { name, repeatMark, firstWords, notes } = summarizeSection(section, t);
  const line = { text: firstWords, chordOnly: false, chords: [] };
  return [
    layoutCaption('heading', `${name} ${repeatMark}`.trim(), context),
    firstWords === '' ? [] : layoutLine({ line, width, metrics }),
    ...notes.map((note) => layoutCaption('note', note, context)),
  ];
}

/** Counts a row's characters and chords, which measure progress through a block at any width. */
function countContent(row) {
  let count = 0;
  for (const { startOffset, endOffset, chord } of row.segments) {
    count += endOffset - startOffset + (chord === null ? 0 : 1);
  }
  return Math.max(1, count);
}

/** Returns the rows of `blocks`, each located in its section. */
function joinBlocks(blocks, sectionIndex, sectionType, metrics) {
  const rows = [];
  blocks.forEach((blockRows, blockIndex) => {
    let blockOffset = 0;
    for (const row of blockRows) {
      row.sectionIndex = sectionIndex;
      row.sectionType = sectionType;
      row.blockIndex = blockIndex;
      row.blockOffset = blockOffset;
      blockOffset += countContent(row);
      if (rows.length === 0) {
        row.breakCost = BREAK_COSTS.section;
        row.marginTop = metrics.sectionGap;
      } else if (rows.at(-1).kind === 'heading') {
        row.breakCost = BREAK_COSTS.afterHeading;
      }
      rows.push(row);
    }
  });
  return rows;
}

/**
 * Returns the rows (see rows.js) of `sections` in a column of `width` points, in reading order.
 * `metrics` comes from `createChartMetrics`, and `t` translates the headings. The drums role gets
 * each section's heading, first words and notes.
 */
export function layoutChart({ sections, width, metrics, t }) {
  const context = { width: width - SECTION_INDENT, metrics, t };
  const layoutBlocks = metrics.role === 'drums' ? layoutSectionSummary : layoutSection;
  return sections.flatMap((section, sectionIndex) =>
    joinBlocks(layoutBlocks(section, context), sectionIndex, section.type, metrics),
  );
}
