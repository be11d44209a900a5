import { getTonic, isMinorKey, MAJOR_KEYS, MINOR_KEYS } from './keys';
import { getPitchClass, wrapSemitones } from './notes';
import { getTriadQuality, parseChord } from './parseChord';

/** How typical a triad is of a key, by its quality and its root's semitones above the tonic. */
const MAJOR_KEY_WEIGHTS = {
  major: { 0: 1.25, 5: 1, 7: 1.05, 10: 0.5, 2: 0.3, 4: 0.3, 9: 0.2, 3: 0.1, 8: 0.1 },
  minor: { 2: 0.9, 4: 0.85, 9: 0.95, 5: 0.3 },
  diminished: { 11: 0.8 },
};
const MINOR_KEY_WEIGHTS = {
  major: { 3: 0.9, 7: 1, 8: 0.95, 10: 0.95, 5: 0.45, 1: 0.45 },
  minor: { 0: 1.25, 5: 1, 7: 0.85, 10: 0.3 },
  diminished: { 2: 0.9, 11: 0.6 },
};
/** Added to the mean weight when the song starts or ends on the tonic chord. */
const FIRST_CHORD_BONUS = 0.2;
const LAST_CHORD_BONUS = 0.17;

/** Returns each distinct chord's triad, with its share of `chords` and its bonus as a tonic. */
function summarizeChords(chords) {
  const counts = new Map();
  chords.forEach((chord) => counts.set(chord, (counts.get(chord) ?? 0) + 1));
  const firstChord = chords.find(parseChord);
  const lastChord = chords.findLast(parseChord);

  return [...counts.keys()].filter(parseChord).map((chord) => {
    const { root, suffix } = parseChord(chord);
    return {
      pitchClass: getPitchClass(root),
      // Power chords and suspended chords have no third, so they fit either quality.
      qualities: /^(?:5|7?sus)/.test(suffix) ? ['major', 'minor'] : [getTriadQuality(suffix)],
      share: counts.get(chord) / chords.length,
      tonicBonus:
        (chord === firstChord ? FIRST_CHORD_BONUS : 0) +
        (chord === lastChord ? LAST_CHORD_BONUS : 0),
    };
  });
}

function scoreKey(key, triads) {
  const tonicPitchClass = getPitchClass(getTonic(key));
  const tonicQuality = isMinorKey(key) ? 'minor' : 'major';
  const weights = isMinorKey(key) ? MINOR_KEY_WEIGHTS : MAJOR_KEY_WEIGHTS;
  let score = 0;
  for (const { pitchClass, qualities, share, tonicBonus } of triads) {
    const interval = wrapSemitones(pitchClass - tonicPitchClass);
    score += share * Math.max(...qualities.map((quality) => weights[quality][interval] ?? 0));
    if (interval === 0 && qualities.includes(tonicQuality)) {
      score += tonicBonus;
    }
  }
  return score;
}

/**
 * Returns the one of `candidateKeys` that fits `chords` best, the earliest in a tie, or null if no
 * chord can be parsed. `chords` are in playing order.
 */
export function findBestKey(chords, candidateKeys) {
  const triads = summarizeChords(chords);
  if (triads.length === 0) {
    return null;
  }
  const scores = candidateKeys.map((key) => scoreKey(key, triads));
  return candidateKeys[scores.indexOf(Math.max(...scores))];
}

/** Keys that have two usual spellings. The chart's own spelling decides between them. */
const ENHARMONIC_KEYS = { 'F#': 'Gb', Db: 'C#', Ebm: 'D#m', 'G#m': 'Abm', Bbm: 'A#m' };

/** @example inferKey(['Am', 'G', 'F', 'E']) // 'Am' */
export function inferKey(chords) {
  const key = findBestKey(chords, [...MAJOR_KEYS, ...MINOR_KEYS]);
  const enharmonicKey = ENHARMONIC_KEYS[key];
  const isWrittenEnharmonically =
    enharmonicKey && chords.some((chord) => chord.startsWith(getTonic(enharmonicKey)));
  return isWrittenEnharmonically ? enharmonicKey : key;
}
