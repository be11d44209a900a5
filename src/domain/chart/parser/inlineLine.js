import { isChordToken, MAX_CHORD_LENGTH } from '../../chords/parseChord';
import { isMisspelledChord, isWord, parseChordLine } from './chordLine';

const BRACKET_PATTERN = /\[([^[\]]*)\]/;
const ESCAPE_OR_CHORD_PATTERN = /\\(.)|\[((?:\\.|[^\\[\]])+)\]|[^\\[]+|./g;

/** Returns the content of a bracket as a chord-only line, or null if it holds no chords. */
function parseBracketContent(content, followingText) {
  const chord = content.trim();
  const singleChord = { text: ' '.repeat(chord.length), chords: [{ offset: 0, chord }] };
  if (isChordToken(chord)) {
    return singleChord;
  }
  // Whatever is attached to a syllable stands for a chord, as in "[Sol]Gel".
  const isAttached =
    chord.length <= MAX_CHORD_LENGTH && /^\S+$/.test(chord) && /^\p{L}/u.test(followingText);
  return parseChordLine(content) ?? (isAttached || isMisspelledChord(chord) ? singleChord : null);
}

/** Splits a line into parts `{ text, chords, note? }`, each of them either lyrics or a bracket. */
function splitParts(sourceText) {
  return sourceText.split(BRACKET_PATTERN).map((content, index, contents) => {
    if (index % 2 === 0) {
      return { text: content, chords: [] };
    }
    if (content.startsWith('*')) {
      return { text: '', chords: [], note: content.slice(1).trim() };
    }
    return (
      parseBracketContent(content, contents[index + 1]) ?? { text: `[${content}]`, chords: [] }
    );
  });
}

function hasLyrics(part) {
  return part.chords.length === 0 && part.text.split(/[ |]/).some(isWord);
}

/**
 * Returns the line for `sourceText` if it has bracketed chords or `[*annotations]`, or else null.
 *
 * @example parseInlineLine('um[D]brella')
 * // { text: 'umbrella', chordOnly: false, chords: [{ offset: 2, chord: 'D' }] }
 */
export function parseInlineLine(sourceText) {
  if (!sourceText.includes('[')) {
    return null;
  }
  const parts = splitParts(sourceText);
  const hasChords = parts.some((part) => part.chords.length > 0);
  const notes = parts.map((part) => part.note).filter(Boolean);
  if (!hasChords && notes.length === 0) {
    return null;
  }
  const chordOnly = hasChords && !parts.some(hasLyrics);
  const chords = [];
  let text = '';
  for (const part of parts) {
    for (const { offset, chord } of part.chords) {
      chords.push({ offset: text.length + (chordOnly ? offset : 0), chord });
    }
    // A chord takes up columns in a chord-only line, and none in lyrics.
    text += chordOnly || part.chords.length === 0 ? part.text : '';
  }
  const line = { text, chordOnly, chords };
  return notes.length > 0 ? { ...line, note: notes.join(' ') } : line;
}

/** Reads a line in which every bracket is a chord and a backslash escapes the next character. */
export function parseEscapedLine(sourceText, chordOnly) {
  const chords = [];
  let text = '';
  for (const [match, escapedCharacter, chord] of sourceText.matchAll(ESCAPE_OR_CHORD_PATTERN)) {
    if (chord) {
      chords.push({ offset: text.length, chord: chord.replace(/\\(.)/g, '$1') });
    } else {
      text += escapedCharacter ?? match;
    }
  }
  return { text, chordOnly, chords };
}
