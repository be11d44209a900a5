import { useConnectionStore, useLiveStore } from '../../../contexts/StoresContext';
import { useMembership } from '../../../hooks/useMembership';

/** Returns `{ isLeader, isAdmin, isConnected }`, which decide the controls that a member gets. */
export function useGuestAccess() {
  const { userId, isAdmin } = useMembership();
  const isLeader = useLiveStore((state) => state.liveSession?.leaderId === userId);
  const isListening = useLiveStore((state) => state.isListening);
  const isOnline = useConnectionStore((state) => state.isOnline);
  return { isLeader, isAdmin, isConnected: isOnline && isListening };
}
