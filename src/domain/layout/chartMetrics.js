/** The lyric size in points at a scale of 1. */
export const CHART_FONT_SIZE = 17;

/** The space in points left of a section's rows, which holds its coloured rule. */
export const SECTION_INDENT = 15;
export const SECTION_RULE_WIDTH = 3;
export const COLUMN_GAP = 20;

/** Rendered text can be this much wider than the width table says, so rows wrap earlier. */
export const WIDTH_TOLERANCE = 1.03;

/** Six strings at this size still fit on a phone in landscape. */
const MAX_TABLATURE_FONT_SIZE = 24;
const LINE_HEIGHT_EM = 1.3;

const ROLE_SCALES = {
  vocals: { lyric: 1.12, chord: 0.86 },
  guitar: { lyric: 1, chord: 0.92 },
  bass: { lyric: 0.9, chord: 1.05 },
  keys: { lyric: 1, chord: 0.92 },
  drums: { lyric: 0.75, chord: 0.92 },
};

function createTextStyle(font, fontSize, lineHeightEm = LINE_HEIGHT_EM) {
  return { font, fontSize: Math.round(fontSize), lineHeight: Math.ceil(fontSize * lineHeightEm) };
}

/**
 * Returns the text styles and spacing, in points, that layout and rendering share. A text style is
 * `{ font, fontSize, lineHeight }`, where `font` is a key of FONTS.
 *
 * `isStage` selects heavier lyrics. For chords drawn as chips, `chordPadding` is added to each side
 * of a chord, `chordRowHeight` and `lyricRowHeight` replace the line heights, and
 * `reservesChordRow` keeps the chord row above lyrics that have no chord.
 */
export function createChartMetrics({
  fontSize = CHART_FONT_SIZE,
  role = 'guitar',
  isStage = false,
  chordPadding = 0,
  chordRowHeight,
  lyricRowHeight,
  reservesChordRow = false,
} = {}) {
  const scales = ROLE_SCALES[role];
  const lyric = createTextStyle(isStage ? 'semibold' : 'regular', fontSize * scales.lyric);
  const chord = createTextStyle('extrabold', fontSize * scales.chord, 1.22);
  // Headings and notes grow more slowly than lyrics, which leaves the page to what is played.
  const captionFontSize = 7 + fontSize * 0.35;
  return {
    role,
    lyric,
    chord,
    heading: createTextStyle('bold', role === 'drums' ? fontSize : captionFontSize, 1.35),
    note: createTextStyle('semibold', captionFontSize, 1.35),
    tablature: createTextStyle('mono', Math.min(fontSize * 0.78, MAX_TABLATURE_FONT_SIZE)),
    chordPadding,
    chordRowHeight: chordRowHeight ?? chord.lineHeight,
    lyricRowHeight: lyricRowHeight ?? lyric.lineHeight,
    reservesChordRow,
    chordGap: chord.fontSize * 0.4,
    lineGap: Math.round(fontSize * 0.18),
    sectionGap: Math.round(10 + fontSize * 0.35),
  };
}

/** Returns the width of each of `columnCount` columns that share `width`. */
export function getColumnWidth(width, columnCount) {
  return Math.floor((width - COLUMN_GAP * (columnCount - 1)) / columnCount);
}
