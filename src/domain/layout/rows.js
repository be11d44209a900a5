/** The cost of starting a new column at a row. Pagination takes the cheapest break that fits. */
export const BREAK_COSTS = {
  section: 0,
  line: 1,
  wrappedRow: 2,
  /** A later string of a staff, or the first line under a section's note. */
  relatedRow: 3,
  afterHeading: 4,
};

/**
 * Returns a segment: `text`, the characters from `startOffset` to `endOffset`, under an optional
 * chord from `measureChords`. Both start at `x`.
 */
export function createSegment({ x, text, startOffset, endOffset, measuredChord }) {
  return {
    x,
    text,
    startOffset,
    endOffset,
    chord: measuredChord?.chord ?? null,
    chordIndex: measuredChord?.chordIndex ?? null,
    chordWidth: measuredChord?.width ?? 0,
    isChordSplit: measuredChord?.isSplit ?? false,
  };
}

/**
 * Returns a row of `kind` "lyric", "chords", "tablature", "heading" or "note". Its chords take the
 * top `chordHeight` points. `layoutChart` fills in the fields that locate it in the chart.
 */
export function createRow({ kind, segments, chordHeight, textHeight }) {
  return {
    kind,
    segments,
    startOffset: segments[0].startOffset,
    endOffset: segments.at(-1).endOffset,
    chordHeight,
    height: chordHeight + textHeight,
    marginTop: 0,
    breakCost: BREAK_COSTS.wrappedRow,
    sectionIndex: null,
    sectionType: null,
    lineIndex: null,
    blockIndex: 0,
    blockOffset: 0,
  };
}

/** Returns the height of a column of `rows`. A column ignores its first row's `marginTop`. */
export function getColumnHeight(rows) {
  return rows.reduce((sum, row, index) => sum + row.height + (index > 0 ? row.marginTop : 0), 0);
}

/** Returns `rows` as one array per section. */
export function groupRowsBySection(rows) {
  const groups = [];
  rows.forEach((row, index) => {
    if (row.sectionIndex !== rows[index - 1]?.sectionIndex) groups.push([]);
    groups.at(-1).push(row);
  });
  return groups;
}
