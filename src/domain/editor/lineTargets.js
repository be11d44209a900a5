// The touch targets of a line, in points from the top left of its `rows` from `layoutLine`.
import { getCaretPosition, getOffsetAtPoint, getWordAtOffset } from '../layout/hitTest';
import { measureText } from '../layout/measureText';
import { getChordPosition } from './chordEdits';
import { listWords } from './chordOnlyLine';

/** Returns every segment of `rows` with the `y` and `rowHeight` of its row. */
export function listSegments(rows) {
  let nextY = 0;
  return rows.flatMap((row) => {
    const y = nextY;
    nextY += row.height;
    return row.segments.map((segment) => ({ ...segment, y, rowHeight: row.height }));
  });
}

/**
 * Returns `{ word, startOffset, x, y, width, rowHeight, parts }` for each word of a lyric line. A
 * chord inside a word splits it into `parts`, each `{ text, x, width }` with `x` within the word.
 */
export function listWordTargets(line, rows, metrics) {
  const targets = [];
  for (const segment of listSegments(rows)) {
    const { y, rowHeight } = segment;
    for (const { text, offset } of listWords(segment.text)) {
      const { word, startOffset } = getWordAtOffset(line.text, segment.startOffset + offset);
      const x = segment.x + measureText(segment.text.slice(0, offset), metrics.lyric);
      const isContinued = targets.at(-1)?.startOffset === startOffset && targets.at(-1).y === y;
      if (!isContinued) targets.push({ word, startOffset, x, y, rowHeight, parts: [] });
      const target = targets.at(-1);
      const part = { text, x: x - target.x, width: measureText(text, metrics.lyric) };
      target.parts.push(part);
      target.width = part.x + part.width;
    }
  }
  return targets;
}

function getTokenDropTarget({ line, rows, metrics, chordIndex, x, y }) {
  const tokenCount = line.chords.length + listWords(line.text).length;
  const segments = listSegments(rows).slice(0, tokenCount);
  const rowY = segments.findLast((segment) => segment.y <= y)?.y ?? 0;
  const position = segments.findLastIndex(
    (segment) => segment.y === rowY && segment.x <= Math.max(0, x),
  );
  const segment = segments[position];
  const width = segment.chordWidth + measureText(segment.text, metrics.lyric);
  const isAfterToken = position > getChordPosition(line, chordIndex);
  const caretX = isAfterToken ? segment.x + width : segment.x;
  return { position, rowY, caret: { x: caretX, y: rowY, height: segment.rowHeight } };
}

/**
 * Returns where the chord `chordIndex` lands if it is dropped at (`x`, `y`): the `position` for
 * `moveChord`, the `rowY` of that row, and the `caret` (`{ x, y, height }`) to draw.
 */
export function getDropTarget(options) {
  if (options.line.chordOnly) return getTokenDropTarget(options);
  const offset = getOffsetAtPoint(options);
  const caret = getCaretPosition({ ...options, offset });
  return { position: offset, rowY: caret.y - options.metrics.chordRowHeight, caret };
}
