import { MAX_LABEL_LENGTH } from '../../../../functions/shared/limits';
import { parseSectionName } from '../sectionNames';
import { isMisspelledChord, isWord, parseChordLine } from './chordLine';
import { parseInlineLine } from './inlineLine';
import { isRepeatMark, splitRepeatMark } from './repeatMarks';

const MAX_HEADER_LINE_LENGTH = 200;
const BRACKETED_PATTERN = /^\[([^[\]]+)\]:?(.*)$/;
const DECORATED_PATTERN = /^[-=*#_~<(][-=*#_~< ]*([^-=*#_~< ].*)$/;
const REMARK_PATTERN =
  /[([][^([]*[)\]]$| [-–—](?: \S+){1,3}$| (?:[x×] ?\d+|\d+[x×]|(?:and|to) fade(?: out)?)$/i;
/** Up to three words and a number, which rules out most lyrics before the costlier name lookup. */
const SHORT_NAME_PATTERN = /^\S+(?: +\S+){0,2}(?: \d+)?$/;
/** Section names that are also everyday words, so that alone they may be a line of lyrics. */
const AMBIGUOUS_NAME_PATTERN = /^\(?(?:ara|break|breakdown|ending|final|hook|part|tag|v)[.)]?$/i;
/** In a duet, "V: where have you been" starts with a singer's initial. */
const SINGER_INITIAL_PATTERN = /^(?:v|ch): *(\p{L}.*)$/iu;
const VERSE_NUMBER_PATTERN = /^\d{1,2}[.)]$/;
const CUSTOM_LABEL_PATTERN = /^\p{Lu}\p{L}+(?: [\p{Lu}\d]\S*){0,2}:$/u;

function removeParentheses(text) {
  return /^\([^()]*\)$/.test(text) ? text.slice(1, -1).trim() : text;
}

/** Turns "**Chorus**", "-- Chorus --" and "(Chorus)" into "Chorus". */
function removeDecoration(text) {
  const innerText = DECORATED_PATTERN.exec(text)?.[1];
  if (!innerText) {
    return text;
  }
  if (text.startsWith('(')) {
    return innerText.replace(')', '');
  }
  return innerText.replace(/([^-=*#_~> ])[-=*#_~> ]*(:?)$/, '$1$2');
}

function isSectionName(text) {
  return SHORT_NAME_PATTERN.test(text) && parseSectionName(text).isExact;
}

/** Returns whether `text` is a section name followed at most by a repeat mark or a remark. */
function isKnownLabel(text) {
  return isSectionName(splitRepeatMark(text).text.replace(REMARK_PATTERN, '').trimEnd());
}

function splitBracketedHeader(text) {
  const match = BRACKETED_PATTERN.exec(text);
  const label = match?.[1].trim();
  if (!label || parseChordLine(label) || isMisspelledChord(label) || label.startsWith('*')) {
    return null;
  }
  const rest = match[2].trim();
  const hasLyricsAfter = isWord(rest) && !rest.startsWith('(') && !parseChordLine(rest);
  const isPartOfLine = hasLyricsAfter || isRepeatMark(label);
  return isPartOfLine && !parseSectionName(label).isKnown ? null : { label, rest };
}

function splitPlainHeader(text, isAfterBlank) {
  const sungText = SINGER_INITIAL_PATTERN.exec(text)?.[1];
  if (sungText && !parseChordLine(sungText) && !isRepeatMark(sungText)) {
    return null;
  }
  const colonIndex = text.indexOf(':');
  const label = colonIndex === -1 ? text : text.slice(0, colonIndex).trimEnd();
  if (isKnownLabel(label) || (isAfterBlank && CUSTOM_LABEL_PATTERN.test(text))) {
    return { label, rest: colonIndex === -1 ? '' : text.slice(colonIndex + 1).trim() };
  }
  return null;
}

/** Splits "Intro Am F C G", which has no colon, before its first chord or bar line. */
function splitHeaderBeforeChords(text) {
  const restIndex = text.search(/ (?:\||[A-G](?![a-z]{2})|[A-G]b?(?:ma|sus|add|dim))/);
  const label = text
    .slice(0, restIndex)
    .replace(/ [-–—]$/, '')
    .trimEnd();
  if (restIndex === -1 || !/^[^:]*\p{L}{3}[^:]*$/u.test(label) || !isKnownLabel(label)) {
    return null;
  }
  const rest = text.slice(restIndex + 1);
  return parseChordLine(rest) && !isSectionName(splitRepeatMark(text.replace(/:$/, '')).text)
    ? { label, rest }
    : null;
}

/** Reads what follows a label on its line: chords, a repeat mark, a remark or the first lyrics. */
function parseHeaderRest(rest, isOnlyLine) {
  const { text, repeat } = splitRepeatMark(rest);
  const line = parseInlineLine(text) ?? parseChordLine(text);
  if (line?.chordOnly && isOnlyLine) {
    return { line, repeat };
  }
  if (line) {
    // The repeat mark is about this line alone, so it stays on it.
    return { line: parseInlineLine(rest) ?? parseChordLine(rest) ?? line };
  }
  if (/^["“']?\p{Lu}\S*(?: +\S+){2}/u.test(text)) {
    return { line: { text: rest, chordOnly: false, chords: [] } };
  }
  return { note: removeParentheses(text.replace(/^[-–—] */, '')), repeat };
}

/** Returns the `{ type, label, repeat }` that a label such as "Bridge x3" stands for. */
export function parseLabel(labelText) {
  const { text: label, repeat } = splitRepeatMark(labelText);
  return { type: parseSectionName(label).type, label, repeat: repeat ?? 1 };
}

function splitHeader(trimmedText, isAfterBlank) {
  if (trimmedText.length > MAX_HEADER_LINE_LENGTH) {
    return null;
  }
  if (!isAfterBlank && AMBIGUOUS_NAME_PATTERN.test(trimmedText)) {
    return null;
  }
  const text = removeDecoration(trimmedText);
  const parts = text.startsWith('[')
    ? splitBracketedHeader(text)
    : (splitHeaderBeforeChords(text) ?? splitPlainHeader(text, isAfterBlank));
  return parts && parts.label.length <= MAX_LABEL_LENGTH && !parseInlineLine(parts.label)
    ? parts
    : null;
}

/**
 * Returns `{ type, label, repeat, note?, line? }` if `trimmedText` starts a section, or else null.
 * `nextText` is the following line of the chart.
 *
 * @example parseHeader('[Chorus] x2') // { type: 'chorus', label: 'Chorus', repeat: 2 }
 */
export function parseHeader(trimmedText, { isAfterBlank = true, nextText = '' } = {}) {
  if (isAfterBlank && VERSE_NUMBER_PATTERN.test(trimmedText)) {
    return { type: 'verse', label: trimmedText, repeat: 1 };
  }
  const parts = splitHeader(trimmedText, isAfterBlank);
  if (!parts) {
    return null;
  }
  const header = parseLabel(parts.label);
  if (parts.rest === '') {
    return header;
  }
  const isOnlyLine = nextText.trim() === '' || splitHeader(nextText.trim(), false) !== null;
  const { repeat, ...content } = parseHeaderRest(parts.rest, isOnlyLine && header.repeat === 1);
  return { ...header, ...content, repeat: repeat ?? header.repeat };
}
