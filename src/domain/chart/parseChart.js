import { assembleSections } from './parser/assembleSections';
import { classifyLines } from './parser/classifyLines';
import { extractMetadata } from './parser/extractMetadata';
import { markReferences } from './parser/markReferences';
import { normalizeLines } from './parser/normalizeLines';
import { convertPreamble } from './parser/preamble';

/**
 * Reads chords over lyrics, inline chords, ChordPro and OnSong, in any mix, and never throws.
 * Returns `{ metadata, sections }` with the chords as written. `metadata` has only what the text
 * states of: title, artist, key, capo, displayCapo, bpm, timeSig, durationSec and notes, and
 * the `isNameOrderAssumed` of `parseSongName`.
 *
 * @example parseChart('Key: G\n[Chorus]\nG\nCarry me home').metadata // { key: 'G' }
 */
export function parseChart(chartText) {
  const tokens = convertPreamble(classifyLines(normalizeLines(chartText)));
  const { metadata, bodyTokens } = extractMetadata(tokens);
  return { metadata, sections: assembleSections(markReferences(bodyTokens)) };
}
