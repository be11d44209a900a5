import { getCaretPosition, getOffsetAtPoint } from '../layout/hitTest';
import { getClusterEnd, measureText } from '../layout/measureText';
import { getChordPosition } from './chordEdits';
import { listTokens } from './chordOnlyLine';
import { listSegments } from './lineTargets';

/**
 * Returns the centre of the character under the chord of `segment`, or of the chord if there is no
 * character. From an edge, the slightest movement of a resting finger would move the chord.
 */
function getAnchorX({ x, startOffset, endOffset, chordWidth }, { text }, metrics) {
  if (startOffset === endOffset) return x + chordWidth / 2;
  const character = text.slice(startOffset, getClusterEnd(text, startOffset));
  return x + measureText(character, metrics.lyric) / 2;
}

function getTokenDropTarget({ line, rows, metrics, x, y }, chordIndex) {
  const segments = listSegments(rows).slice(0, listTokens(line).length);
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
 * Returns where the chord of `segment` lands if it is dragged by `translation` (`{ x, y }`): the
 * `position` for `moveChord`, the `rowY` of that row, and the `caret` (`{ x, y, height }`) to draw.
 * `rows` and `segment` come from `layoutLineTargets`.
 */
export function getDropTarget({ line, rows, metrics, segment, translation }) {
  const x = getAnchorX(segment, line, metrics) + translation.x;
  const y = segment.y + segment.rowHeight / 2 + translation.y;
  if (line.chordOnly) return getTokenDropTarget({ line, rows, metrics, x, y }, segment.chordIndex);
  const offset = getOffsetAtPoint({ line, rows, metrics, x, y });
  const caret = getCaretPosition({ line, rows, metrics, offset });
  return { position: offset, rowY: caret.y - metrics.chordRowHeight, caret };
}
