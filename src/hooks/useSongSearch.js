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
  const searchIndex = useMemo(
    () => buildSearchIndex(sortSongs(songs, sortOrder, language)),
    [songs, sortOrder, language],
  );
  const matchingSongs = useMemo(() => searchSongs(searchIndex, query), [searchIndex, query]);
  return { query, setQuery, matchingSongs };
}
