import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chip';
import { SongResults } from '../../components/songs/SongResults';
import { SongRow } from '../../components/songs/SongRow';
import { SongSearchField } from '../../components/songs/SongSearchField';
import { SPACING } from '../../constants/theme';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { useSongSearch } from '../../hooks/useSongSearch';

const SORT_ORDERS = ['title', 'artist', 'key', 'tempo'];

/** The library's search field, sort chips and songs. */
export function SongBrowser({ selectedSongId, onSelect }) {
  const { t } = useTranslation();
  const sortOrder = useDeviceSettingsStore((state) => state.librarySort);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  const search = useSongSearch(sortOrder);

  return (
    <>
      <View style={styles.controls}>
        <SongSearchField value={search.query} onChangeText={search.setQuery} />
        <View style={styles.sortRow}>
          <ChipGroup
            label={t('library.sortBy')}
            options={SORT_ORDERS.map((value) => ({
              value,
              label: t(`library.sortOrders.${value}`),
            }))}
            value={sortOrder}
            style={styles.sortChips}
            onChange={(librarySort) => updateDeviceSettings({ librarySort })}
          />
          <AppText variant="caption" color="textSecondary">
            {t('common.songCount', { count: search.matchingSongs.length })}
          </AppText>
        </View>
      </View>
      <SongResults
        search={search}
        sortOrder={sortOrder}
        contentContainerStyle={styles.list}
        renderRow={(song) => (
          <SongRow song={song} isHighlighted={song.id === selectedSongId} onSelect={onSelect} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: 6 },
  sortRow: { flexDirection: 'row', alignItems: 'center' },
  sortChips: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
