import { foldText } from '../text/foldText';

/** A hyphen with no spaces around it is part of a word. */
const SEPARATOR_PATTERN = / [-–—] /;
/** The position in a numbered songbook, as in "07 - Tin Roof" and "07 Tin Roof". */
const TRACK_NUMBER_PATTERN = /^(?:\d{1,3} [-–—](?! \d+$)|0\d{1,2}[.)]?) +(?=\S)/;
/** Chord sites put this word after the title, whichever side of the artist the title is on. */
const CHORD_SITE_SUFFIX_PATTERN = / (?:chords|tab|akor|akoru|akorlar[ıi])$/i;
/** Titles that end in such a word themselves, as "Three Chords" and "Put It On My Tab" do. */
const OWN_SUFFIX_PATTERN =
  /(?:^| )(?:the|my|your|our|his|her|two|three|four|power|bir|iki|üç|ilk|son) \S+$/i;
const BYLINE_PATTERN = /^(.+ (?:chords|tab)|["“].+["”]) by (.+)$/i;
/** Matched against folded text: a number, a key, or a word for one version of a song. */
const QUALIFIER_PATTERNS = [
  /^(?:\d+|[ivx]+|(?:in |key of )?[a-g][#b]?m?)$/,
  /^(?:live|canli|acoustic|akustik|demo|intro|outro|final|new|yeni|copy|kopya)(?: \(?\d+\)?)?$/,
  /^(?:guitar|gitar|bass?|keys|piano|piyano|klavye|drums|davul|vocals?|vokal|lyrics|sozler)$/,
  /^(?:live (?:at|from|in)|part|pt|bolum|[ck]apo)\b/,
  /\b(?:version|versiyonu?|remix|edit|remaster(?:ed)?|reprise|unplugged|cover|bolum|v\d)\b/,
];

function isQualifier(text) {
  const foldedText = foldText(text);
  return QUALIFIER_PATTERNS.some((pattern) => pattern.test(foldedText));
}

function cleanTitle(text) {
  const title = OWN_SUFFIX_PATTERN.test(text) ? text : text.replace(CHORD_SITE_SUFFIX_PATTERN, '');
  return title.replace(/^["“](\S[^"”]*)["”]$/, '$1');
}

/** Returns the index of the title in the two `parts`, or -1 if nothing identifies it. */
function findTitleIndex(parts, { title, artist }) {
  const foldedParts = parts.map((part) => foldText(cleanTitle(part)));
  if (title) {
    return foldedParts.indexOf(foldText(title));
  }
  if (artist) {
    return foldedParts.reverse().indexOf(foldText(artist));
  }
  return parts.findIndex((part) => cleanTitle(part) !== part);
}

/** Returns whether `name` marks its title with quotation marks or a word such as "Chords". */
export function hasMarkedTitle(name) {
  return (
    BYLINE_PATTERN.test(name) ||
    name.split(SEPARATOR_PATTERN).some((part) => CHORD_SITE_SUFFIX_PATTERN.test(part))
  );
}

/**
 * Reads a chart's first line or its file name as `{ title, artist?, isNameOrderAssumed? }`.
 * `knownFields` has the title or the artist if the chart states it elsewhere. If that is neither
 * side of the dash, the dash is part of the title.
 *
 * @example parseSongName('Tin Roof - The Gutters')
 * // { title: 'Tin Roof', artist: 'The Gutters', isNameOrderAssumed: true }
 */
export function parseSongName(text, knownFields = {}) {
  const name = text.replace(TRACK_NUMBER_PATTERN, '');
  const byline = BYLINE_PATTERN.exec(name);
  if (byline) {
    return { title: cleanTitle(byline[1]), artist: byline[2] };
  }
  const parts = name.split(SEPARATOR_PATTERN).map((part) => part.trim());
  if (parts.length !== 2 || isQualifier(parts[1])) {
    return { title: cleanTitle(name) };
  }
  const titleIndex = findTitleIndex(parts, knownFields);
  if (titleIndex !== -1) {
    return { title: cleanTitle(parts[titleIndex]), artist: parts[1 - titleIndex] };
  }
  return knownFields.title || knownFields.artist
    ? { title: cleanTitle(name) }
    : { title: parts[0], artist: parts[1], isNameOrderAssumed: true };
}
