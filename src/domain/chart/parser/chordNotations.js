import { LETTER_BY_SOLFEGE } from '../../chords/notes';
import { isChordToken, MAX_CHORD_LENGTH } from '../../chords/parseChord';
import { parseChordLine } from './chordLine';

/** A solfège root starts with a capital, which tells it from the sung "la la la". */
const INFORMAL_NOTE_PATTERN =
  /(^|\/)(?:(D[oO]|R[eE]|M[iIİ]|F[aA]|S(?:ol|OL)|L[aA]|S[iIİ])(?!M)|[a-g])/g;
/** Rules out most lyrics before the line is split into tokens. */
const INFORMAL_LINE_START_PATTERN =
  /^ *(?:do|re|m[iİ]|fa|sol|la|s[iİ]|[a-g])(?:[^a-z]|[bm]|sus|add|aug|dim)/i;
const SOLFEGE_START_PATTERN = /^ *(?:do|re|m[iİ]|fa|sol|la|s[iİ])/i;
const PARENTHESES_PATTERN = new RegExp(`\\(([A-G][^() ]{0,${MAX_CHORD_LENGTH}})\\)`, 'g');
/** Fewer than this can be words, as in "plan (B)". */
const MIN_PARENTHESIZED_CHORD_COUNT = 3;

function respellChord(token) {
  if (isChordToken(token)) {
    return token;
  }
  return token.replace(INFORMAL_NOTE_PATTERN, (note, slash, syllable) =>
    syllable
      ? slash + LETTER_BY_SOLFEGE[syllable.replace('İ', 'i').toLowerCase()]
      : note.toUpperCase(),
  );
}

function listRespelledTokens(text) {
  return text.trim().split(/ +/).map(respellChord);
}

function respellTokens(text) {
  return text.replace(/\S+/g, (token) => respellChord(token).padEnd(token.length));
}

/**
 * Returns `text` with letter names if it is a line of solfège or lower-case chords, each in its
 * column, and otherwise unchanged. "Do Re Mi" and "a b c" are lyrics, so the line must have two
 * different chords, and either a suffix or only wide gaps.
 *
 * @example respellChordLine('Lam   dm   G/b') // 'Am    Dm   G/B'
 */
export function respellChordLine(text) {
  if (!INFORMAL_LINE_START_PATTERN.test(text)) {
    return text;
  }
  const chords = [...new Set(listRespelledTokens(text))];
  const hasSuffix = chords.some((chord) => chord.length > 1);
  const hasOnlyWideGaps = !/\S {1,2}\S/.test(text);
  const isChordLine =
    chords.length > 1 && chords.every(isChordToken) && (hasSuffix || hasOnlyWideGaps);
  return isChordLine ? respellTokens(text) : text;
}

function isUnrepeatedSolfege(line) {
  if (!SOLFEGE_START_PATTERN.test(line)) {
    return false;
  }
  const chords = listRespelledTokens(line);
  return chords.every(isChordToken) && new Set(chords).size === chords.length;
}

/** Once one line shows that a chart's chords are in solfège, "Mi" and "Sol Do" are chords too. */
export function respellSolfegeChart(lines) {
  const isSolfegeChart = lines.some(
    (line) => SOLFEGE_START_PATTERN.test(line) && respellChordLine(line) !== line,
  );
  return isSolfegeChart
    ? lines.map((line) => (isUnrepeatedSolfege(line) ? respellTokens(line) : line))
    : lines;
}

function bracketChords(line) {
  return line.replace(PARENTHESES_PATTERN, (match, chord) =>
    isChordToken(chord) ? `[${chord}]` : match,
  );
}

/** On a chord line, parentheses mark an optional chord. */
function hasBareChords(line) {
  return parseChordLine(line.replace(PARENTHESES_PATTERN, '')) !== null;
}

/** Rewrites "(G)Down the (D)road" as "[G]Down the [D]road" in a chart that is written that way. */
export function bracketParenthesizedChords(lines) {
  const inlineChords = lines
    .filter((line) => line.includes('(') && !parseChordLine(line))
    .flatMap((line) => line.match(PARENTHESES_PATTERN) ?? [])
    .filter(isChordToken);
  return inlineChords.length < MIN_PARENTHESIZED_CHORD_COUNT
    ? lines
    : lines.map((line) => (hasBareChords(line) ? line : bracketChords(line)));
}

/** "AM" is A major, except in a chart whose lyrics show that it was typed with caps lock on. */
export function lowercaseMinorSuffixes(lines) {
  const isUpperCase =
    !lines.some((line) => /[a-z]/.test(line)) && lines.some((line) => /[A-Z]{4}/.test(line));
  if (!isUpperCase) {
    return lines;
  }
  return lines.map((line) =>
    parseChordLine(line) ? line.replace(/\b([A-G]#?)M(?![A-Z])/g, '$1m') : line,
  );
}
