import { normalizeAccidentals } from '../../chords/parseChord';
import {
  bracketParenthesizedChords,
  lowercaseMinorSuffixes,
  respellSolfegeChart,
} from './chordNotations';
import { removePasteArtifacts } from './pasteArtifacts';

const TAB_STOP_COLUMNS = 8;
const LINE_END_PATTERN = /\r\r\n|\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const UNICODE_SPACE_PATTERN = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners have a meaning inside emoji and in Arabic script, so only those in Latin text are removed.
const LATIN_JOINER_PATTERN = /(^|[\0-\u024f])[\u200c\u200d]+/g;
const DIRECTIVE_LINE_PATTERN = /^\{\w+ *[:}]/m;
/** Chat apps and Markdown set the text between two of these in a monospaced font. */
const CODE_FENCE_PATTERN = /^```\n|```/gm;

function expandTabs(line) {
  return line.split('\t').reduce((expandedText, cell) => {
    const spaceCount = TAB_STOP_COLUMNS - (expandedText.length % TAB_STOP_COLUMNS);
    return expandedText + ' '.repeat(spaceCount) + cell;
  });
}

/** Removes the `[ch]` and `[tab]` tags of chord sites, which take up no column. */
function removeMarkupTags(text) {
  const hasTags = text.includes('[/ch]') || text.includes('[/tab]');
  return hasTags ? text.replace(/\[\/?(?:ch|tab)\]/g, '') : text;
}

function normalizeCharacters(text) {
  if (!/[^\n -~]/.test(text)) {
    return text;
  }
  return normalizeAccidentals(text)
    .replace(INVISIBLE_PATTERN, '')
    .replace(LATIN_JOINER_PATTERN, '$1')
    .replace(UNICODE_SPACE_PATTERN, ' ')
    .replace(LINE_END_PATTERN, '\n')
    .normalize('NFC');
}

/** Gives each directive in "{comment: Intro} [G] [D]" a line of its own. */
function splitDirectives(line) {
  if (!line.startsWith('{') || line.indexOf('}') === line.length - 1) {
    return line;
  }
  const parts = line.split(/(\{[^{}]*\})/);
  const hasUnpairedBrace = parts.some((part, index) => index % 2 === 0 && /[{}]/.test(part));
  return hasUnpairedBrace ? line : parts.map((part) => part.trim()).filter(Boolean);
}

/** ChordPro is written by an app, so it has no paste artifacts or informal chords. */
function splitLines(text) {
  if (text.includes('{') && DIRECTIVE_LINE_PATTERN.test(text)) {
    return text.split('\n');
  }
  const unfencedText = text.includes('```') ? text.replace(CODE_FENCE_PATTERN, '') : text;
  const lines = removePasteArtifacts(unfencedText.split('\n'));
  return lowercaseMinorSuffixes(bracketParenthesizedChords(respellSolfegeChart(lines)));
}

/** Splits `chartText` into lines in which a character's index is the column that its author saw. */
export function normalizeLines(chartText) {
  const text = removeMarkupTags(normalizeCharacters(chartText));
  const lines = splitLines(text.includes('\t') ? text.replace(/.+/g, expandTabs) : text);
  return text.includes('{') ? lines.flatMap(splitDirectives) : lines;
}
