import { isChordToken } from '../../chords/parseChord';
import { foldText } from '../../text/foldText';
import { removeEmphasis } from './emphasis';
import { getFieldByName, parseFieldValue } from './fieldValues';

const MAX_METADATA_LINE_LENGTH = 300;
/** Every metadata line has one of these, and few other lines do. */
const CANDIDATE_PATTERN =
  /[:=©]|[\dx][ .-]?[\dx]|apo|key|tuning| by|^(?:[ed]b? ?ab? ?d|d[-d x]*u|\S+ [-–] )|ccli|\d\/\d/i;
/** Parts "Key: G | Capo 2", and also "Key: GCapo: 2", as copied from a web page. */
const STATEMENT_BOUNDARY_PATTERN =
  /[|;•·]|, | [-–/] (?=[ck]apo|key|tempo|time|\d+ ?bpm)|(?!^)(?=(?:Key|Capo|Kapo|Tempo|Time|Ton|BPM) ?:)| {2}(?=[ck]apo|key|tempo|time)| \((?=[ck]apo)/i;
const STATEMENT_PATTERN = /^([^:=]{2,20}?) *(?:[:=]| [-–] )(.*)$/;
const UNPUNCTUATED_STATEMENT_PATTERN =
  /^(?:(?:play(?:ed)? )?with (?:a )?(?=capo))?([ck]apo(?=\d)|(?:[ck]apo|key|tempo|bpm|time) )(?:of )?(.+)$/i;
const VALUE_FIRST_PATTERN =
  /^(no|\d+(?:\.|st|nd|rd|th)?(?: ?(?:fret|perde(?:de|ye)?))?) ?([ck]apo|bpm)$/i;
const QUALIFIED_KEY_PATTERN = /^(?:original|orig\.?|orijinal) (?:key|ton)/i;

/** Matched against folded text: credits, tunings, strumming patterns and links. */
const ANNOTATION_PATTERNS = [
  /^(?:album|author|book|chords(?: used)?|composer|copyright|difficulty|flow|genre|keywords|lyrics|music|notes?|rhythm|source|strum(?:ming)?(?: pattern)?|topic|words|year) ?:/,
  /^(?:akorlar|akort|beste|duzen|karar|makam|muzik|not|ritim|ritm|soz(?: ?(?:[-/&]|ve) ?muzik)?|usul) ?:/,
  /^(?:(?:standard|drop [a-g]|open [a-g]) tuning|tuning ?[-:=]|tuning (?:standard|[a-g#]{6}))/,
  /^(?:(?:tabbed|transcribed|chords|words and music) by\b|ccli\b|transpose key\b|©|https?:\/\/)/,
];
const FINGERING_PATTERN =
  /^([A-G][^ :=]*)[ :=(-]+(?:[\dxX]{6}|[\dxX]{1,2}(?:[ .-][\dxX]{1,2}){5})(?![\w-]| (?!or )[a-z])/;
const TUNING_PATTERN = /^(?:[ED] ?A ?D ?G ?B ?[Ee]|DADGAD|Eb ?Ab ?Db ?Gb ?Bb ?[Ee]b)$/;
const STRUMMING_PATTERN = /^D[-D xX]*U[-DU xX]*$/;

/** Returns whether `text` lists the open strings of a guitar, such as "E A D G B E". */
export function isTuning(text) {
  return TUNING_PATTERN.test(text);
}

/** A tuning, a strumming pattern or a fingering would otherwise pass for a chord line. */
function isGuitarLegend(text) {
  const fingeredChord = FINGERING_PATTERN.exec(text)?.[1] ?? '';
  return isChordToken(fingeredChord) || isTuning(text) || STRUMMING_PATTERN.test(text);
}

function isAnnotation(text) {
  const foldedText = foldText(text);
  return ANNOTATION_PATTERNS.some((pattern) => pattern.test(foldedText));
}

/** Returns the `{ field, valueText, isPunctuated }` that `statement` names, or null. */
function splitStatement(statement) {
  const punctuatedMatch = STATEMENT_PATTERN.exec(statement);
  const [name, valueText] =
    (punctuatedMatch ?? UNPUNCTUATED_STATEMENT_PATTERN.exec(statement))?.slice(1) ??
    VALUE_FIRST_PATTERN.exec(statement)?.slice(1).reverse() ??
    [];
  const field = name && getFieldByName(name);
  return field ? { field, valueText: valueText.trim(), isPunctuated: !!punctuatedMatch } : null;
}

/** Returns `{ field, value, hasRemark }`, with no value if it is out of range, or null. */
function parseStatement(statement) {
  const parts = splitStatement(statement);
  if (!parts) {
    return null;
  }
  const { field, valueText, isPunctuated } = parts;
  const result = parseFieldValue(field, valueText);
  // "Key of a door" and "Time: it never waits" are lyrics.
  if (!result) {
    const isMusicalTerm = field === 'capo' || field === 'bpm';
    const isStatement = /^\d/.test(valueText) || (isPunctuated && isMusicalTerm);
    return isStatement || (isPunctuated && !valueText.includes(' ')) ? { hasRemark: true } : null;
  }
  return field === 'key' && !isPunctuated && result.hasRemark ? null : { field, ...result };
}

function parseStatements(text) {
  const wholeStatement = parseStatement(text);
  const isFreeText = wholeStatement?.field === 'title' || wholeStatement?.field === 'artist';
  if (isFreeText || !STATEMENT_BOUNDARY_PATTERN.test(text)) {
    return [wholeStatement];
  }
  return text
    .split(STATEMENT_BOUNDARY_PATTERN)
    .map((statement) => statement.trim())
    .filter(Boolean)
    .map(parseStatement);
}

/**
 * Returns `{ fields, note }` if `trimmedText` is about the song as a whole, or else null. `note` is
 * the line itself when `fields` does not hold all that it says.
 *
 * @example parseMetadataLine('Key: G | Capo 2nd fret') // { fields: { key: 'G', capo: 2 }, note: null }
 */
export function parseMetadataLine(trimmedText) {
  if (trimmedText.length > MAX_METADATA_LINE_LENGTH || !CANDIDATE_PATTERN.test(trimmedText)) {
    return null;
  }
  const text = removeEmphasis(trimmedText)
    .replace(/^[([*]{1,3}([^[\]*]+)[)\]*]{1,3}$/, '$1')
    .trim();
  if (isGuitarLegend(text) || QUALIFIED_KEY_PATTERN.test(text)) {
    return { fields: {}, note: trimmedText };
  }
  const statements = parseStatements(text);
  if (!statements.some(Boolean) && !isAnnotation(text)) {
    return null;
  }
  const fields = {};
  for (const { field, value } of statements.filter((statement) => statement?.field)) {
    fields[field] ??= value;
  }
  const hasRemark = statements.some((statement) => !statement || statement.hasRemark);
  return { fields, note: hasRemark ? trimmedText : null };
}
