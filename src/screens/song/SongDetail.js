import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChartScrollView } from '../../components/chart/ChartScrollView';
import { DocumentNotFound } from '../../components/DocumentNotFound';
import { useSongChart } from '../../hooks/useSongChart';
import { AutoscrollBar } from './AutoscrollBar';
import { ChartHeader } from './ChartHeader';
import { ChordControls } from './ChordControls';
import { SetlistPager } from './SetlistPager';
import { SongHeader } from './SongHeader';
import { SongToolbar } from './SongToolbar';
import { TransposeBar } from './TransposeBar';
import { useAutoscroll } from './useAutoscroll';
import { useOpenedSong } from './useOpenedSong';
import { useSongMenu } from './useSongMenu';
import { useTranspose } from './useTranspose';

/** The Song view, for a screen or a tablet's detail pane. `itemId` is its item in `setlistId`. */
export function SongDetail({ songId, setlistId, itemId, hasBackButton }) {
  const navigation = useNavigation();
  const openedSong = useOpenedSong({ songId, setlistId, itemId });
  if (!openedSong.song) {
    return <DocumentNotFound documentType="song" hasBackButton={hasBackButton} />;
  }
  return (
    <SongContent
      {...openedSong}
      hasBackButton={hasBackButton}
      onEdit={() => navigation.navigate('Editor', { songId })}
      onOpenStage={(role) => navigation.navigate('Stage', { songId, setlistId, itemId, role })}
    />
  );
}

function SongContent({ song, setItem, setlistPosition, hasBackButton, onEdit, onOpenStage }) {
  const { t } = useTranslation();
  const [role, setRole] = useState(null);
  const chart = useSongChart({ song, setItem, role });
  const transpose = useTranspose(chart);
  const autoscroll = useAutoscroll(chart.id);
  const isAutoscrollOpen = autoscroll.status !== 'off';
  const openMenu = useSongMenu({
    chart,
    transpose,
    onStartAutoscroll: () => autoscroll.setStatus('running'),
  });

  return (
    <>
      <SongHeader
        chart={chart}
        hasBackButton={hasBackButton}
        onEdit={onEdit}
        onOpenMenu={openMenu}
      />
      <ChartScrollView
        chart={chart}
        header={<ChartHeader chart={chart} onChangeRole={setRole} />}
        chordControls={<ChordControls chart={chart} />}
        emptyAction={<Button icon="create-outline" label={t('song.editSong')} onPress={onEdit} />}
        isSingleColumn={isAutoscrollOpen}
        scrollProps={autoscroll.scrollProps}
      />
      {transpose.isPersonal && (
        <TransposeBar songKey={song.key} onReset={transpose.resetTranspose} />
      )}
      {setlistPosition && <SetlistPager {...setlistPosition} />}
      {isAutoscrollOpen ? (
        <AutoscrollBar status={autoscroll.status} onChangeStatus={autoscroll.setStatus} />
      ) : (
        <SongToolbar
          chart={chart}
          onTranspose={transpose.setTranspose}
          onOpenStage={() => onOpenStage(chart.role)}
        />
      )}
    </>
  );
}
