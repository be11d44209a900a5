import fontMetrics from './fontMetrics.generated.json';

const UNKNOWN_CHARACTER_WIDTH_EM = 1;
const EMOJI_WIDTH_EM = 1.35;
const ZERO_WIDTH_JOINER = 0x200d;
const SPACE = 0x20;
const TAB = 0x09;

/** Inclusive ranges of UTF-16 code units: pictographs, and the high surrogates. */
const EMOJI_RANGES = [
  [0x2300, 0x2bff],
  [0xd800, 0xdbff],
];

const FIRST_COMBINING_MARK = 0x300;
const CLUSTER_EXTENDER = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\udc00-\udfff]/u;

const widthTables = new Map();

function buildWidthTable(font) {
  const table = new Float32Array(0x10000).fill(UNKNOWN_CHARACTER_WIDTH_EM);
  EMOJI_RANGES.forEach(([first, last]) => table.fill(EMOJI_WIDTH_EM, first, last + 1));
  // A surrogate pair's width is stored on its high surrogate; variation selectors have none.
  table.fill(0, 0xdc00, 0xe000).fill(0, 0xfe00, 0xfe10);
  fontMetrics.ranges.forEach(([firstCodePoint], rangeIndex) => {
    fontMetrics.advanceWidths[font][rangeIndex].forEach((width, index) => {
      if (width >= 0) table[firstCodePoint + index] = width / fontMetrics.unitsPerEm;
    });
  });
  table[TAB] = table[SPACE];
  return table;
}

/** Returns the advance widths in em of `font`, a key of FONTS, indexed by UTF-16 code unit. */
function getWidthTable(font) {
  if (!widthTables.has(font)) widthTables.set(font, buildWidthTable(font));
  return widthTables.get(font);
}

/** Returns the width in points of `text` in `textStyle`. */
export function measureText(text, { font, fontSize }) {
  const table = getWidthTable(font);
  let widthEm = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    widthEm += table[text.charCodeAt(offset)];
  }
  return widthEm * fontSize;
}

/** Returns an array whose element `offset` is the width in points of `text.slice(0, offset)`. */
export function measurePrefixes(text, { font, fontSize }) {
  const table = getWidthTable(font);
  const widths = [0];
  for (let offset = 0; offset < text.length; offset += 1) {
    widths.push(widths[offset] + table[text.charCodeAt(offset)] * fontSize);
  }
  return widths;
}

export function isSpaceAt(text, offset) {
  return text[offset] === ' ' || text[offset] === '\t';
}

/** A cluster is one visible character: a code point with its marks, modifiers and joined emoji. */
function isInsideCluster(text, offset) {
  if (offset <= 0 || offset >= text.length) return false;
  if (text.charCodeAt(offset) < FIRST_COMBINING_MARK) return false;
  return (
    text.charCodeAt(offset - 1) === ZERO_WIDTH_JOINER ||
    CLUSTER_EXTENDER.test(text.slice(offset, offset + 2))
  );
}

/** Returns the start of the visible character that contains `offset`, at most `text.length`. */
export function getClusterStart(text, offset) {
  let startOffset = Math.min(offset, text.length);
  while (isInsideCluster(text, startOffset)) startOffset -= 1;
  return startOffset;
}

/** Returns the end of the visible character that contains `offset`, at most `text.length`. */
export function getClusterEnd(text, offset) {
  let endOffset = Math.min(offset + 1, text.length);
  while (isInsideCluster(text, endOffset)) endOffset += 1;
  return endOffset;
}
