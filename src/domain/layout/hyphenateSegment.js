import { measureText } from './measureText';

const TRAILING_LETTER = /[\p{L}\p{M}]$/u;
const LEADING_LETTER = /^\p{L}/u;

/**
 * Returns the text of `segment`, with a hyphen if its chord pushes the rest of the word, in
 * `nextSegment`, far enough away for one to fit.
 */
export function hyphenateSegment({ text, x }, nextSegment, metrics) {
  if (!nextSegment) return text;
  const hasRoom = measureText(`${text}-`, metrics.lyric) <= nextSegment.x - x;
  const isHyphenated =
    hasRoom && TRAILING_LETTER.test(text) && LEADING_LETTER.test(nextSegment.text);
  return isHyphenated ? `${text}-` : text;
}
