import { foldText } from '../../text/foldText';

/**
 * Returns `tokens` with each header that only calls for a repeat turned into a reference, so that
 * the stanza after it is not taken for its body. Such a header is a chorus header with a blank line
 * after it, in a chart that first wrote the chorus directly under the same header.
 */
export function markReferences(tokens) {
  const writtenLabels = new Set();
  return tokens.map((token, index) => {
    if (token.kind !== 'header' || token.header.type !== 'chorus' || token.header.line) {
      return token;
    }
    const label = foldText(token.header.label).replace(/^repeat (?:the )?/, '');
    if (tokens[index + 1]?.kind !== 'blank') {
      writtenLabels.add(label);
      return token;
    }
    return writtenLabels.has(label) ? { ...token, kind: 'reference' } : token;
  });
}
