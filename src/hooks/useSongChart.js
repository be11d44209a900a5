import { useMemo } from 'react';
import { usePreferencesStore } from '../contexts/StoresContext';
import { prepareSections, resolveChartDisplay } from '../domain/layout/chartDisplay';
import { parseSections } from '../domain/song/songSchema';
import { DEFAULT_SONG_PREFERENCES } from '../stores/preferencesStore';

/**
 * Returns `song` as this member reads it: `{ id, song, setItem, role, songPreferences, display,
 * sections, isDamaged }`. `role` defaults to the member's, `display` is from `resolveChartDisplay`,
 * and `id` also tells two items of the same song apart. A damaged chart has no sections.
 */
export function useSongChart({ song, setItem, role: selectedRole }) {
  const role = usePreferencesStore((state) => selectedRole ?? state.profile.defaultRole);
  const spelling = usePreferencesStore((state) => state.profile.spelling);
  const songPreferences = usePreferencesStore(
    (state) => state.songPreferencesById[song.id] ?? DEFAULT_SONG_PREFERENCES,
  );
  const storedSections = useMemo(() => parseSections(song.sections), [song.sections]);

  return useMemo(() => {
    const display = resolveChartDisplay({ song, role, songPreferences, spelling, setItem });
    return {
      id: setItem ? `${song.id}/${setItem.id}` : song.id,
      song,
      setItem,
      role,
      songPreferences,
      display,
      sections: prepareSections(storedSections ?? [], display, role),
      isDamaged: storedSections === null,
    };
  }, [song, setItem, role, songPreferences, spelling, storedSections]);
}
