import { transposeSections } from '../chart/transposeSections';
import { transposeKey } from '../chords/keys';
import { readSections } from '../transfer/exportFields';

/**
 * Returns `song` with its key and stored chords moved by `semitones`, in the conventional spelling
 * of the new key.
 *
 * @throws {ConversionError} with reason "invalidSong" if the stored sections cannot be read.
 */
export function transposeSong(song, semitones) {
  const sections = transposeSections(readSections(song), { key: song.key, semitones });
  return { ...song, key: transposeKey(song.key, semitones), sections: JSON.stringify(sections) };
}
