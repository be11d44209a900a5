import guitarDatabase from '@tombatossals/chords-db/lib/guitar.json';
import { getPitchClass, wrapSemitones } from '../notes';
import { getChordTones } from './chordTones';

export const MUTED_FRET = -1;
/** The number of frets that a hand spans, and that a diagram shows. */
export const FRET_SPAN = 4;

const OPEN_STRING_TONES = ['E', 'A', 'D', 'G', 'B', 'E'].map(getPitchClass);
const BASS_STRING_INDEXES = [0, 1, 2];
const FINGER_COUNT = 4;
const POWER_CHORD_TONE_COUNT = 2;

/** Guitarists barre these chords, whereas the database lists a rare shape at the nut first. */
const BARRE_CHORD_TONES = ['Cm', 'C#', 'C#m', 'Eb', 'Ebm', 'Gm', 'Ab'].map((chord) =>
  getChordTones(chord).tones.join(),
);

/** Returns every shape on `root` with absolute frets, the most usual position of each chord first. */
function listDatabaseShapes(root) {
  return Object.values(guitarDatabase.chords)
    .find(([{ key }]) => getPitchClass(key) === root)
    .flatMap(({ positions }) =>
      positions.map(({ frets, barres, baseFret }, rank) => ({
        frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
        barreFrets: barres.map((fret) => fret + baseFret - 1),
        rank,
      })),
    )
    .sort((first, second) => first.rank - second.rank);
}

function listTones({ frets }) {
  return frets.flatMap((fret, stringIndex) =>
    fret === MUTED_FRET ? [] : [wrapSemitones(OPEN_STRING_TONES[stringIndex] + fret)],
  );
}

function listPressedFrets({ frets }) {
  return frets.filter((fret) => fret > 0);
}

function getFretSpan(shape) {
  const pressedFrets = listPressedFrets(shape);
  return Math.max(...pressedFrets) - Math.min(...pressedFrets) + 1;
}

function isVoicingOf(shape, { bass, tones, requiredTones }) {
  const shapeTones = listTones(shape);
  return (
    getFretSpan(shape) <= FRET_SPAN &&
    shapeTones.every((tone) => tone === bass || tones.includes(tone)) &&
    requiredTones.every((tone) => shapeTones.includes(tone))
  );
}

/** Returns `shape` with `bass` on the string at `bassStringIndex` and the lower strings muted. */
function replaceBass(shape, bass, bassStringIndex) {
  const frets = shape.frets.map((fret, index) => (index < bassStringIndex ? MUTED_FRET : fret));
  frets[bassStringIndex] = wrapSemitones(bass - OPEN_STRING_TONES[bassStringIndex]);
  return { frets, barreFrets: [] };
}

function isPlayableWithoutBarre(shape) {
  return listPressedFrets(shape).length <= FINGER_COUNT && getFretSpan(shape) < FRET_SPAN;
}

/** Root, fifth and octave, from whichever of the two lowest strings is nearer the nut. */
function buildPowerChord(root) {
  const [sixthFret, fifthFret] = OPEN_STRING_TONES.map((tone) => wrapSemitones(root - tone));
  const frets =
    sixthFret <= fifthFret
      ? [sixthFret, sixthFret + 2, sixthFret + 2, MUTED_FRET, MUTED_FRET, MUTED_FRET]
      : [MUTED_FRET, fifthFret, fifthFret + 2, fifthFret + 2, MUTED_FRET, MUTED_FRET];
  return { frets, barreFrets: [] };
}

/** Returns `shape` with every string muted that is below its lowest `bass` note. */
function muteBelowBass(shape, bass) {
  const bassStringIndex = shape.frets.findIndex(
    (fret, index) => fret !== MUTED_FRET && wrapSemitones(OPEN_STRING_TONES[index] + fret) === bass,
  );
  const frets = shape.frets.map((fret, index) => (index < bassStringIndex ? MUTED_FRET : fret));
  return { ...shape, frets };
}

/** Returns whether `shape` is an E or A shape: five or six strings, barred at the bass note. */
function isRootBarreShape({ frets }) {
  const soundingFrets = frets.filter((fret) => fret !== MUTED_FRET);
  return soundingFrets.length >= 5 && soundingFrets[0] === Math.min(...soundingFrets);
}

/** Ranks shapes: nearer the nut is easier, and muted treble strings are hard to strum around. */
function getDifficulty(shape) {
  const mutedCount = shape.frets.slice(2).filter((fret) => fret === MUTED_FRET).length;
  return getBaseFret(shape) + mutedCount * FRET_SPAN;
}

function findShape(chordTones) {
  const { root, bass, tones } = chordTones;
  const shapes =
    tones.length === POWER_CHORD_TONE_COUNT ? [buildPowerChord(root)] : listDatabaseShapes(root);
  const voicings = shapes.filter((shape) => isVoicingOf(shape, chordTones));
  const candidates = voicings
    .flatMap((shape) => [
      muteBelowBass(shape, bass),
      ...(bass === root ? [] : BASS_STRING_INDEXES)
        .map((stringIndex) => replaceBass(shape, bass, stringIndex))
        .filter(isPlayableWithoutBarre),
    ])
    .filter((shape) => listTones(shape)[0] === bass && isVoicingOf(shape, chordTones))
    .sort((first, second) => getDifficulty(first) - getDifficulty(second));

  if (bass !== root) return candidates[0];
  if (BARRE_CHORD_TONES.includes(tones.join())) return candidates.find(isRootBarreShape);
  return candidates[0] ?? voicings[0];
}

function getBaseFret(shape) {
  return Math.max(...shape.frets) <= FRET_SPAN ? 1 : Math.min(...listPressedFrets(shape));
}

function findFingering(chord) {
  const chordTones = getChordTones(chord);
  const shape = chordTones && findShape(chordTones);
  if (!shape) return null;
  const { frets, barreFrets } = shape;
  const barres = barreFrets
    .map((fret) => ({
      fret,
      firstStringIndex: frets.indexOf(fret),
      lastStringIndex: frets.lastIndexOf(fret),
    }))
    .filter((barre) => barre.firstStringIndex < barre.lastStringIndex);
  return { frets, baseFret: getBaseFret(shape), barres };
}

const fingeringsByChord = new Map();

/**
 * Returns a fingering in standard tuning that sounds only the notes of `chord`, with a slash
 * chord's bass lowest, or null if none is known. `frets` starts at the low E string.
 *
 * @example getGuitarFingering('C') // { frets: [-1, 3, 2, 0, 1, 0], baseFret: 1, barres: [] }
 */
export function getGuitarFingering(chord) {
  if (!fingeringsByChord.has(chord)) fingeringsByChord.set(chord, findFingering(chord));
  return fingeringsByChord.get(chord);
}
