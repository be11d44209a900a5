import { MAX_SECTION_REPEAT } from '../../../../functions/shared/limits';
import { SECTION_TYPES } from '../../song/songSchema';
import { parseSectionName } from '../sectionNames';
import { parseChordLine } from './chordLine';
import { getFieldByName, parseFieldValue } from './fieldValues';
import { parseHeader, parseLabel } from './headers';
import { parseInlineLine } from './inlineLine';
import { parseMetadataLine } from './metadataLine';

const DIRECTIVE_PATTERN = /^\{ *([^\s:{}]+)(?: *:| |(?=\}$))(.*)\}$/;
const LABEL_ATTRIBUTE_PATTERN = /^label=(["'])(.*?)\1(?: repeat="([1-9])")?$/;
/** Directives that only affect how another app prints the song. */
const PRINT_SETTING_PATTERN =
  /^(?:[a-z]+(?:font|size|colou?r)|col(?:umns)?|pagetype|titles|diagrams)$/;
const PRINT_COMMAND_PATTERN =
  /^(?:new_(?:physical_)?page|npp?|new_song|ns|column_break|colb|(?:no_)?grid|n?g)$/;
/** Environments that can stand inside a section. Their lines are recognised by their content. */
const NESTED_ENVIRONMENTS = ['tab', 'grid'];

const HINTED_LINE_KINDS = ['lyrics', 'chords', 'note'];

/**
 * Directives with a `field` of their own, whose value is read like that of `valueField`. A subtitle
 * usually names the artist. x_capo is a capo beside chords at sounding pitch.
 */
const DIRECTIVE_FIELDS = new Map([
  ['subtitle', { field: 'subtitle', valueField: 'artist' }],
  ['x_capo', { field: 'displayCapo', valueField: 'capo' }],
]);

const FULL_NAMES = new Map([
  ['c', 'comment'],
  ['cb', 'comment'],
  ['comment_box', 'comment'],
  ['highlight', 'comment'],
  ['ci', 'comment_italic'],
  ['st', 'subtitle'],
  ...['verse', 'chorus', 'bridge', 'part', 'tab', 'grid'].flatMap((environment) => [
    [`so${environment[0]}`, `start_of_${environment}`],
    [`eo${environment[0]}`, `end_of_${environment}`],
  ]),
]);

/** A `label="…"` attribute is taken literally, whereas a bare label is read like any header. */
function parseEnvironmentHeader(environment, value) {
  const type = SECTION_TYPES.includes(environment)
    ? environment
    : parseSectionName(environment).type;
  const attributes = LABEL_ATTRIBUTE_PATTERN.exec(value);
  if (attributes) {
    const repeat = Math.min(Number(attributes[3] ?? 1), MAX_SECTION_REPEAT);
    return { type, label: attributes[2], repeat };
  }
  const header = parseLabel(value);
  const isGeneric = environment === 'verse' || environment === 'part';
  const defaultLabel = isGeneric || environment === type ? null : environment.replaceAll('_', ' ');
  return {
    type: isGeneric && parseSectionName(header.label).isKnown ? header.type : type,
    label: header.label || defaultLabel,
    repeat: header.repeat,
  };
}

/** ChordPro files also use comments for headers, for the capo and for chord runs. */
function parseComment(text, isLineNote) {
  const metadata = parseMetadataLine(text);
  if (metadata) {
    return { kind: 'metadata', ...metadata, text, isDirective: true };
  }
  const header = parseHeader(text);
  if (header) {
    return { kind: 'header', header };
  }
  const line = parseInlineLine(text) ?? parseChordLine(text);
  if (line?.chordOnly) {
    return { kind: 'line', line };
  }
  return text === '' ? { kind: 'ignored' } : { kind: 'comment', text, isLineNote };
}

function parseEnvironment(name, value) {
  const environment = name.replace(/^(?:start|end)_of_/, '');
  if (NESTED_ENVIRONMENTS.includes(environment)) {
    return parseComment(LABEL_ATTRIBUTE_PATTERN.exec(value)?.[2] ?? value, false);
  }
  return name.startsWith('end')
    ? { kind: 'environmentEnd' }
    : { kind: 'environmentStart', header: parseEnvironmentHeader(environment, value) };
}

function parseFieldDirective(name, value) {
  const text = `${name}: ${value}`;
  const { field, valueField = field } = DIRECTIVE_FIELDS.get(name) ?? {
    field: getFieldByName(name),
  };
  const result = field && parseFieldValue(valueField, value);
  const fields = result ? { [field]: result.value } : {};
  const note = (result && !result.hasRemark) || (field && value === '') ? null : text;
  return { kind: 'metadata', fields, note, text, isDirective: true };
}

/** Returns the token for a ChordPro directive such as `{soc}`, or null for any other line. */
export function parseDirective(trimmedText) {
  const match = trimmedText.endsWith('}') && DIRECTIVE_PATTERN.exec(trimmedText);
  if (!match) {
    return null;
  }
  const shortName = match[1].toLowerCase();
  const name = FULL_NAMES.get(shortName) ?? shortName;
  const value = match[2].trim();

  if (name === 'comment' || name === 'comment_italic') {
    return parseComment(value, name === 'comment_italic');
  }
  if (/^(?:start|end)_of_./.test(name)) {
    return parseEnvironment(name, value);
  }
  if (name === 'chorus' && !/^\d+$/.test(value)) {
    return { kind: 'reference', header: parseEnvironmentHeader(name, value) };
  }
  if (name === 'x_next_line' && HINTED_LINE_KINDS.includes(value)) {
    return { kind: 'hint', lineKind: value };
  }
  if (name === 'meta') {
    const [fieldName] = value.split(' ', 1);
    return parseFieldDirective(fieldName, value.slice(fieldName.length).trim());
  }
  if (PRINT_SETTING_PATTERN.test(name) || (value === '' && PRINT_COMMAND_PATTERN.test(name))) {
    return { kind: 'ignored' };
  }
  const isField =
    trimmedText.includes(':') ||
    ['subtitle', 'define'].includes(name) ||
    (name.length > 1 && getFieldByName(name));
  return isField && !parseSectionName(name).isExact
    ? parseFieldDirective(name, value)
    : parseComment(trimmedText.slice(1, -1).trim(), false);
}
