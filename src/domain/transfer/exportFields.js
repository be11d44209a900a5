import { ConversionError } from '../chart/ConversionError';
import { transposeSections } from '../chart/transposeSections';
import { transposeKey } from '../chords/keys';
import { parseSections } from '../song/songSchema';

/** @throws {ConversionError} with reason "invalidSong" if the stored sections cannot be read. */
export function readSections(song) {
  const sections = parseSections(song.sections);
  if (!sections) {
    throw new ConversionError('invalidSong', `song.sections of "${song.title}" is invalid`);
  }
  return sections;
}

/** Returns the `{ key, sections }` that a guitarist reads behind the song's capo. */
export function getShapes({ key, capo }, sections) {
  return {
    key: transposeKey(key, -capo),
    sections: transposeSections(sections, { key, semitones: -capo }),
  };
}

export function joinLines(text) {
  return text.replace(/[\r\n\u2028\u2029]+/g, ' ');
}

/** @example formatSongDuration(205) // '3:25' */
export function formatSongDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
