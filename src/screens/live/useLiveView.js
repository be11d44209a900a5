import { useMemo } from 'react';
import {
  useBandStore,
  useConnectionStore,
  useLibraryStore,
  useLiveStore,
} from '../../contexts/StoresContext';
import { findMemberName } from '../../domain/band/members';
import { isSongItem } from '../../domain/live/position';
import { resolveLiveView } from '../../domain/live/resolveLiveView';
import { useMembership } from '../../hooks/useMembership';
import { useRunningOrder } from '../setlists/useRunningOrder';

const NO_ITEMS = [];

function hasAllSongs(setlist, songsById) {
  return setlist?.items.filter(isSongItem).every(({ songId }) => Object.hasOwn(songsById, songId));
}

/**
 * Returns the result of `resolveLiveView` with `session`, `runningOrder`, `isLeader`, `leaderName`,
 * `hasConflict` and `isReconnecting`, or null if the band has no live session.
 */
export function useLiveView() {
  const { userId } = useMembership();
  const session = useLiveStore((state) => state.liveSession);
  const localItemId = useLiveStore((state) => state.localPosition?.itemId);
  const isListening = useLiveStore((state) => state.isListening);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const songsById = useLibraryStore((state) => state.songsById);
  const setlist = useLibraryStore((state) => state.setlistsById[session?.setlistId]);
  const runningOrder = useRunningOrder(setlist?.items ?? NO_ITEMS);
  const hasConflict = setlist?.syncState === 'conflict';
  const hasSyncedSinceLaunch = useLibraryStore((state) => state.hasSyncedSinceLaunch);
  // The session can arrive before its setlist and songs, and Next would skip what is missing.
  const isDownloading = !hasSyncedSinceLaunch && !hasAllSongs(setlist, songsById);
  const isReconnecting = !isOnline || !isListening || isDownloading;
  const leaderName = useBandStore((state) => findMemberName(state.members, session?.leaderId));

  return useMemo(
    () =>
      session && {
        ...resolveLiveView({ session, runningOrder, songsById, localItemId }),
        session,
        runningOrder,
        leaderName,
        hasConflict,
        isLeader: session.leaderId === userId,
        isReconnecting,
      },
    [
      session,
      runningOrder,
      songsById,
      localItemId,
      leaderName,
      hasConflict,
      userId,
      isReconnecting,
    ],
  );
}
