import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TabHeader } from '../../components/TabHeader';
import { useLibraryStore } from '../../contexts/StoresContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SongDetail } from '../song/SongDetail';
import { DownloadProgress } from './DownloadProgress';
import { EmptyLibrary } from './EmptyLibrary';
import { SongBrowser } from './SongBrowser';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasSongs = useLibraryStore((state) => state.songs.length > 0);
  const [selectedSongId, setSelectedSongId] = useState(null);
  const hasSelection = useLibraryStore(
    (state) => state.songsById[selectedSongId]?.deletedAt === null,
  );
  const openSong = useCallback((songId) => navigation.navigate('Song', { songId }), [navigation]);
  const openEditor = () => navigation.navigate('Editor', {});
  const openImport = () => navigation.navigate('Import');

  const detail = hasSelection ? (
    <SongDetail key={selectedSongId} songId={selectedSongId} hasBackButton={false} />
  ) : (
    <EmptyState
      icon="musical-notes-outline"
      title={t('library.noSelection.title')}
      message={t('library.noSelection.message')}
    />
  );

  return (
    <Screen>
      <SplitView detail={hasSongs && detail}>
        <TabHeader title={t('common.tabs.library')}>
          <IconButton
            icon="download-outline"
            label={t('library.import.title')}
            onPress={openImport}
          />
          <IconButton
            variant="primary"
            icon="add"
            iconSize={26}
            label={t('library.addSong')}
            onPress={openEditor}
          />
        </TabHeader>
        <DownloadProgress />
        {hasSongs ? (
          <SongBrowser
            selectedSongId={isTablet ? selectedSongId : null}
            onSelect={isTablet ? setSelectedSongId : openSong}
          />
        ) : (
          <EmptyLibrary onAddSong={openEditor} onImport={openImport} />
        )}
      </SplitView>
    </Screen>
  );
}
