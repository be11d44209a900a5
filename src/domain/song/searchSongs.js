import { foldText } from '../text/foldText';

/** Folds each title and artist once, so that a keystroke only compares strings. */
export function buildSearchIndex(songs) {
  return {
    songs,
    searchTexts: songs.map((song) => foldText(`${song.title} ${song.artist ?? ''}`)),
  };
}

/**
 * Returns the songs whose title or artist contains every word of `query`, ignoring case and
 * accents, in the order in which they were indexed.
 *
 * @example searchSongs(buildSearchIndex(songs), 'simarik') // [{ title: 'Şımarık', … }]
 */
export function searchSongs({ songs, searchTexts }, query) {
  const words = foldText(query).split(' ');
  return songs.filter((song, index) => words.every((word) => searchTexts[index].includes(word)));
}
