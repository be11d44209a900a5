import { listChords } from '../chart/capo';
import { getDiatonicChords } from '../chords/keys';
import { formatChord, isChordToken, normalizeAccidentals, parseChord } from '../chords/parseChord';
import { resolveKey } from './songDraft';

/** Two rows of the picker. */
const MAX_SUGGESTION_COUNT = 12;

function listChordsByFrequency(sections) {
  const counts = new Map();
  for (const chord of listChords(sections)) counts.set(chord, (counts.get(chord) ?? 0) + 1);
  return [...counts.keys()]
    .filter(isChordToken)
    .sort((first, second) => counts.get(second) - counts.get(first));
}

/**
 * Returns the chords of the song's key in scale order, so that each keeps its button, and then the
 * song's other chords. Beyond the limit, unused chords go first and then the least used.
 */
export function suggestChords(draft) {
  const songChords = listChordsByFrequency(draft.sections);
  const keyChords = getDiatonicChords(resolveKey(draft));
  const chords = [...new Set([...songChords, ...keyChords])].slice(0, MAX_SUGGESTION_COUNT);
  return [
    ...keyChords.filter((chord) => chords.includes(chord)),
    ...chords.filter((chord) => !keyChords.includes(chord)).sort(),
  ];
}

/** Merges `getChanges(parts)` into the parts of `chord`. An unparseable chord counts as C. */
function updateChord(chord, getChanges) {
  const parts = parseChord(chord) ?? parseChord('C');
  return formatChord({ ...parts, ...getChanges(parts) });
}

/** `part` is "root" or "bass", and a null `note` removes the bass. */
export function setChordNote(chord, part, note) {
  return updateChord(chord, () => ({ [part]: note }));
}

/** @example toggleAccidental('D/F', 'bass', '#') // 'D/F#' */
export function toggleAccidental(chord, part, accidental) {
  return updateChord(chord, ({ [part]: note }) => ({
    [part]: note && (note[1] === accidental ? note[0] : note[0] + accidental),
  }));
}

/** @example toggleSuffix('A/G', 'm7') // 'Am7/G' */
export function toggleSuffix(chord, suffix) {
  return updateChord(chord, (parts) => ({ suffix: parts.suffix === suffix ? '' : suffix }));
}

/**
 * Removes the spaces of `text`, and capitalises its notes if that makes it a chord.
 *
 * @example normalizeTypedChord('f♯m/a ') // 'F#m/A'
 */
export function normalizeTypedChord(text) {
  const chord = normalizeAccidentals(text).replace(/\s/g, '');
  const capitalizedChord = chord.replace(/^[a-g]|\/[a-g](?=[#b]?$)/g, (note) => note.toUpperCase());
  return isChordToken(capitalizedChord) ? capitalizedChord : chord;
}
