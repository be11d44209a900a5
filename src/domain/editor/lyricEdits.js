import { rewriteLines } from './rewriteLines';

const listLyricLines = (lines) => lines.filter((line) => !line.chordOnly);
const hasText = (line) => line.text !== '';

/** Returns the `oldLines` from `startIndex` that `newTexts` replace, counting lyric lines only. */
function findChangedRange(lines, texts) {
  const lyricLines = listLyricLines(lines);
  let startIndex = 0;
  let oldEnd = lyricLines.length;
  let newEnd = texts.length;
  const hasLinesLeft = () => startIndex < oldEnd && startIndex < newEnd;
  while (hasLinesLeft() && lyricLines[startIndex].text === texts[startIndex]) startIndex += 1;
  while (hasLinesLeft() && lyricLines[oldEnd - 1].text === texts[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return {
    startIndex,
    oldLines: lyricLines.slice(startIndex, oldEnd),
    newTexts: texts.slice(startIndex, newEnd),
  };
}

/** Returns for each of `newTexts` an old or deleted line with that text, or a rewritten one. */
function resolveLines({ oldLines, newTexts }, deletedLines) {
  const unusedLines = [...oldLines, ...deletedLines];
  const matches = newTexts.map((text) => {
    const index = text === '' ? -1 : unusedLines.findIndex((line) => line.text === text);
    return index === -1 ? null : unusedLines.splice(index, 1)[0];
  });
  const rewrittenLines = rewriteLines(
    oldLines.filter((line) => unusedLines.includes(line)),
    newTexts.filter((_, index) => !matches[index]),
  );
  return matches.map((line) => line ?? rewrittenLines.shift());
}

/** Puts `newLines` in place of the changed range. Chord-only lines keep their order among them. */
function spliceLyricLines(lines, { startIndex, oldLines }, newLines) {
  const lyricIndexes = lines.flatMap((line, index) => (line.chordOnly ? [] : index));
  const result = [...lines];
  if (oldLines.length === 0) {
    const index = startIndex > 0 ? lyricIndexes[startIndex - 1] + 1 : lyricIndexes[0];
    result.splice(index ?? lines.length, 0, newLines);
  }
  oldLines.forEach((_, index) => {
    const endIndex = index === oldLines.length - 1 ? newLines.length : index + 1;
    result[lyricIndexes[startIndex + index]] = newLines.slice(index, endIndex);
  });
  return result.flat();
}

/** Returns the state of a lyrics field for `lines`. Its `lyrics` leave out chord-only lines. */
export function startLyricsEdit(lines) {
  const lyrics = listLyricLines(lines)
    .map(({ text }) => text)
    .join('\n');
  return { lyrics, lines, baseLines: lines, deletedLines: [] };
}

/**
 * Returns the state after the field's text changes to `lyrics`. In its `lines`, chords stay with
 * their syllables and go only with a deleted line, and unchanged lines keep their identity.
 *
 * While typing stays within one line, it is compared with `baseLines`, so a retyped word gets its
 * chord back. `deletedLines` holds the last deletion, so lines that are cut and pasted do too.
 */
export function changeLyrics(state, lyrics) {
  // Text copied from a web page has no-break spaces, which would join its words into one target.
  const texts = lyrics === '' ? [] : lyrics.replaceAll('\u00a0', ' ').split(/\r\n?|\n/);
  const isWithinLine = findChangedRange(state.baseLines, texts).oldLines.length <= 1;
  const baseLines = isWithinLine ? state.baseLines : state.lines;
  const range = findChangedRange(baseLines, texts);
  const newLines = resolveLines(range, range.oldLines.some(hasText) ? [] : state.deletedLines);
  const isDeletion = range.oldLines.some(hasText) && !newLines.some(hasText);
  return {
    lyrics,
    lines: spliceLyricLines(baseLines, range, newLines),
    baseLines,
    deletedLines: isDeletion ? range.oldLines : state.deletedLines,
  };
}
