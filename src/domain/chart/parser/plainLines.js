import { CHORD_SOURCE, MAX_CHORD_LENGTH } from '../../chords/parseChord';
import { parseSectionName } from '../sectionNames';
import { isTuning } from './metadataLine';

const GUITAR_STRING_COUNT = 6;
/** Anything in a word of lyrics but the capitals A to G, which could start a chord. */
const LYRIC_LETTER = "a-zH-Z\\u00c0-\\u00d6\\u00d8-\\u024f'’";
/** First words with which a line of nothing but words can be a statement or a header. */
const KEYWORD =
  '[CcKk]apo|[Kk]ey|[Rr]epeat|[Ss]tandard|[Tt](?:uning|abbed|ranscribed)|Words|Chords';
const PLAIN_LYRICS_PATTERN = new RegExp(
  `^ *(?!${KEYWORD})[A-G${LYRIC_LETTER}]+(?:,? [${LYRIC_LETTER}]+){3}(?:[ ,.!?][${LYRIC_LETTER} ,.!?]*)?$`,
);
const PLAIN_HEADER_PATTERN = /^\[[A-Za-z-]+(?: \d)?\]$/;
const SPACED_CHORD_PATTERN = new RegExp(
  `(?![^ ]{${MAX_CHORD_LENGTH + 1}})${CHORD_SOURCE}(?![^ ])`,
  'y',
);

/** Returns the chords of a line that has nothing else but spaces, or null. */
function findSpacedChords(text) {
  const chords = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    if (text[offset] !== ' ') {
      SPACED_CHORD_PATTERN.lastIndex = offset;
      if (!SPACED_CHORD_PATTERN.test(text)) {
        return null;
      }
      chords.push({ offset, chord: text.slice(offset, SPACED_CHORD_PATTERN.lastIndex) });
      offset = SPACED_CHORD_PATTERN.lastIndex;
    }
  }
  return chords;
}

function classifyPlainHeader(label) {
  const { type, isExact } = parseSectionName(label);
  return isExact ? { kind: 'header', header: { type, label, repeat: 1 } } : null;
}

/**
 * The fast path for the lines that make up most of a chart: four or more plain words, chords between
 * spaces, and "[Verse 1]". Returns the token for `text`, which is not blank, or null.
 */
export function classifyPlainLine(text) {
  if (text[0] === '[') {
    return PLAIN_HEADER_PATTERN.test(text) ? classifyPlainHeader(text.slice(1, -1)) : null;
  }
  if (PLAIN_LYRICS_PATTERN.test(text)) {
    return { kind: 'text', text };
  }
  const chords = findSpacedChords(text);
  if (!chords || (chords.length === GUITAR_STRING_COUNT && isTuning(text.trim()))) {
    return null;
  }
  return { kind: 'chords', line: { text: ' '.repeat(text.length), chordOnly: true, chords } };
}
