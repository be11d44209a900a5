import { SEMITONES_PER_OCTAVE, wrapSemitones } from '../notes';
import { getChordTones } from './chordTones';

export const KEYBOARD_KEY_COUNT = 2 * SEMITONES_PER_OCTAVE;

/**
 * Returns the keys of `chord` on a two-octave keyboard, as ascending semitones from its lowest C,
 * or null if the chord's notes are not known. The bass note is lowest.
 *
 * @example getKeyboardVoicing('D/F#') // [6, 9, 14]
 */
export function getKeyboardVoicing(chord) {
  const chordTones = getChordTones(chord);
  if (!chordTones) return null;
  const { root, bass, tones } = chordTones;

  const stackedKeys = [root];
  for (const tone of tones.slice(1)) {
    stackedKeys.push(stackedKeys.at(-1) + wrapSemitones(tone - stackedKeys.at(-1)));
  }
  if (bass === root && stackedKeys.at(-1) < KEYBOARD_KEY_COUNT) return stackedKeys;

  return [...new Set([bass, ...tones])]
    .map((tone) => bass + wrapSemitones(tone - bass))
    .sort((first, second) => first - second);
}
