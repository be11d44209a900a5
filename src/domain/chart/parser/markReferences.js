import { parseSectionName } from '../sectionNames';

function isChorusHeader(token) {
  return token.kind === 'header' && token.header.type === 'chorus' && !token.header.line;
}

/**
 * Returns `tokens` with each header that only calls for a repeat turned into a reference, so that
 * the stanza after it is not taken for its body. Such a header is a chorus header with a blank line
 * after it, in a chart that first wrote the chorus directly under its header.
 */
export function markReferences(tokens) {
  const isBeforeBlank = (index) => tokens[index + 1]?.kind === 'blank';
  if (!tokens.some((token, index) => isChorusHeader(token) && isBeforeBlank(index))) {
    return tokens;
  }
  const writtenNumbers = new Set();
  return tokens.map((token, index) => {
    if (!isChorusHeader(token)) {
      return token;
    }
    const { number } = parseSectionName(token.header.label);
    if (!isBeforeBlank(index)) {
      writtenNumbers.add(number);
      return token;
    }
    return writtenNumbers.has(number) ? { ...token, kind: 'reference' } : token;
  });
}
