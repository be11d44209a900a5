import { normalizeAccidentals, parseChord } from '../chords/parseChord';

/**
 * Splits the chord of `segment` around the note that a bassist plays. Returns null if the chord
 * cannot be parsed or is wrapped over several rows.
 *
 * @example splitAtBassNote({ chord: 'D/F#' }) // { before: 'D/', note: 'F#', after: '' }
 */
export function splitAtBassNote({ chord, isChordSplit }) {
  const parts = isChordSplit ? null : parseChord(chord);
  if (!parts) return null;
  const name = normalizeAccidentals(chord);
  const startOffset = parts.bass ? name.lastIndexOf(parts.bass) : name.indexOf(parts.root);
  const endOffset = startOffset + (parts.bass ?? parts.root).length;
  return {
    before: chord.slice(0, startOffset),
    note: chord.slice(startOffset, endOffset),
    after: chord.slice(endOffset),
  };
}
