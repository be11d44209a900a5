/** Bounds the time that CHORD_PATTERN can take on any input. */
export const MAX_CHORD_LENGTH = 24;

const NOTE = '[A-G][#b]?';
// "mi" and "ma" need a number after them, so that words such as "Ama" and "Emi" are not chords.
const QUALITY = 'min|Min|m[ia](?=\\d)|m|-|dim|[°ºøØ]';
const MAJOR = 'maj|Maj|MAJ|M|[Δ∆△]';
const EXTENSION = '6/?9|11|13|[245679]';
const DEGREE = '(?:11|13|[2345679])';
const MODIFIER = [
  'sus[249]?',
  `(?:add[#b]?|no|omit|[#b+-]|/[#b]?)${DEGREE}`,
  `(?:${MAJOR})(?:7|9|11|13)`,
  'aug|alt|\\+',
].join('|');
const GROUP = `\\((?:${MODIFIER}|${DEGREE})(?:,?(?:${MODIFIER}|${DEGREE}))*\\)`;
const SUFFIX = `(?:${MAJOR}|${QUALITY})?(?:7M|${EXTENSION})?(?:${MODIFIER}|${GROUP})*`;
const CHORD_PATTERN = new RegExp(`^(${NOTE})(${SUFFIX})(?:/(${NOTE}))?(\\*{0,3})$`);
const NO_CHORD_PATTERN = /^\(?(?:N\.C\.?|N\/?C|n\.c\.)\)?$/;
/** A library repeats a few hundred names, and a look-up is much faster than CHORD_PATTERN. */
const MAX_CACHED_TOKEN_COUNT = 1_000;

const cachedChordTokens = new Set();

/**
 * Returns the parts of `chord`, or null if it is not a chord name. `footnote` holds any trailing
 * asterisks.
 *
 * @example parseChord('(Am7/G)')
 * // { root: 'A', suffix: 'm7', bass: 'G', footnote: '', isParenthesized: true }
 */
export function parseChord(chord) {
  if (chord.length > MAX_CHORD_LENGTH || !/^\(?[A-G]/.test(chord)) {
    return null;
  }
  const isParenthesized = chord.startsWith('(') && chord.endsWith(')');
  const name = isParenthesized ? chord.slice(1, -1) : chord;
  const match = CHORD_PATTERN.exec(normalizeAccidentals(name));
  if (!match) {
    return null;
  }
  const [, root, suffix, bass = null, footnote] = match;
  return { root, suffix, bass, footnote, isParenthesized };
}

/** The inverse of `parseChord`. */
export function formatChord({ root, suffix, bass, footnote, isParenthesized }) {
  const name = `${root}${suffix}${bass ? `/${bass}` : ''}${footnote}`;
  return isParenthesized ? `(${name})` : name;
}

/** Returns whether `token` is a chord name or the no-chord mark "N.C.". */
export function isChordToken(token) {
  if (cachedChordTokens.has(token)) {
    return true;
  }
  const isChord = parseChord(token) !== null || NO_CHORD_PATTERN.test(token);
  if (isChord && cachedChordTokens.size < MAX_CACHED_TOKEN_COUNT) {
    cachedChordTokens.add(token);
  }
  return isChord;
}

/** Returns "diminished", "minor" or "major". A suffix with no third counts as major. */
export function getTriadQuality(suffix) {
  if (/^(?:dim|[°ºøØ]|m7\(?[b-]5)/.test(suffix)) {
    return 'diminished';
  }
  return /^(?:m(?!a[j\d])|Min|-)/.test(suffix) ? 'minor' : 'major';
}

/** Replaces the signs ♯ and ♭, which the chart font lacks, with "#" and "b". */
export function normalizeAccidentals(text) {
  return /[♯♭]/.test(text) ? text.replaceAll('♯', '#').replaceAll('♭', 'b') : text;
}
