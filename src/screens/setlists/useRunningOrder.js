import { useMemo } from 'react';
import { useLibraryStore } from '../../contexts/StoresContext';
import { resolveSetlist } from '../../domain/setlist/resolveSetlist';

/** Returns the `resolveSetlist` result for `items` and the band's current songs. */
export function useRunningOrder(items) {
  const songsById = useLibraryStore((state) => state.songsById);
  return useMemo(() => resolveSetlist(items, songsById), [items, songsById]);
}
