import { useEffect, useState } from 'react';
import { useConnectionStore, useLiveStore } from '../../contexts/StoresContext';

const PAGE_SIZE = 20;

/**
 * Returns the band's past `sessions`, newest first, which are undefined until they have loaded.
 * They load again when the connection returns and when a session begins or ends.
 */
export function usePastSessions() {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const startedSessions = useLiveStore((state) => state.startedSessions);
  const loadStartedSessions = useLiveStore((state) => state.loadStartedSessions);
  const liveSessionId = useLiveStore((state) => state.liveSession?.id);
  const [request, setRequest] = useState({ maxCount: PAGE_SIZE });
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isOnline) loadStartedSessions(request.maxCount).then(() => setError(null), setError);
  }, [isOnline, liveSessionId, loadStartedSessions, request]);

  function requestSessions(maxCount) {
    setError(null);
    setRequest({ maxCount });
  }

  return {
    sessions: startedSessions?.filter(({ id }) => id !== liveSessionId),
    isOnline,
    error,
    hasMore: startedSessions?.length >= request.maxCount,
    loadMore: () => requestSessions(request.maxCount + PAGE_SIZE),
    retryLoad: () => requestSessions(request.maxCount),
  };
}
