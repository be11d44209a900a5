import { resolveSetlist } from '../setlist/resolveSetlist';
import { diffEntries } from './diffEntries';

/** Like `resolveSetlist`, but keeps deleted songs, since their deletion can still be undone. */
export function resolveWithDeletedSongs(items, songsById) {
  const songs = items
    .filter(({ songId }) => Object.hasOwn(songsById, songId))
    .map(({ songId }) => [songId, { ...songsById[songId], deletedAt: null }]);
  return resolveSetlist(items, Object.fromEntries(songs));
}

function listEntries(items, songsById) {
  const { entries, sets } = resolveWithDeletedSongs(items, songsById);
  return entries
    .filter((entry) => entry.item)
    .map((entry) => ({
      ...entry,
      set: entry.kind === 'song' ? sets[entry.setNumber - 1] : null,
      signature: JSON.stringify({ ...entry.item, id: null }),
    }));
}

/**
 * Returns the differences between two setlists' items: `{ kind: 'items', set, mine, theirs }`. Each
 * side holds `resolveSetlist` entries with `isChanged`, and includes their unchanged neighbours,
 * which show where an item stands. `set` is the set in which they start, or null if they start with
 * a set heading or a break.
 */
export function diffSetItems(myItems, theirItems, songsById) {
  const hunks = diffEntries(listEntries(myItems, songsById), listEntries(theirItems, songsById), {
    contextCount: 1,
  });
  return hunks.map(({ mine, theirs }) => ({
    kind: 'items',
    set: (mine[0] ?? theirs[0]).set,
    mine,
    theirs,
  }));
}
