import { isTablatureLine } from '../chart/tablature';
import { WIDTH_TOLERANCE } from './chartMetrics';
import { createChordSegment, layoutChordRows } from './layoutLine';
import { measureText } from './measureText';
import { BREAK_COSTS, createRow, createSegment } from './rows';
import { measureChords } from './wrapSegments';

const STRING_COUNTS = [6, 4, 5, 7];

function isAfterBarLine(texts, column) {
  return texts.every((text) => text.length < column || text[column - 1] === '|');
}

function isOutsideFretNumber(texts, column) {
  return !texts.some((text) => /^\d\d$/.test(text.slice(column - 1, column + 1)));
}

/** Returns the column that ends a staff: after a bar line, or else not inside a fret like 12. */
function findEndColumn(texts, startColumn, columnLimit) {
  const maxColumn = startColumn + columnLimit;
  if (texts.every((text) => text.length <= maxColumn)) return Infinity;
  for (const isBreakAllowed of [isAfterBarLine, isOutsideFretNumber]) {
    for (let column = maxColumn; column > startColumn + columnLimit / 2; column -= 1) {
      if (isBreakAllowed(texts, column)) return column;
    }
  }
  return maxColumn;
}

/** Returns the rows of one string, or of the chords above, from `startColumn` to `endColumn`. */
function layoutColumns({ line, chords, startColumn, endColumn, width, metrics }) {
  if (chords.length > 0) {
    const columnWidth = measureText('-', metrics.tablature);
    const segments = chords
      .filter(({ offset }) => offset >= startColumn && offset < endColumn)
      .map((chord) => createChordSegment(chord, (chord.offset - startColumn) * columnWidth));
    return layoutChordRows({ segments, width, metrics, chordGap: metrics.chordGap });
  }
  const segment = createSegment({
    x: 0,
    text: line.text.slice(startColumn, endColumn).trimEnd(),
    startOffset: Math.min(startColumn, line.text.length),
    endOffset: Math.min(endColumn, line.text.length),
  });
  const textHeight = metrics.tablature.lineHeight;
  return [createRow({ kind: 'tablature', segments: [segment], chordHeight: 0, textHeight })];
}

/**
 * Returns the lines of the staff that starts at `startIndex`, or none. A line of bare chords
 * directly above the strings belongs to the staff, so that its chords stay over their frets.
 */
export function getStaffLines(lines, startIndex) {
  const { chordOnly, text } = lines[startIndex];
  const firstStringIndex = chordOnly && text.trim() === '' ? startIndex + 1 : startIndex;
  let endIndex = firstStringIndex;
  while (endIndex < lines.length && isTablatureLine(lines[endIndex])) endIndex += 1;
  const lineCount = endIndex - firstStringIndex;
  if (lineCount === 0) return [];
  // Consecutive staves need no blank line between them.
  const stringCount = STRING_COUNTS.find((count) => lineCount % count === 0) ?? lineCount;
  return lines.slice(startIndex, firstStringIndex + stringCount);
}

/** Returns the rows of `lines` from `getStaffLines`, all wrapped at the same columns. */
export function layoutTablature({ lines, firstLineIndex, width, metrics }) {
  const texts = lines.map((line) => line.text.trimEnd());
  const chordsByLine = lines.map((line) => measureChords(line, width, metrics));
  const columnWidth = measureText('-', metrics.tablature) * WIDTH_TOLERANCE;
  const columnLimit = Math.max(1, Math.floor(width / columnWidth));
  const rows = [];
  let endColumn = 0;
  while (endColumn !== Infinity) {
    const startColumn = endColumn;
    const firstRowIndex = rows.length;
    endColumn = findEndColumn(texts, startColumn, columnLimit);
    for (const [index, line] of lines.entries()) {
      const chords = chordsByLine[index];
      for (const row of layoutColumns({ line, chords, startColumn, endColumn, width, metrics })) {
        row.lineIndex = firstLineIndex + index;
        row.breakCost = BREAK_COSTS.relatedRow;
        rows.push(row);
      }
    }
    rows[firstRowIndex].breakCost = BREAK_COSTS.line;
    rows[firstRowIndex].marginTop = Math.round(metrics.tablature.lineHeight / 2);
  }
  return rows;
}
