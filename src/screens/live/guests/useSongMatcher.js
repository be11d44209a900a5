import { useMemo } from 'react';
import { useLibraryStore } from '../../../contexts/StoresContext';
import { createSongMatcher } from '../../../domain/guests/matchSongs';

/** Returns `findLibrarySong(text)`, the `createSongMatcher` of the band's library. */
export function useSongMatcher() {
  const songs = useLibraryStore((state) => state.songs);
  return useMemo(() => createSongMatcher(songs), [songs]);
}
