import { useTranslation } from 'react-i18next';
import { SongPickerSheet } from '../../components/songs/SongPickerSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { canSplitSet, createSetItem, splitSet } from '../../domain/setlist/editItems';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { useLeaderActions } from './useLeaderActions';

/** Returns the leader's `openSongMenu(entry)` and `pickNextSong()`. */
export function useSetlistActions(view, { onViewSong }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { openMenu, openSheet } = useOverlays();
  const { queueSong, editLiveItems } = useStores().live.getState();
  const { sendAction } = useLeaderActions(view);
  const { session, runningOrder, isReconnecting } = view;

  const [queueNextSong] = useAsyncAction((songId) => queueSong(songId, 'next'));

  const [splitBeforeSong] = useAsyncAction((entry) => {
    const setItem = createSetItem({ id: createId(), kind: 'set' });
    return editLiveItems((items) => splitSet(items, entry.id, setItem));
  });

  const [pickNextSong] = useAsyncAction(async () => {
    const songIds = await openSheet(SongPickerSheet, {
      title: t('live.setlist.playNext'),
      listedSongIds: runningOrder.songEntries.map(({ song }) => song.id),
    });
    if (songIds) await queueNextSong(songIds[0]);
  });

  function openSongMenu(entry) {
    const isPlaying = session.state === 'playing' && entry.id === session.currentItemId;
    openMenu({
      title: entry.song.title,
      items: [
        !isPlaying && {
          icon: 'play-outline',
          label: t('live.setlist.playNow'),
          disabled: isReconnecting,
          onPress: () => sendAction({ type: 'jump', itemId: entry.id }),
        },
        {
          icon: 'return-down-forward-outline',
          label: t('live.setlist.playNext'),
          disabled: isReconnecting,
          onPress: () => queueNextSong(entry.song.id),
        },
        {
          icon: 'eye-outline',
          label: t('live.setlist.viewSong'),
          onPress: () => onViewSong(entry),
        },
        canSplitSet(entry) && {
          icon: 'cut-outline',
          label: t('setlists.edit.splitSet'),
          disabled: isReconnecting,
          onPress: () => splitBeforeSong(entry),
        },
      ],
    });
  }

  return { openSongMenu, pickNextSong };
}
