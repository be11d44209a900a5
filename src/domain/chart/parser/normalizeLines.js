import { normalizeAccidentals } from '../../chords/parseChord';

const TAB_STOP_COLUMNS = 8;
const LINE_END_PATTERN = /\r\r\n|\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const UNICODE_SPACE_PATTERN = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners have a meaning inside emoji and in Arabic script, so only those in Latin text are removed.
const LATIN_JOINER_PATTERN = /(^|[\0-\u024f])[\u200c\u200d]+/g;

function expandTabs(line) {
  if (!line.includes('\t')) {
    return line;
  }
  return line.split('\t').reduce((expandedText, cell) => {
    const spaceCount = TAB_STOP_COLUMNS - (expandedText.length % TAB_STOP_COLUMNS);
    return expandedText + ' '.repeat(spaceCount) + cell;
  });
}

/** Removes the `[ch]` and `[tab]` tags of chord sites, which take up no column. */
function removeMarkupTags(text) {
  return /\[\/(?:ch|tab)\]/.test(text) ? text.replace(/\[\/?(?:ch|tab)\]/g, '') : text;
}

/** Splits `chartText` into lines in which a character's index is the column that its author saw. */
export function normalizeLines(chartText) {
  const text = chartText
    .replace(INVISIBLE_PATTERN, '')
    .replace(LATIN_JOINER_PATTERN, '$1')
    .replace(UNICODE_SPACE_PATTERN, ' ')
    .normalize('NFC');
  return removeMarkupTags(normalizeAccidentals(text)).split(LINE_END_PATTERN).map(expandTabs);
}
