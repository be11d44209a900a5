export const SEMITONES_PER_OCTAVE = 12;
export const LETTER_BY_SOLFEGE = { do: 'C', re: 'D', mi: 'E', fa: 'F', sol: 'G', la: 'A', si: 'B' };

const LETTERS_BY_FIFTHS = 'FCGDAEB';
const NOTE_NAMES = {
  sharps: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'],
  flats: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
};
const FIFTHS_BY_ACCIDENTAL = { '#': 7, b: -7 };

/** Returns `semitones` modulo 12, from 0 to 11. */
export function wrapSemitones(semitones) {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Returns the index of `note` on the line of fifths: Bb is -2, F is -1, C is 0 and F# is 6. */
export function getFifthsIndex(note) {
  return LETTERS_BY_FIFTHS.indexOf(note[0]) - 1 + (FIFTHS_BY_ACCIDENTAL[note[1]] ?? 0);
}

/** Returns the semitones from C up to `note`, from 0 to 11. */
export function getPitchClass(note) {
  return wrapSemitones(getFifthsIndex(note) * 7);
}

/** @example transposeNote('A', 1, 'flats') // 'Bb' */
export function transposeNote(note, semitones, accidentalPreference) {
  return NOTE_NAMES[accidentalPreference][wrapSemitones(getPitchClass(note) + semitones)];
}

/** Returns the common name of the note at `fifthsIndex`: B for Cb, and G for F double sharp. */
export function getCommonNoteName(fifthsIndex) {
  return NOTE_NAMES[fifthsIndex < 0 ? 'flats' : 'sharps'][wrapSemitones(fifthsIndex * 7)];
}

/** Returns the note at `fifthsIndex`, which can be Cb or E# but has no double accidental. */
export function getNoteName(fifthsIndex) {
  const accidentalCount = Math.floor((fifthsIndex + 1) / 7);
  if (Math.abs(accidentalCount) > 1) {
    return getCommonNoteName(fifthsIndex);
  }
  const letter = LETTERS_BY_FIFTHS[fifthsIndex + 1 - accidentalCount * 7];
  return letter + ['b', '', '#'][accidentalCount + 1];
}
