import { getClusterEnd, getClusterStart, isSpaceAt, measureText } from './measureText';
import { getColumnHeight } from './rows';

/** Returns the index of the stacked box at `y`, or of the nearest, and `y` relative to that box. */
function findBoxAt(heights, y) {
  let index = 0;
  let top = 0;
  while (index < heights.length - 1 && y >= top + heights[index]) {
    top += heights[index];
    index += 1;
  }
  return { index, localY: y - top };
}

/**
 * Returns the offset of the character of `line` at the point (`x`, `y`), measured from the top left
 * of its `rows` from `layoutLine`. A point outside gives the nearest character, and a point right
 * of the last row gives the end of the text.
 */
export function getOffsetAtPoint({ line, rows, metrics, x, y }) {
  const rowHeights = rows.map((row) => row.height);
  const row = rows[findBoxAt(rowHeights, y).index];
  const segment = row.segments.findLast((candidate) => candidate.x <= x) ?? row.segments[0];

  let offset = segment.startOffset;
  let rightX = segment.x;
  while (offset < segment.endOffset) {
    const nextOffset = getClusterEnd(line.text, offset);
    rightX += measureText(line.text.slice(offset, nextOffset), metrics.lyric);
    const isBeforeNextSegment = nextOffset === segment.endOffset && nextOffset < line.text.length;
    if (x < rightX || isBeforeNextSegment) break;
    offset = nextOffset;
  }
  return offset;
}

/**
 * Returns `{ x, y, height, rowIndex }`: the left edge of the character at `offset` and the extent
 * of its text, measured from the top left of `rows`.
 */
export function getCaretPosition({ line, rows, metrics, offset }) {
  const isAtOrBeforeOffset = ({ startOffset }) => startOffset <= offset;
  const rowIndex = Math.max(0, rows.findLastIndex(isAtOrBeforeOffset));
  const row = rows[rowIndex];
  const segment = row.segments.findLast(isAtOrBeforeOffset) ?? row.segments[0];
  const endOffset = Math.min(getClusterStart(line.text, offset), segment.endOffset);
  const textTop = row.kind === 'chords' ? 0 : row.chordHeight;
  return {
    x: segment.x + measureText(line.text.slice(segment.startOffset, endOffset), metrics.lyric),
    y: getColumnHeight(rows.slice(0, rowIndex)) + textTop,
    height: row.height - textTop,
    rowIndex,
  };
}

/**
 * Returns the word that contains `offset`, or null at a space or at the end of `text`.
 *
 * @example getWordAtOffset('the road', 6) // { word: 'road', startOffset: 4, endOffset: 8 }
 */
export function getWordAtOffset(text, offset) {
  if (offset >= text.length || isSpaceAt(text, offset)) return null;
  let startOffset = offset;
  let endOffset = offset;
  while (startOffset > 0 && !isSpaceAt(text, startOffset - 1)) startOffset -= 1;
  while (endOffset < text.length && !isSpaceAt(text, endOffset)) endOffset += 1;
  return { word: text.slice(startOffset, endOffset), startOffset, endOffset };
}
