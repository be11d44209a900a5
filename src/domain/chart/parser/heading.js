import { MAX_TITLE_LENGTH } from '../../../../functions/shared/limits';
import { hasMarkedTitle, parseSongName } from '../../song/songName';
import { parseSectionName } from '../sectionNames';
import { classifyLine } from './classifyLines';
import { removeEmphasis } from './emphasis';

/** The title and the artist. */
const MAX_HEADING_LINE_COUNT = 2;
const MAX_HEADING_WORD_COUNT = 10;
/** A line with more words than this can be a sentence. */
const MAX_PHRASE_WORD_COUNT = 4;
const LOWER_CASE_WORD_PATTERN = /(?:^| )(?!(?:an?|and|at|by|for|in|of|on|the|to|ve|ile) )\p{Ll}/u;
const TRAILING_STATEMENT_PATTERN = /^(.+?)(?: {2}| [-–—|] | (?=\())(\(?(?:key|[ck]apo|ton)\b.*)$/i;

function getHeadingText(token) {
  return removeEmphasis(token.text.trim()).trim();
}

function countWords(text) {
  return text.split(/ +/).length;
}

function isHeadingText(text) {
  if (text.length > MAX_TITLE_LENGTH) {
    return false;
  }
  const maxWordCount = /[.!,:]$/.test(text) ? MAX_PHRASE_WORD_COUNT : MAX_HEADING_WORD_COUNT;
  return countWords(text) <= maxWordCount;
}

/** Lyrics have lower-case words that are longer than "of" and "the"; titles and names do not. */
function isTitleCase(text) {
  const title = text.replace(/^by /i, '');
  return /^["“]?[\p{Lu}\d]/u.test(title) && !LOWER_CASE_WORD_PATTERN.test(title);
}

/** Beside an artist's full name, a title can be in sentence case, as is usual in Turkish. */
function isSongName(text) {
  const { title, artist } = parseSongName(text);
  const isFullName = (name) => isTitleCase(name) && countWords(name) > 1;
  return isTitleCase(text) || hasMarkedTitle(text) || (artist && [title, artist].some(isFullName));
}

function isNotBlank(token) {
  return token.kind !== 'blank';
}

/** No lyrics come before an intro or a first verse. */
function isOpeningHeader({ header }) {
  const { type, number } = parseSectionName(header?.label ?? '');
  return type === 'intro' || (type === 'verse' && number === '1');
}

/** Returns `tokens` with the statement of a first line such as "Tin Roof (capo 2)" below the heading. */
export function splitHeadingStatement(tokens) {
  const index = tokens.findIndex(isNotBlank);
  const { text = '', kind, isDirective } = tokens[index] ?? {};
  const canBeTitle = kind !== 'comment' && !isDirective && text.length <= MAX_TITLE_LENGTH;
  const match = canBeTitle && TRAILING_STATEMENT_PATTERN.exec(text);
  if (!match) {
    return tokens;
  }
  const titleToken = classifyLine(match[1]);
  const statementToken = classifyLine(match[2]);
  if (titleToken.kind !== 'text' || statementToken.kind !== 'metadata') {
    return tokens;
  }
  const rest = tokens.slice(index + 1);
  const artistCount = rest[0]?.kind === 'text' && isTitleCase(getHeadingText(rest[0])) ? 1 : 0;
  return [titleToken, ...rest.slice(0, artistCount), statementToken, ...rest.slice(artistCount)];
}

/** Returns the opening tokens of `tokens` that could be a title and an artist. */
export function findHeadingTokens(tokens) {
  const startIndex = tokens.findIndex(isNotBlank);
  const candidates = tokens.slice(startIndex, startIndex + MAX_HEADING_LINE_COUNT + 1);
  const textCount = candidates.findIndex((token) => token.kind !== 'text');
  const headingTokens = candidates.slice(0, Math.max(textCount, 0));
  return headingTokens.map(getHeadingText).every(isHeadingText) ? headingTokens : [];
}

/**
 * Returns whether `headingTokens` cannot be lyrics, given `nextToken`, the first one after them that
 * is not blank. `hasMusic` says that the chart has chords or headers.
 */
export function isCertainHeading(headingTokens, nextToken, hasMusic) {
  const texts = headingTokens.map(getHeadingText);
  const areNames = texts.every(isSongName);
  if (hasMusic) {
    // A title can be in sentence case, but two such lines are lyrics.
    const [title, artist] = texts;
    const isShortTitle =
      countWords(title) <= MAX_PHRASE_WORD_COUNT && (!artist || isTitleCase(artist));
    return areNames || (isShortTitle && isOpeningHeader(nextToken));
  }
  // One capitalised word, or a line of a chart in upper case, is as likely to be lyrics.
  const isAboveLyrics = nextToken?.kind === 'text' && !isTitleCase(getHeadingText(nextToken));
  return areNames && isAboveLyrics && texts.every((text) => countWords(text) > 1);
}

/**
 * Returns the metadata token for the title line and the optional artist line. `statedArtist` is the
 * value of an "Artist:" field elsewhere in the chart.
 */
export function parseHeading(headingTokens, statedArtist) {
  const [titleText, artistText] = headingTokens.map(getHeadingText);
  const artist = artistText?.replace(/^by /i, '') ?? statedArtist;
  const fields = { ...(artist && { artist }), ...parseSongName(titleText, { artist }) };
  const note = artistText && fields.artist !== artist ? artistText : null;
  return { kind: 'metadata', fields, note, text: titleText };
}
