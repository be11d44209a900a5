import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useLibraryStore, useLiveStore } from '../../../contexts/StoresContext';
import { getSongStatus } from '../../../domain/guests/songStatus';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { DecisionButtons } from './DecisionButtons';
import { RequestRow } from './RequestRow';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';
import { useQueueMenuItems } from './useQueueMenuItems';

/** A new or accepted request group during the live session, with the leader's controls. */
export function LiveRequestRow({ group }) {
  const { isLeader } = useGuestAccess();
  const status = useSongStatusText(group.song);
  return (
    <RequestRow
      group={group}
      status={status}
      statusColor="accent"
      trailing={isLeader && <RequestControls group={group} />}
    />
  );
}

function useSongStatusText(song) {
  const { t } = useTranslation();
  const session = useLiveStore((state) => state.liveSession);
  const items = useLibraryStore((state) => state.setlistsById[session?.setlistId]?.items);
  if (!song || !session) return null;
  const status = getSongStatus(session, items ?? [], song.id);
  return t(`guests.songStatus.${status}`, { songKey: song.key });
}

function RequestControls({ group: { song, title, state, requestIds } }) {
  const { t } = useTranslation();
  const { openMenu, showToast } = useOverlays();
  const { isConnected } = useGuestAccess();
  const { setRequestState } = useGuestActions();
  const queueItems = useQueueMenuItems(song);

  const [restoreRequests] = useAsyncAction(() => setRequestState(requestIds, state));
  const [dismissRequests, isDismissing] = useAsyncAction(async () => {
    await setRequestState(requestIds, 'dismissed');
    showToast({
      message: t('guests.requests.dismissed', { title }),
      actionLabel: t('common.undo'),
      onAction: restoreRequests,
    });
  });
  const [acceptRequests, isAccepting] = useAsyncAction(async () => {
    // The menu opens before the write, because a late one could take a tap meant for Next song.
    if (song) openMenu({ title, subtitle: t('guests.queue.prompt'), items: queueItems });
    await setRequestState(requestIds, 'accepted');
  });
  const isDisabled = !isConnected || isDismissing || isAccepting;

  if (state === 'new') {
    return (
      <DecisionButtons
        rejectLabel={t('guests.requests.dismissTitle', { title })}
        acceptLabel={t('guests.requests.acceptTitle', { title })}
        disabled={isDisabled}
        onReject={dismissRequests}
        onAccept={acceptRequests}
      />
    );
  }
  const dismissItem = {
    icon: 'close',
    label: t('guests.requests.dismiss'),
    isDestructive: true,
    onPress: dismissRequests,
  };
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('guests.requests.options', { title })}
      disabled={isDisabled}
      onPress={() => openMenu({ title, items: [...queueItems, dismissItem] })}
    />
  );
}
