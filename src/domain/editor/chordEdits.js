// A chord's position is its offset in a lyric line, and its token index in a chord-only line.
import { getClusterEnd, getClusterStart } from '../layout/measureText';
import { listTokens, replaceTokens } from './chordOnlyLine';

function insertSorted(chords, entry) {
  return [...chords, entry].sort((first, second) => first.offset - second.offset);
}

/** Adds `chord` at `offset` of a lyric line, or at the end of a chord-only line. */
export function insertChord(line, offset, chord) {
  if (line.chordOnly) {
    const token = { text: chord, chordIndex: line.chords.length };
    return replaceTokens(line, [...listTokens(line), token]);
  }
  return { ...line, chords: insertSorted(line.chords, { offset, chord }) };
}

export function replaceChord(line, chordIndex, chord) {
  if (line.chords[chordIndex].chord === chord) return line;
  const chords = line.chords.map((entry, index) =>
    index === chordIndex ? { ...entry, chord } : entry,
  );
  return { ...line, chords };
}

export function removeChord(line, chordIndex) {
  return { ...line, chords: line.chords.filter((_, index) => index !== chordIndex) };
}

export function getChordPosition(line, chordIndex) {
  return line.chordOnly
    ? listTokens(line).findIndex((token) => token.chordIndex === chordIndex)
    : getClusterStart(line.text, line.chords[chordIndex].offset);
}

function moveToken(line, chordIndex, tokenIndex) {
  const tokens = listTokens(line);
  const [token] = tokens.splice(getChordPosition(line, chordIndex), 1);
  tokens.splice(tokenIndex, 0, token);
  const chordTokens = tokens.filter((candidate) => candidate.chordIndex !== null);
  return { line: replaceTokens(line, tokens), chordIndex: chordTokens.indexOf(token) };
}

function moveToOffset(line, chordIndex, offset) {
  const entry = { ...line.chords[chordIndex], offset: getClusterStart(line.text, offset) };
  const chords = insertSorted(removeChord(line, chordIndex).chords, entry);
  return { line: { ...line, chords }, chordIndex: chords.indexOf(entry) };
}

/**
 * Moves a chord to `position`, clamped to the line. Returns `{ line, chordIndex }` with the
 * chord's new index, and with the same `line` if the chord stays where it is.
 */
export function moveChord(line, chordIndex, position) {
  const moveToPosition = line.chordOnly ? moveToken : moveToOffset;
  const result = moveToPosition(line, chordIndex, Math.max(0, position));
  const hasMoved =
    getChordPosition(result.line, result.chordIndex) !== getChordPosition(line, chordIndex);
  return hasMoved ? result : { line, chordIndex };
}

/** Like `moveChord`, by one visible character or token. `direction` is -1 or 1. */
export function stepChord(line, chordIndex, direction) {
  const position = getChordPosition(line, chordIndex);
  const skipsCluster = direction > 0 && !line.chordOnly;
  const nextPosition = skipsCluster ? getClusterEnd(line.text, position) : position + direction;
  return moveChord(line, chordIndex, nextPosition);
}
