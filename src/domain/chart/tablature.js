/** A string's name, then frets, dashes and technique marks, then the first character of a remark. */
const STAFF_PATTERN =
  /^ *([A-Ga-gH][#b]?(?= {0,2}[-|:[]| \d{1,2}-)|[1-7](?=\|)|(?=[-|]))([-–—\d|:[\]hpbrstvxXo/\\~*^().<>= ]*)(.?)/;
const MIN_DASH_COUNT = 3;

/** Returns whether `text` is one string of a tablature, such as "e|--3--2h4--|". */
export function isTablatureText(text) {
  const match = STAFF_PATTERN.exec(text);
  if (!match) {
    return false;
  }
  const [, stringName, staff, remarkStart] = match;
  if (staff.split(/[-–—]/).length <= MIN_DASH_COUNT) {
    return false;
  }
  // With no fret, tell a silent string from a rule, from "A----men" and from the chords "E--- A---".
  const hasBarOrName = staff.includes('|') || (stringName !== '' && remarkStart === '');
  const isSilentString = hasBarOrName && /[-–—]{3}/.test(staff) && !/[A-G]/.test(remarkStart);
  return /[-–—|] ?\d/.test(staff) || isSilentString;
}

/** Returns whether the chart line `{ text, chordOnly, chords }` is one string of a tablature. */
export function isTablatureLine(line) {
  return line.chords.length === 0 && isTablatureText(line.text);
}
