import { useLiveStore } from '../../../contexts/StoresContext';
import { useGuestStore } from './useGuestStore';

function countNewRequests({ requests }) {
  return requests?.filter((request) => request.state === 'new').length ?? 0;
}

/** Returns how many requests of the live session are neither accepted nor dismissed. */
export function useNewRequestCount() {
  const sessionId = useLiveStore((state) => state.liveSession?.id);
  return useGuestStore(sessionId, countNewRequests);
}
