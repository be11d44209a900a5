import { getFifthsIndex, getNoteName, getPitchClass, transposeNote, wrapSemitones } from './notes';

/** The conventional spelling of each key, indexed by the pitch class of its tonic. */
export const MAJOR_KEYS = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');
export const MINOR_KEYS = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');

/** Each scale degree as [fifths from the tonic, triad suffix]. */
// prettier-ignore
const SCALE_DEGREES = {
  major: [[0, ''], [2, 'm'], [4, 'm'], [-1, ''], [1, ''], [3, 'm'], [5, 'dim']],
  minor: [[0, 'm'], [2, 'dim'], [-3, ''], [-1, 'm'], [1, 'm'], [-4, ''], [-2, '']],
};

export function isMinorKey(key) {
  return key.endsWith('m');
}

export function getTonic(key) {
  return isMinorKey(key) ? key.slice(0, -1) : key;
}

/**
 * Moves `key` by `semitones`. `spelling` is "sharps", "flats" or "auto", which keeps the written
 * key at a shift of 0 and otherwise takes the conventional one.
 *
 * @example transposeKey('G', 3, 'auto') // 'Bb'
 */
export function transposeKey(key, semitones, spelling = 'auto') {
  if (spelling !== 'auto') {
    return transposeNote(getTonic(key), semitones, spelling) + (isMinorKey(key) ? 'm' : '');
  }
  if (wrapSemitones(semitones) === 0) {
    return key;
  }
  const keys = isMinorKey(key) ? MINOR_KEYS : MAJOR_KEYS;
  return keys[wrapSemitones(getPitchClass(getTonic(key)) + semitones)];
}

function getRelativeMajorPitchClass(key) {
  return getPitchClass(getTonic(key)) + (isMinorKey(key) ? 3 : 0);
}

/**
 * Returns the shortest shift, from -5 to 6 semitones, between the relative majors of two keys.
 *
 * @example getKeyShift('G', 'F#m') // 2
 */
export function getKeyShift(fromKey, toKey) {
  const semitones = getRelativeMajorPitchClass(toKey) - getRelativeMajorPitchClass(fromKey);
  return wrapSemitones(semitones + 5) - 5;
}

/** @example getDiatonicChords('G') // ['G', 'Am', 'Bm', 'C', 'D', 'Em', 'F#dim'] */
export function getDiatonicChords(key) {
  const tonicIndex = getFifthsIndex(getTonic(key));
  const degrees = isMinorKey(key) ? SCALE_DEGREES.minor : SCALE_DEGREES.major;
  return degrees.map(([fifths, suffix]) => getNoteName(tonicIndex + fifths) + suffix);
}
