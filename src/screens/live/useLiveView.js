import { useMemo } from 'react';
import {
  useBandStore,
  useConnectionStore,
  useLibraryStore,
  useLiveStore,
} from '../../contexts/StoresContext';
import { findMemberName } from '../../domain/band/members';
import { resolveLiveView } from '../../domain/live/resolveLiveView';
import { useMembership } from '../../hooks/useMembership';
import { useRunningOrder } from '../setlists/useRunningOrder';

const NO_ITEMS = [];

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
        isReconnecting: !isOnline || !isListening,
      },
    [
      session,
      runningOrder,
      songsById,
      localItemId,
      leaderName,
      hasConflict,
      userId,
      isOnline,
      isListening,
    ],
  );
}
