const STRING_START_PATTERN = /^ *(?:[A-Ga-gH1-7][#b]? {0,2}(?:[|:[]|-[-\d])|\||-)/;
const MIN_DASH_COUNT = 3;

/** Returns whether `text` is one string of a tablature, such as "e|--3--2h4--|". */
export function isTablatureText(text) {
  const stringStart = STRING_START_PATTERN.exec(text)?.[0];
  if (!stringStart) {
    return false;
  }
  // A remark such as "x2" or "let ring" can follow the staff after a space.
  const [staff] = text.slice(stringStart.length).trimStart().split(' ', 1);
  const isHorizontalRule = stringStart.trim() === '-' && !/[\d|]/.test(staff);
  const hasWordOrChord = /[A-G]|[a-wyz]{4}/.test(staff);
  return !isHorizontalRule && !hasWordOrChord && staff.split(/[-–—]/).length > MIN_DASH_COUNT;
}

/** Returns whether the chart line `{ text, chordOnly, chords }` is one string of a tablature. */
export function isTablatureLine(line) {
  return line.chords.length === 0 && isTablatureText(line.text);
}
