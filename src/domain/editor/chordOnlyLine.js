import { isChordToken } from '../chords/parseChord';
import { normalizeTypedChord } from './chordChoices';

export const EMPTY_CHORD_LINE = { text: '', chordOnly: true, chords: [] };

/** Returns the `{ text, offset }` of each run of non-space characters in `text`. */
export function listWords(text) {
  return [...text.matchAll(/\S+/g)].map((match) => ({ text: match[0], offset: match.index }));
}

/**
 * Returns the chords and marks (bar lines, "x2") of a chord-only line in reading order, each
 * `{ text, chordIndex }`. A mark's `chordIndex` is null.
 */
export function listTokens(line) {
  return [
    ...line.chords.map(({ chord, offset }, chordIndex) => ({ text: chord, offset, chordIndex })),
    ...listWords(line.text).map((mark) => ({ ...mark, chordIndex: null })),
  ].sort((first, second) => first.offset - second.offset);
}

/** Returns `line` as a chord-only line of `tokens`. Its `text` has spaces under the chords. */
export function replaceTokens(line, tokens) {
  const chords = [];
  let text = '';
  for (const token of tokens) {
    const isChord = token.chordIndex !== null;
    if (text !== '') text += ' ';
    if (isChord) chords.push({ offset: text.length, chord: token.text });
    text += isChord ? ' '.repeat(token.text.length) : token.text;
  }
  return { ...line, text, chordOnly: true, chords };
}

/** @example formatChordLine(line) // '| G . | D | x2' */
export function formatChordLine(line) {
  return listTokens(line)
    .map(({ text }) => text)
    .join(' ');
}

/** The inverse of `formatChordLine`. An unparseable chord that `line` already has stays a chord. */
export function replaceChordLine(line, typedText) {
  const knownChords = line.chords.map(({ chord }) => chord);
  const isChord = (text) => isChordToken(text) || knownChords.includes(text);
  const tokens = listWords(typedText.replace(/:?\|+:?/g, ' $& '))
    .flatMap(({ text }) => (isChord(normalizeTypedChord(text)) ? text : text.match(/[-,]|[^-,]+/g)))
    .map(normalizeTypedChord)
    .map((text, index) => ({ text, chordIndex: isChord(text) ? index : null }));
  return replaceTokens(line, tokens);
}

/** Returns the lyric `line` with its chords and without its words. */
export function convertToChordLine(line) {
  return replaceTokens(line, listTokens({ ...line, text: '' }));
}

/** Returns the chord-only `line` with the lyrics `text`, its chords spread over the words. */
export function convertToLyricLine(line, text) {
  const words = listWords(text);
  const chords = line.chords.map(({ chord }, index) => ({
    offset: words[Math.floor((index * words.length) / line.chords.length)]?.offset ?? 0,
    chord,
  }));
  return { ...line, text, chordOnly: false, chords };
}
