import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { DocumentNotFound } from '../../components/DocumentNotFound';
import { Screen } from '../../components/Screen';
import { getEntryParams, useOpenedSong } from '../song/useOpenedSong';
import { StageView } from './StageView';

export function StageScreen({ navigation, route }) {
  const { role, ...songParams } = route.params;
  const { song, setItem, setlistPosition } = useOpenedSong(songParams);
  useHardwareBack(exitStage);
  const { previousEntry, nextEntry } = setlistPosition ?? {};
  const openEntry = (entry) => navigation.setParams(getEntryParams(entry));

  /** A Song view underneath moves to the song that Stage mode has reached. */
  function exitStage() {
    const isOverSongView = navigation.getState().routes.at(-2)?.name === 'Song';
    if (isOverSongView) navigation.popTo('Song', songParams);
    else navigation.goBack();
  }

  if (!song) {
    return (
      <Screen>
        <DocumentNotFound documentType="song" />
      </Screen>
    );
  }
  return (
    <StageView
      song={song}
      setItem={setItem}
      role={role}
      nextSong={nextEntry && { title: nextEntry.song.title, key: nextEntry.key }}
      onNextSong={nextEntry && (() => openEntry(nextEntry))}
      onPreviousSong={previousEntry && (() => openEntry(previousEntry))}
      onExit={exitStage}
    />
  );
}

function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
