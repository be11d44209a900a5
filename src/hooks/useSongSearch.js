import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryStore } from '../contexts/StoresContext';
import { buildSearchIndex, searchSongs } from '../domain/song/searchSongs';
import { sortSongs } from '../domain/song/sortSongs';

/** Returns the search `query`, its setter, and the library's `matchingSongs` in `sortOrder`. */
export function useSongSearch(sortOrder = 'title') {
  const { language } = useTranslation().i18n;
  const songs = useLibraryStore((state) => state.songs);
  const [query, setQuery] = useState('');
  const sortedSongs = useMemo(
    () => sortSongs(songs, sortOrder, language),
    [songs, sortOrder, language],
  );
  // The index is built only for a search, so launch and sync do not pay for it.
  const isSearching = query !== '';
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(sortedSongs) : null),
    [sortedSongs, isSearching],
  );
  const matchingSongs = useMemo(
    () => (searchIndex ? searchSongs(searchIndex, query) : sortedSongs),
    [searchIndex, sortedSongs, query],
  );
  return { query, setQuery, matchingSongs };
}
