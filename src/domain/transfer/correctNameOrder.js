import { foldText } from '../text/foldText';

function countNames(names) {
  const counts = new Map();
  for (const name of names.filter(Boolean).map(foldText)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the `entries` of an import, with the title and the artist swapped where a name turns out
 * to be "Artist - Title". An artist recurs in the import and in `existingSongs`, and a title does
 * not. A name of which neither side recurs follows most of the others.
 */
export function correctNameOrder(entries, existingSongs) {
  const assumedSongs = entries.filter((entry) => entry.isNameOrderAssumed).map(({ song }) => song);
  const counts = countNames([
    ...existingSongs.map((song) => song.artist),
    ...entries.map(({ song }) => song?.artist),
    ...assumedSongs.map((song) => song.title),
  ]);
  // A vote is 1 for a swap, -1 against one, and 0 with no evidence.
  const getVote = ({ title, artist }) =>
    Math.sign(counts.get(foldText(title)) - counts.get(foldText(artist)));
  const voteSum = assumedSongs.reduce((sum, song) => sum + getVote(song), 0);

  return entries.map((entry) => {
    const { song, isNameOrderAssumed } = entry;
    const isReversed = isNameOrderAssumed && (getVote(song) || voteSum) > 0;
    return isReversed
      ? { ...entry, song: { ...song, title: song.artist, artist: song.title } }
      : entry;
  });
}
