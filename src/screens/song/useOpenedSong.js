import { useMemo } from 'react';
import { useLibraryStore } from '../../contexts/StoresContext';
import { resolveSetlist } from '../../domain/setlist/resolveSetlist';

/**
 * Returns `{ song, setItem, setlistPosition }` for the params of the Song and Stage routes. `song`
 * is null if it is deleted or unknown. `setlistPosition` is `{ previousEntry, nextEntry,
 * songNumber, songCount }` with entries from `resolveSetlist`, and null outside a setlist.
 */
export function useOpenedSong({ songId, setlistId, itemId }) {
  const songsById = useLibraryStore((state) => state.songsById);
  const items = useLibraryStore((state) => state.setlistsById[setlistId]?.items);

  return useMemo(() => {
    const song = songsById[songId]?.deletedAt === null ? songsById[songId] : null;
    const { songEntries } = resolveSetlist(items ?? [], songsById);
    const index = songEntries.findIndex((entry) => entry.id === itemId);
    if (index === -1) return { song, setItem: null, setlistPosition: null };
    const setlistPosition = {
      previousEntry: songEntries[index - 1],
      nextEntry: songEntries[index + 1],
      songNumber: index + 1,
      songCount: songEntries.length,
    };
    return { song, setItem: songEntries[index].item, setlistPosition };
  }, [songsById, items, songId, itemId]);
}

/** Returns the route params that lead to `entry` of the same setlist. */
export function getEntryParams(entry) {
  return { songId: entry.song.id, itemId: entry.id };
}
