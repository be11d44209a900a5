import { foldText } from '../text/foldText';

/** A name that appears only twice can also be the title of two versions. */
const LIKELY_ARTIST_COUNT = 2;
const CERTAIN_ARTIST_COUNT = 3;
/** In a large import, a vote sum above this sets the default order without a majority. */
const DECISIVE_VOTE_COUNT = 5;

function countNames(names) {
  const counts = new Map();
  for (const name of names.filter(Boolean).map(foldText)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the `entries` of an import, with the title and the artist swapped where a name turns out
 * to be "Artist - Title". An artist is stated in a file or in `existingSongs`, or recurs in the
 * import. A name with no such side follows a clear majority of the others.
 */
export function correctNameOrder(entries, existingSongs) {
  const assumedSongs = entries.filter((entry) => entry.isNameOrderAssumed).map(({ song }) => song);
  const otherSongs = entries.filter((entry) => !entry.isNameOrderAssumed).map(({ song }) => song);
  const statedArtists = countNames([...existingSongs, ...otherSongs].map((song) => song?.artist));
  const counts = countNames(assumedSongs.flatMap(({ title, artist }) => [title, artist]));

  /** Returns 1 for a swap, -1 against one, and 0 with no evidence. */
  function getVote({ title, artist }, minCount) {
    const isArtist = (name) => statedArtists.has(name) || counts.get(name) >= minCount;
    return Number(isArtist(foldText(title))) - Number(isArtist(foldText(artist)));
  }

  const voteSum = assumedSongs.reduce((sum, song) => sum + getVote(song, LIKELY_ARTIST_COUNT), 0);
  const defaultVote = voteSum > Math.min(assumedSongs.length / 2, DECISIVE_VOTE_COUNT) ? 1 : -1;

  return entries.map((entry) => {
    const { song, isNameOrderAssumed } = entry;
    const isReversed =
      isNameOrderAssumed && (getVote(song, CERTAIN_ARTIST_COUNT) || defaultVote) > 0;
    return isReversed
      ? { ...entry, song: { ...song, title: song.artist, artist: song.title } }
      : entry;
  });
}
