import { foldText } from '../text/foldText';

/** A hyphen inside a word, as in "Jay-Jay", separates nothing. */
const SEPARATOR_PATTERN = /\s-|-\s|\s\/\s|[–—]/;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns `text` folded and without punctuation. Text of symbols alone keeps them. */
function normalizeName(text) {
  const foldedText = foldText(text);
  return foldedText.match(WORD_PATTERN)?.join(' ') ?? foldedText;
}

/**
 * Returns the two sides of `text`'s separator, or null unless it has exactly one.
 *
 * @example splitSongText('River Road - Sample Band') // ['River Road', 'Sample Band']
 */
export function splitSongText(text) {
  const parts = text.split(SEPARATOR_PATTERN).map((part) => part.trim());
  return parts.length === 2 && parts.every(Boolean) ? parts : null;
}

/** Identifies a song by its names. Swapping `title` and `artist` gives the same key. */
export function getNameKey({ title, artist }) {
  return [title, artist ?? ''].map(normalizeName).sort().join('\n');
}

/** A name that different songs share maps to null. */
function addName(songsByName, name, song) {
  const knownSong = songsByName.get(name);
  if (knownSong === undefined) songsByName.set(name, song);
  else if (knownSong && getNameKey(knownSong) !== getNameKey(song)) songsByName.set(name, null);
}

/**
 * Returns `findSong(text)`, which gives the one song of `songs` that `text` names by its whole
 * title, with or without its artist, or else null. A part of a title, another artist and a title
 * that two artists share match nothing.
 */
export function createSongMatcher(songs) {
  const songsByTitle = new Map();
  const songsByFullName = new Map();
  for (const song of songs) {
    const title = normalizeName(song.title);
    addName(songsByTitle, title, song);
    if (song.artist) {
      const artist = normalizeName(song.artist);
      const fullNames = [`${title} ${artist}`, `${artist} ${title}`, `${title} by ${artist}`];
      fullNames.forEach((fullName) => addName(songsByFullName, fullName, song));
    }
  }

  function findSongWithoutArtist(text) {
    const parts = splitSongText(text);
    const song = parts && songsByTitle.get(normalizeName(parts[0]));
    return song && !song.artist ? song : null;
  }

  return function findSong(text) {
    const name = normalizeName(text);
    return songsByTitle.get(name) ?? songsByFullName.get(name) ?? findSongWithoutArtist(text);
  };
}
