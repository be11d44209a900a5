import { WIDTH_TOLERANCE } from './chartMetrics';
import {
  getClusterEnd,
  getClusterStart,
  isSpaceAt,
  measurePrefixes,
  measureText,
} from './measureText';
import { createSegment } from './rows';

/** A last row that fills less of the width than this takes words from the row above it. */
const MIN_LAST_ROW_FILL = 0.25;
const SHORTENED_ROW_FILL = 0.75;

/**
 * Returns the `{ offset, chordIndex }` at which the row that begins at `start` ends: before the
 * last word that fits only in part, or inside a word that is wider than the row. Trailing spaces
 * never overflow, and a row takes at least one character or chord.
 */
function findRowEnd({ text, chords, prefixWidths, chordGap, maxWidth }, start) {
  let { offset, chordIndex } = start;
  let x = 0;
  let nextChordX = 0;
  let wordStart = null;
  let isRowStart = true;
  let isAfterSpace = false;

  while (offset < text.length || chordIndex < chords.length) {
    const hasChord = chordIndex < chords.length && chords[chordIndex].offset === offset;
    // Of several chords at one offset, the last stands over the character.
    const isStacked = hasChord && chords[chordIndex + 1]?.offset === offset;
    const nextOffset = isStacked ? offset : getClusterEnd(text, offset);
    const isSpace = isSpaceAt(text, offset);
    const textWidth = prefixWidths[nextOffset] - prefixWidths[offset];
    const chordWidth = hasChord ? chords[chordIndex].width : 0;
    if (hasChord) x = Math.max(x, nextChordX);

    if (!isRowStart && (hasChord || !isSpace)) {
      if (isAfterSpace || offset === text.length) wordStart = { offset, chordIndex };
      if (x + Math.max(textWidth, chordWidth) > maxWidth) {
        return wordStart ?? { offset, chordIndex };
      }
    }

    if (hasChord) {
      nextChordX = x + chordWidth + chordGap;
      chordIndex += 1;
    }
    x += textWidth;
    offset = nextOffset;
    isAfterSpace = isSpace && !isStacked;
    isRowStart = false;
  }
  return { offset, chordIndex };
}

const isLineEnd = ({ text, chords }, { offset, chordIndex }) =>
  offset >= text.length && chordIndex >= chords.length;

/** Returns where the last row starts so that it holds a phrase, and not one short word. */
function findBalancedStart(line, previousStart, start) {
  const { text, prefixWidths, maxWidth } = line;
  const lastRowWidth = prefixWidths[text.length] - prefixWidths[start.offset];
  if (lastRowWidth >= maxWidth * MIN_LAST_ROW_FILL) return start;
  const shortenedLine = { ...line, maxWidth: maxWidth * SHORTENED_ROW_FILL };
  const earlierStart = findRowEnd(shortenedLine, previousStart);
  const isWordStart = isSpaceAt(text, earlierStart.offset - 1);
  return isWordStart && isLineEnd(line, findRowEnd(line, earlierStart)) ? earlierStart : start;
}

function buildSegments({ text, chords, prefixWidths, chordGap }, start, end) {
  const rowChords = chords.slice(start.chordIndex, end.chordIndex);
  if (rowChords[0]?.offset !== start.offset) rowChords.unshift(null);

  let nextX = 0;
  return rowChords.map((measuredChord, index) => {
    const x = nextX;
    const isLast = index === rowChords.length - 1;
    const startOffset = measuredChord?.offset ?? start.offset;
    const endOffset = isLast ? end.offset : rowChords[index + 1].offset;
    const slice = text.slice(startOffset, endOffset);
    nextX += Math.max(
      prefixWidths[endOffset] - prefixWidths[startOffset],
      measuredChord ? measuredChord.width + chordGap : 0,
    );
    return createSegment({
      x,
      text: isLast ? slice.trimEnd() : slice,
      startOffset,
      endOffset,
      measuredChord,
    });
  });
}

/**
 * Wraps `text` and its `chords` (from `measureChords`) to `width`, and returns one array of
 * segments per row. Text is padded only where two chords would be closer than `chordGap`.
 * `isBalanced` avoids a very short last row.
 */
export function wrapSegments({ text, chords, textStyle, chordGap, width, isBalanced = false }) {
  const prefixWidths = measurePrefixes(text, textStyle);
  const line = { text, chords, prefixWidths, chordGap, maxWidth: width / WIDTH_TOLERANCE };
  const breaks = [{ offset: 0, chordIndex: 0 }];
  do {
    breaks.push(findRowEnd(line, breaks.at(-1)));
  } while (!isLineEnd(line, breaks.at(-1)));
  if (isBalanced && breaks.length > 2) {
    breaks[breaks.length - 2] = findBalancedStart(line, breaks.at(-3), breaks.at(-2));
  }
  return breaks.slice(1).map((end, index) => buildSegments(line, breaks[index], end));
}

/** Wraps `text`, which has no chords, to `width`, and returns one segment per row. */
export function wrapText(text, textStyle, width) {
  return wrapSegments({ text, chords: [], textStyle, chordGap: 0, width }).map((row) => row[0]);
}

/**
 * Returns the chords of `line` with their widths, each at the start of a visible character or at
 * the end of the text. A chord wider than `width` becomes several parts with one `chordIndex`.
 */
export function measureChords(line, width, metrics) {
  const padding = 2 * metrics.chordPadding;
  const nameWidth = width - padding * WIDTH_TOLERANCE;
  const measuredChords = [];
  line.chords.forEach(({ chord, offset }, chordIndex) => {
    const isSplit = measureText(chord, metrics.chord) * WIDTH_TOLERANCE > nameWidth;
    const parts = isSplit ? wrapText(chord, metrics.chord, nameWidth) : [{ text: chord }];
    // The schema does not enforce sorted offsets, and wrapping needs them to terminate.
    const minOffset = measuredChords.at(-1)?.offset ?? 0;
    for (const { text } of parts) {
      measuredChords.push({
        chord: text,
        chordIndex,
        offset: Math.max(minOffset, getClusterStart(line.text, offset)),
        width: measureText(text, metrics.chord) + padding,
        isSplit,
      });
    }
  });
  return measuredChords;
}
