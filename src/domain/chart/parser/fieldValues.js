import { LETTER_BY_SOLFEGE } from '../../chords/notes';
import { foldText } from '../../text/foldText';
import { songContentSchema } from '../../song/songSchema';

const FIELD_BY_NAME = new Map(
  Object.entries({
    title: ['title', 't', 'song', 'song title', 'sarki', 'sarki adi', 'baslik'],
    artist: ['artist', 'a', 'band', 'sanatci', 'grup', 'yorumcu', 'soyleyen', 'seslendiren'],
    key: ['key', 'k', 'ton', 'tonu', 'tonalite'],
    capo: ['capo', 'kapo'],
    bpm: ['tempo', 'bpm', 'metronom', '♩'],
    timeSig: ['time', 'time signature', 'time sig', 'meter', 'olcu'],
    durationSec: ['duration', 'length', 'sure'],
  }).flatMap(([field, names]) => names.map((name) => [name, field])),
);

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const ROMAN_NUMERALS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi'];

function convertKey([, note, sharp, flat, minor]) {
  const letter = LETTER_BY_SOLFEGE[note] ?? note.toUpperCase();
  return `${letter}${sharp ? '#' : ''}${flat ? 'b' : ''}${minor ? 'm' : ''}`;
}

function convertCapo([, digits, ordinal, romanNumeral = '']) {
  if (ordinal) {
    return ORDINALS.indexOf(ordinal) + 1;
  }
  return digits ? Number(digits) : ROMAN_NUMERALS.indexOf(romanNumeral);
}

function convertDuration([duration]) {
  return duration.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** For each field, a pattern for the start of its folded value and a function of the match. */
const VALUE_READERS = {
  key: [
    /^\[?(do|re|mi|fa|sol|la|si|[a-g])(?:(#|[ -]?(?:sharp|diyez))|([ -]?(?:flat|bemol)|b))?(?: ?maj(?:or)?|( ?min(?:or)?|m))?\]?/,
    convertKey,
  ],
  capo: [
    new RegExp(
      '^(?:(?:on|at) )?(?:the )?(?:fret )?' +
        `(?:(\\d+)(?:st|nd|rd|th|\\.)?|(${ORDINALS.join('|')})|([ivx]+)|none|no capo|no|yok)` +
        '(?: ?(?:fret|perde(?:de|ye)?))?',
    ),
    convertCapo,
  ],
  bpm: [
    /^(?:[~♩=] ?){0,2}(\d+(?:[.,]\d+)?)(?: ?bpm)?/,
    ([, bpm]) => Math.round(Number(bpm.replace(',', '.'))),
  ],
  timeSig: [/^(\d+) ?\/ ?(\d+)/, ([, beatCount, beatUnit]) => `${beatCount}/${beatUnit}`],
  durationSec: [/^\d+(?:(?::[0-5]\d){1,2}|$)/, convertDuration],
};

/** Returns the song field that `name` stands for in English or Turkish, or undefined. */
export function getFieldByName(name) {
  return FIELD_BY_NAME.get(foldText(name));
}

function readValue(field, valueText) {
  if (!VALUE_READERS[field]) {
    return { value: valueText, hasRemark: false };
  }
  const [pattern, convertMatch] = VALUE_READERS[field];
  const foldedText = foldText(valueText);
  const match = pattern.exec(foldedText);
  const remark = match && foldedText.slice(match[0].length);
  if (!match || /^[a-z\d#]/.test(remark)) {
    return null;
  }
  return { value: convertMatch(match), hasRemark: /[a-z\d]/.test(remark) };
}

/**
 * Returns `{ value, hasRemark }`, or null if `valueText` holds no value that a song can store.
 *
 * @example parseFieldValue('capo', '3. perde') // { value: 3, hasRemark: false }
 */
export function parseFieldValue(field, valueText) {
  const result = valueText === '' ? null : readValue(field, valueText);
  return result && songContentSchema.shape[field].safeParse(result.value).success ? result : null;
}
