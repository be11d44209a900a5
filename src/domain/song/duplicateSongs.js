import { foldText } from '../text/foldText';

/** Returns `{ addSong, findDuplicate }`, for many look-ups by the rule of `findDuplicateSong`. */
export function createDuplicateIndex(songs) {
  const songsByTitle = new Map();

  function addSong(song) {
    const title = foldText(song.title);
    const songsByArtist = songsByTitle.get(title) ?? new Map();
    songsByTitle.set(title, songsByArtist.set(foldText(song.artist ?? ''), song));
  }

  function findDuplicate(song) {
    const songsByArtist = songsByTitle.get(foldText(song.title));
    if (!songsByArtist) {
      return null;
    }
    const artist = foldText(song.artist ?? '');
    const [songByAnyArtist] = songsByArtist.values();
    const looseMatch = artist === '' ? songByAnyArtist : songsByArtist.get('');
    return songsByArtist.get(artist) ?? looseMatch ?? null;
  }

  songs.filter((song) => !song.deletedAt).forEach(addSong);
  return { addSong, findDuplicate };
}

/**
 * Returns the one of `songs` with the title and artist of `song`, ignoring case and accents, or
 * null. A missing artist matches any artist. Deleted songs and `song` itself never match.
 */
export function findDuplicateSong(song, songs) {
  return createDuplicateIndex(songs.filter(({ id }) => id !== song.id)).findDuplicate(song);
}
