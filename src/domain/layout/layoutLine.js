import { WIDTH_TOLERANCE } from './chartMetrics';
import { measureText } from './measureText';
import { createRow, createSegment } from './rows';
import { measureChords, wrapSegments, wrapText } from './wrapSegments';

/** The space between two chords of a chord-only line that have no bar line between them. */
const CHORD_ONLY_GAP_EM = 1.15;

/** Returns a segment without text for a chord from `measureChords`. */
export function createChordSegment(measuredChord, x = 0) {
  const { offset } = measuredChord;
  return createSegment({ x, text: '', startOffset: offset, endOffset: offset, measuredChord });
}

/** Returns a segment for each bar line, repeat mark and word in a chord-only line's `text`. */
function createMarkSegments(text, width, textStyle) {
  return [...text.matchAll(/\S+/g)].flatMap((match) =>
    wrapText(match[0], textStyle, width).map((segment) => ({
      ...segment,
      startOffset: match.index + segment.startOffset,
      endOffset: match.index + segment.endOffset,
    })),
  );
}

/**
 * Returns rows of kind "chords" that hold `segments` side by side, each a chord or a mark. A
 * segment keeps its own `x` where there is room, and adjacent chords stay `chordGap` apart.
 */
export function layoutChordRows({ segments, width, metrics, chordGap }) {
  const maxWidth = width / WIDTH_TOLERANCE;
  const rows = [];
  let rightX = Infinity;
  segments.forEach((segment, index) => {
    const segmentWidth = segment.chordWidth + measureText(segment.text, metrics.lyric);
    const isAfterChord = index > 0 && segments[index - 1].chord !== null;
    const minX = rightX + (isAfterChord && segment.chord !== null ? chordGap : metrics.chordGap);
    const maxX = maxWidth - segmentWidth;
    const startsRow = minX > maxX;
    if (startsRow) rows.push([]);
    const x = Math.max(startsRow ? 0 : minX, Math.min(segment.x, maxX));
    rows.at(-1).push({ ...segment, x });
    rightX = x + segmentWidth;
  });
  const chordHeight = Math.max(metrics.chordRowHeight, metrics.lyric.lineHeight);
  return rows.map((row) =>
    createRow({ kind: 'chords', segments: row, chordHeight, textHeight: 0 }),
  );
}

function layoutChordOnlyLine({ text, chords, width, metrics }) {
  const segments = [
    ...chords.map((measuredChord) => createChordSegment(measuredChord)),
    ...createMarkSegments(text, width, metrics.lyric),
  ].sort((first, second) => first.startOffset - second.startOffset);
  if (segments.length === 0) {
    segments.push(createSegment({ x: 0, text: '', startOffset: 0, endOffset: 0 }));
  }
  const chordGap = Math.max(
    metrics.chordGap,
    metrics.chord.fontSize * CHORD_ONLY_GAP_EM - 2 * metrics.chordPadding,
  );
  return layoutChordRows({ segments, width, metrics, chordGap });
}

/**
 * Returns the rows, at least one, of `line` wrapped to `width`. They stack without gaps.
 *
 * @example layoutLine({ line, width: 300, metrics })[0].segments
 * // [{ x: 0, chord: 'G', text: 'Down the ', … }, { x: 81.2, chord: 'D', text: 'road', … }]
 */
export function layoutLine({ line, width, metrics }) {
  const { text } = line;
  const chords = measureChords(line, width, metrics);
  if (line.chordOnly) return layoutChordOnlyLine({ text, chords, width, metrics });

  const { lyric, chordGap, reservesChordRow } = metrics;
  // The Editor, which reserves chord rows, must not move words while a chord is dragged.
  const isBalanced = !reservesChordRow;
  const rows = wrapSegments({ text, chords, textStyle: lyric, chordGap, width, isBalanced });
  return rows.map((segments) => {
    const hasChordRow = reservesChordRow || segments.at(-1).chord !== null;
    const hasLyricRow = reservesChordRow || !hasChordRow || segments.some(hasText);
    return createRow({
      kind: 'lyric',
      segments,
      chordHeight: hasChordRow ? metrics.chordRowHeight : 0,
      textHeight: hasLyricRow ? metrics.lyricRowHeight : 0,
    });
  });
}

function hasText(segment) {
  return segment.text.trim() !== '';
}
