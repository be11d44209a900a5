import {
  findHeadingTokens,
  isCertainHeading,
  parseHeading,
  splitHeadingStatement,
} from './heading';

const PREAMBLE_KINDS = ['blank', 'text', 'metadata', 'comment'];
/** An address, a year, or a label with a number. */
const CREDIT_PATTERN = /@|\b(?:19|20)\d\d\b|: *\d/;

function findStatedValue(tokens, field) {
  return tokens.find((token) => token.kind === 'metadata' && token.fields[field])?.fields[field];
}

/** Text such as "Last edit: 3 March" that directly follows a statement is not lyrics either. */
function findLastStatementIndex(tokens) {
  let index = tokens.findLastIndex((token) => token.kind === 'metadata' && !token.isDirective);
  while (
    index !== -1 &&
    tokens[index + 1]?.kind === 'text' &&
    CREDIT_PATTERN.test(tokens[index + 1].text)
  ) {
    index += 1;
  }
  return index;
}

/** Returns the index of the last token that shows the text before it not to be lyrics, or -1. */
function findLastProseIndex(tokens, headingTokens) {
  const musicIndex = tokens.findIndex((token) => !PREAMBLE_KINDS.includes(token.kind));
  const headingIndex = tokens.indexOf(headingTokens.at(-1));
  // A chart of lyrics alone may end with its credits, so only the line after the heading counts.
  const searchedTokens = tokens.slice(0, musicIndex === -1 ? headingIndex + 2 : musicIndex);
  const statementIndex = findLastStatementIndex(searchedTokens);
  if (statementIndex >= headingIndex) {
    return statementIndex;
  }
  const nextToken = tokens.find((token, index) => index > headingIndex && token.kind !== 'blank');
  return isCertainHeading(headingTokens, nextToken, musicIndex !== -1) ? headingIndex : -1;
}

/**
 * Returns `tokens` with the chart's preamble turned into metadata. The first two lines are the title
 * and the artist, and other prose and comments are notes. Text that could be lyrics stays text.
 */
export function convertPreamble(chartTokens) {
  const hasStatedTitle = findStatedValue(chartTokens, 'title') !== undefined;
  const tokens = hasStatedTitle ? chartTokens : splitHeadingStatement(chartTokens);
  const headingTokens = hasStatedTitle ? [] : findHeadingTokens(tokens);
  const lastProseIndex = findLastProseIndex(tokens, headingTokens);
  const bodyIndex = tokens.findIndex(
    (token, index) =>
      index > lastProseIndex && (token.kind === 'text' || !PREAMBLE_KINDS.includes(token.kind)),
  );

  return tokens.map((token, index) => {
    const isInBody = bodyIndex !== -1 && index >= bodyIndex;
    if (isInBody || (token.kind !== 'text' && token.kind !== 'comment')) {
      return token;
    }
    if (token === headingTokens[0]) {
      return parseHeading(headingTokens, findStatedValue(tokens, 'artist'));
    }
    const note = token.kind === 'text' ? token.text.trim() : token.text;
    return token === headingTokens[1] ? { kind: 'blank' } : { kind: 'metadata', fields: {}, note };
  });
}
