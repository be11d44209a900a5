import { get as getTonalChord } from '@tonaljs/chord';
import { getPitchClass, wrapSemitones } from '../notes';
import { parseChord } from '../parseChord';

/** Suffix spellings in charts that Tonal does not know, or reads as another chord. */
const SUFFIX_REPLACEMENTS = [
  [/^(m?)\((2|9|11|13)\)$/, '$1add$2'],
  [/[(),]/g, ''],
  [/^(?:min|Min|mi|-)/, 'm'],
  [/[Δ∆△](?!\d)|7M/, 'maj7'],
  [/Maj|MAJ|ma(?=\d)|[Δ∆△]/, 'maj'],
  [/º/, '°'],
  [/[øØ]7?/, 'm7b5'],
  [/(\d)-(\d)/, '$1b$2'],
  [/(\d)\+(\d)/, '$1#$2'],
  [/7\/?9$/, '9'],
  [/^4$/, 'sus4'],
  [/add2$/, 'add9'],
];

/** "7+" is an augmented seventh in some countries and a major seventh in others. */
const AMBIGUOUS_SUFFIX = /7\+$/;

/** Tonal spells some chord tones with two accidentals, such as the Bbb of Cdim7. */
function getTonalPitchClass(note) {
  const accidentalCount = note.length - 1;
  return getPitchClass(note[0]) + (note.endsWith('b') ? -accidentalCount : accidentalCount);
}

/** A voicing of a larger chord may leave out its fifth and the extensions below the highest. */
function isOptionalInterval(interval, intervals) {
  if (interval === '5P') return intervals.length > 3;
  return ['9M', '11P'].includes(interval) && interval !== intervals.at(-1);
}

/**
 * Returns the notes of `chord` as pitch classes, or null if they are not known for certain. `tones`
 * ascends from the root and leaves out a foreign bass; every voicing has the `requiredTones`.
 *
 * @example getChordTones('C7/E')
 * // { root: 0, bass: 4, tones: [0, 4, 7, 10], requiredTones: [0, 4, 10] }
 */
export function getChordTones(chord) {
  const parts = parseChord(chord);
  if (!parts || AMBIGUOUS_SUFFIX.test(parts.suffix)) return null;
  const suffix = SUFFIX_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    parts.suffix,
  );
  const { empty, intervals, notes } = getTonalChord(['C', suffix]);
  if (empty) return null;

  const root = getPitchClass(parts.root);
  const tones = notes.map((note) => wrapSemitones(root + getTonalPitchClass(note)));
  return {
    root,
    bass: getPitchClass(parts.bass ?? parts.root),
    tones,
    requiredTones: tones.filter((_, index) => !isOptionalInterval(intervals[index], intervals)),
  };
}
