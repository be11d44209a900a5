import { parseMetadataLine } from './metadataLine';

const DATE = '\\d{1,4}[./-]\\d{1,2}(?:[./-]\\d{1,4})?';
const TIME = '\\d{1,2}:\\d\\d(?::\\d\\d)?(?: [AaPp][Mm])?';
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}, ${DATE})`;
/** WhatsApp puts the time and the sender before each copied or exported message. */
const MESSAGE_PREFIX_PATTERN = new RegExp(`^(?:\\[${TIMESTAMP}\\]|${TIMESTAMP} -) [^:]{1,50}: ?`);
const FIELD_NAME_PATTERN = /^(?:key|ton|[ck]apo|tempo): *$/i;
/** In a shorter chart, a blank line after every line can be intended. */
const MIN_DOUBLE_SPACED_LINE_COUNT = 8;

function isBlank(line = '') {
  return line.trim() === '';
}

function removeMessagePrefixes(lines) {
  return MESSAGE_PREFIX_PATTERN.test(lines[0])
    ? lines.map((line) => line.replace(MESSAGE_PREFIX_PATTERN, ''))
    : lines;
}

function removeEmailQuoting(lines) {
  const isQuoted = lines.length > 1 && lines[0].startsWith('>') && lines[1].startsWith('>');
  return isQuoted ? lines.map((line) => line.replace(/^>+ ?/, '')) : lines;
}

/** "#" starts a comment, unless other Markdown shows that the first line is a title. */
function removeMarkdownTitleMarkers(lines) {
  const isMarkdown = lines[0].startsWith('# ') && lines.some((line) => /^##+ |^\*\*\w/.test(line));
  return isMarkdown
    ? lines.map((line, index) => (index < 2 ? line.replace(/^#+ /, '') : line))
    : lines;
}

/** Word and web pages can copy each line as a paragraph. Two or more blank lines stay as one. */
function removeDoubleSpacing(lines) {
  const isDoubleSpaced =
    lines.every((line, index) => isBlank(line) || isBlank(lines[index + 1])) &&
    lines.filter((line) => !isBlank(line)).length >= MIN_DOUBLE_SPACED_LINE_COUNT;
  return isDoubleSpaced ? lines.filter((_, index) => isBlank(lines[index - 1])) : lines;
}

/** A table on a web page is copied with "Capo:" and "2nd fret" on separate lines. */
function joinFieldValues(lines) {
  const joinedLines = [];
  let previousLine = '';
  for (const line of lines) {
    const isAfterFieldName = previousLine.includes(':') && FIELD_NAME_PATTERN.test(previousLine);
    if (isAfterFieldName && parseMetadataLine(`${previousLine} ${line}`.trim())?.note === null) {
      joinedLines[joinedLines.length - 1] += ` ${line}`;
    } else {
      joinedLines.push(line);
    }
    previousLine = line;
  }
  return joinedLines;
}

/** Returns `lines` without what a chat app, a mail client, Word or a web page added to the chart. */
export function removePasteArtifacts(lines) {
  const unquotedLines = removeEmailQuoting(removeMessagePrefixes(lines));
  return joinFieldValues(removeDoubleSpacing(removeMarkdownTitleMarkers(unquotedLines)));
}
