import { diffArrays } from 'diff';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** Bounds the time of the word diff. Texts that differ by more words count as rewritten. */
const MAX_CHANGED_WORD_COUNT = 200;

/** Returns the `{ oldStart, newStart, length }` of each word that both texts have, in order. */
function findCommonWords(oldText, newText) {
  const oldWords = [...oldText.matchAll(WORD_PATTERN)];
  const newWords = [...newText.matchAll(WORD_PATTERN)];
  const changes = diffArrays(oldWords, newWords, {
    comparator: (oldWord, newWord) => oldWord[0] === newWord[0],
    maxEditLength: MAX_CHANGED_WORD_COUNT,
    oneChangePerToken: true,
  });
  const commonWords = [];
  let oldIndex = 0;
  let newIndex = 0;
  for (const { added, removed } of changes ?? []) {
    if (!added && !removed) {
      const { 0: word, index: oldStart } = oldWords[oldIndex];
      commonWords.push({ oldStart, newStart: newWords[newIndex].index, length: word.length });
    }
    if (!added) oldIndex += 1;
    if (!removed) newIndex += 1;
  }
  // In rewritten lyrics, a shared "the" is a coincidence that would pull chords to another line.
  const isRewritten = commonWords.length * 2 < Math.min(oldWords.length, newWords.length);
  return isRewritten ? [] : commonWords;
}

/** Maps an `offset` in the common prefix or suffix of the texts, and returns null for any other. */
function mapUnchangedOffset(oldText, newText, offset) {
  if (offset < oldText.length && newText.startsWith(oldText.slice(0, offset + 1))) return offset;
  const suffix = oldText.slice(offset);
  return newText.endsWith(suffix) ? newText.length - suffix.length : null;
}

/**
 * Maps `offset` between two texts that share no word. Their first and last rows continue lines that
 * remain. The rows between are whole lines, which pair up in order; a surplus old one gives null.
 */
function mapChangedOffset(oldText, newText, offset) {
  const oldRows = oldText.split('\n');
  const newRows = newText.split('\n');
  const { rowIndex, column } = locateOffset(oldText, offset);
  const isLastRow = rowIndex > 0 && rowIndex === oldRows.length - 1;
  const isSurplus = rowIndex > 0 && !isLastRow && rowIndex >= newRows.length - 1;
  // A surplus row whose text is still there was joined to its neighbour.
  if (isSurplus && !newText.includes(oldRows[rowIndex])) return null;

  const newRowIndex = isLastRow || isSurplus ? newRows.length - 1 : rowIndex;
  const newRow = newRows[newRowIndex];
  const rowStart = newRows.slice(0, newRowIndex).join('').length + newRowIndex;
  const newColumn =
    mapUnchangedOffset(oldRows[rowIndex], newRow, column) ?? Math.min(column, newRow.length);
  return mapUnchangedOffset(oldText, newText, offset) ?? rowStart + newColumn;
}

/** @example locateOffset('ab\ncd', 4) // { rowIndex: 1, column: 1 } */
export function locateOffset(text, offset) {
  const rows = text.slice(0, offset).split('\n');
  return { rowIndex: rows.length - 1, column: rows.at(-1).length };
}

/**
 * Returns a function that maps an offset in `oldLyrics` to the offset of the same syllable in
 * `newLyrics`, or to null if its line was deleted.
 *
 * @example createOffsetMapper('the road', 'the long road')(4) // 9
 */
export function createOffsetMapper(oldLyrics, newLyrics) {
  // With these line breaks, the first and last lines need no special case.
  const oldText = `\n${oldLyrics}\n`;
  const newText = `\n${newLyrics}\n`;
  const anchors = [
    { oldStart: 0, newStart: 0, length: 0 },
    ...findCommonWords(oldText, newText),
    { oldStart: oldText.length, newStart: newText.length, length: 0 },
  ];

  function mapPaddedOffset(offset) {
    const index = anchors.findLastIndex(({ oldStart }) => oldStart <= offset);
    const { oldStart, newStart, length } = anchors[index];
    if (offset < oldStart + length) return newStart + offset - oldStart;
    const gapOffset = mapChangedOffset(
      oldText.slice(oldStart + length, anchors[index + 1].oldStart),
      newText.slice(newStart + length, anchors[index + 1].newStart),
      offset - oldStart - length,
    );
    return gapOffset === null ? null : newStart + length + gapOffset;
  }

  return function mapOffset(offset) {
    const paddedOffset = mapPaddedOffset(offset + 1);
    return paddedOffset === null ? null : Math.min(Math.max(0, paddedOffset - 1), newLyrics.length);
  };
}
