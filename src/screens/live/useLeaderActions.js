import { useTranslation } from 'react-i18next';
import { SongPickerSheet } from '../../components/songs/SongPickerSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveStore, useStores } from '../../contexts/StoresContext';
import { getPlayableItems } from '../../domain/live/position';
import { reduceSession } from '../../domain/live/reduceSession';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';

const ADVANCE_TYPES = { ready: 'start', playing: 'next', break: 'resume' };

/** Returns the leader's controls of `view.session`. While `isDisabled`, none of them can be sent. */
export function useLeaderActions({ session, runningOrder, shownEntry, isReconnecting }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { openMenu, openSheet, requestConfirmation } = useOverlays();
  const { dispatchAction, endLiveSession, queueSong } = useStores().live.getState();
  const isDispatching = useLiveStore((state) => state.isDispatching);
  const advanceType = ADVANCE_TYPES[session.state];
  const endVariant = session.state === 'ready' ? 'cancel' : 'finish';
  const endLabel = t(`live.end.${endVariant}.action`);

  const canSendAction = (type) =>
    reduceSession(session, { type }, { items: getPlayableItems(runningOrder), nowMs: 0 }) !== null;

  const [sendAction] = useAsyncAction((action) => {
    haptics.playLightImpact();
    return dispatchAction(action);
  });

  const [endSession, isEnding] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`live.end.${endVariant}.title`),
      message: t(`live.end.${endVariant}.message`),
      confirmLabel: endLabel,
      cancelLabel: t('live.end.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await endLiveSession(session.id);
  });

  const [playEncore, isAddingEncore] = useAsyncAction(async () => {
    const songIds = await openSheet(SongPickerSheet, { title: t('live.setlistEnd.encore') });
    if (!songIds) return;
    await queueSong(songIds[0], 'next');
    await dispatchAction({ type: advanceType });
  });

  const [offerEnding] = useAsyncAction(() =>
    openMenu({
      title: t('live.setlistEnd.title'),
      items: [
        {
          icon: 'musical-notes-outline',
          label: t('live.setlistEnd.encore'),
          description: t('live.setlistEnd.encoreDescription'),
          onPress: playEncore,
        },
        { icon: 'stop-circle-outline', label: endLabel, isDestructive: true, onPress: endSession },
      ],
    }),
  );

  return {
    isDisabled: isReconnecting || isDispatching || isEnding || isAddingEncore,
    endLabel,
    canSendAction,
    sendAction,
    endSession,
    jumpToShownSong: () => sendAction({ type: 'jump', itemId: shownEntry.id }),
    /** Starts, resumes or plays the next song. Without one, it offers an encore or the end. */
    advanceSession: () =>
      canSendAction(advanceType) ? sendAction({ type: advanceType }) : offerEnding(),
  };
}
