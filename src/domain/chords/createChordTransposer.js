import { getTonic, isMinorKey, transposeKey } from './keys';
import {
  getCommonNoteName,
  getFifthsIndex,
  getNoteName,
  getPitchClass,
  wrapSemitones,
} from './notes';
import { formatChord, getTriadQuality, parseChord } from './parseChord';
import { transposeChord } from './transposeChord';

/** Fifths from the tonic for each interval in semitones: 1 b2 2 b3 3 4 #4 5 b6 6 b7 7. */
const FIFTHS_BY_INTERVAL = [0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5];
/** The minor third, major third, fifth and minor seventh, in semitones. */
const CHORD_TONE_INTERVALS = [3, 4, 7, 10];
const ENHARMONIC_FIFTHS = 12;

function isInScale(fifthsIndex, key) {
  const lowestIndex = getFifthsIndex(getTonic(key)) - (isMinorKey(key) ? 4 : 1);
  return fifthsIndex >= lowestIndex && fifthsIndex <= lowestIndex + 6;
}

/** Cb, Fb, E# and B# are used only where the key signature has them. */
function spellInKey(fifthsIndex, key) {
  return isInScale(fifthsIndex, key) ? getNoteName(fifthsIndex) : getCommonNoteName(fifthsIndex);
}

function getFifthsIndexAbove(referenceNote, pitchClass) {
  const interval = wrapSemitones(pitchClass - getPitchClass(referenceNote));
  return getFifthsIndex(referenceNote) + FIFTHS_BY_INTERVAL[interval];
}

function spellRoot(pitchClass, suffix, key) {
  const fifthsIndex = getFifthsIndexAbove(getTonic(key), pitchClass);
  // A chromatic diminished chord leads upwards, so C major has C#dim and not Dbdim.
  const isRaised =
    getTriadQuality(suffix) === 'diminished' &&
    fifthsIndex < getFifthsIndex(getTonic(key)) &&
    !isInScale(fifthsIndex, key);
  return spellInKey(isRaised ? fifthsIndex + ENHARMONIC_FIFTHS : fifthsIndex, key);
}

/** An inversion is spelled from its root, so C major has E/G# and not E/Ab. */
function spellBass(pitchClass, root, key) {
  const interval = wrapSemitones(pitchClass - getPitchClass(root));
  const referenceNote = CHORD_TONE_INTERVALS.includes(interval) ? root : getTonic(key);
  return spellInKey(getFifthsIndexAbove(referenceNote, pitchClass), key);
}

function transposeChordIntoKey(chord, semitones, targetKey) {
  const parts = parseChord(chord);
  if (!parts) {
    return chord;
  }
  const root = spellRoot(getPitchClass(parts.root) + semitones, parts.suffix, targetKey);
  const bass = parts.bass && spellBass(getPitchClass(parts.bass) + semitones, root, targetKey);
  return formatChord({ ...parts, root, bass });
}

/** Returns whether two keys with the same notes spell them differently, as F# and Gb do. */
function isRespelled(key, targetKey) {
  return !isInScale(getFifthsIndex(getTonic(targetKey)), key);
}

/**
 * Returns a memoised function that moves a chord of a song in `key` by `semitones`. `spelling` is
 * "sharps", "flats" or "auto". Auto keeps the written spelling while the key signature stays the
 * same, and otherwise spells by interval in `targetKey`, the key of the chords returned.
 *
 * @example createChordTransposer({ key: 'Am', semitones: 5, spelling: 'auto' })('E/G#') // 'A/C#'
 */
export function createChordTransposer({ key, semitones, spelling = 'auto', targetKey }) {
  const spellingKey = targetKey ?? transposeKey(key, semitones);
  if (spelling === 'auto' && wrapSemitones(semitones) === 0 && !isRespelled(key, spellingKey)) {
    return (chord) => chord;
  }
  const cache = new Map();
  return (chord) => {
    let transposedChord = cache.get(chord);
    if (transposedChord === undefined) {
      transposedChord =
        spelling === 'auto'
          ? transposeChordIntoKey(chord, semitones, spellingKey)
          : transposeChord(chord, semitones, spelling);
      cache.set(chord, transposedChord);
    }
    return transposedChord;
  };
}
