/** The length assumed for a song without `durationSec`. */
export const ESTIMATED_SONG_DURATION_SEC = 4 * 60;

function sumDurations(entries) {
  return {
    durationSec: entries.reduce((total, entry) => total + entry.durationSec, 0),
    isEstimated: entries.some((entry) => entry.isEstimated),
  };
}

/** Returns `{ item, songItems }` per set and break. `item` is null for a set without a heading. */
function groupItems(items) {
  const groups = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (item.kind !== 'song') groups.push({ item, songItems: [] });
    else if (lastGroup && lastGroup.item?.kind !== 'break') lastGroup.songItems.push(item);
    else groups.push({ item: null, songItems: [item] });
  }
  return groups;
}

function resolveBreak(item) {
  const durationSec = (item.breakMin ?? 0) * 60;
  return { kind: 'break', id: item.id, item, durationSec, isEstimated: false };
}

function resolveSet({ item, songItems }, setNumber, songsById) {
  const songEntries = songItems.map((songItem, index) => {
    const song = songsById[songItem.songId];
    return {
      kind: 'song',
      id: songItem.id,
      item: songItem,
      song,
      key: songItem.key ?? song.key,
      setNumber,
      position: index + 1,
      isLastInSet: index === songItems.length - 1,
      durationSec: song.durationSec ?? ESTIMATED_SONG_DURATION_SEC,
      isEstimated: song.durationSec === null,
    };
  });
  const id = item?.id ?? `set-of-${songItems[0].id}`;
  return { kind: 'set', id, item, setNumber, songEntries, ...sumDurations(songEntries) };
}

/**
 * Returns `{ entries, sets, songEntries, durationSec, isEstimated }` for a setlist's `items`,
 * without the items whose song is deleted or absent from `songsById`.
 *
 * `entries` holds every set, song and break in running order. Each has `kind`, `id` (its item's),
 * `item`, `durationSec` and `isEstimated`. A set adds `setNumber` and `songEntries`. A song adds
 * `song`, `key` (the item's, or else the song's), `setNumber`, `position` (from 1 in each set) and
 * `isLastInSet`. Songs that no heading precedes, at the start or after a break, form a set whose
 * `item` is null.
 */
export function resolveSetlist(items, songsById) {
  const isAvailable = ({ kind, songId }) =>
    kind !== 'song' || (Object.hasOwn(songsById, songId) && !songsById[songId].deletedAt);
  const entries = [];
  const sets = [];
  for (const group of groupItems(items.filter(isAvailable))) {
    if (group.item?.kind === 'break') {
      entries.push(resolveBreak(group.item));
    } else {
      const set = resolveSet(group, sets.length + 1, songsById);
      sets.push(set);
      entries.push(set, ...set.songEntries);
    }
  }
  return {
    entries,
    sets,
    songEntries: sets.flatMap((set) => set.songEntries),
    ...sumDurations(entries.filter((entry) => entry.kind !== 'song')),
  };
}
