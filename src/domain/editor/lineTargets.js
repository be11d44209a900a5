// The touch targets of a line, in points from its top left.
import { getWordAtOffset } from '../layout/hitTest';
import { layoutLine } from '../layout/layoutLine';
import { measureText } from '../layout/measureText';
import { listWords } from './chordOnlyLine';
import { addFrames, fitChordFrame } from './touchFrames';

/** A chord-only line is laid out with this chord at its end, to make room for the add button. */
const SPACER_CHORD = 'G';
/** The points beside a chord's name in a chord-only line, which widen "F" to a touch target. */
const CHORD_ONLY_PADDING = 14;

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
function listWordTargets(line, rows, metrics) {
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

function listChordTargets(rows) {
  return listSegments(rows)
    .filter(({ chord }) => chord !== null)
    .map((segment) => ({ ...segment, width: segment.chordWidth }));
}

function layoutLyricTargets({ line, width, metrics }) {
  const rows = layoutLine({ line, width, metrics });
  const words = addFrames(listWordTargets(line, rows, metrics), metrics);
  const chords = addFrames(listChordTargets(rows), metrics).map((chord) => ({
    ...chord,
    frame: fitChordFrame(chord, words, metrics),
  }));
  return { rows, words, chords, marks: [], addButton: null };
}

function layoutChordOnlyTargets({ line, width, metrics }) {
  const rows = layoutLine({
    line: { ...line, chords: [...line.chords, { offset: line.text.length, chord: SPACER_CHORD }] },
    width,
    metrics: {
      ...metrics,
      chordPadding: CHORD_ONLY_PADDING,
      chordRowHeight: Math.max(metrics.chordRowHeight, metrics.touchTargetSize),
    },
  });
  const chords = addFrames(listChordTargets(rows), metrics);
  const marks = listSegments(rows).filter(({ chord }) => chord === null);
  return { rows, words: [], chords: chords.slice(0, -1), marks, addButton: chords.at(-1) };
}

/**
 * Returns `{ rows, words, chords, marks, addButton }` for `line` wrapped to `width`. Each word,
 * chord and add button has a `frame` (see touchFrames.js). Only a chord-only line has `marks` and
 * an `addButton`. `metrics` are chart metrics with a `touchTargetSize`.
 */
export function layoutLineTargets(options) {
  return options.line.chordOnly ? layoutChordOnlyTargets(options) : layoutLyricTargets(options);
}
