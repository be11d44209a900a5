import { isTablatureText } from '../tablature';
import { getCueText, parseChordLine } from './chordLine';
import { respellChordLine } from './chordNotations';
import { parseDirective } from './directives';
import { removeEmphasis } from './emphasis';
import { parseHeader } from './headers';
import { parseEscapedLine, parseInlineLine } from './inlineLine';
import { parseMetadataLine } from './metadataLine';
import { classifyPlainLine } from './plainLines';
import { isRepeatMark } from './repeatMarks';

const HORIZONTAL_RULE_PATTERN = /^[-=_*~#–—]{3,}$/;
const PAGE_BREAK_PATTERN = /^(?:PAGE|COLUMN)_BREAK$/;
const LITERAL_COMMENT_PATTERN = /^\{comment(_italic)?: ?(.*)\}$/;

/** Reads the line after `{x_next_line: …}`, which an export puts before a line that is ambiguous. */
function classifyHintedLine(sourceText, lineKind) {
  const comment = lineKind === 'note' && LITERAL_COMMENT_PATTERN.exec(sourceText.trim());
  if (comment) {
    return { kind: 'comment', text: comment[2], isLineNote: comment[1] !== undefined };
  }
  return { kind: 'line', line: parseEscapedLine(sourceText, lineKind === 'chords') };
}

function classifyContent(text) {
  const inlineLine = parseInlineLine(text);
  if (inlineLine) {
    return { kind: 'line', line: inlineLine };
  }
  const chordLine = parseChordLine(respellChordLine(removeEmphasis(text)));
  return chordLine
    ? { kind: 'chords', line: chordLine, cueText: getCueText(chordLine) }
    : { kind: 'text', text };
}

function classifyMarkedLine(text, context) {
  const trimmedText = text.trimStart();
  if (HORIZONTAL_RULE_PATTERN.test(trimmedText)) {
    return { kind: 'blank' };
  }
  if (PAGE_BREAK_PATTERN.test(trimmedText)) {
    return { kind: 'ignored' };
  }
  const directive = parseDirective(trimmedText);
  if (directive) {
    return directive;
  }
  const metadata = trimmedText.startsWith('#') ? null : parseMetadataLine(trimmedText);
  if (metadata) {
    return { kind: 'metadata', ...metadata, text: trimmedText };
  }
  if (isTablatureText(text)) {
    return { kind: 'line', line: { text, chordOnly: false, chords: [] } };
  }
  const header = parseHeader(trimmedText, context);
  if (header) {
    return { kind: 'header', header };
  }
  if (/^#(?!\d)/.test(trimmedText)) {
    const note = trimmedText.replace(/^[# ]+/, '');
    return { kind: 'metadata', fields: {}, note: note || null, text: note, isDirective: true };
  }
  if (isRepeatMark(trimmedText)) {
    return { kind: 'comment', text: trimmedText, isAboutPreviousLine: true };
  }
  return classifyContent(text);
}

/**
 * Returns the token for one line. `context` is that of `parseHeader`. A token's `kind` is one of:
 * - "text" (`text`) and "chords" (`line`, `cueText`), which pair up as chords over lyrics;
 * - "line" (`line`), which is complete: inline chords or tablature;
 * - "header", "environmentStart" and "reference" (`header`), and "environmentEnd";
 * - "metadata" (`fields`, `note`, `text`) and "comment" (`text`, `isLineNote`);
 * - "hint" (`lineKind`), "blank" and "ignored".
 */
export function classifyLine(sourceText, context) {
  const text = sourceText.trimEnd();
  if (text === '') {
    return { kind: 'blank' };
  }
  return classifyPlainLine(text) ?? classifyMarkedLine(text, context);
}

/** Returns the tokens of `sourceLines`, without those of kind "hint" and "ignored". */
export function classifyLines(sourceLines) {
  const tokens = [];
  let previousToken = { kind: 'blank' };
  sourceLines.forEach((sourceText, index) => {
    const isAfterBlank = previousToken.kind === 'blank';
    const token =
      previousToken.kind === 'hint'
        ? classifyHintedLine(sourceText, previousToken.lineKind)
        : classifyLine(sourceText, { isAfterBlank, nextText: sourceLines[index + 1] });
    if (token.kind !== 'hint' && token.kind !== 'ignored') {
      tokens.push(token);
    }
    previousToken = token;
  });
  return tokens;
}
