import { transposeNote } from './notes';
import { formatChord, parseChord } from './parseChord';

/**
 * Moves the root and the slash bass of `chord` by `semitones`. `accidentalPreference` is "sharps"
 * or "flats". An unparseable chord is returned unchanged.
 *
 * @example transposeChord('D/F#', 2, 'sharps') // 'E/G#'
 */
export function transposeChord(chord, semitones, accidentalPreference) {
  const parts = parseChord(chord);
  if (!parts) {
    return chord;
  }
  return formatChord({
    ...parts,
    root: transposeNote(parts.root, semitones, accidentalPreference),
    bass: parts.bass && transposeNote(parts.bass, semitones, accidentalPreference),
  });
}
