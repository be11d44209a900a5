import { isChordToken } from '../../chords/parseChord';
import { parseSectionName } from '../sectionNames';
import { parseInlineLine } from './inlineLine';
import { isTuning } from './metadataLine';

const GUITAR_STRING_COUNT = 6;
const SPACE_CODE = 0x20;
/** Anything in a word of lyrics but the capitals A to G, which could start a chord. */
const LYRIC_LETTER = "a-zH-Z\\u00c0-\\u00d6\\u00d8-\\u024f'’";
/** First words with which a line of nothing but words can be a statement or a header. */
const KEYWORD =
  '[CcKk]apo|[Kk]ey|[Rr]epeat|[Ss]tandard|[Tt](?:uning|abbed|ranscribed)|Words|Chords';
const PLAIN_LYRICS_PATTERN = new RegExp(
  `^ *(?!${KEYWORD})[A-G${LYRIC_LETTER}]+(?:,? [${LYRIC_LETTER}]+){3}(?:[ ,.!?][${LYRIC_LETTER} ,.!?]*)?$`,
);
const PLAIN_HEADER_PATTERN = /^\[[A-Za-z-]+(?: \d)?\]$/;

/** Returns the chords of a line that has nothing else but spaces, or null. */
function findSpacedChords(text) {
  const chords = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    if (text.charCodeAt(offset) !== SPACE_CODE) {
      const spaceIndex = text.indexOf(' ', offset);
      const chord = text.slice(offset, spaceIndex === -1 ? text.length : spaceIndex);
      if (!isChordToken(chord)) {
        return null;
      }
      chords.push({ offset, chord });
      offset += chord.length;
    }
  }
  return chords;
}

function classifyPlainHeader(label) {
  const { type, isExact } = parseSectionName(label);
  return isExact ? { kind: 'header', header: { type, label, repeat: 1 } } : null;
}

function classifyBracketedLine(text) {
  if (PLAIN_HEADER_PATTERN.test(text)) {
    return classifyPlainHeader(text.slice(1, -1));
  }
  const line = isChordToken(text.slice(1, text.indexOf(']'))) && parseInlineLine(text);
  return line ? { kind: 'line', line } : null;
}

/**
 * The fast path for the lines that make up most of a chart: four or more plain words, chords between
 * spaces, "[G]Down the road" and "[Verse 1]". Returns the token for `text`, which is not blank, or null.
 */
export function classifyPlainLine(text) {
  if (text[0] === '[') {
    return classifyBracketedLine(text);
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
