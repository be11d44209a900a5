import { MAX_TITLE_LENGTH } from '../../../../functions/shared/limits';

const PREAMBLE_KINDS = ['blank', 'text', 'metadata', 'comment'];
/** The title and the artist. */
const MAX_HEADING_LINE_COUNT = 2;
const MAX_HEADING_WORD_COUNT = 10;
const CHORD_SITE_TITLE_PATTERN = /^(.+?) (?:chords|tab|akor|akorları)(?: by (.+))?$/i;

function isHeadingText(text) {
  const wordCount = text.split(/ +/).length;
  const isSentence = wordCount > 4 && /[.!,:]$/.test(text);
  return text.length <= MAX_TITLE_LENGTH && wordCount <= MAX_HEADING_WORD_COUNT && !isSentence;
}

/** Lyrics have lower-case words that are longer than "of" and "the"; titles and names do not. */
function isTitleCase(text) {
  const title = text.replace(/^by /i, '');
  const hasLowerCaseWord = /(?:^| )(?!(?:an?|and|at|by|for|in|of|on|the|to|ve|ile) )\p{Ll}/u;
  return /^[\p{Lu}\d]/u.test(title) && !hasLowerCaseWord.test(title);
}

/** Returns the opening tokens of `tokens` that could be a title and an artist. */
function findHeadingTokens(tokens) {
  const startIndex = tokens.findIndex((token) => token.kind !== 'blank');
  const candidates = tokens.slice(startIndex, startIndex + MAX_HEADING_LINE_COUNT + 1);
  const textCount = candidates.findIndex((token) => token.kind !== 'text');
  const headingTokens = candidates.slice(0, Math.max(textCount, 0));
  return headingTokens.every((token) => isHeadingText(token.text.trim())) ? headingTokens : [];
}

function parseHeading([titleText, artistText]) {
  const [, title = titleText, siteArtist] = CHORD_SITE_TITLE_PATTERN.exec(titleText) ?? [];
  const artist = siteArtist ?? artistText?.replace(/^by /i, '');
  const fields = artist ? { title, artist } : { title };
  return { kind: 'metadata', fields, note: (siteArtist && artistText) || null, text: titleText };
}

/** Returns the index of the last token that shows the text before it not to be lyrics, or -1. */
function findLastProseIndex(tokens, headingTokens) {
  const musicIndex = tokens.findIndex((token) => !PREAMBLE_KINDS.includes(token.kind));
  const headingIndex = tokens.indexOf(headingTokens.at(-1));
  // A chart of lyrics alone may end with its credits, so only the line after the heading counts.
  const searchedTokens = tokens.slice(0, musicIndex === -1 ? headingIndex + 2 : musicIndex);
  const metadataIndex = searchedTokens.findLastIndex(
    (token) => token.kind === 'metadata' && !token.isDirective,
  );
  const isHeadingCertain =
    musicIndex !== -1 &&
    headingTokens.every(
      ({ text }) => CHORD_SITE_TITLE_PATTERN.test(text) || isTitleCase(text.trim()),
    );
  return Math.max(metadataIndex, isHeadingCertain ? headingIndex : -1);
}

/**
 * Returns `tokens` with the chart's preamble turned into metadata. The first two lines are the title
 * and the artist, and other prose and comments are notes. Text that could be lyrics stays text.
 */
export function convertPreamble(tokens) {
  const hasStatedTitle = tokens.some((token) => token.kind === 'metadata' && token.fields.title);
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
      return parseHeading(headingTokens.map(({ text }) => text.trim()));
    }
    const note = token.kind === 'text' ? token.text.trim() : token.text;
    return token === headingTokens[1] ? { kind: 'blank' } : { kind: 'metadata', fields: {}, note };
  });
}
